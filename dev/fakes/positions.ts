import {
  EARTH_RADIUS_KM,
  RADIANS_PER_DEGREE,
  type Coordinates,
} from '../../frontend/src/utils/geo';
import { PREVIEW_POSITION } from '../seed/previewPosition';

/** Returns the position `distanceKm` due north of the fake device's default position. */
export function getPositionAtDistance(distanceKm: number): Coordinates {
  return {
    lat:
      PREVIEW_POSITION.lat + distanceKm / EARTH_RADIUS_KM / RADIANS_PER_DEGREE,
    lng: PREVIEW_POSITION.lng,
  };
}
