import type {
  RecordType,
  ServerRecord,
} from '../../../frontend/src/services/sync/recordTypes';
import { buildServerRecord } from './builders';
import { createErrorResponse, type FakeResponse } from './fakeHttp';

export type StoredRecord = ServerRecord<RecordType>;

export interface RecordReference {
  userId: string;
  key: string;
  baseRevision: number;
}

/** The records of one type, under the server's revision rule. It applies no business rule. */
export class FakeRecordTable {
  private readonly records = new Map<string, StoredRecord>();
  private readonly keyField: 'date' | 'id';

  constructor(private readonly type: RecordType) {
    this.keyField = type === 'attendance' ? 'date' : 'id';
  }

  /** Includes tombstones. */
  listRecords(userId: string): StoredRecord[] {
    return [...this.records.values()].filter(
      (record) => record.userId === userId,
    );
  }

  putRecord(record: StoredRecord): void {
    const key =
      this.keyField === 'date' && 'date' in record ? record.date : record.id;
    this.records.set(`${record.userId}/${key}`, record);
  }

  getRecord(userId: string, key: string): FakeResponse {
    const record = this.records.get(`${userId}/${key}`);
    return record ? { status: 200, body: record } : createErrorResponse(404);
  }

  writeRecord(
    reference: RecordReference,
    content: Record<string, unknown>,
  ): FakeResponse {
    const values = {
      ...content,
      isMocked: content.isMocked === true,
      deletedAt: null,
    };
    return this.applyRevisionRule(reference, values, (stored) =>
      Object.entries(values).every(
        ([name, value]) =>
          JSON.stringify(Reflect.get(stored, name)) === JSON.stringify(value),
      ),
    );
  }

  deleteRecord(reference: RecordReference): FakeResponse {
    const stored = this.records.get(`${reference.userId}/${reference.key}`);
    const values = { ...stored, deletedAt: new Date().toISOString() };
    return this.applyRevisionRule(
      reference,
      values,
      ({ deletedAt }) => deletedAt !== null,
    );
  }

  private applyRevisionRule(
    { userId, key, baseRevision }: RecordReference,
    values: object,
    isReplay: (stored: StoredRecord) => boolean,
  ): FakeResponse {
    const stored = this.records.get(`${userId}/${key}`);
    if (stored && stored.revision !== baseRevision) {
      return isReplay(stored)
        ? { status: 200, body: stored }
        : {
            status: 409,
            body: {
              code: 'REVISION_CONFLICT',
              message: 'baseRevision is stale',
              record: stored,
            },
          };
    }
    const revision = (stored?.revision ?? 0) + 1;
    const record = buildServerRecord(this.type, {
      ...values,
      [this.keyField]: key,
      userId,
      revision,
    });
    this.putRecord(record);
    return { status: 200, body: record };
  }
}
