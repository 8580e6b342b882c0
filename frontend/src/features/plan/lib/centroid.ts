import {
  calculateDistanceKm,
  hasCoordinates,
  type Coordinates,
  type OptionalCoordinates,
} from '../../../utils/geo';
import { sumBy } from '../../../utils/sumBy';

/** Null when no position has coordinates. */
export function calculateCentroid(
  positions: readonly OptionalCoordinates[],
): Coordinates | null {
  const locatedPositions = positions.filter(hasCoordinates);
  if (locatedPositions.length === 0) {
    return null;
  }
  return {
    lat: sumBy(locatedPositions, ({ lat }) => lat) / locatedPositions.length,
    lng: sumBy(locatedPositions, ({ lng }) => lng) / locatedPositions.length,
  };
}

/** The position farthest from the centroid. A path that starts there crosses the area only once. */
export function findOutermostPosition(
  positions: readonly OptionalCoordinates[],
): Coordinates | null {
  const centroid = calculateCentroid(positions);
  if (!centroid) {
    return null;
  }
  return positions
    .filter(hasCoordinates)
    .reduce((outermost, position) =>
      calculateDistanceKm(centroid, position) >
      calculateDistanceKm(centroid, outermost)
        ? position
        : outermost,
    );
}
