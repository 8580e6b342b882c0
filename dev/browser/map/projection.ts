import type { MapRegion } from '../../../frontend/src/device/map';
import type { MapSize } from '../../../frontend/src/domain/map/camera';
import type { Coordinates } from '../../../frontend/src/utils/geo';

export interface Point {
  x: number;
  y: number;
}

/** Returns the offset of `position` from the view's top left corner, in CSS pixels. */
export function projectPosition(
  position: Coordinates,
  region: MapRegion,
  size: MapSize,
): Point {
  return {
    x: (0.5 + (position.lng - region.lng) / region.lngDelta) * size.width,
    y: (0.5 - (position.lat - region.lat) / region.latDelta) * size.height,
  };
}
