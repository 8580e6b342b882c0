import { useState, type ReactElement } from 'react';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { SearchField } from '../../components/SearchField';
import { Sheet, SheetSection } from '../../components/Sheet';
import { SheetList } from '../../components/SheetList';
import { territoryText } from '../../locales/territory';
import type { RouteDto } from '../../services/api/generatedApi';
import { formatDistance, type Coordinates } from '../../utils/geo';
import { useSearchResults } from '../../utils/useSearchResults';
import { getRouteSearchText } from './searchText';
import { TerritoryEmptyState } from './TerritoryEmptyState';
import { useRoutesNearestFirst } from './useRoutesNearestFirst';
import { useRetailersByRouteId } from './useTerritory';

interface RouteListProps {
  /** Distances are measured from here. */
  origin: Coordinates | null;
  selectedRouteId: string | null;
  onSelect: (route: RouteDto) => void;
  /** Shown above the routes. */
  header?: ReactElement;
}

interface RoutePickerProps extends RouteListProps {
  isOpen: boolean;
  onClose: () => void;
}

function RouteList({
  origin,
  selectedRouteId,
  onSelect,
  header,
}: RouteListProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const query = useRoutesNearestFirst(origin);
  const retailersByRouteId = useRetailersByRouteId();
  const matches = useSearchResults(
    query.data ?? [],
    getRouteSearchText,
    searchText,
  );

  return (
    <>
      <SheetSection>
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={territoryText.searchRoutes}
        />
      </SheetSection>
      <QueryView query={query}>
        {() => (
          <SheetList
            items={matches}
            getKey={({ item }) => item.id}
            header={header}
            renderRow={({ item: route, distanceKm }) => (
              <ListRow
                title={route.name}
                subtitle={territoryText.retailerCount(
                  retailersByRouteId.get(route.id)?.length ?? 0,
                )}
                leading={
                  route.id === selectedRouteId ? (
                    <IconBadge icon="checkmark" />
                  ) : (
                    <IconBadge icon="map-outline" tone="neutral" />
                  )
                }
                value={formatDistance(distanceKm)}
                hasChevron={false}
                onPress={() => onSelect(route)}
              />
            )}
            empty={
              <TerritoryEmptyState
                listName="routes"
                query={query}
                onClearFilters={() => setSearchText('')}
              />
            }
          />
        )}
      </QueryView>
    </>
  );
}

/** A searchable sheet of the user's routes, nearest first. It closes after a selection. */
export function RoutePicker({
  isOpen,
  onClose,
  onSelect,
  ...listProps
}: RoutePickerProps): ReactElement {
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={territoryText.picker.routeTitle}
      size="tall"
    >
      <RouteList
        {...listProps}
        onSelect={(route) => {
          onSelect(route);
          onClose();
        }}
      />
    </Sheet>
  );
}
