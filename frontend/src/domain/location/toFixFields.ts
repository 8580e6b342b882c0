import type { LocationFix } from '../../device/location';
import type { FixFields } from '../../services/sync/recordTypes';

export function toFixFields(fix: LocationFix | null): FixFields {
  return fix ?? { lat: null, lng: null, accuracyMeters: null, isMocked: null };
}
