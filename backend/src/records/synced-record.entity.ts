import { Column, ForeignKey, PrimaryGeneratedColumn } from 'typeorm';
import { User } from '../users/user.entity.js';

/** A user's rows are scattered over their table. With these in an index, a list's ETag reads none of them. */
export const LIST_ETAG_PROPERTIES = [
  'id',
  'revision',
  'receivedAt',
  'deletedAt',
];

/** Columns shared by every record type that phones write. */
export abstract class SyncedRecord {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @ForeignKey(() => User)
  @Column('uuid')
  userId: string;

  @Column('integer', { default: 1 })
  revision: number;

  /** When the current content arrived. Millisecond precision lets a Date serve as a page cursor. */
  @Column('timestamp with time zone', { precision: 3, default: () => 'now()' })
  receivedAt: Date;

  @Column('timestamptz', { nullable: true })
  deletedAt: Date | null;
}

/** A record with a capture time and an optional location fix. */
export abstract class CapturedRecord extends SyncedRecord {
  /** The phone's UTC offset at the record's capture time. */
  @Column('smallint', { default: 0 })
  utcOffsetMinutes: number;

  @Column('double precision', { nullable: true })
  lat: number | null;

  @Column('double precision', { nullable: true })
  lng: number | null;

  @Column('double precision', { nullable: true })
  accuracyMeters: number | null;

  @Column('boolean', { default: false })
  isMocked: boolean;
}
