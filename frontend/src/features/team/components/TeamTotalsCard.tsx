import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { FigureRow } from '../../../components/FigureRow';
import { LastUpdated } from '../../../components/LastUpdated';
import { SplitRow } from '../../../components/SplitRow';
import { teamText } from '../../../locales/team';
import type { QueryResult } from '../../../services/api/queryResult';
import type { TeamTotals } from '../lib/teamDay';

interface TeamTotalsCardProps {
  totals: TeamTotals;
  query: QueryResult<unknown>;
}

export function TeamTotalsCard({
  totals,
  query,
}: TeamTotalsCardProps): ReactElement {
  const text = teamText.home;
  return (
    <Card aria-label={text.title}>
      <SplitRow>
        <AppText role="heading" variant="overline" color="secondary">
          {text.title}
        </AppText>
        <LastUpdated query={query} />
      </SplitRow>
      <FigureRow
        size="large"
        figures={[
          {
            label: text.present,
            value: `${totals.presentCount}/${totals.memberCount}`,
          },
          {
            label: text.visitsDone,
            value: `${totals.doneVisitCount}/${totals.visitCount}`,
          },
          { label: text.insights, value: String(totals.insightCount) },
        ]}
      />
    </Card>
  );
}
