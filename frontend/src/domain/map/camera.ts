import type { MapRegion } from '../../device/map';
import { RADIANS_PER_DEGREE, type Coordinates } from '../../utils/geo';

/** In points. */
export interface MapSize {
  width: number;
  height: number;
}

/** The closest automatic zoom: about 0.6 m per point. */
const MIN_LAT_DEGREES_PER_POINT = 0.0000054;

/** Keeps the outermost markers clear of the map's edges and of its buttons, in points. */
const FIT_PADDING = { horizontal: 74, vertical: 26 };

/** The length of a degree of longitude relative to a degree of latitude. */
export function getLngScale(lat: number): number {
  return Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Derives `lngDelta` so that the region has the aspect ratio of `size`. */
export function createRegion(
  { lat, lng }: Coordinates,
  latDelta: number,
  size: MapSize,
): MapRegion {
  const lngDelta = (latDelta * size.width) / size.height / getLngScale(lat);
  return { lat, lng, latDelta, lngDelta };
}

/** Returns the closest region that shows all `positions`, which must not be empty. */
export function fitRegion(
  positions: readonly Coordinates[],
  size: MapSize,
): MapRegion {
  let [south, north, west, east] = [90, -90, 180, -180];
  for (const { lat, lng } of positions) {
    south = Math.min(south, lat);
    north = Math.max(north, lat);
    west = Math.min(west, lng);
    east = Math.max(east, lng);
  }
  const center = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const latDegreesPerPoint = Math.max(
    (north - south) / (size.height - 2 * FIT_PADDING.vertical),
    ((east - west) * getLngScale(center.lat)) /
      (size.width - 2 * FIT_PADDING.horizontal),
    MIN_LAT_DEGREES_PER_POINT,
  );
  return createRegion(center, latDegreesPerPoint * size.height, size);
}

/** `overscan` extends each edge of `region` by that share of its size. */
export function isInRegion(
  position: Coordinates,
  region: MapRegion,
  overscan = 0,
): boolean {
  return (
    Math.abs(position.lat - region.lat) <= region.latDelta * (0.5 + overscan) &&
    Math.abs(position.lng - region.lng) <= region.lngDelta * (0.5 + overscan)
  );
}
