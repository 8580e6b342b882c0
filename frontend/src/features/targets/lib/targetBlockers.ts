import {
  calculateOverLimitValue,
  isOverLimit,
  sumOpenOrderValues,
} from '../../../domain/credit/credit';
import {
  isBilledThisMonth,
  isSalesmanInactive,
} from '../../../domain/territory/activity';
import type {
  DistributorDto,
  RetailerDto,
  RouteDto,
  SalesmanDto,
} from '../../../services/api/generatedApi';
import type { BusinessDate } from '../../../utils/dates';
import type { WorkCalendar } from '../../../utils/workingDays';

export type TargetBlocker =
  | {
      kind: 'overLimit';
      overLimitValue: number;
      openOrderCount: number;
      openOrderValue: number;
    }
  | { kind: 'notBilled'; retailerCount: number; classACount: number }
  | { kind: 'inactiveSalesmen'; salesmen: SalesmanDto[] };

export interface BlockerInputs {
  distributors: readonly DistributorDto[];
  routes: readonly RouteDto[];
  retailers: readonly RetailerDto[];
  salesmen: readonly SalesmanDto[];
  today: BusinessDate;
  calendar: WorkCalendar;
}

export function findTargetBlockers(
  distributorId: string,
  inputs: BlockerInputs,
): TargetBlocker[] {
  return [
    findCreditBlocker(distributorId, inputs),
    findBillingBlocker(distributorId, inputs),
    findSalesmanBlocker(distributorId, inputs),
  ].filter((blocker) => blocker !== null);
}

function findCreditBlocker(
  distributorId: string,
  { distributors }: BlockerInputs,
): TargetBlocker | null {
  const distributor = distributors.find(({ id }) => id === distributorId);
  if (!distributor || !isOverLimit(distributor)) {
    return null;
  }
  return {
    kind: 'overLimit',
    overLimitValue: calculateOverLimitValue(distributor),
    openOrderCount: distributor.openOrders.length,
    openOrderValue: sumOpenOrderValues(distributor),
  };
}

function findBillingBlocker(
  distributorId: string,
  { routes, retailers, today }: BlockerInputs,
): TargetBlocker | null {
  const routeIds = new Set(
    routes
      .filter((route) => route.distributorId === distributorId)
      .map(({ id }) => id),
  );
  const notBilled = retailers.filter(
    (retailer) =>
      routeIds.has(retailer.routeId) && !isBilledThisMonth(retailer, today),
  );
  if (notBilled.length === 0) {
    return null;
  }
  return {
    kind: 'notBilled',
    retailerCount: notBilled.length,
    classACount: notBilled.filter((retailer) => retailer.class === 'A').length,
  };
}

function findSalesmanBlocker(
  distributorId: string,
  { salesmen, today, calendar }: BlockerInputs,
): TargetBlocker | null {
  const inactiveSalesmen = salesmen.filter(
    (salesman) =>
      salesman.distributorId === distributorId &&
      isSalesmanInactive(salesman, today, calendar),
  );
  return inactiveSalesmen.length === 0
    ? null
    : { kind: 'inactiveSalesmen', salesmen: inactiveSalesmen };
}
