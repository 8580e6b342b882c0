import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { CardList } from '../../../components/CardList';
import { EmptyState } from '../../../components/EmptyState';
import { LocationNotice } from '../../../components/LocationNotice';
import { PagedListFooter } from '../../../components/PagedListFooter';
import { QuerySection } from '../../../components/QuerySection';
import { SectionLabel } from '../../../components/SectionLabel';
import { DistanceCaption } from '../../../domain/territory/DistanceCaption';
import { useRefreshWithFix } from '../../../domain/territory/useRefreshWithFix';
import { dashboardText } from '../../../locales/dashboards';
import type { RetailerDto } from '../../../services/api/generatedApi';
import type { QueryResult } from '../../../services/api/queryResult';
import { useRetailerTimeline } from '../hooks/useRetailerTimeline';
import { RetailerCard } from './RetailerCard';
import { TimelineRow } from './TimelineRow';

const text = dashboardText.timeline;

interface RetailerDetailsProps {
  retailer: RetailerDto;
  retailersQuery: QueryResult<unknown>;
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
          <PagedListFooter query={history} />
          <DistanceCaption query={retailersQuery} />
        </>
      }
      onRefresh={refresh}
    />
  );
}
