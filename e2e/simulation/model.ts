import { isDeepStrictEqual } from 'node:util';
import type { RecordType } from '../../frontend/src/services/sync/recordTypes';

export type ModelRecord = Record<string, unknown>;

/**
 * What one user believes they have saved, by record key. User actions update it directly;
 * it knows nothing of revisions, queues or the sync engine.
 */
export type Model = Record<RecordType, Map<string, ModelRecord>>;

/** Insights and stores also have `photos`: the SHA-256 of each file. */
export const COMPARED_FIELDS: Record<RecordType, string[]> = {
  attendance: ['status'],
  visit: ['partyId', 'date', 'slot', 'status', 'reason'],
  insight: ['text', 'lat'],
  store: ['name', 'address'],
};

export interface Difference {
  kind: 'lost' | 'duplicated' | 'altered';
  description: string;
}

export function createModel(): Model {
  return {
    attendance: new Map(),
    visit: new Map(),
    insight: new Map(),
    store: new Map(),
  };
}

/** A record that exists although it was deleted counts as duplicated. */
export function compareModels(
  expected: Model,
  actual: Model,
  isIgnored: (key: string, fieldName: string) => boolean,
): Difference[] {
  const differences: Difference[] = [];
  for (const type of Object.keys(expected) as RecordType[]) {
    for (const key of new Set([
      ...expected[type].keys(),
      ...actual[type].keys(),
    ])) {
      const expectedRecord = expected[type].get(key);
      const actualRecord = actual[type].get(key);
      const description = `${type} ${key}: expected ${JSON.stringify(expectedRecord)}, found ${JSON.stringify(actualRecord)}`;
      if (!expectedRecord || !actualRecord) {
        differences.push({
          kind: expectedRecord ? 'lost' : 'duplicated',
          description,
        });
      } else if (
        Object.entries(expectedRecord).some(
          ([name, value]) =>
            !isIgnored(key, name) &&
            !isDeepStrictEqual(value, actualRecord[name]),
        )
      ) {
        differences.push({ kind: 'altered', description });
      }
    }
  }
  return differences;
}
