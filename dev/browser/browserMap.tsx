import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapAdapter, MapViewProps } from '../../frontend/src/device/map';
import {
  createRegion,
  type MapSize,
} from '../../frontend/src/domain/map/camera';
import type { Coordinates } from '../../frontend/src/utils/geo';
import { drawLine, drawStreets } from './map/drawStreets';
import { projectPosition } from './map/projection';
import { useMapGestures } from './map/useMapGestures';

const IDLE_DELAY_MS = 80;
const MIN_LAT_DELTA = 0.0004;
const MAX_LAT_DELTA = 4;
const TOUCH_TARGET_SIZE = 44;

function StreetCanvas({
  camera,
  markers = [],
  path,
  userPosition,
  isDark,
  onRegionChange,
  onPress,
  size,
}: MapViewProps & { size: MapSize }): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  // A gesture's result applies until the app supplies another camera.
  const [gestureState, setGestureState] = useState({ camera, view: camera });
  const view = gestureState.camera === camera ? gestureState.view : camera;
  const region = createRegion(view, view.latDelta, size);

  const moveView = (center: Coordinates, latDelta: number): void =>
    setGestureState({ camera, view: createRegion(center, latDelta, size) });

  const gestureProps = useMapGestures({
    onPan: ({ x, y }) =>
      moveView(
        {
          lat: region.lat + (y / size.height) * region.latDelta,
          lng: region.lng - (x / size.width) * region.lngDelta,
        },
        region.latDelta,
      ),
    onZoom: (factor) =>
      moveView(
        region,
        Math.min(
          Math.max(region.latDelta * factor, MIN_LAT_DELTA),
          MAX_LAT_DELTA,
        ),
      ),
  });

  const reportRegion = useEffectEvent(() => onRegionChange?.(region));
  useEffect(() => {
    const timer = setTimeout(() => reportRegion(), IDLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [view]);

  useLayoutEffect(() => {
    const context = canvasRef.current?.getContext('2d');
    if (context) {
      context.setTransform(devicePixelRatio, 0, 0, devicePixelRatio, 0, 0);
      drawStreets({ context, region, size }, isDark);
      if (path) {
        drawLine({ context, region, size }, path.positions, path.color, 3);
      }
    }
  });

  const getOffsetStyle = (position: Coordinates): CSSProperties => {
    const { x, y } = projectPosition(position, region, size);
    return { position: 'absolute', left: x, top: y, translate: '-50% -50%' };
  };

  return (
    <div data-testid="map" style={styles.map} {...gestureProps}>
      <canvas
        ref={canvasRef}
        width={size.width * devicePixelRatio}
        height={size.height * devicePixelRatio}
        style={{ width: size.width, height: size.height }}
        onClick={onPress}
        onDoubleClick={() =>
          moveView(region, Math.max(region.latDelta / 2, MIN_LAT_DELTA))
        }
      />
      {userPosition && (
        <div
          role="img"
          aria-label="Your position"
          style={{ ...styles.userPosition, ...getOffsetStyle(userPosition) }}
        />
      )}
      {markers.map((marker) => (
        <button
          key={marker.key}
          type="button"
          aria-label={marker.accessibleName}
          aria-pressed={marker.isSelected}
          style={{
            ...styles.marker,
            ...getOffsetStyle(marker),
            zIndex: marker.isSelected ? 2 : 1,
          }}
          onClick={marker.onPress}
        >
          {marker.content}
        </button>
      ))}
    </div>
  );
}

function BrowserMapView(props: MapViewProps): ReactElement {
  const [size, setSize] = useState<MapSize | null>(null);
  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {size !== null && size.height > 0 && (
        <StreetCanvas {...props} size={size} />
      )}
    </View>
  );
}

/** Draws the app's markers over generated streets. Drag pans; wheel, pinch and double click zoom. */
export const browserMap: MapAdapter = {
  isAvailable: true,
  MapView: BrowserMapView,
};

const styles = {
  map: {
    position: 'absolute',
    inset: 0,
    overflow: 'clip',
    cursor: 'grab',
    touchAction: 'none',
    userSelect: 'none',
  },
  marker: {
    display: 'grid',
    placeItems: 'center',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    padding: 0,
    border: 0,
    background: 'none',
    cursor: 'pointer',
  },
  userPosition: {
    width: 12,
    height: 12,
    border: '3px solid #FFFFFF',
    borderRadius: '50%',
    background: '#1A73E8',
    boxShadow: '0 0 0 9px rgba(26, 115, 232, 0.22)',
    pointerEvents: 'none',
  },
} satisfies Record<string, CSSProperties>;
