import { MISSING_VALUE } from './text';

/**
 * `numerator / denominator × 100` to one decimal, with halves rounded up; null when `denominator` is 0.
 *
 * The operands are scaled to integers (amounts have at most two decimals) and divided once. Dividing
 * first would turn 515 / 10000 × 100 into 5.1499999999999995, which rounds down.
 */
export function calculatePercent(
  numerator: number,
  denominator: number,
): number | null {
  const scaledNumerator = Math.round(numerator * 100);
  const scaledDenominator = Math.round(denominator * 100);
  if (scaledDenominator === 0) {
    return null;
  }
  return Math.round((scaledNumerator * 1000) / scaledDenominator) / 10;
}

/** "65.0%", "−2.5%", or "—" for null. */
export function formatPercent(percent: number | null): string {
  if (percent === null) {
    return MISSING_VALUE;
  }
  const sign = percent < 0 ? '−' : '';
  return `${sign}${Math.abs(percent).toFixed(1)}%`;
}

/** Ascending, with null last. */
export function comparePercents(
  percentA: number | null,
  percentB: number | null,
): number {
  return (percentA ?? Number.MAX_VALUE) - (percentB ?? Number.MAX_VALUE);
}
