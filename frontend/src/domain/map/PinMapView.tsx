import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { useAdapters } from '../../device/adapters';
import { mapText } from '../../locales/map';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import type { Coordinates } from '../../utils/geo';
import { useLocationState } from '../location/useCurrentLocation';
import { fitRegion, isInRegion } from './camera';
import {
  clusterItems,
  createCluster,
  findExpansionRegion,
  getClusterSpacing,
  type Cluster,
} from './clustering';
import { createMarker } from './createMarker';
import type { MapPin } from './mapPin';
import { SharedPositionSheet } from './SharedPositionSheet';
import { useMapCamera } from './useMapCamera';

/** Markers are mounted this far beyond each edge, as a share of the view, so that they already exist after a short pan. */
const MARKER_OVERSCAN = 0.25;

export interface PinMapViewProps {
  /** Memoise this array: a new one is clustered again. */
  pins: readonly MapPin[];
  selectedPinId: string | null;
  onSelectPin: (pinId: string | null) => void;
  /** Opens the map close up on this pin rather than fitted to all of them. */
  focusedPinId?: string;
  isClustered?: boolean;
  /** Joined by a line, in order. */
  path?: readonly Coordinates[];
}

/** Requires an available map and at least one pin; `PinMap` checks both. */
export function PinMapView({
  pins,
  selectedPinId,
  onSelectPin,
  focusedPinId,
  isClustered = true,
  path,
}: PinMapViewProps): ReactElement {
  const { MapView } = useAdapters().map;
  const { isDark, colors } = useTheme();
  const { fix } = useLocationState();
  const focusedPin = pins.find((pin) => pin.id === focusedPinId);
  const { size, camera, region, moveCamera, onRegionChange, onLayout } =
    useMapCamera(focusedPin ? [focusedPin] : pins);
  const [sharedPins, setSharedPins] = useState<readonly MapPin[] | null>(null);
  const [revealedPinId, setRevealedPinId] = useState(selectedPinId);

  const clusterSpacing = getClusterSpacing(region, size);
  const clusters = useMemo(
    () =>
      isClustered
        ? clusterItems(pins, clusterSpacing)
        : pins.map(createCluster),
    [isClustered, pins, clusterSpacing],
  );

  function centerCamera({ lat, lng }: Coordinates): void {
    moveCamera({ ...region, lat, lng });
  }

  // A pin selected from outside the map may be out of view.
  if (selectedPinId !== revealedPinId) {
    setRevealedPinId(selectedPinId);
    const selectedPin = pins.find((pin) => pin.id === selectedPinId);
    if (selectedPin && !isInRegion(selectedPin, region)) {
      centerCamera(selectedPin);
    }
  }

  function openCluster(cluster: Cluster<MapPin>): void {
    if (cluster.members.length === 1) {
      onSelectPin(cluster.members[0].id);
      return;
    }
    const expansionRegion = findExpansionRegion(cluster, size);
    if (expansionRegion) {
      moveCamera(expansionRegion);
    } else {
      setSharedPins(cluster.members);
    }
  }

  const markers = clusters
    .filter((cluster) => isInRegion(cluster, region, MARKER_OVERSCAN))
    .map((cluster) =>
      createMarker(cluster, selectedPinId, () => openCluster(cluster)),
    );
  const fittedRegion = fitRegion(pins, size);
  const isFitted =
    region.latDelta < 2 * fittedRegion.latDelta &&
    clusters.every((cluster) => isInRegion(cluster, region));

  return (
    <View style={StyleSheet.absoluteFill} onLayout={onLayout}>
      <MapView
        camera={camera}
        markers={markers}
        path={path && { positions: path, color: colors.brandText }}
        userPosition={fix}
        isDark={isDark}
        onRegionChange={onRegionChange}
        onPress={() => onSelectPin(null)}
      />
      <View style={styles.controls}>
        {fix && (
          <IconButton
            icon="locate-outline"
            label={mapText.showMyPosition}
            onPress={() => centerCamera(fix)}
          />
        )}
        {!isFitted && (
          <IconButton
            icon="scan-outline"
            label={mapText.showAll}
            onPress={() => moveCamera(fittedRegion)}
          />
        )}
      </View>
      {sharedPins && (
        <SharedPositionSheet
          pins={sharedPins}
          onSelectPin={onSelectPin}
          onClose={() => setSharedPins(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    gap: spacing.sm,
  },
});
