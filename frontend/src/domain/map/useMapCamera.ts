import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { shallowEqual } from 'react-redux';
import type { MapRegion } from '../../device/map';
import type { Coordinates } from '../../utils/geo';
import { fitRegion, type MapSize } from './camera';

/** Used until the first layout, so that the native map can start loading at once. */
const ESTIMATED_SIZE: MapSize = { width: 356, height: 240 };

export interface MapCamera {
  size: MapSize;
  /** The region that the view was last asked to show. */
  camera: MapRegion;
  /** The region that the view shows, including the user's pans and zooms. */
  region: MapRegion;
  moveCamera: (camera: MapRegion) => void;
  onRegionChange: (region: MapRegion) => void;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Fits the camera to `positions`, and again whenever their bounds or the view's size change. */
export function useMapCamera(positions: readonly Coordinates[]): MapCamera {
  const [size, setSize] = useState(ESTIMATED_SIZE);
  const fittedRegion = fitRegion(positions, size);
  const [lastFittedRegion, setLastFittedRegion] = useState(fittedRegion);
  const [camera, setCamera] = useState(fittedRegion);
  const [region, setRegion] = useState(fittedRegion);

  function moveCamera(nextCamera: MapRegion): void {
    setCamera(nextCamera);
    setRegion(nextCamera);
  }

  if (!shallowEqual(fittedRegion, lastFittedRegion)) {
    setLastFittedRegion(fittedRegion);
    moveCamera(fittedRegion);
  }

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen reports an empty layout.
    if (layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  return {
    size,
    camera,
    region,
    moveCamera,
    onRegionChange: setRegion,
    onLayout,
  };
}
