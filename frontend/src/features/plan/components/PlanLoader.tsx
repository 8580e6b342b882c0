import type { ReactElement } from 'react';

import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { combineQueries } from '../../../domain/queries/combineQueries';
import { useRetailers } from '../../../domain/territory/useTerritory';
import type { Plan } from '../../../domain/visits/plan';
import { usePlan } from '../../../domain/visits/usePlan';
import type { QueryResult } from '../../../services/api/queryResult';
import type { RetailerDto } from '../../../services/api/generatedApi';
import { getMonth } from '../../../utils/dates';
import { usePlanParams } from '../hooks/usePlanParams';

export interface LoadedPlan {
  plan: Plan;
  retailers: readonly RetailerDto[];
  /** For the offline banner. */
  query: QueryResult<unknown>;
}

interface PlanLoaderProps {
  title: string;
  /** Renders the whole screen, including a bottom bar that depends on the data. */
  children: (loadedPlan: LoadedPlan) => ReactElement;
}

export function PlanLoader({
  title,
  children: renderScreen,
}: PlanLoaderProps): ReactElement {
  const { date } = usePlanParams();
  const query = combineQueries({
    plan: usePlan(getMonth(date)),
    retailers: useRetailers(),
  });
  if (query.data) {
    return renderScreen({ ...query.data, query });
  }
  return (
    <Screen title={title}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
