import type { Candidate } from './candidates';

const VISIT_INTERVAL_DAYS = { A: 7, B: 14, C: 30 } as const;

/** A longer gap, or no visit at all, ranks like a gap of this length. */
const MAX_GAP_DAYS = 60;

/** No retailer is suggested this soon after another visit, whatever its priority. */
const MIN_GAP_DAYS = 3;

/** Below 1, so that a retailer that is almost due is visited together with its route. */
const MIN_PRIORITY = 0.8;

const OUT_OF_STOCK_WEIGHT = 3;
const NOT_BILLED_WEIGHT = 0.5;

export interface SuggestionReason {
  /** Days since the previous done or planned visit; null when there is none. */
  gapDays: number | null;
  /** Negative when the visit is not due yet; null when there is no previous visit. */
  overdueDays: number | null;
  isOutOfStock: boolean;
  isNotBilled: boolean;
}

/**
 * The number of class intervals since the previous visit, plus the weights of
 * the open problems. Returns 0 when the retailer should not be visited on `day`.
 */
export function calculatePriority(candidate: Candidate, day: number): number {
  const intervalDays = VISIT_INTERVAL_DAYS[candidate.retailer.class];
  for (const plannedDay of candidate.plannedDays) {
    if (plannedDay >= day && plannedDay - day < intervalDays) {
      return 0;
    }
  }
  const reason = getSuggestionReason(candidate, day);
  const gapDays = Math.min(reason.gapDays ?? MAX_GAP_DAYS, MAX_GAP_DAYS);
  const priority =
    gapDays / intervalDays +
    (reason.isOutOfStock ? OUT_OF_STOCK_WEIGHT : 0) +
    (reason.isNotBilled ? NOT_BILLED_WEIGHT : 0);
  return gapDays >= MIN_GAP_DAYS && priority >= MIN_PRIORITY ? priority : 0;
}

export function getSuggestionReason(
  candidate: Candidate,
  day: number,
): SuggestionReason {
  let previousDay = candidate.lastDoneDay;
  // An earlier planned visit will deal with the missing stock or order.
  let hasEarlierPlan = false;
  for (const plannedDay of candidate.plannedDays) {
    if (plannedDay < day) {
      previousDay = Math.max(previousDay ?? plannedDay, plannedDay);
      hasEarlierPlan = true;
    }
  }
  const gapDays = previousDay === null ? null : day - previousDay;
  return {
    gapDays,
    overdueDays:
      gapDays === null
        ? null
        : gapDays - VISIT_INTERVAL_DAYS[candidate.retailer.class],
    isOutOfStock: candidate.isOutOfStock && !hasEarlierPlan,
    isNotBilled: !candidate.isBilled && !hasEarlierPlan,
  };
}
