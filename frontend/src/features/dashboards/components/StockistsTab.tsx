import { useMemo, type ReactElement } from 'react';
import { CardList } from '../../../components/CardList';
import { QueryView } from '../../../components/QueryView';
import { useCurrentLocation } from '../../../domain/location/useCurrentLocation';
import { useMoney } from '../../../domain/money/useMoney';
import { DistanceCaption } from '../../../domain/territory/DistanceCaption';
import { NearestFirstHeader } from '../../../domain/territory/NearestFirstHeader';
import { TerritoryEmptyState } from '../../../domain/territory/TerritoryEmptyState';
import { useRefreshWithFix } from '../../../domain/territory/useRefreshWithFix';
import { useStockists } from '../../../domain/territory/useTerritory';
import { dashboardText } from '../../../locales/dashboards';
import type { StockistDto } from '../../../services/api/generatedApi';
import {
  sortNearestFirst,
  type WithDistance,
} from '../../../utils/nearestFirst';
import { sumBy } from '../../../utils/sumBy';
import { useSearchResults } from '../../../utils/useSearchResults';
import type { DashboardFilters } from '../hooks/useDashboardFilters';
import { StockistRow } from './StockistRow';

function getSearchText({ item }: WithDistance<StockistDto>): string {
  return `${item.name} ${item.code} ${item.town}`;
}

export function StockistsTab({
  filters,
}: {
  filters: DashboardFilters;
}): ReactElement {
  const { formatCompactMoney } = useMoney();
  const { fix } = useCurrentLocation({ shouldAsk: true });
  const query = useStockists();
  const refresh = useRefreshWithFix(query.refresh);
  const stockists = useMemo(
    () => sortNearestFirst(query.data ?? [], fix),
    [query.data, fix],
  );
  const matches = useSearchResults(
    stockists,
    getSearchText,
    filters.searchText,
  );
  const totalStockValue = sumBy(matches, ({ item }) => item.stockValue);

  return (
    <QueryView query={query}>
      {() => (
        <CardList
          items={matches}
          getKey={({ item }) => item.id}
          renderRow={(entry) => <StockistRow {...entry} />}
          header={
            matches.length > 0 && (
              <NearestFirstHeader
                countLabel={dashboardText.stockists.count(matches.length)}
                detail={dashboardText.stockists.totalStock(
                  formatCompactMoney(totalStockValue),
                )}
              >
                <DistanceCaption query={query} />
              </NearestFirstHeader>
            )
          }
          empty={
            <TerritoryEmptyState
              listName="stockists"
              query={query}
              onClearFilters={filters.clearFilters}
            />
          }
          onRefresh={refresh}
        />
      )}
    </QueryView>
  );
}
