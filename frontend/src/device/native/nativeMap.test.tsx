import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import type * as React from 'react';
import type * as ReactNative from 'react-native';
import { Platform } from 'react-native';
import type { MapMarker, MapViewProps } from '../map';
import { nativeMap } from './nativeMap';

const mockAnimateToRegion = jest.fn();

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: null },
}));

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual<typeof React>('react');
  const { View } = jest.requireActual<typeof ReactNative>('react-native');
  function MockMapView({ ref, ...props }: { ref: React.Ref<object> }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View testID="map" {...props} />;
  }
  return {
    __esModule: true,
    default: MockMapView,
    Marker: (props: object) => <View testID="marker" {...props} />,
    Polyline: (props: object) => <View testID="polyline" {...props} />,
  };
});

const CAMERA = { lat: 13, lng: 80, latDelta: 0.02, lngDelta: 0.03 };
const NATIVE_REGION = {
  latitude: 13,
  longitude: 80,
  latitudeDelta: 0.02,
  longitudeDelta: 0.03,
};

function createMap(props: Partial<MapViewProps> = {}) {
  return (
    <nativeMap.MapView
      camera={CAMERA}
      userPosition={null}
      isDark={false}
      {...props}
    />
  );
}

function createMarker(): MapMarker {
  return {
    key: 'shop',
    lat: 13.01,
    lng: 80.01,
    accessibleName: 'Velan Stores',
    isSelected: false,
    content: null,
    onPress: jest.fn(),
  };
}

beforeEach(() => mockAnimateToRegion.mockClear());

describe('nativeMap.isAvailable', () => {
  it.each([
    ['android', true, true],
    ['android', false, false],
    ['android', undefined, false],
    ['ios', false, true],
  ] as const)(
    'on %s with hasAndroidMapsKey %s is %s',
    (platform, hasAndroidMapsKey, expected) => {
      const replacedPlatform = jest.replaceProperty(Platform, 'OS', platform);
      Constants.expoConfig = {
        name: 'Beatbook',
        slug: 'beatbook',
        extra: { hasAndroidMapsKey },
      };

      const { isAvailable } = nativeMap;
      replacedPlatform.restore();

      expect(isAvailable).toBe(expected);
    },
  );
});

describe('nativeMap.MapView', () => {
  it('opens at the camera', () => {
    render(createMap());

    expect(screen.getByTestId('map')).toHaveProp(
      'initialRegion',
      NATIVE_REGION,
    );
  });

  it('defers a camera change until the map is ready', () => {
    render(createMap());
    screen.rerender(createMap({ camera: { ...CAMERA, lat: 14 } }));
    expect(mockAnimateToRegion).not.toHaveBeenCalled();

    fireEvent(screen.getByTestId('map'), 'mapReady');

    expect(mockAnimateToRegion).toHaveBeenCalledWith(
      { ...NATIVE_REGION, latitude: 14 },
      300,
    );
  });

  it('reports the region at which the map stops', () => {
    const onRegionChange = jest.fn();
    render(createMap({ onRegionChange }));

    fireEvent(screen.getByTestId('map'), 'regionChangeComplete', NATIVE_REGION);

    expect(onRegionChange).toHaveBeenCalledWith(CAMERA);
  });

  it.each([
    [null, false],
    [CAMERA, true],
  ])(
    'for userPosition %j sets showsUserLocation to %s',
    (userPosition, expected) => {
      render(createMap({ userPosition }));

      expect(screen.getByTestId('map')).toHaveProp(
        'showsUserLocation',
        expected,
      );
    },
  );

  it('places a marker at its coordinates', () => {
    render(createMap({ markers: [createMarker()] }));

    expect(screen.getByTestId('marker')).toHaveProp('coordinate', {
      latitude: 13.01,
      longitude: 80.01,
    });
  });

  it('forwards a marker press', () => {
    const marker = createMarker();
    render(createMap({ markers: [marker] }));

    fireEvent.press(screen.getByTestId('marker'));

    expect(marker.onPress).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['marker-press', 0],
    ['press', 1],
  ])(
    'for a map press with action %s calls onPress %d times',
    (action, expectedCallCount) => {
      const onPress = jest.fn();
      render(createMap({ onPress }));

      fireEvent.press(screen.getByTestId('map'), { nativeEvent: { action } });

      expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
    },
  );

  it('draws the path as a polyline', () => {
    render(
      createMap({
        path: { positions: [CAMERA, { lat: 14, lng: 81 }], color: 'red' },
      }),
    );

    expect(screen.getByTestId('polyline')).toHaveProp('coordinates', [
      { latitude: 13, longitude: 80 },
      { latitude: 14, longitude: 81 },
    ]);
  });
});
