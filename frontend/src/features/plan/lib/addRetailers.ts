import { toRetailerParty } from '../../../domain/territory/party';
import { toVisitParty } from '../../../domain/visits/createPlannedVisit';
import type { Plan } from '../../../domain/visits/plan';
import type { PlanChange } from '../../../domain/visits/PlanEditor';
import type { RetailerDto } from '../../../services/api/generatedApi';
import type { BusinessDate } from '../../../utils/dates';
import { groupBy } from '../../../utils/groupBy';
import { sortNearestFirst } from '../../../utils/nearestFirst';
import { findOutermostPosition } from './centroid';
import { orderStops } from './nearestOrder';
import type { Recurrence } from './recurrence';
import { addVisits } from './visitChanges';

export interface BulkSchedule {
  date: BusinessDate;
  recurrence: Recurrence;
  shouldOverflow: boolean;
}

/** Gives the same days and omissions as `addRetailers`, without the cost of ordering each day. */
export function previewRetailers(
  plan: Plan,
  retailers: readonly RetailerDto[],
  schedule: BulkSchedule,
): PlanChange {
  return addInOrder(plan, sortAcrossArea(retailers), schedule);
}

/** Adds a visit to each retailer, with each day's new stops ordered for the shortest path. */
export function addRetailers(
  plan: Plan,
  retailers: readonly RetailerDto[],
  schedule: BulkSchedule,
): PlanChange {
  const sortedRetailers = sortAcrossArea(retailers);
  const { addedVisits } = addInOrder(plan, sortedRetailers, {
    ...schedule,
    recurrence: 'none',
  });
  const firstDateByRetailerId = new Map(
    addedVisits.map((visit) => [visit.partyId, visit.date]),
  );
  const dayGroups = [
    ...groupBy(sortedRetailers, (retailer) =>
      firstDateByRetailerId.get(retailer.id),
    ).values(),
  ];
  return addInOrder(
    plan,
    dayGroups.flatMap((group) =>
      orderStops(findOutermostPosition(group), group),
    ),
    schedule,
  );
}

/** From one edge to the other, so that the retailers that overflow to another day are near each other. */
function sortAcrossArea(retailers: readonly RetailerDto[]): RetailerDto[] {
  return sortNearestFirst(retailers, findOutermostPosition(retailers)).map(
    ({ item }) => item,
  );
}

function addInOrder(
  plan: Plan,
  retailers: readonly RetailerDto[],
  schedule: BulkSchedule,
): PlanChange {
  return addVisits(plan, {
    ...schedule,
    slot: null,
    parties: retailers.map(toRetailerParty).map(toVisitParty),
  });
}
