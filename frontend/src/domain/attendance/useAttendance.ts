import { createSelector } from '@reduxjs/toolkit';
import { useMemo } from 'react';

import type { RootState } from '../../bootstrap/createAppStore';
import type { LocalAttendance } from '../../services/sync/recordTypes';
import type { BusinessDate } from '../../utils/dates';
import type { WorkCalendar } from '../../utils/workingDays';
import { selectRecord, selectRecords } from '../records/recordSelectors';
import { useCompany } from '../session/useSession';
import { useAppSelector } from '../useAppStore';

export type AttendanceByDate = Readonly<
  Partial<Record<BusinessDate, LocalAttendance>>
>;

const selectAttendanceByDate = createSelector(
  [(state: RootState) => selectRecords(state, 'attendance')],
  (records): AttendanceByDate =>
    Object.fromEntries(records.map((record) => [record.date, record])),
);

export function useAttendanceOnDate(
  date: BusinessDate,
): LocalAttendance | null {
  return useAppSelector(
    (state) => selectRecord(state, 'attendance', date) ?? null,
  );
}

/** The company's weekly off day and every attendance record on the phone. */
export function useWorkCalendar(): WorkCalendar & {
  attendanceByDate: AttendanceByDate;
} {
  const { weeklyOffDay } = useCompany();
  const attendanceByDate = useAppSelector(selectAttendanceByDate);
  return useMemo(
    () => ({ weeklyOffDay, attendanceByDate }),
    [weeklyOffDay, attendanceByDate],
  );
}
