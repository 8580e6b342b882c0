import { buildLocalRecord } from '../../dev/fakes/api/builders';
import type { VisitParty } from '../src/domain/visits/createPlannedVisit';
import { createPlan, listStops, type Plan } from '../src/domain/visits/plan';
import type { PlanChange } from '../src/domain/visits/PlanEditor';
import type { LocalVisit } from '../src/services/sync/recordTypes';
import type { DayStatus } from '../src/utils/workingDays';

/** A Thursday, and the date of the screen tests' clock. Sundays are off. */
export const TODAY = '2027-01-21';
export const TOMORROW = '2027-01-22';
export const YESTERDAY = '2027-01-20';

interface PlanOptions {
  today?: string;
  statusByDate?: Record<string, DayStatus>;
}

/** The party's id is its name. */
export function buildParty(name: string): VisitParty {
  return { partyType: 'retailer', partyId: name, partyName: name };
}

export function buildLocalVisit(
  name: string,
  date: string,
  overrides: Partial<LocalVisit> = {},
): LocalVisit {
  return buildLocalRecord('visit', {
    id: `${date}/${name}`,
    ...buildParty(name),
    date,
    ...overrides,
  });
}

export function buildDay(date: string, names: readonly string[]): LocalVisit[] {
  return names.map((name, index) =>
    buildLocalVisit(name, date, { slot: index + 1 }),
  );
}

export function listShopNames(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `Shop ${index + 1}`);
}

export function buildPlan(
  visits: readonly LocalVisit[] = [],
  { today = TODAY, statusByDate = {} }: PlanOptions = {},
): Plan {
  const attendanceByDate = Object.fromEntries(
    Object.entries(statusByDate).map(([date, status]) => [date, { status }]),
  );
  return createPlan(
    visits,
    { weeklyOffDay: 'sunday', attendanceByDate },
    today,
  );
}

export function applyChange(plan: Plan, { write }: PlanChange): Plan {
  const keptVisits = plan.visits
    .filter((visit) => !write.delete?.includes(visit.id))
    .map((visit) => ({
      ...visit,
      ...write.update?.find(({ key }) => key === visit.id)?.changes,
    }));
  const addedVisits = (write.save ?? []).map((visit) =>
    buildLocalRecord('visit', visit),
  );
  return createPlan([...keptVisits, ...addedVisits], plan.calendar, plan.today);
}

/** ["1 Anand", "2 Bala"]: each stop's slot and name. */
export function listStopLabels(plan: Plan, date: string): string[] {
  return listStops(plan, date).map((stop) => `${stop.slot} ${stop.partyName}`);
}

export function listVisitDates(plan: Plan, name: string): string[] {
  return plan.visits
    .filter((visit) => visit.partyName === name)
    .map((visit) => visit.date)
    .sort();
}
