import { createEmptyEntry, restoreServerCopy } from './localTransitions';
import {
  isUnsynced,
  type LocalChange,
  type RecordEntry,
  type ServerState,
  type UnsyncedEntry,
} from './recordEntry';
import {
  getDefinition,
  listDifferingFields,
  pickProperties,
  toFields,
} from './recordFields';
import type { RecordType, ServerRecord } from './recordTypes';
import { MAX_ATTEMPT_COUNT } from './retryPolicy';
import { toServerState, type UploadOutcome } from './uploadOutcome';

/**
 * `sent` is the entry as it was before its request. `current` is the entry now:
 * the user may have edited, deleted or discarded it while the request was in flight.
 */
export function applyOutcome(
  current: RecordEntry,
  sent: UnsyncedEntry,
  outcome: UploadOutcome,
): RecordEntry {
  if (!isUnsynced(current)) {
    return 'stored' in outcome ? markSynced(current, outcome.stored) : current;
  }
  const editedFields = listFieldsEditedSince(current, sent.change);
  const isEdited = editedFields.length > 0;

  switch (outcome.kind) {
    case 'accepted':
      return isEdited
        ? rebaseChange(current, outcome.stored, editedFields)
        : markSynced(current, outcome.stored);
    case 'conflict':
      return resolveConflict(
        updateChange(current, { mayHaveArrived: sent.change.mayHaveArrived }),
        outcome.stored,
      );
    case 'refused':
      return isEdited
        ? current
        : updateChange(current, {
            syncState: 'failed',
            failure: outcome.error,
            mayHaveArrived: sent.change.mayHaveArrived,
          });
    case 'transient': {
      const attemptCount = current.change.attemptCount + 1;
      return attemptCount < MAX_ATTEMPT_COUNT
        ? updateChange(current, { attemptCount })
        : updateChange(current, {
            attemptCount,
            syncState: 'failed',
            failure: outcome.error,
          });
    }
    case 'paused':
      return current;
  }
}

/** Returns `current` itself when `record` adds nothing. A local change is never altered. */
export function applyDownload<Type extends RecordType>(
  type: Type,
  current: RecordEntry<Type> | undefined,
  record: ServerRecord<Type>,
): RecordEntry<Type> {
  const entry =
    current ?? createEmptyEntry(type, getDefinition(type).toFields(record));
  const server = toServerState(record);
  // Compare content too: a newer server can add a field without a new revision.
  if (
    server.revision < entry.server.revision ||
    JSON.stringify(server) === JSON.stringify(entry.server)
  ) {
    return entry;
  }
  return entry.change
    ? { ...entry, server }
    : restoreServerCopy({ ...entry, server });
}

export function updateChange(
  entry: UnsyncedEntry,
  values: Partial<LocalChange>,
): UnsyncedEntry {
  return { ...entry, change: { ...entry.change, ...values } };
}

function listFieldsEditedSince(
  { type, change }: UnsyncedEntry,
  sentChange: LocalChange,
): string[] {
  const fieldNames = listDifferingFields(
    type,
    sentChange.fields,
    change.fields,
  );
  return change.isDeleted === sentChange.isDeleted
    ? fieldNames
    : [...fieldNames, 'isDeleted'];
}

function resolveConflict(
  entry: UnsyncedEntry,
  stored: ServerState,
): RecordEntry {
  const { change } = entry;
  // After a database restore, the stored revision is below the one that the phone knows.
  const current =
    stored.revision < change.baseRevision
      ? { ...entry, server: stored }
      : entry;
  const isDeletedOnBothSides = change.isDeleted && stored.record === null;
  return isDeletedOnBothSides ||
    getDefinition(entry.type).isSuperseded?.(change, stored)
    ? markSynced(current, stored)
    : rebaseChange(current, stored, change.changedFields);
}

/** Applies the local values of `changedFields` to `stored`, ready to be sent again. */
function rebaseChange(
  entry: UnsyncedEntry,
  stored: ServerState,
  changedFields: string[],
): UnsyncedEntry {
  const { type, change } = entry;
  const fields = stored.record
    ? Object.assign(
        toFields(type, stored.record),
        pickProperties(change.fields, changedFields),
      )
    : change.fields;
  return {
    ...entry,
    date: getDefinition(type).getDate(fields),
    server: selectNewerState(entry.server, stored),
    change: { ...change, fields, changedFields, baseRevision: stored.revision },
  };
}

function markSynced(entry: RecordEntry, stored: ServerState): RecordEntry {
  return restoreServerCopy({
    ...entry,
    server: selectNewerState(entry.server, stored),
  });
}

function selectNewerState(
  known: ServerState,
  received: ServerState,
): ServerState {
  return received.revision >= known.revision ? received : known;
}
