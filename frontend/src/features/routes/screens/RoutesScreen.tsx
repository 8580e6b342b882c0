import { useState, type ReactElement } from 'react';
import { CardList } from '../../../components/CardList';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { useToday } from '../../../domain/clock/useToday';
import { useCurrentLocation } from '../../../domain/location/useCurrentLocation';
import { DistanceCaption } from '../../../domain/territory/DistanceCaption';
import { NearestFirstHeader } from '../../../domain/territory/NearestFirstHeader';
import { getRouteSearchText } from '../../../domain/territory/searchText';
import { TerritoryEmptyState } from '../../../domain/territory/TerritoryEmptyState';
import { useRefreshWithFix } from '../../../domain/territory/useRefreshWithFix';
import { useRoutesNearestFirst } from '../../../domain/territory/useRoutesNearestFirst';
import { useRetailersByRouteId } from '../../../domain/territory/useTerritory';
import { useVisitedPartyIds } from '../../../domain/visits/useVisitedPartyIds';
import { routeText } from '../../../locales/routes';
import { territoryText } from '../../../locales/territory';
import { getMonth } from '../../../utils/dates';
import { useSearchResults } from '../../../utils/useSearchResults';
import { RouteRow } from '../components/RouteRow';

export function RoutesScreen(): ReactElement {
  const [searchText, setSearchText] = useState('');
  const { fix } = useCurrentLocation({ shouldAsk: true });
  const query = useRoutesNearestFirst(fix);
  const refresh = useRefreshWithFix(query.refresh);
  const retailersByRouteId = useRetailersByRouteId();
  const visitedPartyIds = useVisitedPartyIds(getMonth(useToday()));
  const matches = useSearchResults(
    query.data ?? [],
    getRouteSearchText,
    searchText,
  );

  return (
    <Screen
      title={routeText.listTitle}
      search={{
        value: searchText,
        onChangeText: setSearchText,
        placeholder: territoryText.searchRoutes,
      }}
    >
      <QueryView query={query}>
        {() => (
          <CardList
            // The first fix reorders the list, which then starts again from the nearest route.
            key={fix ? 'nearestFirst' : 'byName'}
            items={matches}
            getKey={({ item }) => item.id}
            renderRow={(entry) => (
              <RouteRow
                {...entry}
                retailers={retailersByRouteId.get(entry.item.id)}
                visitedPartyIds={visitedPartyIds}
              />
            )}
            header={
              matches.length > 0 && (
                <NearestFirstHeader
                  countLabel={routeText.routeCount(matches.length)}
                >
                  <DistanceCaption query={query} />
                </NearestFirstHeader>
              )
            }
            empty={
              <TerritoryEmptyState
                listName="routes"
                query={query}
                onClearFilters={() => setSearchText('')}
              />
            }
            onRefresh={refresh}
          />
        )}
      </QueryView>
    </Screen>
  );
}
