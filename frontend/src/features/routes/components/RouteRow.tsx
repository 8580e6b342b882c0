import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconBadge } from '../../../components/IconBadge';
import { ListRow } from '../../../components/ListRow';
import { ProgressBar } from '../../../components/ProgressBar';
import { routeText } from '../../../locales/routes';
import { territoryText } from '../../../locales/territory';
import type { RetailerDto, RouteDto } from '../../../services/api/generatedApi';
import { formatDistance } from '../../../utils/geo';
import type { WithDistance } from '../../../utils/nearestFirst';
import { calculatePercent } from '../../../utils/percent';
import { joinCaption } from '../../../utils/text';

interface RouteRowProps extends WithDistance<RouteDto> {
  retailers?: readonly RetailerDto[];
  visitedPartyIds: ReadonlySet<string>;
}

export const RouteRow = memo(function RouteRow({
  item: route,
  distanceKm,
  retailers = [],
  visitedPartyIds,
}: RouteRowProps): ReactElement {
  const retailerCount = retailers.length;
  const visitedCount = retailers.filter(({ id }) =>
    visitedPartyIds.has(id),
  ).length;
  return (
    <ListRow
      testID="route-row"
      title={route.name}
      subtitle={
        <>
          <AppText variant="caption" color="secondary">
            {joinCaption(
              territoryText.retailerCount(retailerCount),
              routeText.visitedCount(visitedCount),
            )}
          </AppText>
          {/* The caption already states the figure. */}
          <View aria-hidden style={styles.coverage}>
            <ProgressBar
              percent={calculatePercent(visitedCount, retailerCount)}
              tone="success"
              label={territoryText.visitedThisMonth}
            />
          </View>
        </>
      }
      leading={<IconBadge icon="map-outline" />}
      value={formatDistance(distanceKm)}
      onPress={() => router.navigate(`/routes/${route.id}`)}
    />
  );
});

const styles = StyleSheet.create({
  coverage: { maxWidth: 144, marginTop: 6, marginBottom: 4 },
});
