import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Type } from '@nestjs/common';
import { ApiException } from '../common/errors/api.exception.js';
import { ErrorCode } from '../common/errors/error-code.js';
import type { SyncedRecord } from './synced-record.entity.js';

export interface RecordType<Entity extends SyncedRecord, Content> {
  name: string;
  entity: Type<Entity>;
  /** An id is unique across users, a date within one user. */
  keyProperty: keyof Entity & ('id' | 'date');
  /** Initial values of the fields that the server owns. */
  initialValues: Omit<Entity, keyof SyncedRecord | keyof Content>;
  /** Values that a deletion resets. */
  deletedValues?: Partial<Entity>;
  toDto: (record: Entity) => object;
}

export interface Tombstone {
  revision: number;
  deletedAt: Date;
}

export interface RecordChange<Content> {
  baseRevision: number;
  /** The fields that the phone owns. */
  content: Content;
  isDeleted?: boolean;
}

/**
 * What the server holds under one record key, and the revision rule for changing it:
 * a change on the current revision is applied and increments it; any other change is
 * a replay if it would alter nothing, and otherwise a conflict. Nothing here writes.
 */
export class RecordState<
  Entity extends SyncedRecord,
  Content extends Partial<Entity>,
> {
  constructor(
    private readonly type: RecordType<Entity, Content>,
    readonly userId: string,
    readonly key: string,
    private readonly row: Entity | null,
    private readonly earlyTombstone: Tombstone | null,
  ) {}

  /** The user's stored record, which may be a tombstone. */
  get stored(): Entity | null {
    return this.row?.userId === this.userId ? this.row : null;
  }

  /** Returns the record to save, or the stored one for a replay. Throws NOT_FOUND or REVISION_CONFLICT. */
  resolveChange(change: RecordChange<Content>): {
    record: Entity;
    isReplay: boolean;
  } {
    this.assertOwner();
    const { baseRevision, content, isDeleted = false } = change;
    const current = this.stored ?? this.createRecord(content, baseRevision);
    const isUnchanged = isDeleted
      ? current.deletedAt !== null
      : current.deletedAt === null && hasContent(current, content);

    if (current.revision !== baseRevision) {
      if (!isUnchanged) {
        throw this.createConflict(current, baseRevision);
      }
      return { record: current, isReplay: true };
    }

    const revision = current.revision + 1;
    const record = isDeleted
      ? this.markDeleted(current, { revision, deletedAt: new Date() })
      : {
          ...current,
          ...content,
          revision,
          deletedAt: null,
          receivedAt: isUnchanged ? current.receivedAt : new Date(),
        };
    return { record, isReplay: false };
  }

  /** For a deletion without content. `record` is null when the creation has not arrived. */
  resolveDeletion(baseRevision: number): {
    record: Entity | null;
    tombstone: Tombstone;
    isReplay: boolean;
  } {
    this.assertOwner();
    const current = this.stored ?? this.earlyTombstone;
    if (current?.deletedAt && current.revision !== baseRevision) {
      const { revision, deletedAt } = current;
      return {
        record: this.stored,
        tombstone: { revision, deletedAt },
        isReplay: true,
      };
    }
    if (this.stored && this.stored.revision !== baseRevision) {
      throw this.createConflict(this.stored, baseRevision);
    }

    const tombstone = { revision: baseRevision + 1, deletedAt: new Date() };
    return {
      record: this.stored && this.markDeleted(this.stored, tombstone),
      tombstone,
      isReplay: false,
    };
  }

  /**
   * An unknown record starts at the phone's baseRevision, not at 0, so that a record
   * lost in a restore from backup is accepted again and its revision never decreases.
   */
  private createRecord(content: Content, baseRevision: number): Entity {
    const base: SyncedRecord = {
      id: this.type.keyProperty === 'id' ? this.key : randomUUID(),
      userId: this.userId,
      revision: baseRevision,
      receivedAt: new Date(),
      deletedAt: null,
    };
    // The three parts cover every key of Entity, which TypeScript cannot infer.
    const record = {
      ...base,
      ...this.type.initialValues,
      ...content,
    } as unknown as Entity;
    return this.earlyTombstone
      ? this.markDeleted(record, this.earlyTombstone)
      : record;
  }

  private markDeleted(
    record: Entity,
    { revision, deletedAt }: Tombstone,
  ): Entity {
    return { ...record, ...this.type.deletedValues, revision, deletedAt };
  }

  private assertOwner(): void {
    if (this.row !== this.stored) {
      throw new ApiException(
        ErrorCode.NotFound,
        `${this.type.name} ${this.key} not found`,
      );
    }
  }

  private createConflict(current: Entity, baseRevision: number): ApiException {
    return new ApiException(
      ErrorCode.RevisionConflict,
      `baseRevision ${baseRevision} does not match revision ${current.revision} of ${this.type.name} ${this.key}`,
      { record: this.type.toDto(current) },
    );
  }
}

export function hasContent<Entity>(
  record: Entity,
  content: Partial<Entity>,
): boolean {
  return Object.entries(content).every(([field, value]) =>
    isDeepStrictEqual(record[field as keyof Entity], value),
  );
}
