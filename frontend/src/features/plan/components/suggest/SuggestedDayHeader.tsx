import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { CardListCell } from '../../../../components/CardListCell';
import { SplitRow } from '../../../../components/SplitRow';
import { listStops, type Plan } from '../../../../domain/visits/plan';
import { planText } from '../../../../locales/plan';
import { createUseStyles } from '../../../../theme/createUseStyles';
import { spacing } from '../../../../theme/metrics';
import { formatRelativeDate } from '../../../../utils/dateFormat';
import { formatDistance } from '../../../../utils/geo';
import { joinCaption } from '../../../../utils/text';
import { useRouteNames } from '../../hooks/useRouteNames';
import { calculatePathLengthKm } from '../../lib/pathLength';
import type { SuggestedDay } from '../../lib/suggest/suggestVisits';

interface SuggestedDayHeaderProps {
  plan: Plan;
  day: SuggestedDay;
  isFirstDay: boolean;
}

export function SuggestedDayHeader({
  plan,
  day: { date, stops },
  isFirstDay,
}: SuggestedDayHeaderProps): ReactElement {
  const styles = useStyles();
  const getRouteNames = useRouteNames();
  const existingCount = listStops(plan, date).length;
  const lengthKm = calculatePathLengthKm(null, stops);

  return (
    <View style={!isFirstDay && styles.gap}>
      <CardListCell isFirst isLast={false}>
        <View style={styles.header}>
          <SplitRow>
            <AppText role="heading" variant="heading">
              {formatRelativeDate(date, plan.today, 'weekdayDayMonth')}
            </AppText>
            {lengthKm > 0 && (
              <AppText variant="caption" color="secondary">
                {planText.day.distanceTotal(formatDistance(lengthKm))}
              </AppText>
            )}
          </SplitRow>
          <AppText variant="caption" color="secondary" numberOfLines={2}>
            {joinCaption(
              getRouteNames(stops.map((stop) => stop.id)),
              existingCount > 0 &&
                planText.suggest.existingCount(existingCount),
            )}
          </AppText>
        </View>
      </CardListCell>
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  gap: { paddingTop: spacing.md },
  header: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.brandTint,
  },
}));
