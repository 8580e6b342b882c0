import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Pill } from '../../../components/Pill';
import { SplitRow } from '../../../components/SplitRow';
import { useMoney } from '../../../domain/money/useMoney';
import { creditText } from '../../../locales/credit';
import type { OrderDto, OrderStatus } from '../../../services/api/generatedApi';
import { spacing } from '../../../theme/metrics';
import type { Tone } from '../../../theme/themes';
import { formatDate } from '../../../utils/dateFormat';

const STATUS_TONES: Record<OrderStatus, Tone> = {
  open: 'warning',
  dispatched: 'info',
  delivered: 'success',
  cancelled: 'neutral',
};

export function OrderRow({ order }: { order: OrderDto }): ReactElement {
  const { formatMoney } = useMoney();
  return (
    <View accessible style={styles.row}>
      <SplitRow>
        <View style={styles.identity}>
          <AppText variant="bodyStrong">{order.number}</AppText>
          <AppText variant="caption" color="secondary">
            {formatDate(order.date)}
          </AppText>
        </View>
        <View style={styles.value}>
          <AppText variant="bodyStrong">{formatMoney(order.value)}</AppText>
          <Pill
            label={creditText.orderStatus[order.status]}
            tone={STATUS_TONES[order.status]}
          />
        </View>
      </SplitRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  identity: { flexShrink: 1 },
  value: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginLeft: 'auto',
  },
});
