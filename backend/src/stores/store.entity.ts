import { Check, Column, Entity, ForeignKey, Index } from 'typeorm';
import { CoordinatesCheck, EnumCheck } from '../database/check.decorators.js';
import { CapturedRecord } from '../records/synced-record.entity.js';
import { Retailer } from '../retailers/retailer.entity.js';
import { Route } from '../routes/route.entity.js';

export enum StoreState {
  Pending = 'pending',
  Synced = 'synced',
  Rejected = 'rejected',
}

/** A new outlet that a supervisor submits to the DMS. */
@Entity('stores')
@Index(['userId', 'createdAt'])
@EnumCheck('state', StoreState)
@Check(
  `(state = 'synced') = (dms_code IS NOT NULL AND retailer_id IS NOT NULL)`,
)
@Check(`(state = 'rejected') = (reject_reason IS NOT NULL)`)
@Check('lat IS NOT NULL')
@CoordinatesCheck()
export class Store extends CapturedRecord {
  declare lat: number;
  declare lng: number;

  @Column('text')
  name: string;

  @Column('text')
  ownerLabel: string;

  @Column('text')
  channel: string;

  @Column('text')
  address: string;

  @ForeignKey(() => Route)
  @Column('uuid')
  routeId: string;

  @Column('uuid', { nullable: true })
  photoId: string | null;

  /** The capture time on the phone. */
  @Column({ type: 'timestamptz', precision: 3 })
  createdAt: Date;

  /** The idempotency key of the DMS request. It changes only on resubmission. */
  @Column('uuid', { unique: true })
  submissionId: string;

  /** Set before the submission first leaves the server; from then on the DMS may have it. */
  @Column('timestamptz', { nullable: true })
  handedOverAt: Date | null;

  @Column('text', { default: StoreState.Pending })
  state: StoreState;

  @Column('text', { nullable: true })
  dmsCode: string | null;

  /** The retailer that an accepted store became. */
  @ForeignKey(() => Retailer)
  @Column('uuid', { nullable: true })
  retailerId: string | null;

  @Column('text', { nullable: true })
  rejectReason: string | null;
}
