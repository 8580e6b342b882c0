import type { Tone } from '../../theme/themes';
import { calculatePercent } from '../../utils/percent';
import { sumBy } from '../../utils/sumBy';

export interface TargetValues {
  targetValue: number;
  achievedValue: number;
}

const WARNING_MIN_PERCENT = 70;
const SUCCESS_MIN_PERCENT = 100;

/** Null for a zero target. */
export function calculateAchievementPercent({
  targetValue,
  achievedValue,
}: TargetValues): number | null {
  return calculatePercent(achievedValue, targetValue);
}

/** Null for a zero target. */
export function calculateGap({
  targetValue,
  achievedValue,
}: TargetValues): number | null {
  return targetValue === 0 ? null : Math.max(targetValue - achievedValue, 0);
}

/** `percent` is the rounded figure, so the colour always agrees with the digits on screen. */
export function getAchievementTone(percent: number | null): Tone {
  if (percent === null) {
    return 'neutral';
  }
  if (percent < WARNING_MIN_PERCENT) {
    return 'danger';
  }
  return percent < SUCCESS_MIN_PERCENT ? 'warning' : 'success';
}

export function sumTargetValues(items: readonly TargetValues[]): TargetValues {
  return {
    targetValue: sumBy(items, (item) => item.targetValue),
    achievedValue: sumBy(items, (item) => item.achievedValue),
  };
}
