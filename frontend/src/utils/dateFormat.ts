import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { dateText } from '../locales/dates';
import {
  countDaysBetween,
  toBusinessDate,
  type BusinessDate,
  type Timestamp,
} from './dates';

const DATE_PATTERNS = {
  /** 21 */
  day: 'd',
  /** 21 Jan */
  dayMonth: 'd MMM',
  /** 21 Jan 2027 */
  dayMonthYear: 'd MMM yyyy',
  /** Thu */
  weekday: 'EEE',
  /** Thursday */
  longWeekday: 'EEEE',
  /** Thu, 21 Jan */
  weekdayDayMonth: 'EEE, d MMM',
  /** Thu, 21 January */
  weekdayDayLongMonth: 'EEE, d MMMM',
  /** Jan */
  month: 'MMM',
  /** January */
  longMonth: 'MMMM',
  /** Jan 2027 */
  monthYear: 'MMM yyyy',
  /** January 2027 */
  longMonthYear: 'MMMM yyyy',
} as const;

export type DateStyle = keyof typeof DATE_PATTERNS;

const DAY_NAME_BY_OFFSET: Partial<Record<number, string>> = {
  [-1]: dateText.yesterday,
  0: dateText.today,
  1: dateText.tomorrow,
};

/** `isoText` is a `BusinessDate`, a `Month` or a `Timestamp`. */
export function formatDate(
  isoText: string,
  style: DateStyle = 'dayMonth',
): string {
  return format(parseISO(isoText), DATE_PATTERNS[style]);
}

/** "9:04 am" */
export function formatTime(timestamp: Timestamp): string {
  return format(parseISO(timestamp), 'h:mm aaa');
}

/** "Today", "Tomorrow", "Yesterday", or the date in `style`. */
export function formatRelativeDate(
  date: BusinessDate,
  today: BusinessDate,
  style: DateStyle = 'dayMonth',
): string {
  return (
    DAY_NAME_BY_OFFSET[countDaysBetween(today, date)] ?? formatDate(date, style)
  );
}

/** "9:04 am" for an instant of today, otherwise "14 Jan, 9:04 am". */
export function formatDateTime(
  timestamp: Timestamp,
  today: BusinessDate,
): string {
  const time = formatTime(timestamp);
  return toBusinessDate(timestamp) === today
    ? time
    : `${formatDate(timestamp)}, ${time}`;
}
