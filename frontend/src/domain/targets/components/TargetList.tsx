import { useMemo, type ReactElement } from 'react';
import { CardList } from '../../../components/CardList';
import { QueryView } from '../../../components/QueryView';
import { SkeletonCards } from '../../../components/SkeletonCards';
import { targetText } from '../../../locales/targets';
import type { TargetDto } from '../../../services/api/generatedApi';
import type { QueryResult } from '../../../services/api/queryResult';
import type { BusinessDate } from '../../../utils/dates';
import { summarizeTargets } from '../targetSummary';
import type { TargetFilter } from '../useTargetFilter';
import { NoTargetsState } from './NoTargetsState';
import { SalesFreshness } from './SalesFreshness';
import { TargetRow } from './TargetRow';
import { TargetSummaryCard } from './TargetSummaryCard';

interface TargetListProps {
  /** The targets of `filter.month`, of both distributor types. */
  query: QueryResult<TargetDto[]>;
  filter: TargetFilter;
  paceDates: readonly BusinessDate[];
  onDistributorPress: (distributorId: string) => void;
}

/** A screen body that lists one supervisor's targets, for that supervisor or their manager. */
export function TargetList({
  query,
  filter,
  paceDates,
  onDistributorPress,
}: TargetListProps): ReactElement {
  const targets = query.data;
  const summary = useMemo(
    () => targets && summarizeTargets(targets, paceDates, filter.type),
    [targets, paceDates, filter.type],
  );

  return (
    <QueryView query={{ ...query, data: summary }} skeleton={<SkeletonCards />}>
      {({ total, distributors }) => (
        <CardList
          key={`${filter.type}/${filter.month}`}
          items={distributors}
          getKey={({ distributor }) => distributor.id}
          renderRow={(progress) => (
            <TargetRow
              progress={progress}
              listAsOf={total.achievedAsOf}
              onPress={onDistributorPress}
            />
          )}
          header={
            distributors.length > 0 && (
              <>
                <TargetSummaryCard
                  title={targetText.totalTitle[filter.type]}
                  progress={total}
                />
                <SalesFreshness
                  achievedAsOf={total.achievedAsOf}
                  query={query}
                  paceDates={paceDates}
                />
              </>
            )
          }
          empty={
            <NoTargetsState
              filter={filter}
              availableType={targets?.[0]?.distributor.type}
              onRefresh={query.refresh}
            />
          }
          onRefresh={query.refresh}
        />
      )}
    </QueryView>
  );
}
