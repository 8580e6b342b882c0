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

const HISTORY_DAY_COUNT = 90;
const FUTURE_MONTH_COUNT = 18;

/** The first date kept on the phone. It is the first of a month, so the range and its ETag last for weeks. */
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

/** The dates whose records are kept on the phone. */
export function getRecentRange(today: BusinessDate): DateRange {
  return toDateRange(
    getMonth(getHistoryStartDate(today)),
    addMonthsToMonth(getMonth(today), FUTURE_MONTH_COUNT),
  );
}
