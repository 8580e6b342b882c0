import { isBilledThisMonth } from '../../../domain/territory/activity';
import type { RetailerDto, RouteDto } from '../../../services/api/generatedApi';
import type { BusinessDate } from '../../../utils/dates';

/** Null and false leave a criterion out. A retailer must meet all the others. */
export interface RetailerFilter {
  distributorId: string | null;
  routeId: string | null;
  retailerClass: RetailerDto['class'] | null;
  isNotVisited: boolean;
  isNotBilled: boolean;
}

interface RetailerFilterContext {
  today: BusinessDate;
  visitedPartyIds: ReadonlySet<string>;
  routesById: ReadonlyMap<string, RouteDto>;
}

export const NO_RETAILER_FILTER: RetailerFilter = {
  distributorId: null,
  routeId: null,
  retailerClass: null,
  isNotVisited: false,
  isNotBilled: false,
};

export function matchesRetailerFilter(
  retailer: RetailerDto,
  {
    distributorId,
    routeId,
    retailerClass,
    isNotVisited,
    isNotBilled,
  }: RetailerFilter,
  { today, visitedPartyIds, routesById }: RetailerFilterContext,
): boolean {
  return (
    (!distributorId ||
      routesById.get(retailer.routeId)?.distributorId === distributorId) &&
    (!routeId || retailer.routeId === routeId) &&
    (!retailerClass || retailer.class === retailerClass) &&
    (!isNotVisited || !visitedPartyIds.has(retailer.id)) &&
    (!isNotBilled || !isBilledThisMonth(retailer, today))
  );
}
