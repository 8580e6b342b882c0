import type { PermissionStatus } from '../permissions';

type PermissionCall = () => Promise<{ granted: boolean; canAskAgain: boolean }>;

interface NativePermission {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
}

/**
 * Android reports an expired "Only this time" grant as denied. A permission that can be asked for
 * again therefore counts as `undetermined`, unless the user has refused it since the app started.
 */
export function createNativePermission(
  getResponse: PermissionCall,
  requestResponse: PermissionCall,
): NativePermission {
  let isRefused = false;
  return {
    async getPermission() {
      const { granted, canAskAgain } = await getResponse();
      if (granted) {
        return 'granted';
      }
      return canAskAgain && !isRefused ? 'undetermined' : 'denied';
    },

    async requestPermission() {
      const { granted } = await requestResponse();
      isRefused = !granted;
      return granted ? 'granted' : 'denied';
    },
  };
}
