import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { FigureRow } from '../../../components/FigureRow';
import { Notice } from '../../../components/Notice';
import { Pill } from '../../../components/Pill';
import { useToday } from '../../../domain/clock/useToday';
import { useCurrentLocation } from '../../../domain/location/useCurrentLocation';
import { useOpenDirections } from '../../../domain/map/useOpenDirections';
import { ShopCard } from '../../../domain/territory/ShopCard';
import { commonText } from '../../../locales/common';
import { dashboardText } from '../../../locales/dashboards';
import { territoryText } from '../../../locales/territory';
import type { RetailerDto } from '../../../services/api/generatedApi';
import {
  findDistanceKm,
  formatDistance,
  hasCoordinates,
} from '../../../utils/geo';
import { formatHistoryDate } from '../lib/formatHistoryDate';

const text = dashboardText.retailer;

interface RetailerCardProps {
  retailer: RetailerDto;
  lastVisitDate: string | null;
}

export function RetailerCard({
  retailer,
  lastVisitDate,
}: RetailerCardProps): ReactElement {
  const today = useToday();
  const { fix } = useCurrentLocation({ shouldAsk: true });
  const openDirections = useOpenDirections();

  function formatLastDate(isoText: string | null): string {
    return isoText ? formatHistoryDate(isoText, today) : dashboardText.none;
  }

  return (
    <ShopCard
      shop={retailer}
      code={retailer.code}
      contactRole={retailer.contactRole}
      badge={<Pill label={territoryText.retailerClass(retailer.class)} />}
    >
      <FigureRow
        figures={[
          {
            label: dashboardText.distance,
            value: formatDistance(findDistanceKm(fix, retailer)),
          },
          {
            label: dashboardText.lastOrder,
            value: formatLastDate(retailer.lastOrderAt),
          },
          { label: text.lastVisit, value: formatLastDate(lastVisitDate) },
        ]}
      />
      {hasCoordinates(retailer) ? (
        <ButtonRow>
          <Button
            label={text.showOnMap}
            icon="map-outline"
            variant="secondary"
            size="compact"
            onPress={() =>
              router.navigate(
                `/routes/${retailer.routeId}?retailerId=${retailer.id}`,
              )
            }
          />
          <Button
            label={commonText.navigate}
            icon="navigate-outline"
            variant="secondary"
            size="compact"
            onPress={() => openDirections(retailer)}
          />
        </ButtonRow>
      ) : (
        <Notice
          tone="neutral"
          icon="map-outline"
          message={text.noCoordinates}
        />
      )}
    </ShopCard>
  );
}
