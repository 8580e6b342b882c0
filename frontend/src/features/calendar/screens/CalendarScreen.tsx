import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { useSelectedMonth } from '../../../domain/clock/useSelectedMonth';
import {
  PlanMonthCard,
  PlanMonthSkeleton,
} from '../../../domain/visits/PlanMonthCard';
import { usePlan } from '../../../domain/visits/usePlan';
import { calendarText } from '../../../locales/calendar';
import { AttendanceLegend } from '../components/AttendanceLegend';
import {
  CalendarSheets,
  type CalendarSheet,
} from '../components/CalendarSheets';
import { UpcomingPeriods } from '../components/UpcomingPeriods';

export function CalendarScreen(): ReactElement {
  const { month, setMonth, currentMonth } = useSelectedMonth();
  const query = usePlan(month);
  const [sheet, setSheet] = useState<CalendarSheet | null>(null);

  return (
    <Screen
      title={calendarText.title}
      actions={
        month !== currentMonth && (
          <IconButton
            icon="today-outline"
            label={calendarText.currentMonth}
            onPress={() => setMonth(currentMonth)}
          />
        )
      }
      bottomBar={
        <Button
          icon="add-outline"
          label={calendarText.planDayOff}
          isDisabled={!query.data}
          onPress={() => setSheet({ type: 'form' })}
        />
      }
    >
      <QueryView query={query} skeleton={<PlanMonthSkeleton />}>
        {(plan) => (
          <ScrollBody onRefresh={query.refresh}>
            <PlanMonthCard
              plan={plan}
              month={month}
              onMonthChange={setMonth}
              onDayPress={(date) =>
                router.navigate({ pathname: '/plan', params: { date } })
              }
            />
            <AttendanceLegend calendar={plan.calendar} month={month} />
            <UpcomingPeriods
              plan={plan}
              onPeriodPress={(period) => setSheet({ type: 'actions', period })}
            />
          </ScrollBody>
        )}
      </QueryView>
      {sheet && query.data && (
        <CalendarSheets
          plan={query.data}
          sheet={sheet}
          onSheetChange={setSheet}
        />
      )}
    </Screen>
  );
}
