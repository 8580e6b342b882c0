import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardList } from '../../../components/CardList';
import { CardListCell } from '../../../components/CardListCell';
import { LastUpdated } from '../../../components/LastUpdated';
import { PagedListFooter } from '../../../components/PagedListFooter';
import { SectionLabel } from '../../../components/SectionLabel';
import { SplitRow } from '../../../components/SplitRow';
import { useToday } from '../../../domain/clock/useToday';
import type { TeamFeedItemDto } from '../../../services/api/generatedApi';
import type { PagedQueryResult } from '../../../services/api/queryResult';
import { spacing } from '../../../theme/metrics';
import { formatRelativeDate } from '../../../utils/dateFormat';
import { buildFeedRows, type FeedRow } from '../lib/feedRows';
import { FeedAttendanceRow } from './FeedAttendanceRow';
import { FeedInsightCard } from './FeedInsightCard';

interface FeedListProps {
  query: PagedQueryResult<TeamFeedItemDto>;
  empty: ReactElement;
}

export function FeedList({ query, empty }: FeedListProps): ReactElement {
  const today = useToday();
  const rows = useMemo(() => buildFeedRows(query.data ?? []), [query.data]);

  function renderContent(row: FeedRow, index: number): ReactElement {
    switch (row.kind) {
      case 'day':
        return (
          <SplitRow>
            <SectionLabel
              label={formatRelativeDate(
                row.receivedDate,
                today,
                'weekdayDayMonth',
              )}
            />
            {index === 0 && <LastUpdated query={query} />}
          </SplitRow>
        );
      case 'insight':
        return (
          <FeedInsightCard
            userName={row.userName}
            insight={row.insight}
            receivedDate={row.receivedDate}
          />
        );
      case 'attendance':
        return (
          <CardListCell isFirst={row.isFirst} isLast={row.isLast}>
            <FeedAttendanceRow
              userName={row.userName}
              attendance={row.attendance}
              receivedDate={row.receivedDate}
            />
          </CardListCell>
        );
    }
  }

  return (
    <CardList
      variant="plain"
      items={rows}
      getKey={(row) => row.key}
      getItemType={(row) => row.kind}
      renderRow={(row, index) => (
        <View style={(row.kind !== 'attendance' || row.isLast) && styles.gap}>
          {renderContent(row, index)}
        </View>
      )}
      footer={<PagedListFooter query={query} />}
      empty={empty}
      onRefresh={query.refresh}
      onEndReached={query.hasMore ? query.loadMore : undefined}
    />
  );
}

const styles = StyleSheet.create({
  gap: { paddingBottom: spacing.md },
});
