import type { SalesmanDto } from '../../../services/api/generatedApi';
import { calculatePercent } from '../../../utils/percent';
import { sumBy } from '../../../utils/sumBy';
import { compareNames } from '../../../utils/text';

export const SALESMAN_SORT_KEYS = [
  'orderValue',
  'calls',
  'productiveShare',
  'lastActive',
  'name',
] as const;

export type SalesmanSortKey = (typeof SALESMAN_SORT_KEYS)[number];

type ActivityCounters = Pick<
  SalesmanDto,
  'calls' | 'productiveCalls' | 'orderValue'
>;

export function calculateProductivePercent({
  calls,
  productiveCalls,
}: ActivityCounters): number | null {
  return calculatePercent(productiveCalls, calls);
}

/** The lowest rank comes first. */
const RANK_FUNCTIONS: Record<
  SalesmanSortKey,
  (salesman: SalesmanDto) => number
> = {
  orderValue: (salesman) => -salesman.orderValue,
  calls: (salesman) => -salesman.calls,
  productiveShare: (salesman) => -(calculateProductivePercent(salesman) ?? -1),
  lastActive: ({ lastActiveAt }) =>
    lastActiveAt ? Date.parse(lastActiveAt) : 0,
  name: () => 0,
};

/** Ties are ordered by name. */
export function sortSalesmen(
  salesmen: readonly SalesmanDto[],
  sortKey: SalesmanSortKey,
): SalesmanDto[] {
  const getRank = RANK_FUNCTIONS[sortKey];
  return [...salesmen].sort(
    (first, second) =>
      getRank(first) - getRank(second) || compareNames(first.name, second.name),
  );
}

export function sumActivity(
  salesmen: readonly ActivityCounters[],
): ActivityCounters {
  return {
    calls: sumBy(salesmen, (salesman) => salesman.calls),
    productiveCalls: sumBy(salesmen, (salesman) => salesman.productiveCalls),
    orderValue: sumBy(salesmen, (salesman) => salesman.orderValue),
  };
}
