import { useLocationTracker } from '../location/useLocationTracker';

/** Pull to refresh on a list with distances also requests a fix, without waiting for it. */
export function useRefreshWithFix(
  refresh: () => Promise<void>,
): () => Promise<void> {
  const { captureFix } = useLocationTracker();
  return () => {
    void captureFix({ shouldAsk: false });
    return refresh();
  };
}
