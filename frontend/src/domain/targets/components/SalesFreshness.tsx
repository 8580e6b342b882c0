import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { LastUpdated } from '../../../components/LastUpdated';
import { Notice } from '../../../components/Notice';
import { SplitRow } from '../../../components/SplitRow';
import { targetText } from '../../../locales/targets';
import type { QueryResult } from '../../../services/api/queryResult';
import { formatDate, formatDateTime } from '../../../utils/dateFormat';
import type { BusinessDate, Timestamp } from '../../../utils/dates';
import { useToday } from '../../clock/useToday';
import { areSalesDelayed } from '../targetSummary';

interface SalesFreshnessProps {
  achievedAsOf: Timestamp | null;
  query: QueryResult<unknown>;
  paceDates: readonly BusinessDate[];
}

/** Two different times: the one the sales figures describe, and when the phone last fetched them. */
export function SalesFreshness({
  achievedAsOf,
  query,
  paceDates,
}: SalesFreshnessProps): ReactElement {
  const today = useToday();
  return (
    <>
      <SplitRow>
        <AppText variant="caption" color="secondary">
          {achievedAsOf === null
            ? targetText.noSalesFigures
            : targetText.salesAsOf(formatDateTime(achievedAsOf, today))}
        </AppText>
        <LastUpdated query={query} />
      </SplitRow>
      {areSalesDelayed(achievedAsOf, paceDates, today) && (
        <Notice
          tone="warning"
          icon="time-outline"
          message={
            achievedAsOf === null
              ? targetText.salesMissing
              : targetText.salesDelayed(formatDate(achievedAsOf))
          }
        />
      )}
    </>
  );
}
