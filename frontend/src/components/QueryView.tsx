import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../locales/errors';
import type { QueryResult } from '../services/api/queryResult';
import { spacing } from '../theme/metrics';
import { ErrorState } from './ErrorState';
import { SkeletonList } from './Skeleton';
import { StaleBanner } from './StaleBanner';

interface QueryViewProps<Data> {
  query: QueryResult<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** The body of a screen that shows a cached read: its skeleton, its error, or its data under a banner when stale. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonList />,
  children: renderData,
}: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return (
      <>
        <StaleBanner query={query} style={styles.banner} />
        {renderData(query.data)}
      </>
    );
  }
  if (query.error) {
    return (
      <ErrorState
        message={getErrorMessage(query.error)}
        onRetry={query.refresh}
      />
    );
  }
  return skeleton;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
