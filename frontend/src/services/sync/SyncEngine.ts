import { applyDiscard, applyRetry } from './localTransitions';
import { planWrite } from './planWrite';
import type { RecordEntry, UnsyncedEntry } from './recordEntry';
import type { RecordStore } from './RecordStore';
import type { RecordType, RecordWrite } from './recordTypes';
import { Uploader, type UploaderOptions } from './Uploader';
import { hasExhaustedAttempts } from './uploadQueue';

/**
 * The one write path of every record type. A method that changes records resolves when storage
 * has the change, rejects when storage fails, and never waits for the network.
 */
export class SyncEngine {
  private readonly recordStore: RecordStore;
  private readonly uploader: Uploader;

  constructor(options: UploaderOptions) {
    this.recordStore = options.recordStore;
    this.uploader = new Uploader(options);
  }

  /** Resolves to the write that undoes `write`. */
  async writeRecords<Type extends RecordType>(
    type: Type,
    write: RecordWrite<Type>,
  ): Promise<RecordWrite<Type>> {
    let inverse: RecordWrite<Type> = {};
    try {
      await this.recordStore.updateEntriesInSteps(() => {
        const plan = planWrite(type, write, (key) =>
          this.recordStore.getEntry(type, key),
        );
        inverse = plan.inverse;
        return plan.steps;
      });
    } finally {
      void this.uploadPending();
    }
    return inverse;
  }

  retryRecord(type: RecordType, key: string): Promise<void> {
    return this.updateUnsynced(
      (entry) => entry.type === type && entry.key === key,
      applyRetry,
    );
  }

  retryAllRecords(): Promise<void> {
    return this.updateUnsynced(() => true, applyRetry);
  }

  /** Restores the last server copy. */
  discardRecord(type: RecordType, key: string): Promise<void> {
    return this.updateUnsynced(
      (entry) => entry.type === type && entry.key === key,
      applyDiscard,
    );
  }

  /** For a reconnect or a return to the foreground. A refused record stays failed. */
  async resumeUploads(): Promise<void> {
    this.uploader.cancelBackoff();
    await this.recordStore.reloadUnreadableEntries();
    await this.updateUnsynced(hasExhaustedAttempts, applyRetry);
  }

  /** Resolves when nothing more can be sent for now. Never rejects. */
  uploadPending(): Promise<void> {
    return this.uploader.uploadPending();
  }

  stop(): Promise<void> {
    this.uploader.stop();
    return this.recordStore.close();
  }

  private async updateUnsynced(
    isSelected: (entry: UnsyncedEntry) => boolean,
    applyTransition: (entry: UnsyncedEntry) => RecordEntry,
  ): Promise<void> {
    await this.recordStore.updateEntries(() =>
      this.recordStore
        .listUnsyncedEntries()
        .filter(isSelected)
        .map(applyTransition),
    );
    void this.uploadPending();
  }
}
