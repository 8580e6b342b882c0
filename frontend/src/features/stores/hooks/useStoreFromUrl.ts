import { useLocalSearchParams } from 'expo-router';
import { useRecords } from '../../../domain/records/useRecords';
import { useStorePolling } from '../../../domain/records/useStorePolling';
import type { QueryResult } from '../../../services/api/queryResult';
import type { LocalStore } from '../../../services/sync/recordTypes';

/** `data` is null when the user has no store with the URL's `storeId`. Polls while the DMS has not answered. */
export function useStoreFromUrl(): QueryResult<LocalStore | null> {
  const { storeId } = useLocalSearchParams<{ storeId: string }>();
  const query = useRecords('store');
  const store = query.data?.find(({ id }) => id === storeId) ?? null;
  useStorePolling(storeId);
  return { ...query, data: query.data && store };
}
