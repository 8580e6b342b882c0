import Constants from 'expo-constants';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, {
  Marker,
  Polyline,
  type LatLng,
  type Region,
} from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import type { Coordinates } from '../../utils/geo';
import {
  MARKER_SIZE,
  type MapAdapter,
  type MapRegion,
  type MapViewProps,
} from '../map';

const CAMERA_ANIMATION_MS = 300;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function toNativeRegion(region: MapRegion): Region {
  return {
    ...toLatLng(region),
    latitudeDelta: region.latDelta,
    longitudeDelta: region.lngDelta,
  };
}

function toMapRegion(region: Region): MapRegion {
  return {
    lat: region.latitude,
    lng: region.longitude,
    latDelta: region.latitudeDelta,
    lngDelta: region.longitudeDelta,
  };
}

function PlatformMapView({
  camera,
  markers = [],
  path,
  userPosition,
  isDark,
  onRegionChange,
  onPress,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const durationMs = useReducedMotion() ? 0 : CAMERA_ANIMATION_MS;
  const [initialCamera] = useState(camera);

  // Android drops camera commands that arrive before onMapReady.
  useEffect(() => {
    if (isReady && camera !== initialCamera) {
      mapRef.current?.animateToRegion(toNativeRegion(camera), durationMs);
    }
  }, [isReady, camera, initialCamera, durationMs]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={toNativeRegion(initialCamera)}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      showsUserLocation={userPosition !== null}
      showsMyLocationButton={false}
      showsPointsOfInterests={false}
      poiClickEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      // Clustering derives the zoom from the region's deltas, which assumes a flat, north-up map.
      rotateEnabled={false}
      pitchEnabled={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={(region) => onRegionChange?.(toMapRegion(region))}
      onPress={({ nativeEvent }) => {
        // iOS also reports a marker press as a map press.
        if (nativeEvent.action !== 'marker-press') {
          onPress?.();
        }
      }}
    >
      {path && (
        <Polyline
          coordinates={path.positions.map(toLatLng)}
          strokeColor={path.color}
          strokeWidth={3}
        />
      )}
      {markers.map((marker) => (
        <Marker
          key={marker.key}
          coordinate={toLatLng(marker)}
          anchor={CENTER_ANCHOR}
          zIndex={marker.isSelected ? 2 : 1}
          accessibilityLabel={marker.accessibleName}
          stopPropagation
          onPress={marker.onPress}
        >
          {/* Android sizes the marker's bitmap from its first native child. */}
          <View collapsable={false} style={styles.marker}>
            {marker.content}
          </View>
        </Marker>
      ))}
    </MapView>
  );
}

/** Remounts on a theme change, because Android reads `userInterfaceStyle` only at creation. */
function NativeMapView(props: MapViewProps): ReactElement {
  return <PlatformMapView key={String(props.isDark)} {...props} />;
}

/** Apple Maps on iOS. Google Maps on Android, where it crashes without an API key. */
export const nativeMap: MapAdapter = {
  get isAvailable() {
    return (
      Platform.OS !== 'android' ||
      Constants.expoConfig?.extra?.hasAndroidMapsKey === true
    );
  },
  MapView: NativeMapView,
};

const styles = StyleSheet.create({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
