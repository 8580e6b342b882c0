import type { Coordinates } from '../utils/geo';
import type { PermissionStatus } from './permissions';

export type LocationAccess = PermissionStatus | 'servicesOff';

export interface LocationFix extends Coordinates {
  accuracyMeters: number | null;
  /** Android's mock provider flag; null where the platform does not report it. */
  isMocked: boolean | null;
}

export interface LocationAdapter {
  getAccess: () => Promise<LocationAccess>;
  /** Shows the system prompt when the platform still allows it. */
  requestAccess: () => Promise<LocationAccess>;
  /** Has no timeout: the promise can reject or never settle. */
  getCurrentFix: () => Promise<LocationFix>;
  /** Returns the system's cached fix without activating the GPS receiver. */
  getLastKnownFix: (maxAgeMs: number) => Promise<LocationFix | null>;
}
