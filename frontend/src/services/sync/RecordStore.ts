import { Mutex } from 'async-mutex';
import { splitIntoBatches } from '../../utils/batches';
import { parseJson } from '../../utils/json';
import {
  listKeysWithPrefix,
  type KeyValueStorage,
} from '../storage/keyValueStorage';
import { getUserPrefix } from '../storage/storageKeys';
import {
  getEntryId,
  isEmptyEntry,
  isRecordEntry,
  isUnsynced,
  type EntryChange,
  type EntryReference,
  type RecordEntry,
  type UnsyncedEntry,
} from './recordEntry';
import type { RecordType } from './recordTypes';

// AsyncStorage.multiGet takes quadratic time in its number of keys.
const READ_BATCH_SIZE = 200;

export interface RecordStoreOptions {
  storage: KeyValueStorage;
  userId: string;
  /** Called after entries were loaded or written. */
  onEntriesChanged: (changes: EntryChange[]) => void;
  /** Awaited before a corrupt entry is removed. */
  onEntryCorrupt: () => Promise<void>;
  reportError: (error: unknown) => void;
}

/** One user's records, each under its own key. Memory changes only after storage has. */
export class RecordStore {
  private readonly prefix: string;
  private readonly mutex = new Mutex();
  private readonly entries = new Map<string, RecordEntry>();
  private readonly unsyncedEntries = new Map<string, UnsyncedEntry>();
  /** Entries whose read failed. They may hold unsynced work, so they are never written. */
  private readonly unreadableIds = new Set<string>();
  private hasCorruptEntries = false;
  private isClosed = false;

  constructor(private readonly options: RecordStoreOptions) {
    this.prefix = getUserPrefix(options.userId, 'records');
  }

  /** Rejects only when the keys cannot be listed. */
  async loadEntries(): Promise<void> {
    await this.loadKeys(
      await listKeysWithPrefix(this.options.storage, this.prefix),
    );
  }

  reloadUnreadableEntries(): Promise<void> {
    return this.loadKeys([...this.unreadableIds].map((id) => this.prefix + id));
  }

  /** False when a stored record was corrupt or is still unreadable. */
  isComplete(): boolean {
    return !this.hasCorruptEntries && this.unreadableIds.size === 0;
  }

  isOpen(): boolean {
    return !this.isClosed;
  }

  isUnreadable(reference: EntryReference): boolean {
    return this.unreadableIds.has(getEntryId(reference));
  }

  getEntry<Type extends RecordType>(
    type: Type,
    key: string,
  ): RecordEntry<Type> | undefined {
    return this.entries.get(getEntryId({ type, key })) as
      RecordEntry<Type> | undefined;
  }

  listEntries(): RecordEntry[] {
    return [...this.entries.values()];
  }

  listUnsyncedEntries(): UnsyncedEntry[] {
    return [...this.unsyncedEntries.values()];
  }

  /** Stores the entries that `computeEntries` returns. No other write runs in between. */
  updateEntries(computeEntries: () => RecordEntry[]): Promise<void> {
    return this.updateEntriesInSteps(() => [computeEntries()]);
  }

  /** Like `updateEntries`, but each step is durable before the next one starts. */
  updateEntriesInSteps(computeSteps: () => RecordEntry[][]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.isClosed) {
        throw new Error('RecordStore is closed');
      }
      const steps = computeSteps();
      const unreadableEntry = steps
        .flat()
        .find((entry) => this.isUnreadable(entry));
      if (unreadableEntry) {
        throw new Error(
          `Cannot overwrite unreadable entry ${getEntryId(unreadableEntry)}`,
        );
      }
      const storedSteps: RecordEntry[][] = [];
      try {
        for (const entries of steps) {
          await this.persistEntries(entries);
          storedSteps.push(entries);
        }
      } finally {
        this.publishEntries(storedSteps.flat());
      }
    });
  }

  /** Completes the queued writes and refuses later ones, so a new store can take over the keys. */
  close(): Promise<void> {
    return this.mutex.runExclusive(() => {
      this.isClosed = true;
    });
  }

  private loadKeys(keys: string[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const entries: RecordEntry[] = [];
      for (const batch of splitIntoBatches(keys, READ_BATCH_SIZE)) {
        for (const [key, value] of await this.readValues(batch)) {
          const id = key.slice(this.prefix.length);
          this.unreadableIds.delete(id);
          const entry = parseJson(value);
          if (isRecordEntry(entry)) {
            entries.push(entry);
          } else if (value) {
            await this.quarantineValue(id, value);
          }
        }
      }
      this.publishEntries(entries);
    });
  }

  private async readValues(
    keys: string[],
  ): ReturnType<KeyValueStorage['multiGet']> {
    const { storage, reportError } = this.options;
    try {
      return await storage.multiGet(keys);
    } catch (error) {
      reportError(error);
    }
    // One unreadable value fails the whole multiGet.
    const pairs: [string, string | null][] = [];
    for (const key of keys) {
      try {
        pairs.push([key, await storage.getItem(key)]);
      } catch {
        this.unreadableIds.add(key.slice(this.prefix.length));
      }
    }
    return pairs;
  }

  /** Preserves a corrupt value under another key, so that a download can restore the record. */
  private async quarantineValue(id: string, value: string): Promise<void> {
    const { storage, userId, onEntryCorrupt, reportError } = this.options;
    this.hasCorruptEntries = true;
    reportError(new Error(`Stored entry ${id} is corrupt`));
    try {
      await storage.setItem(
        getUserPrefix(userId, 'corruptRecords') + id,
        value,
      );
      await onEntryCorrupt();
      await storage.removeItem(this.prefix + id);
    } catch {
      this.unreadableIds.add(id);
    }
  }

  private async persistEntries(entries: RecordEntry[]): Promise<void> {
    const pairs: [string, string][] = [];
    const removedKeys: string[] = [];
    for (const entry of entries) {
      const key = this.prefix + getEntryId(entry);
      if (isEmptyEntry(entry)) {
        removedKeys.push(key);
      } else {
        pairs.push([key, JSON.stringify(entry)]);
      }
    }
    if (pairs.length > 0) {
      await this.options.storage.multiSet(pairs);
    }
    if (removedKeys.length > 0) {
      await this.options.storage.multiRemove(removedKeys);
    }
  }

  private publishEntries(entries: RecordEntry[]): void {
    const changes: EntryChange[] = [];
    for (const entry of entries) {
      const id = getEntryId(entry);
      changes.push({ entry, previousDate: this.entries.get(id)?.date ?? null });
      if (isEmptyEntry(entry)) {
        this.entries.delete(id);
      } else {
        this.entries.set(id, entry);
      }
      if (isUnsynced(entry)) {
        this.unsyncedEntries.set(id, entry);
      } else {
        this.unsyncedEntries.delete(id);
      }
    }
    if (changes.length > 0) {
      this.options.onEntriesChanged(changes);
    }
  }
}
