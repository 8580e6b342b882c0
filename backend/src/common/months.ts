import { DateTime } from 'luxon';

const MONTH_FORMAT = 'yyyy-MM';

function parseMonth(month: string): DateTime {
  return DateTime.fromISO(month, { zone: 'utc' });
}

export function getCurrentMonth(timeZone: string): string {
  return DateTime.now().setZone(timeZone).toFormat(MONTH_FORMAT);
}

export function getMonthOfDate(date: string): string {
  return date.slice(0, MONTH_FORMAT.length);
}

export function addMonths(month: string, monthCount: number): string {
  return parseMonth(month).plus({ months: monthCount }).toFormat(MONTH_FORMAT);
}

/** The first and last date of `month`. */
export function getMonthRange(month: string): { from: string; to: string } {
  return {
    from: `${month}-01`,
    to: `${month}-${parseMonth(month).daysInMonth}`,
  };
}
