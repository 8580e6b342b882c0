import {
  calculateDistanceKm,
  hasCoordinates,
  type Coordinates,
  type OptionalCoordinates,
} from '../../../utils/geo';

/** Straight-line length from `origin`, or from the first stop without one. Stops without coordinates are ignored. */
export function calculatePathLengthKm(
  origin: Coordinates | null,
  stops: readonly OptionalCoordinates[],
): number {
  let totalKm = 0;
  let position = origin;
  for (const stop of stops.filter(hasCoordinates)) {
    totalKm += calculateDistanceKm(position ?? stop, stop);
    position = stop;
  }
  return totalKm;
}
