import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { MonthGrid } from '../../components/MonthGrid';
import {
  SkeletonBlock,
  SkeletonBody,
  SkeletonRows,
} from '../../components/Skeleton';
import { visitText } from '../../locales/visits';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import type { BusinessDate, Month } from '../../utils/dates';
import type { Plan } from './plan';
import { useDayAppearance, VISIT_LOAD_LEVELS } from './useDayAppearance';

const SKELETON_WEEK_COUNT = 5;
const DAYS_PER_WEEK = 7;

interface PlanMonthCardProps {
  plan: Plan;
  month: Month;
  onMonthChange: (month: Month) => void;
  onDayPress: (date: BusinessDate) => void;
}

export function PlanMonthCard({
  plan,
  ...gridProps
}: PlanMonthCardProps): ReactElement {
  const { colors } = useTheme();
  const getDayAppearance = useDayAppearance(plan);

  return (
    <Card style={styles.card}>
      <MonthGrid {...gridProps} getDayAppearance={getDayAppearance} />
      <View style={styles.legend}>
        <View style={styles.legendItem}>
          <Icon name="footsteps" size={12} color="secondary" />
          <AppText variant="small" color="secondary">
            {visitText.loadLegend}
          </AppText>
        </View>
        {VISIT_LOAD_LEVELS.map(({ minCount, maxCount, color }) => (
          <View key={color} style={styles.legendItem}>
            <View
              style={[
                styles.swatch,
                {
                  backgroundColor: colors[color],
                  borderColor: colors.visitLoadHigh,
                },
              ]}
            />
            <AppText
              variant="small"
              color="secondary"
            >{`${minCount}–${maxCount}`}</AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

export function PlanMonthSkeleton(): ReactElement {
  return (
    <SkeletonBody>
      <Card>
        <SkeletonBlock height={44} />
        {Array.from({ length: SKELETON_WEEK_COUNT }, (_week, weekIndex) => (
          <View key={weekIndex} style={styles.skeletonWeek}>
            {Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) => (
              <SkeletonBlock key={dayIndex} width="13%" height={48} />
            ))}
          </View>
        ))}
      </Card>
      <SkeletonRows rowCount={2} />
    </SkeletonBody>
  );
}

const styles = StyleSheet.create({
  // At a screen width of 360, more horizontal padding would make a day narrower than a touch target.
  card: {
    paddingHorizontal: spacing.sm,
    paddingTop: 10,
    paddingBottom: spacing.md,
  },
  skeletonWeek: { flexDirection: 'row', justifyContent: 'space-between' },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: 12, height: 12, borderWidth: 1, borderRadius: 4 },
});
