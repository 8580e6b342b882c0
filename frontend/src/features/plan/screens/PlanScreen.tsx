import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useToday } from '../../../domain/clock/useToday';
import { useCurrentLocation } from '../../../domain/location/useCurrentLocation';
import { PlanMonthSkeleton } from '../../../domain/visits/PlanMonthCard';
import { usePlan } from '../../../domain/visits/usePlan';
import { planText } from '../../../locales/plan';
import { getMonth } from '../../../utils/dates';
import { DayView } from '../components/day/DayView';
import { WeekStrip } from '../components/day/WeekStrip';
import { MonthView } from '../components/MonthView';
import { PlanSheets } from '../components/sheets/PlanSheets';
import { WeekView } from '../components/WeekView';
import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout';
import { usePlanParams } from '../hooks/usePlanParams';
import { usePlanSheet } from '../hooks/usePlanSheet';
import { showPlanView } from '../lib/planNavigation';
import { PLAN_VIEW_OPTIONS } from '../lib/planParams';

export function PlanScreen(): ReactElement {
  const today = useToday();
  const { view, date } = usePlanParams();
  const query = usePlan(getMonth(date));
  const { sheet, openSheet, closeSheet } = usePlanSheet();
  useCurrentLocation({ shouldAsk: false });
  const hasIcons = !useIsNarrowLayout();
  const isUnavailable = query.data === undefined;

  return (
    <Screen
      title={planText.title}
      actions={
        <>
          {date === today ? (
            <IconButton
              icon="map-outline"
              label={planText.map.openToday}
              onPress={() => router.navigate('/plan/map')}
            />
          ) : (
            <IconButton
              icon="today-outline"
              label={planText.menu.goToToday}
              onPress={() => showPlanView(view, today)}
            />
          )}
          <IconButton
            icon="ellipsis-horizontal"
            label={planText.menu.open}
            isDisabled={isUnavailable}
            onPress={() => openSheet({ type: 'menu' })}
          />
        </>
      }
      toolbar={
        <>
          <SegmentedControl
            label={planText.views.label}
            options={PLAN_VIEW_OPTIONS}
            value={view}
            onChange={(newView) => showPlanView(newView, date)}
          />
          {view === 'day' && <WeekStrip date={date} />}
        </>
      }
      bottomBar={
        <>
          <Button
            variant="secondary"
            icon={hasIcons ? 'list-outline' : undefined}
            label={planText.suggest.title}
            isDisabled={isUnavailable}
            onPress={() =>
              router.navigate({
                pathname: '/plan/suggest',
                params: { view, date },
              })
            }
          />
          <Button
            icon={hasIcons ? 'add-outline' : undefined}
            label={planText.addVisit}
            isDisabled={isUnavailable}
            onPress={() => openSheet({ type: 'add', party: null })}
          />
        </>
      }
    >
      <QueryView
        query={query}
        skeleton={view === 'month' ? <PlanMonthSkeleton /> : undefined}
      >
        {(plan) =>
          view === 'day' ? (
            <DayView
              key={date}
              plan={plan}
              date={date}
              onOpenSheet={openSheet}
            />
          ) : (
            <ScrollBody key={view} onRefresh={query.refresh}>
              {view === 'week' ? (
                <WeekView plan={plan} date={date} />
              ) : (
                <MonthView
                  plan={plan}
                  month={getMonth(date)}
                  onOpenSheet={openSheet}
                />
              )}
            </ScrollBody>
          )
        }
      </QueryView>
      {sheet && query.data && (
        <PlanSheets
          plan={query.data}
          sheet={sheet}
          onOpenSheet={openSheet}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
