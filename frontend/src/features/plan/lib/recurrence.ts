import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { parseISO } from 'date-fns/parseISO';

import type { VisitFields } from '../../../services/sync/recordTypes';
import {
  addMonthsToMonth,
  getLastDateOfMonth,
  getMonth,
  toBusinessDate,
  type BusinessDate,
} from '../../../utils/dates';

const SERIES_MONTHS_AHEAD = 2;

export type Recurrence = VisitFields['recurrence'];

export function getSeriesEndDate(today: BusinessDate): BusinessDate {
  return getLastDateOfMonth(
    addMonthsToMonth(getMonth(today), SERIES_MONTHS_AHEAD),
  );
}

/**
 * Returns `startDate` and its repeats up to the series end. Every repeat is
 * computed from `startDate`, so the 31st returns after a shorter month.
 */
export function listSeriesDates(
  startDate: BusinessDate,
  recurrence: Recurrence,
  today: BusinessDate,
): BusinessDate[] {
  if (recurrence === 'none') {
    return [startDate];
  }
  const addPeriods = recurrence === 'weekly' ? addWeeks : addMonths;
  const start = parseISO(startDate);
  const endDate = getSeriesEndDate(today);
  const dates: BusinessDate[] = [];
  let date = startDate;
  do {
    dates.push(date);
    date = toBusinessDate(addPeriods(start, dates.length));
  } while (date <= endDate);
  return dates;
}
