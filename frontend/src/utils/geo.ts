import { MISSING_VALUE } from './text';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface OptionalCoordinates {
  lat?: number | null;
  lng?: number | null;
}

export const EARTH_RADIUS_KM = 6371;
export const RADIANS_PER_DEGREE = Math.PI / 180;

export function hasCoordinates<Item extends OptionalCoordinates>(
  item: Item,
): item is Item & Coordinates {
  return typeof item.lat === 'number' && typeof item.lng === 'number';
}

/** Haversine distance, unrounded. */
export function calculateDistanceKm(
  from: Coordinates,
  to: Coordinates,
): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    latSine * latSine +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      lngSine *
      lngSine;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

/** Null when there is no `origin` or `item` has no coordinates. */
export function findDistanceKm(
  origin: Coordinates | null,
  item: OptionalCoordinates,
): number | null {
  return origin && hasCoordinates(item)
    ? calculateDistanceKm(origin, item)
    : null;
}

/** "0.4 km", or "—" for null. */
export function formatDistance(distanceKm: number | null): string {
  return distanceKm === null ? MISSING_VALUE : `${distanceKm.toFixed(1)} km`;
}
