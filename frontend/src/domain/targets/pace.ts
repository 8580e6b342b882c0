import type { BusinessDate } from '../../utils/dates';
import { calculatePercent } from '../../utils/percent';
import {
  calculateAchievementPercent,
  calculateGap,
  type TargetValues,
} from './achievement';

const PROJECTION_MIN_DAY_COUNT = 5;

export type PaceStatus = 'reached' | 'ahead' | 'onPace' | 'behind';

export interface Pace {
  status: PaceStatus;
  elapsedDayCount: number;
  remainingDayCount: number;
  expectedAchievementPercent: number;
  requiredDailyValue: number;
  /** Null until a working day has elapsed. */
  averageDailyValue: number | null;
  /** Null until `PROJECTION_MIN_DAY_COUNT` working days have elapsed. */
  projectedValue: number | null;
}

/**
 * Null when the target is zero or `workingDates` is empty.
 *
 * @param workingDates Every working day of the target's month.
 * @param asOfDate The last day that `values.achievedValue` covers; null when no sales figures exist.
 */
export function calculatePace(
  values: TargetValues,
  workingDates: readonly BusinessDate[],
  asOfDate: BusinessDate | null,
): Pace | null {
  const elapsedDayCount =
    asOfDate === null
      ? 0
      : workingDates.filter((date) => date <= asOfDate).length;
  const remainingDayCount = workingDates.length - elapsedDayCount;
  const expectedAchievementPercent = calculatePercent(
    elapsedDayCount,
    workingDates.length,
  );
  const percent = calculateAchievementPercent(values);
  const gap = calculateGap(values);
  if (expectedAchievementPercent === null || percent === null || gap === null) {
    return null;
  }

  return {
    status:
      gap === 0
        ? 'reached'
        : getPaceStatus(percent, expectedAchievementPercent),
    elapsedDayCount,
    remainingDayCount,
    expectedAchievementPercent,
    requiredDailyValue: gap / Math.max(remainingDayCount, 1),
    averageDailyValue:
      elapsedDayCount === 0 ? null : values.achievedValue / elapsedDayCount,
    projectedValue:
      elapsedDayCount < PROJECTION_MIN_DAY_COUNT
        ? null
        : (values.achievedValue * workingDates.length) / elapsedDayCount,
  };
}

function getPaceStatus(percent: number, expectedPercent: number): PaceStatus {
  if (percent === expectedPercent) {
    return 'onPace';
  }
  return percent > expectedPercent ? 'ahead' : 'behind';
}
