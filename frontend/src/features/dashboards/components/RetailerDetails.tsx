import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CardList } from '../../../components/CardList';
import { EmptyState } from '../../../components/EmptyState';
import { LocationNotice } from '../../../components/LocationNotice';
import { Notice } from '../../../components/Notice';
import { QuerySection } from '../../../components/QuerySection';
import { SectionLabel } from '../../../components/SectionLabel';
import { SkeletonRows } from '../../../components/Skeleton';
import { DistanceCaption } from '../../../domain/territory/DistanceCaption';
import { useRefreshWithFix } from '../../../domain/territory/useRefreshWithFix';
import { commonText } from '../../../locales/common';
import { dashboardText } from '../../../locales/dashboards';
import type { RetailerDto } from '../../../services/api/generatedApi';
import type {
  PagedQueryResult,
  QueryResult,
} from '../../../services/api/queryResult';
import { useRetailerTimeline } from '../hooks/useRetailerTimeline';
import { RetailerCard } from './RetailerCard';
import { TimelineRow } from './TimelineRow';

const text = dashboardText.timeline;

interface RetailerDetailsProps {
  retailer: RetailerDto;
  retailersQuery: QueryResult<unknown>;
}

function OlderHistoryStatus({
  history,
}: {
  history: PagedQueryResult<unknown>;
}): ReactElement | null {
  if (history.isLoadingMore) {
    return <SkeletonRows rowCount={1} />;
  }
  if (history.isLoading || (history.data && !history.hasMore)) {
    return null;
  }
  if (!history.error) {
    return (
      <Button
        label={text.showOlder}
        variant="secondary"
        size="compact"
        onPress={history.loadMore}
      />
    );
  }
  return history.error.code === 'OFFLINE' ? (
    <Notice
      tone="neutral"
      icon="cloud-offline-outline"
      message={text.offline}
    />
  ) : (
    <Notice
      tone="neutral"
      message={text.loadFailed}
      action={{ label: commonText.tryAgain, onPress: history.refresh }}
    />
  );
}

export function RetailerDetails({
  retailer,
  retailersQuery,
}: RetailerDetailsProps): ReactElement {
  const { timeline, records, history } = useRetailerTimeline(retailer.id);
  const refresh = useRefreshWithFix(async () => {
    await Promise.all([
      retailersQuery.refresh(),
      records.refresh(),
      history.refresh(),
    ]);
  });

  return (
    <CardList
      items={timeline.entries}
      getKey={(entry) => entry.id}
      renderRow={(entry) => <TimelineRow entry={entry} />}
      header={
        <>
          <RetailerCard
            retailer={retailer}
            lastVisitDate={timeline.lastVisitDate ?? retailer.lastVisitedAt}
          />
          <LocationNotice reason={dashboardText.retailer.locationReason} />
          <SectionLabel
            label={text.title}
            detail={
              timeline.laterVisitCount > 0
                ? text.morePlanned(timeline.laterVisitCount)
                : undefined
            }
          />
        </>
      }
      empty={
        <QuerySection query={records}>
          {() => (
            <Card>
              <EmptyState
                icon="time-outline"
                title={text.emptyTitle}
                message={text.emptyMessage}
                isCompact
              />
            </Card>
          )}
        </QuerySection>
      }
      footer={
        <>
          <OlderHistoryStatus history={history} />
          <DistanceCaption query={retailersQuery} />
        </>
      }
      onRefresh={refresh}
    />
  );
}
