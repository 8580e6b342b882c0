import type { SkipToken, TypedUseQuery } from '@reduxjs/toolkit/query/react';
import type { CachedBaseQuery } from '../../services/api/cachedBaseQuery';
import { getQueryKey } from '../../services/api/queryContext';
import type { QueryResult } from '../../services/api/queryResult';
import { useAppSelector } from '../useAppStore';
import { useFallbackPollingInterval } from './usePollingInterval';
import { useQueryResult } from './useQueryResult';

interface QueryEndpoint<Data, Args> {
  name: string;
  useQuery: TypedUseQuery<Data, Args, CachedBaseQuery>;
}

/** Reads an endpoint of the generated API: from the phone's storage first, then from the server. */
export function useCachedQuery<Data, Args>(
  endpoint: QueryEndpoint<Data, Args>,
  args: NoInfer<Args> | SkipToken,
): QueryResult<Data> {
  const query = endpoint.useQuery(args, {
    pollingInterval: useFallbackPollingInterval(),
  });
  const queryKey = getQueryKey(endpoint.name, args);
  const fetchedAtMs = useAppSelector((state) => state.fetchTimes[queryKey]);
  return useQueryResult(query, query.currentData, fetchedAtMs);
}
