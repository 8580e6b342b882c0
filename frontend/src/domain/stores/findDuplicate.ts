import {
  calculateDistanceKm,
  EARTH_RADIUS_KM,
  hasCoordinates,
  RADIANS_PER_DEGREE,
  type Coordinates,
  type OptionalCoordinates,
} from '../../utils/geo';
import { isSimilarStoreName } from './isSimilarStoreName';

const DUPLICATE_RADIUS_METERS = 30;
const DUPLICATE_RADIUS_LAT_DEGREES =
  DUPLICATE_RADIUS_METERS / 1000 / EARTH_RADIUS_KM / RADIANS_PER_DEGREE;

export interface Duplicate<Shop> {
  shop: Shop;
  distanceMeters: number;
}

/** Returns the nearest of `shops` that lies within 30 m of `store` and has a similar name. */
export function findDuplicate<
  Shop extends OptionalCoordinates & { name: string },
>(
  store: Coordinates & { name: string },
  shops: readonly Shop[],
): Duplicate<Shop> | null {
  const duplicates = shops
    .filter(hasCoordinates)
    // The latitude band discards almost every shop without trigonometry.
    .filter(
      ({ lat }) => Math.abs(lat - store.lat) <= DUPLICATE_RADIUS_LAT_DEGREES,
    )
    .map((shop) => ({
      shop,
      distanceMeters: calculateDistanceKm(store, shop) * 1000,
    }))
    .filter(
      ({ shop, distanceMeters }) =>
        distanceMeters <= DUPLICATE_RADIUS_METERS &&
        isSimilarStoreName(store.name, shop.name),
    )
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
  return duplicates[0] ?? null;
}
