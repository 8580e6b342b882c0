import type { ReactElement } from 'react';

import { useToday } from '../domain/clock/useToday';
import { commonText } from '../locales/common';
import type { QueryResult } from '../services/api/queryResult';
import { formatDateTime } from '../utils/dateFormat';
import { AppText } from './AppText';

/** Renders nothing while `query` has an error, because StaleBanner then shows the time. */
export function LastUpdated({
  query: { error, updatedAt },
}: {
  query: QueryResult<unknown>;
}): ReactElement | null {
  const today = useToday();
  if (error || updatedAt === null) {
    return null;
  }
  return (
    <AppText variant="caption" color="secondary">
      {commonText.read.lastUpdated(formatDateTime(updatedAt, today))}
    </AppText>
  );
}
