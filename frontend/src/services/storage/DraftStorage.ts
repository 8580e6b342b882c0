import { Mutex } from 'async-mutex';
import { parseJson } from '../../utils/json';
import type { KeyValueStorage } from './keyValueStorage';
import { getUserPrefix } from './storageKeys';

/** One user's unsaved form input. Operations take effect in call order. */
export class DraftStorage {
  private readonly prefix: string;
  private readonly mutex = new Mutex();
  /** The latest value of each draft that awaits its write; null removes the draft. */
  private readonly queuedValues = new Map<string, string | null>();

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
  ) {
    this.prefix = getUserPrefix(userId, 'drafts');
  }

  readDraft(name: string): Promise<unknown> {
    return this.mutex.runExclusive(async () =>
      parseJson(await this.storage.getItem(this.prefix + name)),
    );
  }

  writeDraft(name: string, draft: unknown): Promise<void> {
    return this.queueValue(this.prefix + name, JSON.stringify(draft));
  }

  removeDraft(name: string): Promise<void> {
    return this.queueValue(this.prefix + name, null);
  }

  /** Values queued during a write are coalesced, so fast typing builds no backlog. */
  private queueValue(key: string, value: string | null): Promise<void> {
    this.queuedValues.set(key, value);
    return this.mutex.runExclusive(async () => {
      const latestValue = this.queuedValues.get(key);
      this.queuedValues.delete(key);
      if (latestValue === null) {
        await this.storage.removeItem(key);
      } else if (latestValue !== undefined) {
        await this.storage.setItem(key, latestValue);
      }
    });
  }
}
