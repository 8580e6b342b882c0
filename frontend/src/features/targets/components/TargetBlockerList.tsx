import type { ReactElement } from 'react';
import { IconBadge } from '../../../components/IconBadge';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { targetText } from '../../../locales/targets';
import type { TargetBlocker } from '../lib/targetBlockers';
import { TargetBlockerRow } from './TargetBlockerRow';

interface TargetBlockerListProps {
  targetBlockers: readonly TargetBlocker[];
  distributorId: string;
}

export function TargetBlockerList({
  targetBlockers,
  distributorId,
}: TargetBlockerListProps): ReactElement {
  return (
    <RowGroup>
      {targetBlockers.map((blocker) => (
        <TargetBlockerRow
          key={blocker.kind}
          blocker={blocker}
          distributorId={distributorId}
        />
      ))}
      {targetBlockers.length === 0 && (
        <ListRow
          leading={<IconBadge icon="checkmark-outline" tone="success" />}
          title={targetText.blockers.noneTitle}
          subtitle={targetText.blockers.noneMessage}
        />
      )}
    </RowGroup>
  );
}
