import type { LocationFix } from '../../device/location';
import { MAX_LEAVE_DAYS_AHEAD } from '../../services/api/inputLimits';
import type { AttendanceFields } from '../../services/sync/recordTypes';
import {
  addDaysToDate,
  type BusinessDate,
  toBusinessDate,
  toTimestamp,
} from '../../utils/dates';
import type { DayOffStatus, DayStatus } from '../../utils/workingDays';
import { toFixFields } from '../location/toFixFields';

export const ATTENDANCE_STATUSES = [
  'present',
  'leave',
  'holiday',
  'weekoff',
] as const;

/** The last date, inclusive, that accepts Leave or Week-off. */
export function getLastPlannableDate(today: BusinessDate): BusinessDate {
  return addDaysToDate(today, MAX_LEAVE_DAYS_AHEAD);
}

export function isStatusAllowed(
  status: DayStatus,
  date: BusinessDate,
  today: BusinessDate,
): boolean {
  if (status === 'present' || status === 'holiday') {
    return date === today;
  }
  return date >= today && date <= getLastPlannableDate(today);
}

export function createPresentRecord(
  markedAt: Date,
  fix: LocationFix | null,
): AttendanceFields {
  return {
    date: toBusinessDate(markedAt),
    status: 'present',
    markedAt: toTimestamp(markedAt),
    ...toFixFields(fix),
  };
}

export function createDayOffRecord(
  status: DayOffStatus,
  date: BusinessDate,
  markedAt: Date,
): AttendanceFields {
  return {
    date,
    status,
    markedAt: toTimestamp(markedAt),
    ...toFixFields(null),
  };
}
