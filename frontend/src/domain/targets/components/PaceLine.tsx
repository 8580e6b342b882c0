import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { SplitRow } from '../../../components/SplitRow';
import { targetText } from '../../../locales/targets';
import { spacing } from '../../../theme/metrics';
import { useMoney } from '../../money/useMoney';
import type { Pace, PaceStatus } from '../pace';
import type { TargetProgress } from '../targetSummary';

const STATUS_ICONS: Record<PaceStatus, IconName> = {
  reached: 'checkmark-circle-outline',
  ahead: 'trending-up-outline',
  onPace: 'arrow-forward-outline',
  behind: 'trending-down-outline',
};

interface PaceLineProps {
  progress: TargetProgress;
  /** `headline` names the expected percentage and abbreviates the amount. */
  variant: 'headline' | 'row';
}

/** Ahead or behind, and the amount needed a day. Renders nothing when `progress` has no pace. */
export function PaceLine({
  progress: { pace, achievedAsOf },
  variant,
}: PaceLineProps): ReactElement | null {
  const { formatMoney, formatCompactMoney } = useMoney();
  if (!pace) {
    return null;
  }
  const isHeadline = variant === 'headline';
  const hasSalesFigures = achievedAsOf !== null;
  const statusLabel = isHeadline
    ? getHeadlineLabel(pace)
    : targetText.pace.status[pace.status];
  const formatAmount = isHeadline ? formatCompactMoney : formatMoney;

  return (
    <SplitRow>
      <View style={styles.status}>
        <Icon
          name={hasSalesFigures ? STATUS_ICONS[pace.status] : 'time-outline'}
          size={16}
          color="primary"
        />
        <AppText variant="captionStrong">
          {hasSalesFigures ? statusLabel : targetText.noSalesFigures}
        </AppText>
      </View>
      {pace.status !== 'reached' && (
        <AppText variant="caption" color="secondary">
          {targetText.pace.need(
            formatAmount(Math.ceil(pace.requiredDailyValue)),
          )}
        </AppText>
      )}
    </SplitRow>
  );
}

function getHeadlineLabel({
  status,
  expectedAchievementPercent,
}: Pace): string {
  switch (status) {
    case 'ahead':
      return targetText.pace.aheadOf(expectedAchievementPercent);
    case 'behind':
      return targetText.pace.behind(expectedAchievementPercent);
    default:
      return targetText.pace.status[status];
  }
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
