import type { LocalChange, RecordEntry, UnsyncedEntry } from './recordEntry';
import {
  getCurrentFields,
  getDefinition,
  listDifferingFields,
} from './recordFields';
import type { RecordFields, RecordType } from './recordTypes';

const QUEUED_STATE = {
  syncState: 'pending',
  attemptCount: 0,
  failure: null,
} as const;

function queueChange<Type extends RecordType>(
  entry: RecordEntry<Type>,
  edit: Pick<LocalChange<Type>, 'fields' | 'isDeleted' | 'changedFields'>,
): UnsyncedEntry<Type> {
  const { change, server } = entry;
  return {
    ...entry,
    date: getDefinition(entry.type).getDate(edit.fields),
    change: {
      ...edit,
      ...QUEUED_STATE,
      changedFields: [
        ...new Set([...(change?.changedFields ?? []), ...edit.changedFields]),
      ],
      baseRevision: change?.baseRevision ?? server.revision,
      mayHaveArrived: change?.mayHaveArrived ?? false,
    },
  };
}

export function createEmptyEntry<Type extends RecordType>(
  type: Type,
  fields: RecordFields<Type>,
): RecordEntry<Type> {
  const { getKey, getDate } = getDefinition(type);
  return {
    type,
    key: getKey(fields),
    date: getDate(fields),
    server: { revision: 0, record: null },
    change: null,
  };
}

export function applySave<Type extends RecordType>(
  entry: RecordEntry<Type>,
  fields: RecordFields<Type>,
): UnsyncedEntry<Type> {
  return queueChange(entry, {
    fields,
    isDeleted: false,
    changedFields: listEditedFields(entry, fields),
  });
}

function listEditedFields<Type extends RecordType>(
  entry: RecordEntry<Type>,
  fields: RecordFields<Type>,
): string[] {
  const previousFields = entry.change?.fields ?? getCurrentFields(entry);
  if (previousFields) {
    return listDifferingFields(entry.type, previousFields, fields);
  }
  const { hasNaturalKey, fieldGroups } = getDefinition(entry.type);
  if (hasNaturalKey) {
    return fieldGroups.flat();
  }
  // A conflict on a generated id means that this very write arrived, so no field needs resending.
  return entry.server.revision > 0 ? ['isDeleted'] : [];
}

export function applyDeletion<Type extends RecordType>(
  entry: RecordEntry<Type>,
): RecordEntry<Type> {
  const fields = getCurrentFields(entry);
  const mayExistOnServer =
    entry.server.record !== null || entry.change?.mayHaveArrived;
  return fields && mayExistOnServer
    ? queueChange(entry, {
        fields,
        isDeleted: true,
        changedFields: ['isDeleted'],
      })
    : restoreServerCopy(entry);
}

/** Discarding a new record deletes it, because its upload may have arrived unconfirmed. */
export function applyDiscard<Type extends RecordType>(
  entry: RecordEntry<Type>,
): RecordEntry<Type> {
  return entry.server.record ? restoreServerCopy(entry) : applyDeletion(entry);
}

export function applyRetry<Type extends RecordType>(
  entry: UnsyncedEntry<Type>,
): UnsyncedEntry<Type> {
  return { ...entry, change: { ...entry.change, ...QUEUED_STATE } };
}

export function restoreServerCopy<Type extends RecordType>(
  entry: RecordEntry<Type>,
): RecordEntry<Type> {
  const syncedEntry = { ...entry, change: null };
  const fields = getCurrentFields(syncedEntry);
  return fields
    ? { ...syncedEntry, date: getDefinition(entry.type).getDate(fields) }
    : syncedEntry;
}
