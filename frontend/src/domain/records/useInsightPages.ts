import { useMemo } from 'react';
import type { PagedQueryResult } from '../../services/api/queryResult';
import { recordsApi } from '../../services/api/recordsApi';
import type { LocalInsight } from '../../services/sync/recordTypes';
import { getOnlineError } from '../queries/useQueryResult';
import { useAppSelector } from '../useAppStore';
import { useRecords } from './useRecords';

function sortNewestFirst(insights: readonly LocalInsight[]): LocalInsight[] {
  return [...insights].sort(
    (insightA, insightB) =>
      Date.parse(insightB.createdAt) - Date.parse(insightA.createdAt),
  );
}

/** The user's own insights, newest first. `loadMore` continues past the history kept on the phone. */
export function useInsightPages(): PagedQueryResult<LocalInsight> {
  const query = useRecords('insight');
  const insights = useMemo(
    () => query.data && sortNewestFirst(query.data),
    [query.data],
  );
  const firstCursor = useAppSelector(
    (state) => state.records.downloads.insight?.nextCursor ?? null,
  );
  const [downloadPage, { data: nextCursor = firstCursor, error, isFetching }] =
    recordsApi.useLazyDownloadInsightPageQuery();

  return {
    ...query,
    data: insights,
    error: query.error ?? getOnlineError(error),
    hasMore: nextCursor !== null,
    isLoadingMore: isFetching,
    loadMore: () => {
      if (nextCursor) {
        void downloadPage(nextCursor);
      }
    },
  };
}
