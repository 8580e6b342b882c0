import type { ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { ATTENDANCE_APPEARANCE } from '../../../components/attendanceAppearance';
import { IconBadge } from '../../../components/IconBadge';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionLabel } from '../../../components/SectionLabel';
import { SyncFailureNotice } from '../../../components/SyncFailureNotice';
import { SyncStatePill } from '../../../components/SyncStatePill';
import { useSaveAction } from '../../../components/useSaveAction';
import { useWorkCalendar } from '../../../domain/attendance/useAttendance';
import { useRecordActions } from '../../../domain/records/useRecordActions';
import { listPlannedVisits, type Plan } from '../../../domain/visits/plan';
import { calendarText } from '../../../locales/calendar';
import { getErrorMessage } from '../../../locales/errors';
import { MAX_LEAVE_DAYS_AHEAD } from '../../../services/api/inputLimits';
import {
  formatPeriod,
  listUpcomingPeriods,
  type DayOffPeriod,
} from '../lib/dayOffPeriods';

const text = calendarText.upcoming;

interface UpcomingPeriodsProps {
  plan: Plan;
  onPeriodPress: (period: DayOffPeriod) => void;
}

export function UpcomingPeriods(props: UpcomingPeriodsProps): ReactElement {
  const periods = listUpcomingPeriods(props.plan);
  return (
    <>
      <SectionLabel label={text.title} />
      <RowGroup>
        {periods.map((period) => (
          <PeriodRow key={period.dates[0]} period={period} {...props} />
        ))}
        {periods.length === 0 && (
          <ListRow
            leading={<IconBadge icon="calendar-clear-outline" tone="neutral" />}
            title={text.emptyTitle}
            subtitle={text.emptyMessage(MAX_LEAVE_DAYS_AHEAD)}
          />
        )}
      </RowGroup>
    </>
  );
}

function PeriodRow({
  plan,
  period,
  onPeriodPress,
}: UpcomingPeriodsProps & { period: DayOffPeriod }): ReactElement {
  const { attendanceByDate } = useWorkCalendar();
  const { retryRecord } = useRecordActions();
  const runSave = useSaveAction();
  const { icon, tone } = ATTENDANCE_APPEARANCE[period.status];
  const visitCount = listPlannedVisits(plan, period.dates).length;
  const records = period.dates.flatMap((date) => attendanceByDate[date] ?? []);
  const failedRecords = records.filter(
    (record) => record.syncState === 'failed',
  );
  const unsyncedRecord =
    failedRecords[0] ??
    records.find((record) => record.syncState === 'pending');

  function retryFailedRecords(): Promise<unknown> {
    return Promise.all(
      failedRecords.map((record) => retryRecord('attendance', record.date)),
    );
  }

  return (
    <ListRow
      leading={<IconBadge icon={icon} tone={tone} />}
      title={formatPeriod(period)}
      subtitle={
        <AppText
          variant="caption"
          color={visitCount > 0 ? 'warning' : 'secondary'}
        >
          {visitCount > 0 ? text.visitsToMove(visitCount) : text.noVisits}
        </AppText>
      }
      trailing={
        unsyncedRecord && <SyncStatePill syncState={unsyncedRecord.syncState} />
      }
      footer={
        unsyncedRecord?.failure && (
          <SyncFailureNotice
            reason={getErrorMessage(unsyncedRecord.failure)}
            onRetry={() => runSave(retryFailedRecords)}
          />
        )
      }
      onPress={() => onPeriodPress(period)}
    />
  );
}
