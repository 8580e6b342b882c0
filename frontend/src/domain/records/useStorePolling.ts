import { skipToken } from '@reduxjs/toolkit/query';
import { recordsApi } from '../../services/api/recordsApi';
import { usePollingInterval } from '../queries/usePollingInterval';
import { useAppSelector } from '../useAppStore';
import { selectRecord } from './recordSelectors';

const STORE_POLLING_INTERVAL_MS = 10_000;

/** Updates the local store from `GET /stores/:id` while it awaits the DMS and the screen is visible. */
export function useStorePolling(storeId: string | null): void {
  const isAwaitingDms = useAppSelector(
    (state) =>
      storeId !== null &&
      selectRecord(state, 'store', storeId)?.serverCopy?.state === 'pending',
  );
  recordsApi.endpoints.downloadStore.useQuerySubscription(
    storeId && isAwaitingDms ? storeId : skipToken,
    {
      pollingInterval: usePollingInterval(STORE_POLLING_INTERVAL_MS),
    },
  );
}
