import { MAX_VISITS_PER_DAY } from '../../services/api/inputLimits';
import type { LocalVisit } from '../../services/sync/recordTypes';
import { addDaysToDate, type BusinessDate } from '../../utils/dates';
import { groupBy } from '../../utils/groupBy';
import type { WorkCalendar } from '../../utils/workingDays';
import { sortVisits } from './visitOrder';
import { isPlanned, isStop } from './visitStatus';

const MAX_VISIT_DAYS_AHEAD = 365;

/** An immutable snapshot of everything the planning rules read. */
export interface Plan {
  today: BusinessDate;
  calendar: WorkCalendar;
  visits: readonly LocalVisit[];
  visitsByDate: ReadonlyMap<BusinessDate, readonly LocalVisit[]>;
}

export function createPlan(
  visits: readonly LocalVisit[],
  calendar: WorkCalendar,
  today: BusinessDate,
): Plan {
  return {
    today,
    calendar,
    visits,
    visitsByDate: groupBy(visits, (visit) => visit.date),
  };
}

/** In stop order, with rescheduled originals last. */
export function listDayVisits(plan: Plan, date: BusinessDate): LocalVisit[] {
  return sortVisits(plan.visitsByDate.get(date) ?? []);
}

export function listStops(plan: Plan, date: BusinessDate): LocalVisit[] {
  return listDayVisits(plan, date).filter(isStop);
}

export function listPlannedVisits(
  plan: Plan,
  dates: readonly BusinessDate[],
): LocalVisit[] {
  return dates.flatMap((date) => listDayVisits(plan, date).filter(isPlanned));
}

export function getRemainingCapacity(plan: Plan, date: BusinessDate): number {
  return Math.max(MAX_VISITS_PER_DAY - listStops(plan, date).length, 0);
}

/** The last date that the pickers offer. */
export function getMaxVisitDate({ today }: Plan): BusinessDate {
  return addDaysToDate(today, MAX_VISIT_DAYS_AHEAD);
}
