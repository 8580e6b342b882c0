import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import type { PressHandler } from '../../../components/Touchable';
import { targetText } from '../../../locales/targets';
import { useMoney } from '../../money/useMoney';
import type { TargetProgress } from '../targetSummary';
import { AchievementBar } from './AchievementBar';
import { PaceLine } from './PaceLine';
import { TargetCardHeader } from './TargetCardHeader';

interface TargetSummaryCardProps {
  title: string;
  progress: TargetProgress;
  onPress?: PressHandler;
}

export function TargetSummaryCard({
  title,
  progress,
  onPress,
}: TargetSummaryCardProps): ReactElement {
  const { formatCompactMoney } = useMoney();
  return (
    <Card testID="target-summary" onPress={onPress}>
      <TargetCardHeader title={title} percent={progress.percent} />
      <View style={styles.amounts}>
        <AppText variant="display">
          {formatCompactMoney(progress.achievedValue)}
        </AppText>
        <AppText variant="caption" color="secondary">
          {targetText.ofTarget(formatCompactMoney(progress.targetValue))}
        </AppText>
      </View>
      <AchievementBar progress={progress} />
      <PaceLine progress={progress} variant="headline" />
    </Card>
  );
}

const styles = StyleSheet.create({
  amounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
});
