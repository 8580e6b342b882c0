import {
  addDaysToDate,
  addMonthsToMonth,
  getFirstDateOfMonth,
  getLastDateOfMonth,
  getMonth,
  type BusinessDate,
  type DateRange,
  type Month,
} from '../../utils/dates';
import type { DatedRecordType } from './recordTypes';

const HISTORY_DAY_COUNT = 90;
const FUTURE_MONTH_COUNT = 18;

/** The first date kept on the phone. It is the first of a month, so ETags last for a month. */
export function getHistoryStartDate(today: BusinessDate): BusinessDate {
  return getFirstDateOfMonth(
    getMonth(addDaysToDate(today, -HISTORY_DAY_COUNT)),
  );
}

function toDateRange(firstMonth: Month, lastMonth: Month): DateRange {
  return {
    from: getFirstDateOfMonth(firstMonth),
    to: getLastDateOfMonth(lastMonth),
  };
}

export function toWholeMonths({ from, to }: DateRange): DateRange {
  return toDateRange(getMonth(from), getMonth(to));
}

/** Visits take three requests, so that a change today downloads only the current month again. */
export function listRecentRanges(
  type: DatedRecordType,
  today: BusinessDate,
): DateRange[] {
  const month = getMonth(today);
  const firstMonth = getMonth(getHistoryStartDate(today));
  const lastMonth = addMonthsToMonth(month, FUTURE_MONTH_COUNT);
  if (type === 'attendance') {
    return [toDateRange(firstMonth, lastMonth)];
  }
  return [
    toDateRange(month, month),
    toDateRange(addMonthsToMonth(month, 1), lastMonth),
    toDateRange(firstMonth, addMonthsToMonth(month, -1)),
  ];
}
