import type { Type } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { ApiException } from '../common/errors/api.exception.js';
import { ErrorCode } from '../common/errors/error-code.js';
import { declareProperties } from '../database/declare-properties.js';
import {
  defineQuery,
  type Query,
  selectProperties,
} from '../database/define-query.js';
import { User } from '../users/user.entity.js';
import type { TombstoneDto } from './dto/tombstone.dto.js';
import { EarlyTombstone } from './early-tombstone.entity.js';
import { RecordState, type RecordType } from './record-state.js';
import type { SyncedRecord } from './synced-record.entity.js';

// The user row is the lock because a record that does not exist yet has no row to
// lock, and because the daily visit limit spans rows.
const lockUser = defineQuery<unknown, [userId: string]>((manager) =>
  selectProperties(manager, User, 'user', ['id'])
    .where('user.id = $1')
    .setLock('for_no_key_update'),
);

const findEarlyTombstones = defineQuery<
  EarlyTombstone,
  [userId: string, recordType: string, keys: string[]]
>((manager) =>
  selectProperties(manager, EarlyTombstone, 'tombstone')
    .where('tombstone.userId = $1')
    .andWhere('tombstone.recordType = $2')
    .andWhere('tombstone.recordKey = ANY($3)'),
);

/** The parameter is a JSON array of entities. A row of another user is left unchanged and is not returned. */
function buildUpsertSql(manager: EntityManager, entity: Type): string {
  const { tableName, columns } = manager.getRepository(entity).metadata;
  const names = columns.map(({ databaseName }) => `"${databaseName}"`);
  const properties = declareProperties(
    manager.dataSource,
    entity,
    columns.map(({ propertyName }) => propertyName),
  );
  return `
    INSERT INTO ${tableName} (${names.join()})
    SELECT * FROM json_to_recordset($1) AS record(${properties})
    ON CONFLICT (id) DO UPDATE SET ${names.map((name) => `${name} = EXCLUDED.${name}`).join()}
    WHERE ${tableName}.user_id = EXCLUDED.user_id
    RETURNING id`;
}

/** Locks, loads and saves the records of one type. Every method runs in the caller's transaction. */
export class RecordWriter<
  Entity extends SyncedRecord,
  Content extends Partial<Entity>,
> {
  private readonly findByIds: Query<Entity, [ids: string[]]>;
  private readonly findByDates: Query<
    Entity,
    [userId: string, dates: string[]]
  >;
  private upsertSql: string | undefined;

  constructor(private readonly type: RecordType<Entity, Content>) {
    this.findByIds = defineQuery((manager) =>
      selectProperties(manager, type.entity, 'record').where(
        'record.id = ANY($1)',
      ),
    );
    this.findByDates = defineQuery((manager) =>
      selectProperties(manager, type.entity, 'record').where(
        'record.userId = $1 AND record.date = ANY($2)',
      ),
    );
  }

  /** Serialises the user's writes until the transaction ends, and returns one state per key. */
  async lockRecords(
    manager: EntityManager,
    userId: string,
    keys: string[],
  ): Promise<RecordState<Entity, Content>[]> {
    const { name, keyProperty } = this.type;
    await lockUser(manager, userId);

    const rows =
      keyProperty === 'id'
        ? await this.findByIds(manager, keys)
        : await this.findByDates(manager, userId, keys);
    const rowsByKey = new Map(
      rows.map((row) => [String(row[keyProperty]), row]),
    );
    const unknownKeys = keys.filter((key) => !rowsByKey.has(key));
    const tombstones =
      unknownKeys.length > 0
        ? await findEarlyTombstones(manager, userId, name, unknownKeys)
        : [];

    return keys.map(
      (key) =>
        new RecordState(
          this.type,
          userId,
          key,
          rowsByKey.get(key) ?? null,
          tombstones.find(({ recordKey }) => recordKey === key) ?? null,
        ),
    );
  }

  async lockRecord(
    manager: EntityManager,
    userId: string,
    key: string,
  ): Promise<RecordState<Entity, Content>> {
    const [state] = await this.lockRecords(manager, userId, [key]);
    return state;
  }

  /** Inserts or replaces whole rows in one statement. */
  async saveRecords(manager: EntityManager, records: Entity[]): Promise<void> {
    this.upsertSql ??= buildUpsertSql(manager, this.type.entity);
    const savedRows = await manager.query<unknown[]>(this.upsertSql, [
      JSON.stringify(records),
    ]);
    // Another user, under their own lock, has created one of the ids since it was loaded.
    if (savedRows.length < records.length) {
      throw new ApiException(ErrorCode.NotFound, `${this.type.name} not found`);
    }
  }

  /** `beforeDelete` runs only when a live record is about to be deleted, and may throw to refuse it. */
  async deleteRecord(
    manager: EntityManager,
    {
      userId,
      key,
      baseRevision,
    }: { userId: string; key: string; baseRevision: number },
    beforeDelete: (stored: Entity) => Promise<void>,
  ): Promise<TombstoneDto> {
    const state = await this.lockRecord(manager, userId, key);
    const { record, tombstone, isReplay } = state.resolveDeletion(baseRevision);
    if (isReplay) {
      return { id: key, ...tombstone };
    }

    if (state.stored?.deletedAt === null) {
      await beforeDelete(state.stored);
    }
    if (record) {
      await this.saveRecords(manager, [record]);
    } else {
      await manager.upsert(
        EarlyTombstone,
        { userId, recordType: this.type.name, recordKey: key, ...tombstone },
        ['userId', 'recordType', 'recordKey'],
      );
    }
    return { id: key, ...tombstone };
  }
}
