import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { LastUpdated } from '../../components/LastUpdated';
import { SplitRow } from '../../components/SplitRow';
import { territoryText } from '../../locales/territory';
import type { QueryResult } from '../../services/api/queryResult';
import { useLocationState } from '../location/useCurrentLocation';

/** Says what a list's distances are, or why it has none, and when it was last updated. */
export function DistanceCaption({
  query,
}: {
  query: QueryResult<unknown>;
}): ReactElement {
  const { fix, isLocating } = useLocationState();
  const noFixText = isLocating ? territoryText.locating : territoryText.noFix;
  return (
    <SplitRow>
      <AppText variant="caption" color="secondary">
        {fix ? territoryText.straightLine : noFixText}
      </AppText>
      <LastUpdated query={query} />
    </SplitRow>
  );
}
