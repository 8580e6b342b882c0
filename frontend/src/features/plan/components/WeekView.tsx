import type { ReactElement } from 'react';

import { ATTENDANCE_APPEARANCE } from '../../../components/attendanceAppearance';
import { ListRow } from '../../../components/ListRow';
import { PeriodHeader } from '../../../components/PeriodHeader';
import { Pill } from '../../../components/Pill';
import { RowGroup } from '../../../components/RowGroup';
import { formatDateSpan } from '../../../domain/visits/describeChange';
import { listStops, type Plan } from '../../../domain/visits/plan';
import { isPlanned } from '../../../domain/visits/visitStatus';
import { planText } from '../../../locales/plan';
import {
  addDaysToDate,
  listWeekDates,
  type BusinessDate,
} from '../../../utils/dates';
import { getDayOffStatus } from '../../../utils/workingDays';
import { useRouteNames } from '../hooks/useRouteNames';
import { formatDayProgress } from '../lib/describeVisit';
import { showPlanView } from '../lib/planNavigation';
import { DateBadge } from './DateBadge';
import { PeriodSummary } from './PeriodSummary';

interface WeekViewProps {
  plan: Plan;
  date: BusinessDate;
}

export function WeekView({ plan, date }: WeekViewProps): ReactElement {
  const dates = listWeekDates(date);
  return (
    <>
      <PeriodHeader
        title={formatDateSpan(dates)}
        previous={{
          label: planText.week.previous,
          onPress: () => showPlanView('week', addDaysToDate(date, -7)),
        }}
        next={{
          label: planText.week.next,
          onPress: () => showPlanView('week', addDaysToDate(date, 7)),
        }}
      />
      <RowGroup>
        {dates.map((weekDate) => (
          <WeekDayRow key={weekDate} plan={plan} date={weekDate} />
        ))}
      </RowGroup>
      <PeriodSummary plan={plan} dates={dates} />
    </>
  );
}

function WeekDayRow({ plan, date }: WeekViewProps): ReactElement {
  const getRouteNames = useRouteNames();
  const stops = listStops(plan, date);
  const dayOffStatus = getDayOffStatus(date, plan.calendar);
  const missedCount = date < plan.today ? stops.filter(isPlanned).length : 0;

  return (
    <ListRow
      leading={<DateBadge date={date} isSelected={date === plan.today} />}
      title={
        stops.length === 0
          ? planText.week.noVisits
          : formatDayProgress(stops, date, plan.today)
      }
      subtitle={getRouteNames(stops.map((stop) => stop.partyId)) || undefined}
      trailing={
        dayOffStatus ? (
          <Pill {...ATTENDANCE_APPEARANCE[dayOffStatus]} />
        ) : (
          missedCount > 0 && (
            <Pill tone="warning" label={planText.week.missed(missedCount)} />
          )
        )
      }
      onPress={() => showPlanView('day', date)}
    />
  );
}
