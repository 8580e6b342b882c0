import { createSelector } from '@reduxjs/toolkit';
import { useCallback } from 'react';
import { useConfirm } from '../../../components/ConfirmProvider';
import { useToast } from '../../../components/ToastProvider';
import { useSaveAction } from '../../../components/useSaveAction';
import { useIsOnline } from '../../../domain/connectivity/useConnectivity';
import { selectUnsyncedEntries } from '../../../domain/records/recordSelectors';
import { useRecordActions } from '../../../domain/records/useRecordActions';
import { useAppSelector } from '../../../domain/useAppStore';
import { unsyncedText } from '../../../locales/unsynced';
import type { UnsyncedEntry } from '../../../services/sync/recordEntry';

export type EntryAction = (entry: UnsyncedEntry) => Promise<void>;

interface UnsyncedRecords {
  entries: UnsyncedEntry[];
  retryEntry: EntryAction;
  retryAllEntries: () => Promise<void>;
  /** Asks for confirmation first. */
  discardEntry: EntryAction;
}

const selectFailedFirst = createSelector(selectUnsyncedEntries, (entries) => [
  ...entries.filter(({ change }) => change.syncState === 'failed'),
  ...entries.filter(({ change }) => change.syncState === 'pending'),
]);

export function useUnsyncedRecords(): UnsyncedRecords {
  const entries = useAppSelector(selectFailedFirst);
  const { retryRecord, retryAllRecords, discardRecord } = useRecordActions();
  const isOnline = useIsOnline();
  const runSave = useSaveAction();
  const confirmAction = useConfirm();
  const showToast = useToast();

  const runRetry = useCallback(
    (retry: () => Promise<void>) =>
      runSave(async () => {
        await retry();
        if (!isOnline) {
          showToast({ message: unsyncedText.retryOffline, tone: 'info' });
        }
      }),
    [isOnline, runSave, showToast],
  );

  const retryEntry = useCallback<EntryAction>(
    ({ type, key }) => runRetry(() => retryRecord(type, key)),
    [retryRecord, runRetry],
  );

  async function discardEntry({
    type,
    key,
    server,
  }: UnsyncedEntry): Promise<void> {
    const prompt = server.record
      ? unsyncedText.discardChange
      : unsyncedText.discardNew;
    if (
      await confirmAction({
        ...prompt,
        confirmLabel: unsyncedText.discard,
        isDestructive: true,
      })
    ) {
      await runSave(() => discardRecord(type, key));
    }
  }

  return {
    entries,
    retryEntry,
    retryAllEntries: () => runRetry(retryAllRecords),
    discardEntry,
  };
}
