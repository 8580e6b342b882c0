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

/** One distributor's gap, daily rates and projection. A zero target has no gap, so its sales are shown instead. */
export function GapCard({ month, progress }: GapCardProps): ReactElement {
  const { formatMoney } = useMoney();
  const { targetValue, achievedValue, percent, gap, pace } = progress;
  const monthName = formatDate(month, 'longMonth');

  if (gap === null) {
    return (
      <Card>
        <TargetCardHeader
          title={text.salesTitle(monthName)}
          percent={percent}
        />
        <AppText variant="display">{formatMoney(achievedValue)}</AppText>
        <AppText variant="caption" color="secondary">
          {text.noTarget}
        </AppText>
      </Card>
    );
  }
  return (
    <Card>
      <TargetCardHeader title={text.gapTitle(monthName)} percent={percent} />
      <AppText variant="display">{formatMoney(gap)}</AppText>
      <AchievementBar progress={progress} />
      <SplitRow>
        <AppText variant="caption" color="secondary">
          {text.sold(formatMoney(achievedValue), formatMoney(targetValue))}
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
