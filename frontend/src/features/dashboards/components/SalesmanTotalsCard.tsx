import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { FigureRow } from '../../../components/FigureRow';
import { SectionLabel } from '../../../components/SectionLabel';
import { useMoney } from '../../../domain/money/useMoney';
import { dashboardText } from '../../../locales/dashboards';
import type { SalesmanDto } from '../../../services/api/generatedApi';
import { formatDate } from '../../../utils/dateFormat';
import type { Month } from '../../../utils/dates';
import { formatPercent } from '../../../utils/percent';
import { calculateProductivePercent, sumActivity } from '../lib/salesmen';

const text = dashboardText.salesmen;

interface SalesmanTotalsCardProps {
  salesmen: readonly SalesmanDto[];
  month: Month;
}

/** Renders nothing when no salesman has a report for `month`: a missing report is not a zero. */
export function SalesmanTotalsCard({
  salesmen,
  month,
}: SalesmanTotalsCardProps): ReactElement | null {
  const { formatCompactMoney, formatNumber } = useMoney();
  if (salesmen.every((salesman) => salesman.activityAsOf === null)) {
    return null;
  }
  const totals = sumActivity(salesmen);
  return (
    <Card>
      <SectionLabel
        label={text.monthOrders(formatDate(month, 'longMonth'))}
        detail={text.count(salesmen.length)}
      />
      <AppText variant="display">
        {formatCompactMoney(totals.orderValue)}
      </AppText>
      <FigureRow
        figures={[
          { label: text.calls, value: formatNumber(totals.calls) },
          {
            label: text.productiveCalls,
            value: formatNumber(totals.productiveCalls),
          },
          {
            label: text.productiveShare,
            value: formatPercent(calculateProductivePercent(totals)),
          },
        ]}
      />
    </Card>
  );
}
