import { memo, type ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { FigureRow } from '../../../components/FigureRow';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { useToday } from '../../../domain/clock/useToday';
import { useMoney } from '../../../domain/money/useMoney';
import { dashboardText } from '../../../locales/dashboards';
import type { SalesmanDto } from '../../../services/api/generatedApi';
import { formatDate, formatDateTime } from '../../../utils/dateFormat';
import { formatPercent } from '../../../utils/percent';
import { joinCaption } from '../../../utils/text';
import { calculateProductivePercent } from '../lib/salesmen';

const text = dashboardText.salesmen;

interface SalesmanRowProps {
  salesman: SalesmanDto;
  isInactive: boolean;
}

function SalesmanFigures({
  salesman,
}: {
  salesman: SalesmanDto;
}): ReactElement {
  const { formatMoney, formatNumber } = useMoney();
  if (salesman.activityAsOf === null) {
    return (
      <AppText variant="captionStrong" color="secondary">
        {text.noReport(formatDate(salesman.month, 'longMonth'))}
      </AppText>
    );
  }
  const productivePercent = calculateProductivePercent(salesman);
  return (
    <FigureRow
      figures={[
        { label: text.calls, value: formatNumber(salesman.calls) },
        {
          label: text.productiveCalls,
          value: joinCaption(
            formatNumber(salesman.productiveCalls),
            productivePercent !== null && formatPercent(productivePercent),
          ),
        },
        { label: text.orderValue, value: formatMoney(salesman.orderValue) },
      ]}
    />
  );
}

export const SalesmanRow = memo(function SalesmanRow({
  salesman,
  isInactive,
}: SalesmanRowProps): ReactElement {
  const today = useToday();
  return (
    <ListRow
      testID="salesman-row"
      title={salesman.name}
      subtitle={
        <>
          <AppText variant="caption" color="secondary" numberOfLines={1}>
            {salesman.distributorName}
          </AppText>
          <AppText
            variant="caption"
            color={isInactive ? 'warning' : 'secondary'}
          >
            {salesman.lastActiveAt
              ? text.lastActive(formatDateTime(salesman.lastActiveAt, today))
              : text.neverActive}
          </AppText>
        </>
      }
      leading={<Avatar name={salesman.name} />}
      trailing={isInactive && <Pill label={text.inactive} tone="warning" />}
      footer={<SalesmanFigures salesman={salesman} />}
    />
  );
});
