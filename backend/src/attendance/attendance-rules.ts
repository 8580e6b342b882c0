import {
  countDaysBetween,
  getCaptureDate,
  getUtcOffsetMinutes,
} from '../common/dates.js';
import { ApiException } from '../common/errors/api.exception.js';
import { ErrorCode } from '../common/errors/error-code.js';
import { type Attendance, AttendanceStatus } from './attendance.entity.js';
import type { SaveAttendanceDto } from './dto/save-attendance.dto.js';

export const MAX_LEAVE_DAYS_AHEAD = 60;
const CLOCK_TOLERANCE_MS = 60 * 60_000;

function hasDateStarted(date: string, utcOffsetMinutes: number): boolean {
  const localMidnightMs = Date.parse(date) - utcOffsetMinutes * 60_000;
  return localMidnightMs <= Date.now() + CLOCK_TOLERANCE_MS;
}

/** Checks `date` against the capture time, because an offline record can arrive days later. */
export function assertDateAllowed(
  date: string,
  { status, markedAt }: SaveAttendanceDto,
  companyToday: string,
): void {
  const captureDate = markedAt ? getCaptureDate(markedAt) : companyToday;

  if (
    status === AttendanceStatus.Leave ||
    status === AttendanceStatus.WeekOff
  ) {
    const daysAhead = countDaysBetween(captureDate, date);
    if (daysAhead < 0 || daysAhead > MAX_LEAVE_DAYS_AHEAD) {
      throw new ApiException(
        ErrorCode.AttendanceDateOutOfRange,
        `date ${date} must be 0 to ${MAX_LEAVE_DAYS_AHEAD} days after the capture date ${captureDate} for status ${status}`,
      );
    }
    return;
  }

  if (date !== captureDate) {
    throw new ApiException(
      ErrorCode.AttendanceDateMismatch,
      `date ${date} must equal the capture date ${captureDate} for status ${status}`,
    );
  }
  if (markedAt && !hasDateStarted(date, getUtcOffsetMinutes(markedAt))) {
    throw new ApiException(
      ErrorCode.AttendanceDateNotStarted,
      `date ${date} has not started at the UTC offset of markedAt ${markedAt}`,
    );
  }
}

export function assertNotFinal(stored: Attendance): void {
  if (stored.status === AttendanceStatus.Present) {
    throw new ApiException(
      ErrorCode.AttendanceFinal,
      `Attendance for ${stored.date} has status present and cannot be changed`,
    );
  }
}
