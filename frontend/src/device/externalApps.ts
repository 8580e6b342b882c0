import type { Coordinates } from '../utils/geo';

export interface Destination extends Coordinates {
  name: string;
}

export interface ExternalAppAdapter {
  /** Rejects when no maps app or browser accepts the link. */
  openDirections: (destination: Destination) => Promise<void>;
  /** Opens this app's page in the system settings. */
  openAppSettings: () => Promise<void>;
  /** Opens the system switch for location services, where the platform has a link to it. */
  openLocationSettings: () => Promise<void>;
  shareText: (text: string) => Promise<void>;
}
