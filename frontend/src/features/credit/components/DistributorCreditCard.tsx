import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { RowGroup } from '../../../components/RowGroup';
import { useToday } from '../../../domain/clock/useToday';
import { isOverLimit, sumOpenOrderValues } from '../../../domain/credit/credit';
import { useMoney } from '../../../domain/money/useMoney';
import { creditText } from '../../../locales/credit';
import type { DistributorDto } from '../../../services/api/generatedApi';
import { spacing } from '../../../theme/metrics';
import { formatDateTime } from '../../../utils/dateFormat';
import { joinCaption } from '../../../utils/text';
import { CreditFigures } from './CreditFigures';
import { OrderRow } from './OrderRow';

const MAX_INLINE_ORDER_COUNT = 3;

interface DistributorCreditCardProps {
  distributor: DistributorDto;
  onShowOrders: (distributorId: string) => void;
}

export const DistributorCreditCard = memo(function DistributorCreditCard({
  distributor,
  onShowOrders,
}: DistributorCreditCardProps): ReactElement {
  const today = useToday();
  const { formatMoney } = useMoney();
  const { openOrders, creditAsOf } = distributor;

  return (
    <View testID="distributor-credit">
      <RowGroup>
        <View style={styles.summary}>
          <View>
            <View style={styles.header}>
              <AppText
                role="heading"
                variant="bodyStrong"
                numberOfLines={2}
                style={styles.name}
              >
                {distributor.name}
              </AppText>
              {isOverLimit(distributor) && (
                <Pill
                  label={creditText.overLimit}
                  tone="danger"
                  icon="alert-circle"
                />
              )}
            </View>
            <AppText variant="caption" color="secondary">
              {joinCaption(
                distributor.type,
                distributor.code,
                creditAsOf &&
                  creditText.asOf(formatDateTime(creditAsOf, today)),
              )}
            </AppText>
          </View>
          {creditAsOf === null ? (
            <AppText color="secondary">{creditText.noFigures}</AppText>
          ) : (
            <CreditFigures distributor={distributor} />
          )}
        </View>
        {openOrders.slice(0, MAX_INLINE_ORDER_COUNT).map((order) => (
          <OrderRow key={order.id} order={order} />
        ))}
        {openOrders.length > MAX_INLINE_ORDER_COUNT && (
          <ListRow
            title={creditText.allOpenOrders(openOrders.length)}
            subtitle={creditText.orderTotal(
              formatMoney(sumOpenOrderValues(distributor)),
            )}
            onPress={() => onShowOrders(distributor.id)}
          />
        )}
        {openOrders.length === 0 && (
          <AppText variant="caption" color="secondary" style={styles.noOrders}>
            {creditText.noOpenOrders}
          </AppText>
        )}
      </RowGroup>
    </View>
  );
});

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, padding: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1, minWidth: 0 },
  noOrders: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
