import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/CardList';
import { EmptyState } from '../../../components/EmptyState';
import { NoMatchesState } from '../../../components/NoMatchesState';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import {
  SkeletonBlock,
  SkeletonBody,
  SkeletonRows,
} from '../../../components/Skeleton';
import { useToday } from '../../../domain/clock/useToday';
import { useCurrentLocation } from '../../../domain/location/useCurrentLocation';
import { DistanceCaption } from '../../../domain/territory/DistanceCaption';
import { NearestFirstHeader } from '../../../domain/territory/NearestFirstHeader';
import { RetailerRow } from '../../../domain/territory/RetailerRow';
import { getPartySearchText } from '../../../domain/territory/searchText';
import { useVisitedPartyIds } from '../../../domain/visits/useVisitedPartyIds';
import { routeText } from '../../../locales/routes';
import { territoryText } from '../../../locales/territory';
import { getMonth } from '../../../utils/dates';
import { hasCoordinates } from '../../../utils/geo';
import { useSearchResults } from '../../../utils/useSearchResults';
import { RouteMap } from '../components/RouteMap';
import { useRouteDetail } from '../hooks/useRouteDetail';

const SKELETON = (
  <SkeletonBody>
    <SkeletonBlock height={300} />
    <SkeletonRows rowCount={5} />
  </SkeletonBody>
);

const NOT_FOUND_STATE = (
  <EmptyState
    icon="map-outline"
    title={routeText.notFoundTitle}
    message={routeText.notFoundMessage}
    action={{
      label: routeText.showRoutes,
      onPress: () => router.dismissTo('/routes'),
    }}
  />
);

const EMPTY_STATE = (
  <EmptyState
    icon="storefront-outline"
    title={routeText.emptyTitle}
    message={routeText.emptyMessage}
    action={{
      label: routeText.addStore,
      icon: 'add-outline',
      onPress: () => router.navigate('/stores/new'),
    }}
  />
);

// There is no pull to refresh: on Android, RefreshControl would intercept a downward pan of the map.
export function RouteScreen(): ReactElement {
  const { routeId, retailerId } = useLocalSearchParams<{
    routeId: string;
    retailerId?: string;
  }>();
  const [searchText, setSearchText] = useState('');
  const { fix } = useCurrentLocation({ shouldAsk: true });
  const { query, route, retailers } = useRouteDetail(routeId, fix);
  const visitedPartyIds = useVisitedPartyIds(getMonth(useToday()));
  const matches = useSearchResults(retailers, getPartySearchText, searchText);
  const visitedCount = matches.filter(({ item }) =>
    visitedPartyIds.has(item.id),
  ).length;
  const hasRetailers = retailers.length > 0;

  const header = matches.length > 0 && (
    <NearestFirstHeader
      countLabel={territoryText.retailerCount(matches.length)}
      detail={routeText.visitedThisMonthCount(visitedCount)}
      hasLocatedItems={matches.some(({ item }) => hasCoordinates(item))}
    >
      {/* During a search the map would push the matches under the keyboard. */}
      {searchText === '' && (
        <RouteMap
          routeId={routeId}
          retailers={retailers}
          visitedPartyIds={visitedPartyIds}
          focusedRetailerId={retailerId}
        />
      )}
    </NearestFirstHeader>
  );

  return (
    <Screen
      title={route?.name ?? routeText.routeTitle}
      search={
        hasRetailers
          ? {
              value: searchText,
              onChangeText: setSearchText,
              placeholder: territoryText.searchParties,
            }
          : undefined
      }
      bottomBar={
        hasRetailers && (
          <Button
            label={routeText.planVisits}
            icon="add-outline"
            onPress={() => router.navigate(`/plan/add-many?routeId=${routeId}`)}
          />
        )
      }
    >
      <QueryView query={query} skeleton={SKELETON}>
        {() =>
          route ? (
            <CardList
              items={matches}
              getKey={({ item }) => item.id}
              renderRow={(entry) => (
                <RetailerRow
                  {...entry}
                  isVisited={visitedPartyIds.has(entry.item.id)}
                />
              )}
              header={header}
              footer={matches.length > 0 && <DistanceCaption query={query} />}
              empty={
                hasRetailers ? (
                  <NoMatchesState onClear={() => setSearchText('')} />
                ) : (
                  EMPTY_STATE
                )
              }
            />
          ) : (
            NOT_FOUND_STATE
          )
        }
      </QueryView>
    </Screen>
  );
}
