import type { Plan } from '../../../../domain/visits/plan';
import {
  addDaysToDate,
  getLastDateOfMonth,
  getMonth,
  listDates,
  listMonthDates,
  listWeekDates,
  type BusinessDate,
} from '../../../../utils/dates';
import type { PlanView } from '../planParams';
import { isOpenDate } from './suggestVisits';

const DEFAULT_VISITS_PER_DAY = 12;

export interface SuggestionSettings {
  period: PlanView;
  startDate: BusinessDate;
  visitsPerDay: number;
}

/** Starts on the first day that can take suggestions, counted from the start of the period on screen. */
export function getDefaultSettings(
  plan: Plan,
  view: PlanView,
  date: BusinessDate,
): SuggestionSettings {
  const [periodStartDate = date] = {
    day: [date],
    week: listWeekDates(date),
    month: listMonthDates(getMonth(date)),
  }[view];
  let startDate = periodStartDate < plan.today ? plan.today : periodStartDate;
  while (!isOpenDate(plan, startDate, DEFAULT_VISITS_PER_DAY)) {
    startDate = addDaysToDate(startDate, 1);
  }
  return { period: view, startDate, visitsPerDay: DEFAULT_VISITS_PER_DAY };
}

export function listPeriodDates({
  period,
  startDate,
}: SuggestionSettings): BusinessDate[] {
  const endDate = {
    day: startDate,
    week: addDaysToDate(startDate, 6),
    month: getLastDateOfMonth(getMonth(startDate)),
  }[period];
  return listDates(startDate, endDate);
}
