import { useCallback } from 'react';
import { useToast } from '../../components/ToastProvider';
import { useAdapters } from '../../device/adapters';
import type { Destination } from '../../device/externalApps';
import { mapText } from '../../locales/map';

/** Opens the device's maps app, and reports a failure in a toast. */
export function useOpenDirections(): (destination: Destination) => void {
  const { externalApps } = useAdapters();
  const showToast = useToast();
  return useCallback(
    ({ name, lat, lng }) => {
      externalApps
        .openDirections({ name, lat, lng })
        .catch(() =>
          showToast({ message: mapText.navigationFailed, tone: 'danger' }),
        );
    },
    [externalApps, showToast],
  );
}
