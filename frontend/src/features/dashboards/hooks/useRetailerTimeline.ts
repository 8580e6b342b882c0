import { useMemo } from 'react';
import { useToday } from '../../../domain/clock/useToday';
import { combineQueries } from '../../../domain/queries/combineQueries';
import { usePagedQuery } from '../../../domain/queries/usePagedQuery';
import { useRecords } from '../../../domain/records/useRecords';
import { pagedApi } from '../../../services/api/pagedApi';
import type {
  PagedQueryResult,
  QueryResult,
} from '../../../services/api/queryResult';
import { getHistoryStartDate } from '../../../services/sync/recordRanges';
import { buildTimeline, type Timeline } from '../lib/timeline';

interface RetailerTimeline {
  timeline: Timeline;
  /** The visits and insights on the phone. */
  records: QueryResult<unknown>;
  /** The server's history, which supplies the older entries. */
  history: PagedQueryResult<unknown>;
}

export function useRetailerTimeline(retailerId: string): RetailerTimeline {
  const today = useToday();
  const visits = useRecords('visit');
  const insights = useRecords('insight');
  const history = usePagedQuery(pagedApi.endpoints.getRetailerHistoryPages, {
    id: retailerId,
  });
  const timeline = useMemo(
    () =>
      buildTimeline({
        retailerId,
        localVisits: visits.data ?? [],
        localInsights: insights.data ?? [],
        serverItems: history.data ?? [],
        firstLocalDate: getHistoryStartDate(today),
        today,
      }),
    [retailerId, visits.data, insights.data, history.data, today],
  );
  return { timeline, records: combineQueries({ visits, insights }), history };
}
