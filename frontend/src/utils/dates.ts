import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** `YYYY-MM-DD` in the phone's local time. String order is chronological order. */
export type BusinessDate = string;

/** `YYYY-MM`. */
export type Month = string;

/** An ISO 8601 instant with a UTC offset. */
export type Timestamp = string;

/** Both ends are included. */
export type DateRange = Record<'from' | 'to', BusinessDate>;

export function toBusinessDate(instant: Date | Timestamp): BusinessDate {
  const date = typeof instant === 'string' ? parseISO(instant) : instant;
  return formatISO(date, { representation: 'date' });
}

/** Keeps the phone's UTC offset, from which the server derives the business date. */
export function toTimestamp(instant: Date): Timestamp {
  return formatISO(instant);
}

/** For event handlers. Rendering uses `useToday`, which updates at midnight. */
export function getToday(): BusinessDate {
  return toBusinessDate(new Date());
}

export function addDaysToDate(
  date: BusinessDate,
  dayCount: number,
): BusinessDate {
  return toBusinessDate(addDays(parseISO(date), dayCount));
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: BusinessDate, to: BusinessDate): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from));
}

/** Both ends are included; empty when `to` is before `from`. */
export function listDates(
  from: BusinessDate,
  to: BusinessDate,
): BusinessDate[] {
  if (to < from) {
    return [];
  }
  return eachDayOfInterval({ start: parseISO(from), end: parseISO(to) }).map(
    toBusinessDate,
  );
}

/** 0 is Sunday and 6 is Saturday. */
export function getWeekdayIndex(date: BusinessDate): number {
  return parseISO(date).getDay();
}

/** Monday to Sunday of the week that contains `date`. */
export function listWeekDates(date: BusinessDate): BusinessDate[] {
  const monday = toBusinessDate(startOfISOWeek(parseISO(date)));
  return listDates(monday, addDaysToDate(monday, 6));
}

export function getMonth(date: BusinessDate): Month {
  return date.slice(0, 7);
}

export function addMonthsToMonth(month: Month, monthCount: number): Month {
  return getMonth(toBusinessDate(addMonths(parseISO(month), monthCount)));
}

export function getFirstDateOfMonth(month: Month): BusinessDate {
  return `${month}-01`;
}

export function getLastDateOfMonth(month: Month): BusinessDate {
  return toBusinessDate(endOfMonth(parseISO(month)));
}

export function listMonthDates(month: Month): BusinessDate[] {
  return listDates(getFirstDateOfMonth(month), getLastDateOfMonth(month));
}
