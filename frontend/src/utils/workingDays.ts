import {
  addDaysToDate,
  getWeekdayIndex,
  listDates,
  type BusinessDate,
} from './dates';

/** In the order of `getWeekdayIndex`. */
const WEEKDAYS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
] as const;

export type Weekday = (typeof WEEKDAYS)[number];

export type DayOffStatus = 'leave' | 'holiday' | 'weekoff';

export type DayStatus = 'present' | DayOffStatus;

export interface WorkCalendar {
  weeklyOffDay: Weekday;
  attendanceByDate: Readonly<
    Partial<Record<BusinessDate, { status: DayStatus }>>
  >;
}

/** Returns the marked status; an unmarked weekly off day counts as `weekoff`. */
export function getDayStatus(
  date: BusinessDate,
  calendar: WorkCalendar,
): DayStatus | null {
  const isWeeklyOffDay =
    WEEKDAYS[getWeekdayIndex(date)] === calendar.weeklyOffDay;
  return (
    calendar.attendanceByDate[date]?.status ??
    (isWeeklyOffDay ? 'weekoff' : null)
  );
}

/** Leave is a working day: it stays in the denominators of pace and attendance. */
export function isWorkingDay(
  date: BusinessDate,
  calendar: WorkCalendar,
): boolean {
  const status = getDayStatus(date, calendar);
  return status !== 'holiday' && status !== 'weekoff';
}

/** Both ends are included; 0 when `to` is before `from`. */
export function countWorkingDays(
  from: BusinessDate,
  to: BusinessDate,
  calendar: WorkCalendar,
): number {
  return listDates(from, to).filter((date) => isWorkingDay(date, calendar))
    .length;
}

/** Returns why the user is not in the field on `date`, or null. Unlike `isWorkingDay`, this counts leave. */
export function getDayOffStatus(
  date: BusinessDate,
  calendar: WorkCalendar,
): DayOffStatus | null {
  const status = getDayStatus(date, calendar);
  return status === 'present' ? null : status;
}

/** Returns `from`, or the first later date that is not a day off. */
export function findFirstFieldDay(
  from: BusinessDate,
  calendar: WorkCalendar,
): BusinessDate {
  let date = from;
  while (getDayOffStatus(date, calendar)) {
    date = addDaysToDate(date, 1);
  }
  return date;
}
