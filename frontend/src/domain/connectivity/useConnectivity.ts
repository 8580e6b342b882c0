import { useAppSelector } from '../useAppStore';

export function useIsOnline(): boolean {
  return useAppSelector((state) => state.connectivity.isOnline);
}

/** The phone's clock minus the server's; 0 unless they differ by more than 10 minutes. */
export function useClockOffsetMinutes(): number {
  return useAppSelector((state) => state.connectivity.clockOffsetMinutes);
}
