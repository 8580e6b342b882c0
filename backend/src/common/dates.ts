import { DateTime, FixedOffsetZone } from 'luxon';

const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 86_400_000;

const BUSINESS_DATE_PATTERN =
  /^(19|20)\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const TIME_WITH_OFFSET_PATTERN =
  /^T([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d{1,9})?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;

/** Whether `value` is an existing `YYYY-MM-DD` date from 1900 to 2099. */
export function isBusinessDate(value: unknown): value is string {
  return (
    typeof value === 'string' &&
    BUSINESS_DATE_PATTERN.test(value) &&
    new Date(value).getUTCDate() === Number(value.slice(8))
  );
}

/** Whether `value` is an ISO 8601 time with seconds and a UTC offset. */
export function isCaptureTime(value: unknown): value is string {
  return (
    typeof value === 'string' &&
    isBusinessDate(value.slice(0, 10)) &&
    TIME_WITH_OFFSET_PATTERN.test(value.slice(10))
  );
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / MS_PER_DAY;
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY)
    .toISOString()
    .slice(0, 10);
}

export function getToday(timeZone: string): string {
  return DateTime.now().setZone(timeZone).toFormat('yyyy-MM-dd');
}

/** The phone's local date at `captureTime`. */
export function getCaptureDate(captureTime: string): string {
  return captureTime.slice(0, 10);
}

export function getUtcOffsetMinutes(captureTime: string): number {
  const wallClockMs = Date.parse(captureTime.replace(/[+-]\d\d:\d\d$/, 'Z'));
  return (wallClockMs - Date.parse(captureTime)) / MS_PER_MINUTE;
}

/** Restores the phone's offset, so that a record sent back unchanged keeps its local date. */
export function formatCaptureTime(
  instant: Date,
  utcOffsetMinutes: number,
): string {
  const wallClock = new Date(
    instant.getTime() + utcOffsetMinutes * MS_PER_MINUTE,
  );
  const zone = FixedOffsetZone.instance(utcOffsetMinutes);
  return wallClock.toISOString().replace('Z', zone.formatOffset(0, 'short'));
}
