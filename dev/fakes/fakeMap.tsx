import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { MapAdapter, MapViewProps } from '../../frontend/src/device/map';

/** About 111 m. */
const PAN_STEP_DEGREES = 0.001;

/** Renders markers as buttons, reaches each camera at once, and pans through a button. */
function FakeMapView({
  camera,
  markers = [],
  userPosition,
  onRegionChange,
  onPress,
}: MapViewProps): ReactElement {
  const reportCamera = useEffectEvent(() => onRegionChange?.(camera));
  useEffect(() => reportCamera(), [camera]);

  return (
    <View testID="map">
      <Pressable role="button" aria-label="Map background" onPress={onPress} />
      <Pressable
        role="button"
        aria-label="Pan north"
        onPress={() =>
          onRegionChange?.({ ...camera, lat: camera.lat + PAN_STEP_DEGREES })
        }
      />
      {userPosition && <View aria-label="Your position" />}
      {markers.map((marker) => (
        <Pressable
          key={marker.key}
          role="button"
          aria-label={marker.accessibleName}
          aria-selected={marker.isSelected}
          onPress={marker.onPress}
        >
          {marker.content}
        </Pressable>
      ))}
    </View>
  );
}

export const fakeMap: MapAdapter = { isAvailable: true, MapView: FakeMapView };
