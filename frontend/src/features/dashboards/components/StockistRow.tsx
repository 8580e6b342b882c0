import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { FigureRow } from '../../../components/FigureRow';
import { IconBadge } from '../../../components/IconBadge';
import { ListRow } from '../../../components/ListRow';
import { useToday } from '../../../domain/clock/useToday';
import { useMoney } from '../../../domain/money/useMoney';
import { dashboardText } from '../../../locales/dashboards';
import { territoryText } from '../../../locales/territory';
import type { StockistDto } from '../../../services/api/generatedApi';
import { spacing } from '../../../theme/metrics';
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
      // A stockist has no detail screen that would show a long name in full.
      titleLineCount={5}
      subtitle={joinCaption(
        stockist.town,
        distanceKm !== null && formatDistance(distanceKm),
      )}
      leading={<IconBadge icon="business-outline" />}
      footer={
        <View style={styles.footer}>
          <View style={styles.figures}>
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
          </View>
          <Button
            label={territoryText.planVisit}
            aria-label={dashboardText.stockists.planVisitTo(stockist.name)}
            variant="secondary"
            size="compact"
            onPress={() =>
              router.navigate(`/plan?partyType=stockist&partyId=${stockist.id}`)
            }
          />
        </View>
      }
    />
  );
});

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  figures: { flex: 1 },
});
