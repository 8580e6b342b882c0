import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { CardList } from '../../../components/CardList';
import { QueryView } from '../../../components/QueryView';
import { useToday } from '../../../domain/clock/useToday';
import { useCurrentLocation } from '../../../domain/location/useCurrentLocation';
import { DistanceCaption } from '../../../domain/territory/DistanceCaption';
import { NearestFirstHeader } from '../../../domain/territory/NearestFirstHeader';
import { RetailerRow } from '../../../domain/territory/RetailerRow';
import { getPartySearchText } from '../../../domain/territory/searchText';
import { TerritoryEmptyState } from '../../../domain/territory/TerritoryEmptyState';
import { useRefreshWithFix } from '../../../domain/territory/useRefreshWithFix';
import {
  useRetailers,
  useRoutesById,
} from '../../../domain/territory/useTerritory';
import { useVisitedPartyIds } from '../../../domain/visits/useVisitedPartyIds';
import { dashboardText } from '../../../locales/dashboards';
import { territoryText } from '../../../locales/territory';
import { getMonth } from '../../../utils/dates';
import { sortNearestFirst } from '../../../utils/nearestFirst';
import { useSearchResults } from '../../../utils/useSearchResults';
import type { DashboardFilters } from '../hooks/useDashboardFilters';
import { matchesRetailerFilter } from '../lib/retailerFilter';
import { RetailerFilterBar } from './RetailerFilterBar';

export function RetailersTab({
  filters,
}: {
  filters: DashboardFilters;
}): ReactElement {
  const { filter, updateFilter, searchText, clearFilters } = filters;
  const today = useToday();
  const { fix } = useCurrentLocation({ shouldAsk: true });
  const query = useRetailers();
  const refresh = useRefreshWithFix(query.refresh);
  const routesById = useRoutesById();
  const visitedPartyIds = useVisitedPartyIds(getMonth(today));

  const sortedRetailers = useMemo(
    () => sortNearestFirst(query.data ?? [], fix),
    [query.data, fix],
  );
  const filteredRetailers = useMemo(() => {
    const context = { today, visitedPartyIds, routesById };
    return sortedRetailers.filter(({ item }) =>
      matchesRetailerFilter(item, filter, context),
    );
  }, [sortedRetailers, filter, today, visitedPartyIds, routesById]);
  const matches = useSearchResults(
    filteredRetailers,
    getPartySearchText,
    searchText,
  );

  const listRef = useRef<FlashListRef<(typeof matches)[number]>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [filter, searchText]);

  const header = matches.length > 0 && (
    <NearestFirstHeader
      countLabel={territoryText.retailerCount(matches.length)}
      detail={
        filter.isNotBilled || filter.isNotVisited
          ? dashboardText.retailers.thisMonth
          : undefined
      }
    >
      <DistanceCaption query={query} />
    </NearestFirstHeader>
  );

  return (
    <>
      <RetailerFilterBar filter={filter} onChange={updateFilter} />
      <QueryView query={query}>
        {() => (
          <CardList
            listRef={listRef}
            items={matches}
            getKey={({ item }) => item.id}
            renderRow={(entry) => (
              <RetailerRow
                {...entry}
                isVisited={visitedPartyIds.has(entry.item.id)}
              />
            )}
            header={header}
            empty={
              <TerritoryEmptyState
                listName="retailers"
                query={query}
                onClearFilters={clearFilters}
              />
            }
            onRefresh={refresh}
          />
        )}
      </QueryView>
    </>
  );
}
