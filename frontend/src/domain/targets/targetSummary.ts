import type {
  DistributorType,
  TargetDto,
} from '../../services/api/generatedApi';
import {
  getMonth,
  listMonthDates,
  toBusinessDate,
  type BusinessDate,
  type Month,
  type Timestamp,
} from '../../utils/dates';
import { comparePercents } from '../../utils/percent';
import { compareNames } from '../../utils/text';
import { isWorkingDay, type WorkCalendar } from '../../utils/workingDays';
import {
  calculateAchievementPercent,
  calculateGap,
  sumTargetValues,
  type TargetValues,
} from './achievement';
import { calculatePace, type Pace } from './pace';

/** One whole working day without figures is normal for a company that imports each morning. */
const SALES_DELAY_DAY_COUNT = 2;

export interface TargetProgress extends TargetValues {
  percent: number | null;
  gap: number | null;
  pace: Pace | null;
  achievedAsOf: Timestamp | null;
}

export type DistributorProgress = TargetProgress &
  Pick<TargetDto, 'distributor' | 'categories'>;

export interface TargetSummary {
  total: TargetProgress;
  /** Lowest percentage first, zero targets last. */
  distributors: DistributorProgress[];
  behindPaceCount: number;
}

/** The working days that pace is measured against. Empty outside the current month, which has no pace. */
export function listPaceDates(
  month: Month,
  today: BusinessDate,
  calendar: WorkCalendar,
): BusinessDate[] {
  return month === getMonth(today)
    ? listMonthDates(month).filter((date) => isWorkingDay(date, calendar))
    : [];
}

/** Without `type`, the summary covers DD and SD together. */
export function summarizeTargets(
  targets: readonly TargetDto[],
  paceDates: readonly BusinessDate[],
  type?: DistributorType,
): TargetSummary {
  const latestAsOf = findLatestAsOf(targets);
  const distributors = targets
    .filter(
      ({ distributor }) => type === undefined || distributor.type === type,
    )
    .map((target) => ({
      distributor: target.distributor,
      categories: target.categories,
      // A distributor that no import has listed had sold nothing at the time of the latest import.
      ...calculateProgress(
        target,
        paceDates,
        target.achievedAsOf ?? latestAsOf,
      ),
    }))
    .sort(compareWorstFirst);

  return {
    total: calculateProgress(
      sumTargetValues(distributors),
      paceDates,
      findLatestAsOf(distributors),
    ),
    distributors,
    behindPaceCount: distributors.filter(
      ({ pace }) => pace?.status === 'behind',
    ).length,
  };
}

/** `achievedAsOf` is null when no import has covered the month, so a feed that stalled before the 1st is also reported. */
export function areSalesDelayed(
  achievedAsOf: Timestamp | null,
  paceDates: readonly BusinessDate[],
  today: BusinessDate,
): boolean {
  const asOfDate = achievedAsOf && toBusinessDate(achievedAsOf);
  const missedDates = paceDates.filter(
    (date) => (asOfDate === null || date > asOfDate) && date < today,
  );
  return missedDates.length >= SALES_DELAY_DAY_COUNT;
}

function calculateProgress(
  values: TargetValues,
  paceDates: readonly BusinessDate[],
  achievedAsOf: Timestamp | null,
): TargetProgress {
  return {
    targetValue: values.targetValue,
    achievedValue: values.achievedValue,
    percent: calculateAchievementPercent(values),
    gap: calculateGap(values),
    pace: calculatePace(
      values,
      paceDates,
      achievedAsOf && toBusinessDate(achievedAsOf),
    ),
    achievedAsOf,
  };
}

// The server sends these times in UTC, so string order is chronological order.
function findLatestAsOf(
  items: readonly { achievedAsOf: Timestamp | null }[],
): Timestamp | null {
  return (
    items
      .flatMap(({ achievedAsOf }) => achievedAsOf ?? [])
      .sort()
      .at(-1) ?? null
  );
}

function compareWorstFirst(
  progressA: DistributorProgress,
  progressB: DistributorProgress,
): number {
  return (
    comparePercents(progressA.percent, progressB.percent) ||
    (progressB.gap ?? 0) - (progressA.gap ?? 0) ||
    compareNames(progressA.distributor.name, progressB.distributor.name)
  );
}
