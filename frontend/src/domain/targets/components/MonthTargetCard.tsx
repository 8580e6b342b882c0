import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { IconBadge } from '../../../components/IconBadge';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { RowGroup } from '../../../components/RowGroup';
import { SCREEN_LINKS } from '../../../components/screenLinks';
import { SkeletonCard } from '../../../components/Skeleton';
import { commonText } from '../../../locales/common';
import { getErrorMessage } from '../../../locales/errors';
import { targetText } from '../../../locales/targets';
import type { QueryResult } from '../../../services/api/queryResult';
import { formatDate } from '../../../utils/dateFormat';
import type { Month } from '../../../utils/dates';
import type { TargetSummary } from '../targetSummary';
import { TargetSummaryCard } from './TargetSummaryCard';

interface MonthTargetCardProps {
  month: Month;
  query: QueryResult<TargetSummary>;
}

function openTargets(): void {
  router.navigate(SCREEN_LINKS.targets.href);
}

/** The month's overall figure as one card of a larger screen, with its own loading, error and empty states. */
export function MonthTargetCard({
  month,
  query,
}: MonthTargetCardProps): ReactElement {
  const monthName = formatDate(month, 'longMonth');
  const title = targetText.monthTitle(monthName);

  if (!query.data) {
    return query.error ? (
      <Notice
        tone="warning"
        icon="cloud-offline-outline"
        title={title}
        message={getErrorMessage(query.error)}
        action={{ label: commonText.tryAgain, onPress: query.refresh }}
      />
    ) : (
      <SkeletonCard />
    );
  }
  if (query.data.distributors.length === 0) {
    return (
      <RowGroup>
        <ListRow
          leading={
            <IconBadge icon={SCREEN_LINKS.targets.icon} tone="neutral" />
          }
          title={targetText.empty.title(monthName)}
          subtitle={targetText.empty.message}
        />
      </RowGroup>
    );
  }
  return (
    <TargetSummaryCard
      title={title}
      progress={query.data.total}
      onPress={openTargets}
    />
  );
}
