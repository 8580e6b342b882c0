import { useAdapters } from '../../device/adapters';
import { useLocationTracker } from './useLocationTracker';

/** Returns a function that opens the prompt or the system settings page where location access is changed. */
export function useChangeLocationAccess(): () => Promise<unknown> {
  const { externalApps } = useAdapters();
  const tracker = useLocationTracker();

  return () => {
    switch (tracker.getState().access) {
      case 'undetermined':
        return tracker.captureFix({ shouldAsk: true });
      case 'servicesOff':
        return externalApps.openLocationSettings();
      default:
        return externalApps.openAppSettings();
    }
  };
}
