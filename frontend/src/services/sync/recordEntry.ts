import type { BusinessDate } from '../../utils/dates';
import { isObject } from '../../utils/json';
import type { ApiError } from '../api/apiError';
import {
  RECORD_TYPES,
  type RecordFields,
  type RecordType,
  type ServerRecord,
} from './recordTypes';

/** The newest version of a record that the phone has received. */
export interface ServerState<Type extends RecordType = RecordType> {
  /** 0 until the server has answered. */
  revision: number;
  /** Null for a tombstone, and at revision 0. */
  record: ServerRecord<Type> | null;
}

/** What the user did to a record that the server has not confirmed. */
export interface LocalChange<Type extends RecordType = RecordType> {
  fields: RecordFields<Type>;
  isDeleted: boolean;
  /** The revision that `fields` derive from. A download never changes it. */
  baseRevision: number;
  /**
   * Every field edited since `baseRevision` or since creation, and `isDeleted` after a deletion.
   * A field that was edited back stays listed, because the first edit may have arrived.
   */
  changedFields: string[];
  syncState: 'pending' | 'failed';
  attemptCount: number;
  failure: ApiError | null;
  /** True from the start of a request until the server refuses it. */
  mayHaveArrived: boolean;
}

/** One stored value: a record and its sync state are always written together. */
export interface RecordEntry<Type extends RecordType = RecordType> {
  type: Type;
  key: string;
  date: BusinessDate;
  server: ServerState<Type>;
  /** Null when the record is synced. */
  change: LocalChange<Type> | null;
}

export interface UnsyncedEntry<
  Type extends RecordType = RecordType,
> extends RecordEntry<Type> {
  change: LocalChange<Type>;
}

export interface EntryChange {
  /** An empty entry was removed. */
  entry: RecordEntry;
  /** Null when the entry is new. */
  previousDate: BusinessDate | null;
}

export type EntryReference = Pick<RecordEntry, 'type' | 'key'>;

export function getEntryId({ type, key }: EntryReference): string {
  return `${type}/${key}`;
}

export function isUnsynced<Type extends RecordType>(
  entry: RecordEntry<Type>,
): entry is UnsyncedEntry<Type> {
  return entry.change !== null;
}

/** An empty entry exists on neither side, so storing it removes its key. */
export function isEmptyEntry(entry: RecordEntry): boolean {
  return entry.change === null && entry.server.revision === 0;
}

/** Checks the structure only, because it runs for every stored record at start. */
export function isRecordEntry(value: unknown): value is RecordEntry {
  return (
    isObject(value) &&
    RECORD_TYPES.some((type) => type === value.type) &&
    typeof value.key === 'string' &&
    typeof value.date === 'string' &&
    isObject(value.server) &&
    (value.change === null ||
      (isObject(value.change) && isObject(value.change.fields)))
  );
}
