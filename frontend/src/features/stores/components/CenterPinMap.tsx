import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { useAdapters } from '../../../device/adapters';
import type { MapCamera } from '../../../domain/map/useMapCamera';
import { useTheme } from '../../../theme/useTheme';
import type { Coordinates } from '../../../utils/geo';

const PIN_SIZE = 40;

interface CenterPinMapProps {
  mapCamera: MapCamera;
  userPosition: Coordinates | null;
}

/** A map with a pin fixed at its centre. Requires an available map. */
export function CenterPinMap({
  mapCamera,
  userPosition,
}: CenterPinMapProps): ReactElement {
  const { MapView } = useAdapters().map;
  const { isDark } = useTheme();
  return (
    <View style={StyleSheet.absoluteFill} onLayout={mapCamera.onLayout}>
      <MapView
        camera={mapCamera.camera}
        userPosition={userPosition}
        isDark={isDark}
        onRegionChange={mapCamera.onRegionChange}
      />
      <View style={[StyleSheet.absoluteFill, styles.pin]}>
        <Icon name="location-sharp" size={PIN_SIZE} color="brand" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The padding puts the pin's tip, not its middle, on the centre.
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: PIN_SIZE,
    pointerEvents: 'none',
  },
});
