import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { FigureRow } from '../../../components/FigureRow';
import { IconBadge } from '../../../components/IconBadge';
import { ListRow } from '../../../components/ListRow';
import { useToday } from '../../../domain/clock/useToday';
import { useMoney } from '../../../domain/money/useMoney';
import { dashboardText } from '../../../locales/dashboards';
import { territoryText } from '../../../locales/territory';
import type { StockistDto } from '../../../services/api/generatedApi';
import { formatDistance } from '../../../utils/geo';
import type { WithDistance } from '../../../utils/nearestFirst';
import { joinCaption } from '../../../utils/text';
import { formatHistoryDate } from '../lib/formatHistoryDate';

export const StockistRow = memo(function StockistRow({
  item: stockist,
  distanceKm,
}: WithDistance<StockistDto>): ReactElement {
  const today = useToday();
  const { formatMoney } = useMoney();
  return (
    <ListRow
      testID="stockist-row"
      title={stockist.name}
      subtitle={joinCaption(
        stockist.town,
        distanceKm !== null && formatDistance(distanceKm),
      )}
      leading={<IconBadge icon="business-outline" />}
      actions={
        <Button
          label={territoryText.planVisit}
          aria-label={dashboardText.stockists.planVisitTo(stockist.name)}
          variant="secondary"
          size="compact"
          onPress={() =>
            router.navigate(`/plan?partyType=stockist&partyId=${stockist.id}`)
          }
        />
      }
      footer={
        <FigureRow
          figures={[
            {
              label: dashboardText.stockists.stockValue,
              value: formatMoney(stockist.stockValue),
            },
            {
              label: dashboardText.lastOrder,
              value: stockist.lastOrderAt
                ? formatHistoryDate(stockist.lastOrderAt, today)
                : dashboardText.none,
            },
          ]}
        />
      }
    />
  );
});
