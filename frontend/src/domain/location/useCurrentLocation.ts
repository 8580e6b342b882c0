import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { useForegroundEffect } from '../../utils/useForegroundEffect';
import type { CaptureOptions, LocationState } from './LocationTracker';
import { useLocationTracker } from './useLocationTracker';

const REFRESH_INTERVAL_MS = 60_000;

/** Reads the shared location without requesting a fix. Works outside a screen, such as in a sheet. */
export function useLocationState(): LocationState {
  const tracker = useLocationTracker();
  return useSyncExternalStore(tracker.subscribe, tracker.getState);
}

/** Keeps the shared location current while the calling screen is focused. */
export function useCurrentLocation({
  shouldAsk,
}: CaptureOptions): LocationState {
  const tracker = useLocationTracker();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) {
      return;
    }
    if (!tracker.getRecentFix()) {
      void tracker.captureFix({ shouldAsk });
    }
    const timer = setInterval(
      () => void tracker.captureFix({ shouldAsk: false }),
      REFRESH_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [tracker, isFocused, shouldAsk]);

  // The user may have moved, or changed the permission in the system settings.
  useForegroundEffect(() => {
    if (isFocused) {
      void tracker.captureFix({ shouldAsk: false });
    }
  });

  return useLocationState();
}
