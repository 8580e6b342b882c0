import { memo, type ReactElement } from 'react';
import { IconBadge } from '../../../components/IconBadge';
import { ListRow } from '../../../components/ListRow';
import { SyncFailureNotice } from '../../../components/SyncFailureNotice';
import { SyncStatePill } from '../../../components/SyncStatePill';
import { useToday } from '../../../domain/clock/useToday';
import { getErrorMessage } from '../../../locales/errors';
import {
  getEntryId,
  type UnsyncedEntry,
} from '../../../services/sync/recordEntry';
import { formatRelativeDate } from '../../../utils/dateFormat';
import { joinCaption } from '../../../utils/text';
import type { EntryAction } from '../hooks/useUnsyncedRecords';
import { describeEntry } from '../lib/describeEntry';

interface UnsyncedRowProps {
  entry: UnsyncedEntry;
  onSelect: (entryId: string) => void;
  onRetry: EntryAction;
}

export const UnsyncedRow = memo(function UnsyncedRow({
  entry,
  onSelect,
  onRetry,
}: UnsyncedRowProps): ReactElement {
  const today = useToday();
  const { title, summary, icon, tone } = describeEntry(entry);
  const { syncState, failure } = entry.change;
  return (
    <ListRow
      title={title}
      subtitle={joinCaption(summary, formatRelativeDate(entry.date, today))}
      leading={<IconBadge icon={icon} tone={tone} />}
      trailing={<SyncStatePill syncState={syncState} />}
      hasChevron={false}
      onPress={() => onSelect(getEntryId(entry))}
      footer={
        failure && (
          <SyncFailureNotice
            reason={getErrorMessage(failure)}
            onRetry={() => onRetry(entry)}
          />
        )
      }
    />
  );
});
