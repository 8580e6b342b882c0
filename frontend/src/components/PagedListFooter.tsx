import type { ReactElement } from 'react';

import { commonText } from '../locales/common';
import { pagingText } from '../locales/paging';
import type { PagedQueryResult } from '../services/api/queryResult';
import { Button } from './Button';
import { Notice } from './Notice';

/** Offers the next page, or explains why it cannot load. Renders nothing after the last page. */
export function PagedListFooter({
  query,
}: {
  query: PagedQueryResult<unknown>;
}): ReactElement | null {
  const hasFirstPage = query.data !== undefined;
  if (query.isLoading || (hasFirstPage && !query.hasMore)) {
    return null;
  }
  if (query.error?.code === 'OFFLINE') {
    return (
      <Notice
        tone="neutral"
        icon="cloud-offline-outline"
        message={pagingText.offline}
      />
    );
  }
  if (query.error && !query.isLoadingMore) {
    return (
      <Notice
        tone="neutral"
        message={pagingText.loadFailed}
        action={{
          label: commonText.tryAgain,
          onPress: hasFirstPage ? query.loadMore : query.refresh,
        }}
      />
    );
  }
  return (
    <Button
      variant="text"
      label={pagingText.loadOlder}
      isLoading={query.isLoadingMore}
      onPress={query.loadMore}
    />
  );
}
