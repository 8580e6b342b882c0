import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Download } from '../../services/sync/DownloadLog';
import type { EntryChange, RecordEntry } from '../../services/sync/recordEntry';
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
  downloads: Partial<Record<RecordType, Download>>;
}

const initialState: RecordsState = {
  entries: { attendance: {}, visit: {}, insight: {}, store: {} },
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
        const isRetained =
          entry.change !== null || entry.server.record !== null;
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
