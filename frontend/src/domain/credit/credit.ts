import type { DistributorDto } from '../../services/api/generatedApi';
import { sumBy } from '../../utils/sumBy';
import { compareNames } from '../../utils/text';

type CreditValues = Pick<DistributorDto, 'creditLimit' | 'outstanding'>;

/** Negative when the distributor is over its limit. */
export function calculateAvailableCredit({
  creditLimit,
  outstanding,
}: CreditValues): number {
  return creditLimit - outstanding;
}

/** 0 for a distributor within its limit. */
export function calculateOverLimitValue(values: CreditValues): number {
  return Math.max(-calculateAvailableCredit(values), 0);
}

export function isOverLimit(values: CreditValues): boolean {
  return calculateAvailableCredit(values) < 0;
}

export function countOverLimit(distributors: readonly CreditValues[]): number {
  return distributors.filter(isOverLimit).length;
}

export function sumOpenOrderValues({
  openOrders,
}: Pick<DistributorDto, 'openOrders'>): number {
  return sumBy(openOrders, (order) => order.value);
}

/** The largest excess comes first; distributors within their limit follow by name. */
export function sortOverLimitFirst(
  distributors: readonly DistributorDto[],
): DistributorDto[] {
  return distributors
    .slice()
    .sort(
      (distributorA, distributorB) =>
        calculateOverLimitValue(distributorB) -
          calculateOverLimitValue(distributorA) ||
        compareNames(distributorA.name, distributorB.name),
    );
}
