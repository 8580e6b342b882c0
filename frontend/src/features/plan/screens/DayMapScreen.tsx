import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CardList } from '../../../components/CardList';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { LocationNotice } from '../../../components/LocationNotice';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { SectionLabel } from '../../../components/SectionLabel';
import { useCurrentLocation } from '../../../domain/location/useCurrentLocation';
import { DestinationBar } from '../../../domain/map/DestinationBar';
import { PinMap } from '../../../domain/map/PinMap';
import type { Plan } from '../../../domain/visits/plan';
import { planText } from '../../../locales/plan';
import { spacing } from '../../../theme/metrics';
import { formatRelativeDate } from '../../../utils/dateFormat';
import { findDistanceKm, formatDistance } from '../../../utils/geo';
import { joinCaption } from '../../../utils/text';
import { PlanLoader } from '../components/PlanLoader';
import { StopBadge } from '../components/StopBadge';
import { useDayMap } from '../hooks/useDayMap';
import { usePlanParams } from '../hooks/usePlanParams';
import { calculatePathLengthKm } from '../lib/pathLength';
import { returnToPlan } from '../lib/planNavigation';

const text = planText.map;

const MAP_HEIGHT_RATIO = 0.4;

export function DayMapScreen(): ReactElement {
  return (
    <PlanLoader title={text.title}>
      {({ plan, query }) => (
        <Screen title={text.title}>
          <QueryView query={query}>{() => <DayMap plan={plan} />}</QueryView>
        </Screen>
      )}
    </PlanLoader>
  );
}

function DayMap({ plan }: { plan: Plan }): ReactElement {
  const { date } = usePlanParams();
  const { stops, pins, selectedPinId, selectPin, destination } = useDayMap(
    plan,
    date,
  );
  const { fix } = useCurrentLocation({ shouldAsk: true });
  const { height } = useWindowDimensions();

  if (stops.length === 0) {
    return (
      <EmptyState
        icon="map-outline"
        title={planText.day.emptyTitle}
        message={text.emptyMessage}
        action={{
          label: text.backToPlan,
          onPress: () => returnToPlan('day', date),
        }}
      />
    );
  }

  return (
    <>
      <View style={styles.map}>
        <PinMap
          pins={pins}
          path={pins}
          isClustered={false}
          selectedPinId={selectedPinId}
          onSelectPin={selectPin}
          mapHeight={height * MAP_HEIGHT_RATIO}
          footer={
            destination && (
              <DestinationBar
                destination={destination}
                caption={destination.description}
              />
            )
          }
        />
      </View>
      <CardList
        items={stops}
        getKey={({ visit }) => visit.id}
        header={
          <>
            <LocationNotice reason={text.locationReason} />
            <SectionLabel
              label={joinCaption(
                formatRelativeDate(date, plan.today),
                text.stopCount(stops.length),
              )}
              detail={
                pins.length > 1
                  ? planText.day.distanceTotal(
                      formatDistance(calculatePathLengthKm(null, pins)),
                    )
                  : undefined
              }
            />
          </>
        }
        renderRow={({ visit, stopNumber, status, pin }) => (
          <ListRow
            title={visit.partyName}
            subtitle={pin?.description ?? text.notOnMap}
            leading={<StopBadge status={status} stopNumber={stopNumber} />}
            value={formatDistance(pin && findDistanceKm(fix, pin))}
            hasChevron={false}
            onPress={pin ? () => selectPin(pin.id) : undefined}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  map: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
