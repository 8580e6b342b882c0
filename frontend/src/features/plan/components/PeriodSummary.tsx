import type { ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { FigureRow } from '../../../components/FigureRow';
import { ProgressBar } from '../../../components/ProgressBar';
import { SplitRow } from '../../../components/SplitRow';
import { useRetailersById } from '../../../domain/territory/useTerritory';
import { listStops, type Plan } from '../../../domain/visits/plan';
import { getDisplayStatus } from '../../../domain/visits/visitStatus';
import { planText } from '../../../locales/plan';
import { visitText } from '../../../locales/visits';
import type { BusinessDate } from '../../../utils/dates';
import { groupBy } from '../../../utils/groupBy';
import { calculatePercent } from '../../../utils/percent';

const STATUSES = ['planned', 'done', 'skipped', 'missed'] as const;

interface PeriodSummaryProps {
  plan: Plan;
  dates: readonly BusinessDate[];
}

export function PeriodSummary({
  plan,
  dates,
}: PeriodSummaryProps): ReactElement {
  const retailersById = useRetailersById();
  const stops = dates.flatMap((date) => listStops(plan, date));
  const stopsByStatus = groupBy(stops, (stop) =>
    getDisplayStatus(stop, plan.today),
  );
  const retailerCount = new Set(
    stops
      .map((stop) => stop.partyId)
      .filter((partyId) => retailersById.has(partyId)),
  ).size;

  return (
    <Card>
      <FigureRow
        figures={STATUSES.map((status) => ({
          label: visitText.status[status],
          value: String(stopsByStatus.get(status)?.length ?? 0),
        }))}
      />
      {retailersById.size > 0 && (
        <>
          <SplitRow>
            <AppText variant="caption" color="secondary">
              {planText.summary.coverage}
            </AppText>
            <AppText variant="captionStrong">
              {planText.summary.ratio(retailerCount, retailersById.size)}
            </AppText>
          </SplitRow>
          <ProgressBar
            label={planText.summary.coverage}
            tone="info"
            percent={calculatePercent(retailerCount, retailersById.size)}
          />
        </>
      )}
    </Card>
  );
}
