import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { RootState } from '../../bootstrap/createAppStore';
import { isUnsynced } from '../../services/sync/recordEntry';
import { toLocalRecord } from '../../services/sync/recordFields';
import {
  RECORD_TYPES,
  type LocalRecord,
  type RecordType,
} from '../../services/sync/recordTypes';
import type { BusinessDate, DateRange } from '../../utils/dates';
import type { EntriesByDate, EntriesByKey } from './recordsSlice';

const NO_ENTRIES = {};

// Each function is memoised by the identity of its argument, so an unchanged entry,
// day or record type yields the same object on every call.
const getLocalRecord = weakMapMemoize(toLocalRecord);

const listDayRecords = weakMapMemoize(
  <Type extends RecordType>(
    entries: EntriesByKey<Type>,
  ): readonly LocalRecord<Type>[] =>
    Object.values(entries)
      .map((entry) => getLocalRecord(entry))
      .filter((record) => record !== null),
);

const listAllRecords = weakMapMemoize(
  <Type extends RecordType>(entriesByDate: EntriesByDate<Type>) =>
    listRecordsOnDates(entriesByDate, Object.keys(entriesByDate)),
);

const listDayUnsyncedEntries = weakMapMemoize((entries: EntriesByKey) =>
  Object.values(entries).filter(isUnsynced),
);

function listRecordsOnDates<Type extends RecordType>(
  entriesByDate: EntriesByDate<Type>,
  dates: BusinessDate[],
): readonly LocalRecord<Type>[] {
  return dates
    .sort()
    .flatMap((date) => listDayRecords<Type>(entriesByDate[date] ?? NO_ENTRIES));
}

function selectEntriesByDate<Type extends RecordType>(
  state: RootState,
  type: Type,
): EntriesByDate<Type> {
  return state.records.entries[type] as EntriesByDate<Type>;
}

/** In ascending order of date, and in no particular order within a date. */
export function selectRecords<Type extends RecordType>(
  state: RootState,
  type: Type,
): readonly LocalRecord<Type>[] {
  return listAllRecords(selectEntriesByDate(state, type));
}

/** Returns a new array on each call: compare it with `shallowEqual`. */
export function selectRecordsInRange<Type extends RecordType>(
  state: RootState,
  type: Type,
  { from, to }: DateRange,
): readonly LocalRecord<Type>[] {
  const entriesByDate = selectEntriesByDate(state, type);
  const dates = Object.keys(entriesByDate).filter(
    (date) => date >= from && date <= to,
  );
  return listRecordsOnDates(entriesByDate, dates);
}

export function selectRecordsOnDate<Type extends RecordType>(
  state: RootState,
  type: Type,
  date: BusinessDate,
): readonly LocalRecord<Type>[] {
  return listDayRecords<Type>(
    selectEntriesByDate(state, type)[date] ?? NO_ENTRIES,
  );
}

export function selectRecord<Type extends RecordType>(
  state: RootState,
  type: Type,
  key: string,
): LocalRecord<Type> | undefined {
  const entry = Object.values(selectEntriesByDate(state, type)).find(
    (entries) => Object.hasOwn(entries, key),
  )?.[key];
  return entry && (getLocalRecord(entry) ?? undefined);
}

/** Includes deletions that the server has not confirmed. */
export const selectUnsyncedEntries = createSelector(
  (state: RootState) => state.records.entries,
  (entries) =>
    RECORD_TYPES.flatMap((type) => Object.values(entries[type])).flatMap(
      (dayEntries) => listDayUnsyncedEntries(dayEntries),
    ),
);

export function selectUnsyncedCount(state: RootState): number {
  return state.records.unsyncedCount;
}
