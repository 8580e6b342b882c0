import { useEffect, useState } from 'react';

import { useAdapters } from '../../device/adapters';
import type { PermissionStatus } from '../../device/permissions';
import { useForegroundEffect } from '../../utils/useForegroundEffect';

interface CameraPermission {
  /** Null until the first check completes. */
  permission: PermissionStatus | null;
  requestPermission: () => Promise<PermissionStatus>;
}

export function useCameraPermission(): CameraPermission {
  const { camera } = useAdapters();
  const [permission, setPermission] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    void camera.getPermission().then(setPermission);
  }, [camera]);

  useForegroundEffect(() => void camera.getPermission().then(setPermission));

  async function requestPermission(): Promise<PermissionStatus> {
    const requestedPermission = await camera.requestPermission();
    setPermission(requestedPermission);
    return requestedPermission;
  }

  return { permission, requestPermission };
}
