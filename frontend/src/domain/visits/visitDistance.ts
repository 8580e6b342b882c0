import { visitText } from '../../locales/visits';
import {
  findDistanceKm,
  formatDistance,
  hasCoordinates,
  type OptionalCoordinates,
} from '../../utils/geo';

const AT_STORE_RADIUS_METERS = 100;

/** A fix less accurate than this does not widen the radius any further. */
const MAX_ACCURACY_ALLOWANCE_METERS = 100;

/**
 * Where a visit was marked: "at the store" or "0.4 km from the store".
 * Null when the visit has no fix or the party has no coordinates.
 */
export function formatVisitDistance(
  fix: OptionalCoordinates & { accuracyMeters?: number | null },
  party: OptionalCoordinates | undefined,
): string | null {
  const distanceKm =
    party && hasCoordinates(fix) ? findDistanceKm(fix, party) : null;
  if (distanceKm === null) {
    return null;
  }
  const radiusMeters =
    AT_STORE_RADIUS_METERS +
    Math.min(fix.accuracyMeters ?? 0, MAX_ACCURACY_ALLOWANCE_METERS);
  return distanceKm * 1000 <= radiusMeters
    ? visitText.atStore
    : visitText.awayFromStore(formatDistance(distanceKm));
}
