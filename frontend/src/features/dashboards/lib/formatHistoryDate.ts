import { formatRelativeDate } from '../../../utils/dateFormat';
import {
  countDaysBetween,
  toBusinessDate,
  type BusinessDate,
} from '../../../utils/dates';

const MAX_AGE_DAYS_WITHOUT_YEAR = 180;

/** "Yesterday", "15 Jan" or, when the year is not obvious, "15 Jan 2025". `isoText` is a date or a timestamp. */
export function formatHistoryDate(
  isoText: string,
  today: BusinessDate,
): string {
  const date = toBusinessDate(isoText);
  const isOld = countDaysBetween(date, today) > MAX_AGE_DAYS_WITHOUT_YEAR;
  return formatRelativeDate(date, today, isOld ? 'dayMonthYear' : 'dayMonth');
}
