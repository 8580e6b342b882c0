import { attendanceDefinition } from './definitions/attendanceDefinition';
import { insightDefinition } from './definitions/insightDefinition';
import type { RecordDefinition } from './definitions/recordDefinition';
import { storeDefinition } from './definitions/storeDefinition';
import { visitDefinition } from './definitions/visitDefinition';
import type { RecordEntry } from './recordEntry';
import type {
  LocalRecord,
  RecordFields,
  RecordType,
  ServerRecord,
} from './recordTypes';

const DEFINITIONS: { [Type in RecordType]: RecordDefinition<Type> } = {
  attendance: attendanceDefinition,
  visit: visitDefinition,
  insight: insightDefinition,
  store: storeDefinition,
};

export function getDefinition<Type extends RecordType>(
  type: Type,
): RecordDefinition<Type> {
  return DEFINITIONS[type];
}

export function pickProperties<Source extends object>(
  source: Source,
  names: readonly string[],
): Partial<Source> {
  const properties: Partial<Source> = {};
  for (const name of names as (keyof Source)[]) {
    if (name in source) {
      properties[name] = source[name];
    }
  }
  return properties;
}

/** Drops the additional keys of a `LocalRecord` or a server record. */
export function pickFields<Type extends RecordType>(
  type: Type,
  source: RecordFields<Type>,
): RecordFields<Type> {
  return pickProperties(
    source,
    getDefinition(type).fieldGroups.flat(),
  ) as RecordFields<Type>;
}

export function toFields<Type extends RecordType>(
  type: Type,
  record: ServerRecord<Type>,
): RecordFields<Type> {
  return pickFields(type, getDefinition(type).toFields(record));
}

/** Lists every field of each group in which the two records differ. */
export function listDifferingFields<Type extends RecordType>(
  type: Type,
  fieldsA: RecordFields<Type>,
  fieldsB: RecordFields<Type>,
): string[] {
  return getDefinition(type).fieldGroups.flatMap((group) =>
    group.some(
      (name) => JSON.stringify(fieldsA[name]) !== JSON.stringify(fieldsB[name]),
    )
      ? group
      : [],
  );
}

/** Returns what the user sees: the local change, or else the server copy. Null when deleted. */
export function getCurrentFields<Type extends RecordType>({
  type,
  change,
  server,
}: RecordEntry<Type>): RecordFields<Type> | null {
  if (change) {
    return change.isDeleted ? null : change.fields;
  }
  return server.record && toFields(type, server.record);
}

export function toLocalRecord<Type extends RecordType>(
  entry: RecordEntry<Type>,
): LocalRecord<Type> | null {
  const fields = getCurrentFields(entry);
  return (
    fields && {
      ...fields,
      syncState: entry.change?.syncState ?? 'synced',
      failure: entry.change?.failure ?? null,
      serverCopy: entry.server.record,
    }
  );
}
