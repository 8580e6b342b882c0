import { applyDeletion, applySave, createEmptyEntry } from './localTransitions';
import type { RecordEntry } from './recordEntry';
import {
  getCurrentFields,
  getDefinition,
  listDifferingFields,
  pickFields,
  pickProperties,
} from './recordFields';
import type {
  RecordFields,
  RecordType,
  RecordUpdate,
  RecordWrite,
} from './recordTypes';

export interface WritePlan<Type extends RecordType> {
  /** The entries to store, in order. */
  steps: RecordEntry<Type>[][];
  /** The write that undoes this one. */
  inverse: RecordWrite<Type>;
}

export function planWrite<Type extends RecordType>(
  type: Type,
  write: RecordWrite<Type>,
  getStoredEntry: (key: string) => RecordEntry<Type> | undefined,
): WritePlan<Type> {
  const savedEntries = new Map<string, RecordEntry<Type>>();
  const updatedEntries = new Map<string, RecordEntry<Type>>();
  const deletedEntries = new Map<string, RecordEntry<Type>>();
  const inverseSaves: RecordFields<Type>[] = [];
  const inverseUpdates: RecordUpdate<Type>[] = [];
  const inverseDeletions: string[] = [];

  function getLatestEntry(key: string): RecordEntry<Type> | undefined {
    return (
      updatedEntries.get(key) ?? savedEntries.get(key) ?? getStoredEntry(key)
    );
  }

  for (const source of write.save ?? []) {
    const fields = pickFields(type, source);
    const entry =
      getLatestEntry(getDefinition(type).getKey(fields)) ??
      createEmptyEntry(type, fields);
    const previousFields = getCurrentFields(entry);
    savedEntries.set(entry.key, applySave(entry, fields));
    if (previousFields) {
      inverseSaves.unshift(previousFields);
    } else {
      inverseDeletions.push(entry.key);
    }
  }

  for (const { key, changes } of write.update ?? []) {
    const entry = getLatestEntry(key);
    const previousFields = entry && getCurrentFields(entry);
    if (entry && previousFields) {
      const fields = pickFields(type, { ...previousFields, ...changes });
      if (listDifferingFields(type, previousFields, fields).length > 0) {
        updatedEntries.set(key, applySave(entry, fields));
      }
      inverseUpdates.unshift({
        key,
        changes: pickProperties(previousFields, Object.keys(changes)),
      });
    }
  }

  for (const key of write.delete ?? []) {
    const entry = getLatestEntry(key);
    const previousFields = entry && getCurrentFields(entry);
    if (entry && previousFields) {
      deletedEntries.set(key, applyDeletion(entry));
      inverseSaves.unshift(previousFields);
    }
  }

  return {
    steps: [savedEntries, updatedEntries, deletedEntries].map((entries) => [
      ...entries.values(),
    ]),
    inverse: {
      save: inverseSaves,
      update: inverseUpdates,
      delete: inverseDeletions,
    },
  };
}
