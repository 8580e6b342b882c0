import { type ReactElement, useState } from 'react';

import { ATTENDANCE_APPEARANCE } from '../../../components/attendanceAppearance';
import { Button } from '../../../components/Button';
import { MarkPresentButton } from '../../../components/MarkPresentButton';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import {
  SkeletonBody,
  SkeletonCard,
  SkeletonRows,
} from '../../../components/Skeleton';
import { useAttendanceOnDate } from '../../../domain/attendance/useAttendance';
import { useMarkPresent } from '../../../domain/attendance/useMarkPresent';
import { useToday } from '../../../domain/clock/useToday';
import { useRecords } from '../../../domain/records/useRecords';
import { attendanceText } from '../../../locales/attendance';
import type { DayStatus } from '../../../utils/workingDays';
import { LocationReadiness } from '../components/LocationReadiness';
import { MonthSummary } from '../components/MonthSummary';
import { RecordDetails } from '../components/RecordDetails';
import { StatusOptions } from '../components/StatusOptions';
import { TodayStatusCard } from '../components/TodayStatusCard';
import { useTodayAttendanceActions } from '../hooks/useTodayAttendanceActions';

const SKELETON = (
  <SkeletonBody>
    <SkeletonCard />
    <SkeletonRows rowCount={3} />
  </SkeletonBody>
);

export function AttendanceScreen(): ReactElement {
  const today = useToday();
  const query = useRecords('attendance');
  const record = useAttendanceOnDate(today);
  const { phase } = useMarkPresent();
  const { markDayOff, cancelDayOff, retryUpload, returnToHome } =
    useTodayAttendanceActions(today);
  const [selectedStatus, setSelectedStatus] = useState<DayStatus>('present');
  const status = record || phase !== 'idle' ? 'present' : selectedStatus;
  const markedDayOff =
    record?.status === 'present' ? undefined : record?.status;

  return (
    <Screen
      title={attendanceText.title}
      bottomBar={
        status === 'present' ? (
          <MarkPresentButton
            skipPosition="above"
            isDisabled={record !== null}
            onMarked={returnToHome}
          />
        ) : (
          <Button
            icon={ATTENDANCE_APPEARANCE[status].icon}
            label={attendanceText.markStatus[status]}
            onPress={() => markDayOff(status)}
          />
        )
      }
    >
      <QueryView query={query} skeleton={SKELETON}>
        {() => (
          <ScrollBody onRefresh={query.refresh}>
            <TodayStatusCard today={today} record={record} />
            {record ? (
              <RecordDetails record={record} onRetry={retryUpload} />
            ) : (
              <StatusOptions value={status} onChange={setSelectedStatus} />
            )}
            {!record && status === 'present' && <LocationReadiness />}
            {markedDayOff && (
              <Button
                variant="secondary"
                size="compact"
                label={attendanceText.cancelStatus[markedDayOff]}
                onPress={() => cancelDayOff(markedDayOff)}
              />
            )}
            <MonthSummary today={today} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
