import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { territoryText } from '../../locales/territory';
import type { RetailerDto } from '../../services/api/generatedApi';
import { formatDate } from '../../utils/dateFormat';
import type { BusinessDate } from '../../utils/dates';
import { formatDistance } from '../../utils/geo';
import type { WithDistance } from '../../utils/nearestFirst';
import { joinCaption } from '../../utils/text';
import { useToday } from '../clock/useToday';
import { isBilledThisMonth } from './activity';

interface RetailerRowProps extends WithDistance<RetailerDto> {
  isVisited: boolean;
}

function formatBilling(retailer: RetailerDto, today: BusinessDate): string {
  if (retailer.lastOrderAt === null) {
    return territoryText.noOrders;
  }
  return isBilledThisMonth(retailer, today)
    ? territoryText.billedOn(formatDate(retailer.lastOrderAt))
    : territoryText.notBilled;
}

export const RetailerRow = memo(function RetailerRow({
  item: retailer,
  distanceKm,
  isVisited,
}: RetailerRowProps): ReactElement {
  const today = useToday();
  const distance = formatDistance(distanceKm);
  const caption = joinCaption(
    territoryText.retailerClass(retailer.class),
    formatBilling(retailer, today),
  );
  return (
    <ListRow
      testID="retailer-row"
      aria-label={joinCaption(
        retailer.name,
        caption,
        distance,
        isVisited && territoryText.visitedThisMonth,
      )}
      title={retailer.name}
      subtitle={caption}
      leading={
        isVisited ? (
          <IconBadge icon="checkmark-outline" tone="success" />
        ) : (
          <IconBadge icon="storefront-outline" />
        )
      }
      value={distance}
      onPress={() => router.navigate(`/retailers/${retailer.id}`)}
    />
  );
});
