import type { ReactElement } from 'react';
import { Pill } from '../../../components/Pill';
import { formatPercent } from '../../../utils/percent';
import { getAchievementTone } from '../achievement';

export function AchievementPill({
  percent,
}: {
  percent: number | null;
}): ReactElement {
  return (
    <Pill label={formatPercent(percent)} tone={getAchievementTone(percent)} />
  );
}
