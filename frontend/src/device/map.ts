import type { ComponentType, ReactNode } from 'react';
import type { Coordinates } from '../utils/geo';

/** Width and height of a marker's content, in points. Android can clip larger marker bitmaps. */
export const MARKER_SIZE = 36;

/** A centre and the visible span around it, in degrees. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lngDelta: number;
}

export interface MapMarker extends Coordinates {
  /** Must change whenever `content` does: Android draws the content into a bitmap once. */
  key: string;
  accessibleName: string;
  isSelected: boolean;
  content: ReactNode;
  onPress: () => void;
}

export interface MapPath {
  positions: readonly Coordinates[];
  color: string;
}

export interface MapViewProps {
  /** The view opens at this region, and moves to it whenever its identity changes. */
  camera: MapRegion;
  markers?: readonly MapMarker[];
  path?: MapPath;
  /** Null hides the user's position, and must be null without location permission. */
  userPosition: Coordinates | null;
  isDark: boolean;
  /** Called once the view has stopped moving. */
  onRegionChange?: (region: MapRegion) => void;
  /** Called for a press outside every marker. */
  onPress?: () => void;
}

/** The view only draws. Clustering and camera logic are in `domain/map`. */
export interface MapAdapter {
  /** When false, mounting `MapView` would crash the app. */
  isAvailable: boolean;
  /** Fills its parent. */
  MapView: ComponentType<MapViewProps>;
}
