import { useIsFocused } from 'expo-router';
import { useAppSelector } from '../useAppStore';

const FALLBACK_POLLING_INTERVAL_MS = 60_000;

/** Returns `intervalMs` while the screen is visible and online; otherwise 0, which disables polling. */
export function usePollingInterval(intervalMs: number): number {
  const isFocused = useIsFocused();
  const isActive = useAppSelector(
    ({ connectivity }) => connectivity.isOnline && connectivity.isForeground,
  );
  return isFocused && isActive ? intervalMs : 0;
}

/** Polling replaces push messages while the event stream is down. */
export function useFallbackPollingInterval(): number {
  const isPushConnected = useAppSelector(
    (state) => state.connectivity.isPushConnected,
  );
  return usePollingInterval(isPushConnected ? 0 : FALLBACK_POLLING_INTERVAL_MS);
}
