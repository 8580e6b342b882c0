import type { UploadBatch } from './definitions/recordDefinition';
import type { UnsyncedEntry } from './recordEntry';
import { getDefinition } from './recordFields';
import { RECORD_TYPES } from './recordTypes';
import { MAX_ATTEMPT_COUNT } from './retryPolicy';
import type { UploadOutcome } from './uploadOutcome';

function hasPhotosToUpload({ change }: UnsyncedEntry): boolean {
  return (
    !change.isDeleted &&
    'photoIds' in change.fields &&
    change.fields.photoIds.length > 0
  );
}

function isPrerequisite({ type, change }: UnsyncedEntry): boolean {
  return getDefinition(type).isPrerequisite?.(change) ?? false;
}

function compareUploadOrder(
  entryA: UnsyncedEntry,
  entryB: UnsyncedEntry,
): number {
  return (
    Number(hasPhotosToUpload(entryA)) - Number(hasPhotosToUpload(entryB)) ||
    RECORD_TYPES.indexOf(entryA.type) - RECORD_TYPES.indexOf(entryB.type) ||
    Number(isPrerequisite(entryB)) - Number(isPrerequisite(entryA))
  );
}

/** True when the record failed by using up its attempts, not by a refusal. */
export function hasExhaustedAttempts({ change }: UnsyncedEntry): boolean {
  return change.attemptCount >= MAX_ATTEMPT_COUNT;
}

export function selectNextBatch(
  dueEntries: UnsyncedEntry[],
): UploadBatch | null {
  const [first, ...others] = [...dueEntries].sort(compareUploadOrder);
  if (!first) {
    return null;
  }
  const othersOfType = others.filter((entry) => entry.type === first.type);
  return [
    first,
    ...othersOfType.slice(0, getDefinition(first.type).maxBatchSize - 1),
  ];
}

/**
 * Turns a refusal into a transient failure while a change that may prevent it is still on its way,
 * for example "day full" while the deletion that frees the day awaits its retry.
 */
export function deferRefusal(
  sent: UnsyncedEntry,
  outcome: UploadOutcome,
  outstandingEntries: UnsyncedEntry[],
): UploadOutcome {
  const isDeferred =
    outcome.kind === 'refused' &&
    getDefinition(sent.type).prerequisiteErrorCodes?.includes(
      outcome.error.code,
    ) &&
    outstandingEntries.some(
      (entry) =>
        entry.type === sent.type &&
        isPrerequisite(entry) &&
        (entry.change.syncState === 'pending' || hasExhaustedAttempts(entry)),
    );
  return isDeferred ? { kind: 'transient', error: outcome.error } : outcome;
}
