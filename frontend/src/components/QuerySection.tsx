import type { ReactNode } from 'react';
import { getErrorMessage } from '../locales/errors';
import type { QueryResult } from '../services/api/queryResult';
import { Card } from './Card';
import { ErrorState } from './ErrorState';
import { SkeletonRows } from './Skeleton';

interface QuerySectionProps<Data> {
  query: QueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** QueryView for one section of a body, so that its loading or failure does not hide the other sections. */
export function QuerySection<Data>({
  query,
  children: renderData,
}: QuerySectionProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return renderData(query.data);
  }
  if (query.error) {
    return (
      <Card>
        <ErrorState
          isCompact
          message={getErrorMessage(query.error)}
          onRetry={query.refresh}
        />
      </Card>
    );
  }
  return <SkeletonRows rowCount={3} />;
}
