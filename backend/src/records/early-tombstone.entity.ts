import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { User } from '../users/user.entity.js';

/**
 * A deletion that arrived before its record's creation. It has no content, so
 * it cannot be a row of the record's own table.
 */
@Entity('early_tombstones')
export class EarlyTombstone {
  @ForeignKey(() => User)
  @PrimaryColumn('uuid')
  userId: string;

  @PrimaryColumn('text')
  recordType: string;

  /** The record's id, or its date for attendance. */
  @PrimaryColumn('text')
  recordKey: string;

  @Column('integer')
  revision: number;

  @Column('timestamptz')
  deletedAt: Date;
}
