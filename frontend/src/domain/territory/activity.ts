import { lruMemoize } from '@reduxjs/toolkit';
import { parseISO } from 'date-fns/parseISO';
import {
  addDaysToDate,
  getMonth,
  toBusinessDate,
  type BusinessDate,
  type Timestamp,
} from '../../utils/dates';
import { countWorkingDays, type WorkCalendar } from '../../utils/workingDays';

const INACTIVE_WORKING_DAY_COUNT = 2;

/** Bounds the dates examined for a salesman who was last active long ago. */
const MAX_LOOKBACK_DAYS = 31;

// Memoised because it is called once for each retailer.
const getMonthStartMs = lruMemoize((today: BusinessDate): number =>
  parseISO(getMonth(today)).getTime(),
);

export function isBilledThisMonth(
  { lastOrderAt }: { lastOrderAt: Timestamp | null },
  today: BusinessDate,
): boolean {
  return (
    lastOrderAt !== null && Date.parse(lastOrderAt) >= getMonthStartMs(today)
  );
}

/** True after two whole working days without activity. Today does not count, as it is not over. */
export function isSalesmanInactive(
  { lastActiveAt }: { lastActiveAt: Timestamp | null },
  today: BusinessDate,
  calendar: WorkCalendar,
): boolean {
  if (lastActiveAt === null) {
    return true;
  }
  const firstIdleDate = addDaysToDate(toBusinessDate(lastActiveAt), 1);
  return (
    firstIdleDate < addDaysToDate(today, -MAX_LOOKBACK_DAYS) ||
    countWorkingDays(firstIdleDate, addDaysToDate(today, -1), calendar) >=
      INACTIVE_WORKING_DAY_COUNT
  );
}
