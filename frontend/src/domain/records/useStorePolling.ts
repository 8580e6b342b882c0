import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { recordsApi } from '../../services/api/recordsApi';
import { usePollingInterval } from '../queries/usePollingInterval';
import { useAppSelector } from '../useAppStore';
import { selectRecord } from './recordSelectors';

const STORE_POLLING_INTERVAL_MS = 10_000;

/** Updates the local store from `GET /stores/:id` while it awaits the DMS and the screen is visible. */
export function useStorePolling(storeId: string): void {
  const dispatch = useDispatch();
  const dmsState = useAppSelector(
    (state) => selectRecord(state, 'store', storeId)?.serverCopy?.state,
  );
  const pendingStoreIdRef = useRef<string | null>(null);

  recordsApi.endpoints.downloadStore.useQuerySubscription(
    dmsState === 'pending' ? storeId : skipToken,
    { pollingInterval: usePollingInterval(STORE_POLLING_INTERVAL_MS) },
  );

  // Acceptance creates a retailer, which no event announces while the event stream is down.
  useEffect(() => {
    if (dmsState === 'synced' && pendingStoreIdRef.current === storeId) {
      dispatch(recordsApi.util.invalidateTags(['retailers']));
    }
    pendingStoreIdRef.current = dmsState === 'pending' ? storeId : null;
  }, [dispatch, dmsState, storeId]);
}
