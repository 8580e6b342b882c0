import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { FigureRow } from '../../../components/FigureRow';
import { SplitRow } from '../../../components/SplitRow';
import { targetText } from '../../../locales/targets';
import { formatDate } from '../../../utils/dateFormat';
import type { Month } from '../../../utils/dates';
import { calculatePercent, formatPercent } from '../../../utils/percent';
import { MISSING_VALUE } from '../../../utils/text';
import { useMoney } from '../../money/useMoney';
import type { Pace } from '../pace';
import type { TargetProgress } from '../targetSummary';
import { AchievementBar } from './AchievementBar';
import { TargetCardHeader } from './TargetCardHeader';

const text = targetText.distributor;

interface GapCardProps {
  month: Month;
  progress: TargetProgress;
}

/** One distributor's gap, daily rates and projection. Without a gap, its sales are the headline. */
export function GapCard({ month, progress }: GapCardProps): ReactElement {
  const { formatMoney } = useMoney();
  const { targetValue, achievedValue, percent, gap, pace } = progress;
  const monthName = formatDate(month, 'longMonth');
  const hasGap = gap !== null && gap > 0;
  const targetCaption = hasGap
    ? text.sold(formatMoney(achievedValue), formatMoney(targetValue))
    : text.targetReached(formatMoney(targetValue));

  return (
    <Card>
      <TargetCardHeader
        title={hasGap ? text.gapTitle(monthName) : text.salesTitle(monthName)}
        percent={percent}
      />
      <AppText variant="display">
        {formatMoney(hasGap ? gap : achievedValue)}
      </AppText>
      <AchievementBar progress={progress} />
      <SplitRow>
        <AppText variant="caption" color="secondary">
          {gap === null ? text.noTarget : targetCaption}
        </AppText>
        {pace && (
          <AppText variant="caption" color="secondary">
            {text.daysLeft(pace.remainingDayCount)}
          </AppText>
        )}
      </SplitRow>
      {pace && <PaceFigures pace={pace} targetValue={targetValue} />}
    </Card>
  );
}

function PaceFigures({
  pace,
  targetValue,
}: {
  pace: Pace;
  targetValue: number;
}): ReactElement {
  const { formatMoney } = useMoney();
  const { averageDailyValue, requiredDailyValue, projectedValue } = pace;
  const projectedPercent =
    projectedValue === null
      ? null
      : calculatePercent(projectedValue, targetValue);

  return (
    <>
      <FigureRow
        figures={[
          {
            label: text.sellingPerDay,
            value:
              averageDailyValue === null
                ? MISSING_VALUE
                : formatMoney(Math.round(averageDailyValue)),
          },
          {
            label: text.neededPerDay,
            value: formatMoney(Math.ceil(requiredDailyValue)),
          },
          { label: text.headingFor, value: formatPercent(projectedPercent) },
        ]}
      />
      <AppText variant="caption" color="secondary">
        {projectedValue === null
          ? text.projectionPending
          : text.projection(formatMoney(Math.round(projectedValue)))}
      </AppText>
    </>
  );
}
