import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { Button } from '../../../../components/Button';
import type { PressHandler } from '../../../../components/Touchable';
import { useFindParty } from '../../../../domain/territory/useFindParty';
import { listStops, type Plan } from '../../../../domain/visits/plan';
import { isPlanned } from '../../../../domain/visits/visitStatus';
import { planText } from '../../../../locales/plan';
import { sizes, spacing } from '../../../../theme/metrics';
import { formatDate } from '../../../../utils/dateFormat';
import { getMonth, type BusinessDate } from '../../../../utils/dates';
import { formatDistance, type Coordinates } from '../../../../utils/geo';
import { joinCaption } from '../../../../utils/text';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { formatDayProgress } from '../../lib/describeVisit';
import { calculatePathLengthKm } from '../../lib/pathLength';

interface DaySummaryProps {
  plan: Plan;
  date: BusinessDate;
  /** Where the remaining path starts; null starts it at the first planned stop. */
  origin: Coordinates | null;
  onNearestOrder: PressHandler;
}

export function DaySummary({
  plan,
  date,
  origin,
  onNearestOrder,
}: DaySummaryProps): ReactElement {
  const findParty = useFindParty();
  const isNarrowLayout = useIsNarrowLayout();
  const stops = listStops(plan, date);
  const plannedStops = stops.filter(isPlanned);
  const isPast = date < plan.today;
  const lengthKm = calculatePathLengthKm(
    origin,
    plannedStops.flatMap(
      (visit) => findParty(visit.partyType, visit.partyId) ?? [],
    ),
  );
  const describeLength =
    date === plan.today
      ? planText.day.distanceLeft
      : planText.day.distanceTotal;
  const caption = joinCaption(
    getMonth(date) !== getMonth(plan.today) && formatDate(date),
    isPast
      ? planText.day.pastHint
      : lengthKm > 0 && describeLength(formatDistance(lengthKm)),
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
      {!isPast && plannedStops.length > 1 && (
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
