import { router } from 'expo-router';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { IconBadge } from '../../../components/IconBadge';
import { ListRow } from '../../../components/ListRow';
import { useAdapters } from '../../../device/adapters';
import { DestinationBar } from '../../../domain/map/DestinationBar';
import type { MapPin } from '../../../domain/map/mapPin';
import { PinMap } from '../../../domain/map/PinMap';
import { useRouteRetailers } from '../../../domain/territory/useTerritory';
import { routeText } from '../../../locales/routes';
import { territoryText } from '../../../locales/territory';
import type { RetailerDto } from '../../../services/api/generatedApi';
import {
  formatDistance,
  hasCoordinates,
  type Coordinates,
} from '../../../utils/geo';
import type { WithDistance } from '../../../utils/nearestFirst';
import { joinCaption } from '../../../utils/text';

const MAP_SHARE_OF_WINDOW_HEIGHT = 0.3;

interface RouteMapProps {
  routeId: string;
  /** Nearest first. */
  retailers: readonly WithDistance<RetailerDto>[];
  visitedPartyIds: ReadonlySet<string>;
  focusedRetailerId?: string;
}

function toPin(
  { id, name, lat, lng }: RetailerDto & Coordinates,
  isVisited: boolean,
): MapPin {
  const position = { id, name, lat, lng };
  return isVisited
    ? {
        ...position,
        description: territoryText.visitedThisMonth,
        tone: 'success',
        icon: 'checkmark',
      }
    : {
        ...position,
        description: territoryText.notVisitedThisMonth,
        tone: 'brand',
      };
}

export function RouteMap({
  routeId,
  retailers,
  visitedPartyIds,
  focusedRetailerId,
}: RouteMapProps): ReactElement {
  const { map } = useAdapters();
  const { height: windowHeight } = useWindowDimensions();
  const [selectedId, setSelectedId] = useState(focusedRetailerId ?? null);
  // Pins use the unsorted list: clusters depend on the order, and must not regroup with every fix.
  const routeRetailers = useRouteRetailers(routeId);
  const pins = useMemo(
    () =>
      routeRetailers
        .filter(hasCoordinates)
        .map((retailer) => toPin(retailer, visitedPartyIds.has(retailer.id))),
    [routeRetailers, visitedPartyIds],
  );

  function renderFooter(): ReactNode {
    const selected = retailers.find(({ item }) => item.id === selectedId);
    const destination =
      selected ?? retailers.find(({ distanceKm }) => distanceKm !== null);
    if (destination && hasCoordinates(destination.item)) {
      return (
        <DestinationBar
          destination={destination.item}
          caption={joinCaption(
            selected ? routeText.selected : routeText.nearest,
            destination.distanceKm !== null &&
              formatDistance(destination.distanceKm),
          )}
          onPress={() => router.navigate(`/retailers/${destination.item.id}`)}
        />
      );
    }
    return (
      map.isAvailable &&
      pins.length > 0 && (
        <ListRow
          title={routeText.choosePinTitle}
          subtitle={routeText.choosePinMessage}
          leading={<IconBadge icon="navigate-outline" tone="neutral" />}
        />
      )
    );
  }

  return (
    <PinMap
      pins={pins}
      selectedPinId={selectedId}
      onSelectPin={setSelectedId}
      focusedPinId={focusedRetailerId}
      mapHeight={Math.round(windowHeight * MAP_SHARE_OF_WINDOW_HEIGHT)}
      footer={renderFooter()}
    />
  );
}
