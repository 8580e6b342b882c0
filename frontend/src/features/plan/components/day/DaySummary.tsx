import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { Button } from '../../../../components/Button';
import type { PressHandler } from '../../../../components/Touchable';
import { listStops, type Plan } from '../../../../domain/visits/plan';
import { isPlanned } from '../../../../domain/visits/visitStatus';
import { planText } from '../../../../locales/plan';
import { sizes, spacing } from '../../../../theme/metrics';
import { formatDate } from '../../../../utils/dateFormat';
import { getMonth, type BusinessDate } from '../../../../utils/dates';
import { formatDistance } from '../../../../utils/geo';
import { joinCaption } from '../../../../utils/text';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { formatDayProgress } from '../../lib/describeVisit';

interface DaySummaryProps {
  plan: Plan;
  date: BusinessDate;
  remainingKm: number;
  onNearestOrder: PressHandler;
}

export function DaySummary({
  plan,
  date,
  remainingKm,
  onNearestOrder,
}: DaySummaryProps): ReactElement {
  const isNarrowLayout = useIsNarrowLayout();
  const stops = listStops(plan, date);
  const isPast = date < plan.today;
  const describeLength =
    date === plan.today
      ? planText.day.distanceLeft
      : planText.day.distanceTotal;
  const caption = joinCaption(
    getMonth(date) !== getMonth(plan.today) && formatDate(date),
    isPast
      ? planText.day.pastHint
      : remainingKm > 0 && describeLength(formatDistance(remainingKm)),
  );

  return (
    <View style={styles.summary}>
      <View style={styles.text}>
        <AppText variant="bodyStrong">
          {formatDayProgress(stops, date, plan.today)}
        </AppText>
        {caption !== '' && (
          <AppText variant="caption" color="secondary">
            {caption}
          </AppText>
        )}
      </View>
      {!isPast && stops.filter(isPlanned).length > 1 && (
        <Button
          variant="secondary"
          size="compact"
          icon={isNarrowLayout ? undefined : 'git-branch-outline'}
          label={planText.nearestOrder.button}
          onPress={onNearestOrder}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  text: { flex: 1 },
});
