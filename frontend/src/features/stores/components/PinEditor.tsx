import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconBadge } from '../../../components/IconBadge';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { useAndroidBack } from '../../../components/useAndroidBack';
import { useLocationState } from '../../../domain/location/useCurrentLocation';
import { MapCard } from '../../../domain/map/MapCard';
import { useMapCamera } from '../../../domain/map/useMapCamera';
import { storeText } from '../../../locales/stores';
import { spacing } from '../../../theme/metrics';
import {
  calculateDistanceKm,
  formatDistance,
  type Coordinates,
} from '../../../utils/geo';
import { CenterPinMap } from './CenterPinMap';

const text = storeText.pin;

/** With more than about 2 km in view, the pin covers a whole street. */
const MAX_PLACEMENT_LAT_DELTA = 0.02;

interface PinEditorProps {
  /** The map opens fitted to these. */
  initialPositions: readonly Coordinates[];
  onConfirm: (position: Coordinates) => void;
  onClose: () => void;
}

function describePosition(
  position: Coordinates,
  fix: Coordinates | null,
): string {
  if (!fix) {
    return text.editorHint;
  }
  const distanceKm = calculateDistanceKm(fix, position);
  return text.distanceFromYou(
    distanceKm < 1
      ? text.meters(Math.round(distanceKm * 1000))
      : formatDistance(distanceKm),
  );
}

export function PinEditor({
  initialPositions,
  onConfirm,
  onClose,
}: PinEditorProps): ReactElement {
  const { fix } = useLocationState();
  const mapCamera = useMapCamera(initialPositions);
  const { region } = mapCamera;
  const isZoomedIn = region.latDelta <= MAX_PLACEMENT_LAT_DELTA;
  useAndroidBack(onClose);

  return (
    <Screen
      title={text.label}
      onBack={onClose}
      bottomBar={
        <Button
          label={text.confirm}
          isDisabled={!isZoomedIn}
          onPress={() => onConfirm(region)}
        />
      }
    >
      <View style={styles.body}>
        <MapCard
          footer={
            <ListRow
              title={text.editorTitle}
              subtitle={
                isZoomedIn ? describePosition(region, fix) : text.zoomInHint
              }
              leading={<IconBadge icon="move-outline" />}
            />
          }
        >
          <CenterPinMap mapCamera={mapCamera} userPosition={fix} />
        </MapCard>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
