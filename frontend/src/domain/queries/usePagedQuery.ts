import type { TypedUseInfiniteQuery } from '@reduxjs/toolkit/query/react';
import { useMemo } from 'react';
import type { CachedBaseQuery } from '../../services/api/cachedBaseQuery';
import type { Page } from '../../services/api/pagedApi';
import { getQueryKey } from '../../services/api/queryContext';
import type { PagedQueryResult } from '../../services/api/queryResult';
import { useAppSelector } from '../useAppStore';
import { useFallbackPollingInterval } from './usePollingInterval';
import { useQueryResult } from './useQueryResult';

interface PagedEndpoint<PageData, Args> {
  name: string;
  useInfiniteQuery: TypedUseInfiniteQuery<
    PageData,
    Args,
    string | null,
    CachedBaseQuery
  >;
}

/** Like `useCachedQuery`, for an endpoint of `pagedApi`. Only the first page is available offline. */
export function usePagedQuery<PageData extends Page<unknown>, Args>(
  endpoint: PagedEndpoint<PageData, Args>,
  args: NoInfer<Args>,
): PagedQueryResult<PageData['items'][number]> {
  const query = endpoint.useInfiniteQuery(args, {
    pollingInterval: useFallbackPollingInterval(),
  });
  const { currentData, hasNextPage, isFetchingNextPage, fetchNextPage } = query;
  const queryKey = getQueryKey(endpoint.name, args);
  const fetchedAtMs = useAppSelector((state) => state.fetchTimes[queryKey]);
  const items = useMemo(
    () => currentData?.pages.flatMap((page) => page.items),
    [currentData],
  );

  return {
    ...useQueryResult(query, items, fetchedAtMs),
    hasMore: hasNextPage,
    isLoadingMore: isFetchingNextPage,
    loadMore: () => void fetchNextPage(),
  };
}
