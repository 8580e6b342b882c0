import type { ReactElement } from 'react';
import { ProgressBar } from '../../../components/ProgressBar';
import { targetText } from '../../../locales/targets';
import { getAchievementTone } from '../achievement';
import type { TargetProgress } from '../targetSummary';

export function AchievementBar({
  progress: { percent, pace },
}: {
  progress: TargetProgress;
}): ReactElement {
  return (
    <ProgressBar
      label={targetText.progressLabel}
      percent={percent}
      tone={getAchievementTone(percent)}
      expectedPercent={
        pace && pace.elapsedDayCount > 0
          ? pace.expectedAchievementPercent
          : null
      }
    />
  );
}
