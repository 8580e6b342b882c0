import type { PermissionStatus } from './permissions';

/** Both photo methods resolve to the temporary URI of a JPEG of at most 1600 px. */
export interface CameraAdapter {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** Resolves to null when the user cancels. */
  takePhoto: () => Promise<string | null>;
  /** Returns the photo taken while Android had killed the app, or null. */
  recoverPendingPhoto: () => Promise<string | null>;
}
