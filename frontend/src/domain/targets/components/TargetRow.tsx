import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { FigureRow } from '../../../components/FigureRow';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { targetText } from '../../../locales/targets';
import { createUseStyles } from '../../../theme/createUseStyles';
import { spacing } from '../../../theme/metrics';
import { formatDate } from '../../../utils/dateFormat';
import { toBusinessDate, type Timestamp } from '../../../utils/dates';
import { MISSING_VALUE } from '../../../utils/text';
import { useMoney } from '../../money/useMoney';
import type { DistributorProgress } from '../targetSummary';
import { AchievementBar } from './AchievementBar';
import { AchievementPill } from './AchievementPill';
import { PaceLine } from './PaceLine';

interface TargetRowProps {
  progress: DistributorProgress;
  /** The row names its own as-of date when that is earlier than this one. */
  listAsOf: Timestamp | null;
  onPress: (distributorId: string) => void;
}

export const TargetRow = memo(function TargetRow({
  progress,
  listAsOf,
  onPress,
}: TargetRowProps): ReactElement {
  const styles = useStyles();
  const { formatMoney } = useMoney();
  const { distributor, achievedAsOf, gap } = progress;
  const hasOlderFigures =
    achievedAsOf !== null &&
    listAsOf !== null &&
    toBusinessDate(achievedAsOf) < toBusinessDate(listAsOf);

  return (
    <Touchable
      testID="target-row"
      onPress={() => onPress(distributor.id)}
      style={styles.row}
      pressedStyle={styles.pressed}
    >
      <View style={styles.header}>
        <View style={styles.name}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {distributor.name}
          </AppText>
          {hasOlderFigures && (
            <AppText variant="caption" color="secondary">
              {targetText.salesAsOf(formatDate(achievedAsOf))}
            </AppText>
          )}
        </View>
        <AchievementPill percent={progress.percent} />
        <Icon name="chevron-forward-outline" size={18} color="secondary" />
      </View>
      <AchievementBar progress={progress} />
      <FigureRow
        figures={[
          {
            label: targetText.target,
            value: formatMoney(progress.targetValue),
          },
          {
            label: targetText.achieved,
            value: formatMoney(progress.achievedValue),
          },
          {
            label: targetText.gap,
            value: gap === null ? MISSING_VALUE : formatMoney(gap),
          },
        ]}
      />
      <PaceLine progress={progress} variant="row" />
    </Touchable>
  );
});

const useStyles = createUseStyles(({ colors }) => ({
  row: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  pressed: { backgroundColor: colors.surfaceVariant },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
}));
