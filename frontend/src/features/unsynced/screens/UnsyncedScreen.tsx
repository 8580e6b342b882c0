import { useCallback, useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/CardList';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { SCREEN_LINKS } from '../../../components/screenLinks';
import { unsyncedText } from '../../../locales/unsynced';
import {
  getEntryId,
  type UnsyncedEntry,
} from '../../../services/sync/recordEntry';
import { EntryActionSheet } from '../components/EntryActionSheet';
import { QueueSummary } from '../components/QueueSummary';
import { UnsyncedRow } from '../components/UnsyncedRow';
import { useUnsyncedRecords } from '../hooks/useUnsyncedRecords';

export function UnsyncedScreen(): ReactElement {
  const { entries, retryEntry, retryAllEntries, discardEntry } =
    useUnsyncedRecords();
  const [selectedEntryId, setSelectedEntryId] = useState<string | null>(null);
  const selectedEntry = entries.find(
    (entry) => getEntryId(entry) === selectedEntryId,
  );
  const hasEntries = entries.length > 0;

  const renderRow = useCallback(
    (entry: UnsyncedEntry) => (
      <UnsyncedRow
        entry={entry}
        onSelect={setSelectedEntryId}
        onRetry={retryEntry}
      />
    ),
    [retryEntry],
  );

  return (
    <Screen
      title={SCREEN_LINKS.unsynced.title}
      bottomBar={
        hasEntries && (
          <Button
            label={unsyncedText.retryAll}
            icon="refresh-outline"
            onPress={retryAllEntries}
          />
        )
      }
    >
      <CardList
        items={entries}
        getKey={getEntryId}
        renderRow={renderRow}
        header={hasEntries && <QueueSummary entries={entries} />}
        empty={
          <EmptyState
            icon="cloud-done-outline"
            tone="success"
            title={unsyncedText.emptyTitle}
            message={unsyncedText.emptyMessage}
          />
        }
      />
      {selectedEntry && (
        <EntryActionSheet
          entry={selectedEntry}
          onRetry={retryEntry}
          onDiscard={discardEntry}
          onClose={() => setSelectedEntryId(null)}
        />
      )}
    </Screen>
  );
}
