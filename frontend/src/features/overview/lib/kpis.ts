import { getAchievementTone } from '../../../domain/targets/achievement';
import { overviewText } from '../../../locales/overview';
import type {
  KpisDto,
  RatioDto,
  SupervisorKpisDto,
} from '../../../services/api/generatedApi';
import type { Tone } from '../../../theme/themes';
import type { MoneyFormatter } from '../../../utils/money';
import { calculatePercent, comparePercents } from '../../../utils/percent';
import { compareNames } from '../../../utils/text';

export type KpiName = keyof KpisDto;

export const PRIMARY_KPI_NAMES = ['target', 'coverage', 'attendance'] as const;
export const SECONDARY_KPI_NAMES = [
  'planAdherence',
  'retailersBilled',
  'productiveCalls',
] as const;

interface KpiDescription {
  label: string;
  percent: number | null;
  tone: Tone;
  /** "908 of 1,560" */
  fraction: string;
  /** "908 of 1,560 retailers visited" */
  caption: string;
}

export function describeKpi(
  name: KpiName,
  ratio: RatioDto,
  formatter: MoneyFormatter,
): KpiDescription {
  const isTarget = name === 'target';
  const formatValue = isTarget
    ? formatter.formatCompactMoney
    : formatter.formatNumber;
  const fraction = overviewText.fraction(
    formatValue(ratio.numerator),
    formatValue(ratio.denominator),
  );
  const percent = calculateRatioPercent(ratio);
  return {
    label: overviewText.kpis[name].label,
    percent,
    // Only the target has agreed thresholds, so no other figure is red, amber or green.
    tone: isTarget ? getAchievementTone(percent) : 'info',
    fraction,
    caption: overviewText.kpis[name].caption(fraction),
  };
}

export function sortByTargetPercent(
  supervisors: readonly SupervisorKpisDto[],
): SupervisorKpisDto[] {
  return supervisors
    .slice()
    .sort(
      (supervisorA, supervisorB) =>
        comparePercents(
          calculateRatioPercent(supervisorA.target),
          calculateRatioPercent(supervisorB.target),
        ) || compareNames(supervisorA.name, supervisorB.name),
    );
}

function calculateRatioPercent({
  numerator,
  denominator,
}: RatioDto): number | null {
  return calculatePercent(numerator, denominator);
}
