import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { teamText } from '../../../locales/team';

export function NoTeamState({
  onRefresh,
}: {
  onRefresh: () => Promise<void>;
}): ReactElement {
  return (
    <EmptyState
      icon="people-outline"
      title={teamText.emptyTitle}
      message={teamText.emptyMessage}
      onRefresh={onRefresh}
    />
  );
}
