import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Download } from '../../services/sync/DownloadLog';
import {
  isUnsynced,
  type EntryChange,
  type RecordEntry,
} from '../../services/sync/recordEntry';
import type { RecordType } from '../../services/sync/recordTypes';
import type { BusinessDate } from '../../utils/dates';

export type EntriesByKey<Type extends RecordType = RecordType> = Record<
  string,
  RecordEntry<Type>
>;

/** Grouping by date lets a save copy one day's entries instead of all of them. */
export type EntriesByDate<Type extends RecordType = RecordType> = Record<
  BusinessDate,
  EntriesByKey<Type>
>;

interface RecordsState {
  entries: Record<RecordType, EntriesByDate>;
  /** Kept here because counting would visit every date after each save. */
  unsyncedCount: number;
  downloads: Partial<Record<RecordType, Download>>;
}

const initialState: RecordsState = {
  entries: { attendance: {}, visit: {}, insight: {}, store: {} },
  unsyncedCount: 0,
  downloads: {},
};

/** Mirrors the sync engine's storage. Only the engine's listeners dispatch these actions. */
export const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {
    entriesChanged(state, { payload }: PayloadAction<EntryChange[]>) {
      for (const { entry, previousDate } of payload) {
        const entriesByDate = state.entries[entry.type];
        const previousEntry =
          entriesByDate[previousDate ?? entry.date]?.[entry.key];
        if (previousEntry && isUnsynced(previousEntry)) {
          state.unsyncedCount -= 1;
        }
        if (isUnsynced(entry)) {
          state.unsyncedCount += 1;
        }

        const isRetained = isUnsynced(entry) || entry.server.record !== null;
        if (previousDate && (!isRetained || previousDate !== entry.date)) {
          Reflect.deleteProperty(entriesByDate[previousDate] ?? {}, entry.key);
        }
        if (isRetained) {
          (entriesByDate[entry.date] ??= {})[entry.key] = entry;
        }
      }
    },
    downloadChanged(
      state,
      { payload }: PayloadAction<{ type: RecordType; download: Download }>,
    ) {
      state.downloads[payload.type] = payload.download;
    },
    recordsCleared: () => initialState,
  },
});

export const { entriesChanged, downloadChanged, recordsCleared } =
  recordsSlice.actions;
