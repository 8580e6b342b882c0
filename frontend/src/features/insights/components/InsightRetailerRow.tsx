import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { IconBadge } from '../../../components/IconBadge';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { useFindParty } from '../../../domain/territory/useFindParty';
import { insightText } from '../../../locales/insights';

interface InsightRetailerRowProps {
  retailerId: string;
  retailerName: string | null;
}

export function InsightRetailerRow({
  retailerId,
  retailerName,
}: InsightRetailerRowProps): ReactElement {
  const retailer = useFindParty()('retailer', retailerId);
  return (
    <RowGroup>
      <ListRow
        leading={<IconBadge icon="storefront-outline" />}
        title={
          retailer?.name ?? retailerName ?? insightText.detail.unknownRetailer
        }
        subtitle={retailer?.address ?? insightText.detail.retailer}
        onPress={
          retailer
            ? () => router.navigate(`/retailers/${retailerId}`)
            : undefined
        }
      />
    </RowGroup>
  );
}
