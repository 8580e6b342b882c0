import { splitIntoBatches } from '../../utils/batches';
import type { HttpFailure } from '../api/HttpClient';
import type {
  UploadBatch,
  UploadContext,
} from './definitions/recordDefinition';
import {
  isUnsynced,
  type LocalChange,
  type UnsyncedEntry,
} from './recordEntry';
import { getDefinition } from './recordFields';
import type { RecordStore } from './RecordStore';
import { calculateRetryDelayMs } from './retryPolicy';
import { applyOutcome, updateChange } from './serverTransitions';
import type { SyncClock } from './syncClock';
import { classifyResult, type UploadOutcome } from './uploadOutcome';
import { deferRefusal, selectNextBatch } from './uploadQueue';

const HEALTH_TIMEOUT_MS = 10_000;
const DELAY_AFTER_STORAGE_ERROR_MS = 60_000;

/** Statuses that one record can cause for its whole batch. */
const SPLITTABLE_STATUSES = [400, 413, 422, 500];

export interface UploaderOptions extends UploadContext {
  recordStore: RecordStore;
  clock: SyncClock;
  isOnline: () => boolean;
  reportError: (error: unknown) => void;
}

interface Upload {
  sent: UnsyncedEntry;
  outcome: UploadOutcome;
}

/** Sends pending changes, one request at a time. */
export class Uploader {
  /** An edit or a retry replaces the `LocalChange` object, which ends its backoff. */
  private readonly changesInBackoff = new Set<LocalChange>();
  private readonly timerCancellations = new Set<() => void>();
  private runningPasses: Promise<void> | null = null;
  private isPassRequested = false;
  private isPassAborted = false;
  private isStopped = false;

  constructor(private readonly options: UploaderOptions) {}

  /** Resolves when nothing more can be sent for now. Never rejects. */
  uploadPending(): Promise<void> {
    this.isPassRequested = true;
    this.runningPasses ??= this.runRequestedPasses();
    return this.runningPasses;
  }

  cancelBackoff(): void {
    this.timerCancellations.forEach((cancelTimer) => cancelTimer());
    this.timerCancellations.clear();
    this.changesInBackoff.clear();
  }

  /** A response that arrives later is ignored; its record stays pending and is replayed. */
  stop(): void {
    this.isStopped = true;
    this.cancelBackoff();
  }

  private async runRequestedPasses(): Promise<void> {
    while (this.isPassRequested) {
      this.isPassRequested = false;
      try {
        await this.runPass();
      } catch (error) {
        this.options.reportError(error);
        this.scheduleRetry([], DELAY_AFTER_STORAGE_ERROR_MS);
      }
    }
    this.runningPasses = null;
  }

  private async runPass(): Promise<void> {
    this.isPassAborted = false;
    while (this.canSend()) {
      const batch = await this.claimNextBatch();
      if (!batch) {
        return;
      }
      await this.sendBatch(batch);
    }
  }

  private canSend(): boolean {
    return !this.isStopped && !this.isPassAborted && this.options.isOnline();
  }

  /** Stores `mayHaveArrived` before the request, so that a deletion after a kill is still sent. */
  private async claimNextBatch(): Promise<UploadBatch | null> {
    const { recordStore } = this.options;
    let batch: UploadBatch | null = null;
    await recordStore.updateEntries(() => {
      batch = selectNextBatch(
        recordStore
          .listUnsyncedEntries()
          .filter(
            ({ change }) =>
              change.syncState === 'pending' &&
              !this.changesInBackoff.has(change),
          ),
      );
      return (batch ?? [])
        .filter(({ change }) => !change.mayHaveArrived)
        .map((entry) => updateChange(entry, { mayHaveArrived: true }));
    });
    return batch;
  }

  private async sendBatch(batch: UploadBatch): Promise<void> {
    if (!this.canSend()) {
      return;
    }
    const response = await getDefinition(batch[0].type).uploadBatch(
      batch,
      this.options,
    );
    const uploads = batch.map((sent, index) => ({
      sent,
      outcome: classifyResult(
        sent,
        Array.isArray(response) ? response[index] : response,
      ),
    }));
    const outcomeKinds = new Set(uploads.map(({ outcome }) => outcome.kind));

    if (outcomeKinds.has('paused') || this.isStopped) {
      this.isPassAborted = true;
    } else if (
      outcomeKinds.has('transient') &&
      !(await this.checkServerHealth())
    ) {
      // An outage costs one record one attempt, however many are queued.
      this.isPassAborted = true;
      await this.storeOutcomes(uploads.slice(0, 1));
    } else if (
      batch.length > 1 &&
      !Array.isArray(response) &&
      isSplittable(response)
    ) {
      for (const half of splitIntoBatches(batch, Math.ceil(batch.length / 2))) {
        await this.sendBatch(half as UploadBatch);
      }
    } else {
      await this.storeOutcomes(this.deferRefusals(uploads));
    }
  }

  private async checkServerHealth(): Promise<boolean> {
    const { error } = await this.options.httpClient.sendRequest({
      url: '/health',
      timeoutMs: HEALTH_TIMEOUT_MS,
    });
    return error === null;
  }

  private deferRefusals(uploads: Upload[]): Upload[] {
    const settledKeys = new Set(
      uploads
        .filter(
          ({ outcome }) =>
            outcome.kind === 'accepted' || outcome.kind === 'refused',
        )
        .map(({ sent }) => sent.key),
    );
    const outstandingEntries = this.options.recordStore
      .listUnsyncedEntries()
      .filter(({ key }) => !settledKeys.has(key));
    return uploads.map(({ sent, outcome }) => ({
      sent,
      outcome: deferRefusal(sent, outcome, outstandingEntries),
    }));
  }

  private async storeOutcomes(uploads: Upload[]): Promise<void> {
    const { recordStore, clock } = this.options;
    if (this.isStopped) {
      return;
    }
    const retriedChanges: LocalChange[] = [];
    let retryAfterMs = 0;
    await recordStore.updateEntries(() =>
      uploads.map(({ sent, outcome }) => {
        const current = recordStore.getEntry(sent.type, sent.key) ?? {
          ...sent,
          change: null,
        };
        const entry = applyOutcome(current, sent, outcome);
        if (outcome.kind === 'transient' && isUnsynced(entry)) {
          retriedChanges.push(entry.change);
          retryAfterMs = outcome.retryAfterMs ?? 0;
        }
        return entry;
      }),
    );
    if (retriedChanges.length > 0 || this.isPassAborted) {
      // One timer for the whole batch keeps its records in one request on the next attempt.
      const attemptCount = Math.max(
        1,
        ...retriedChanges.map((change) => change.attemptCount),
      );
      this.scheduleRetry(
        retriedChanges,
        calculateRetryDelayMs(
          attemptCount,
          retryAfterMs,
          clock.getRandomValue(),
        ),
      );
    }
  }

  private scheduleRetry(changes: LocalChange[], delayMs: number): void {
    if (this.isStopped) {
      return;
    }
    changes.forEach((change) => this.changesInBackoff.add(change));
    const cancelTimer = this.options.clock.startTimer(() => {
      this.timerCancellations.delete(cancelTimer);
      changes.forEach((change) => this.changesInBackoff.delete(change));
      void this.uploadPending();
    }, delayMs);
    this.timerCancellations.add(cancelTimer);
  }
}

function isSplittable({ error }: HttpFailure): boolean {
  return SPLITTABLE_STATUSES.some((status) => status === error.status);
}
