import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useToday } from '../../../domain/clock/useToday';
import { usePagedQuery } from '../../../domain/queries/usePagedQuery';
import type {
  TeamFeedItemDto,
  TeamFeedType,
} from '../../../services/api/generatedApi';
import { pagedApi } from '../../../services/api/pagedApi';
import type { PagedQueryResult } from '../../../services/api/queryResult';
import { resolveDateFilter, type DateFilter } from '../lib/dateFilter';
import { useDateParam } from './useDateParam';

export interface FeedFilter {
  type: TeamFeedType | undefined;
  dates: DateFilter;
  userId: string | undefined;
}

interface TeamFeed {
  query: PagedQueryResult<TeamFeedItemDto>;
  filter: FeedFilter;
  isFiltered: boolean;
  changeFilter: (changes: Partial<FeedFilter>) => void;
  clearFilter: () => void;
}

// No default date range: it filters on the capture date, so it would hide a record that arrives late.
const DEFAULT_FILTER: FeedFilter = {
  type: undefined,
  dates: 'all',
  userId: undefined,
};

export function useTeamFeed(): TeamFeed {
  const params = useLocalSearchParams<{ userId?: string }>();
  const date = useDateParam();
  const today = useToday();
  const [filter, setFilter] = useState<FeedFilter>({
    type: undefined,
    dates: date ? { from: date, to: date } : 'all',
    userId: params.userId,
  });
  const { type, dates, userId } = filter;

  return {
    query: usePagedQuery(pagedApi.endpoints.getTeamFeedPages, {
      type,
      userId,
      ...resolveDateFilter(dates, today),
    }),
    filter,
    isFiltered: type !== undefined || dates !== 'all' || userId !== undefined,
    changeFilter: (changes) => setFilter({ ...filter, ...changes }),
    clearFilter: () => setFilter(DEFAULT_FILTER),
  };
}
