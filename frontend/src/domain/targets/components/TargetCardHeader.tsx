import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { spacing } from '../../../theme/metrics';
import { AchievementPill } from './AchievementPill';

interface TargetCardHeaderProps {
  title: string;
  percent: number | null;
}

export function TargetCardHeader({
  title,
  percent,
}: TargetCardHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText variant="overline" color="secondary" style={styles.title}>
        {title}
      </AppText>
      <AchievementPill percent={percent} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: -spacing.xs,
  },
  title: { flex: 1 },
});
