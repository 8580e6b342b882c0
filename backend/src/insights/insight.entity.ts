import { Check, Column, Entity, ForeignKey, Index } from 'typeorm';
import { CoordinatesCheck, EnumCheck } from '../database/check.decorators.js';
import {
  CapturedRecord,
  LIST_ETAG_PROPERTIES,
} from '../records/synced-record.entity.js';
import { Retailer } from '../retailers/retailer.entity.js';

export enum InsightType {
  Feedback = 'feedback',
  Competitor = 'competitor',
  Stock = 'stock',
  Other = 'other',
}

export enum StockLevel {
  Out = 'out',
  Low = 'low',
  Ok = 'ok',
}

@Entity('insights')
@Index(['userId', 'createdAt', 'id'])
@Index(['userId', 'receivedAt', 'id'])
@Index(['userId', 'retailerId'])
@Index('insights_user_id_date_idx', ['userId', 'date', ...LIST_ETAG_PROPERTIES])
@EnumCheck('type', InsightType)
@EnumCheck('stock_level', StockLevel)
@Check(`(type = 'stock') = (stock_level IS NOT NULL)`)
@CoordinatesCheck()
export class Insight extends CapturedRecord {
  @Column('text')
  type: InsightType;

  @ForeignKey(() => Retailer)
  @Column('uuid', { nullable: true })
  retailerId: string | null;

  /** Copied when the retailer is set, so that it stays readable after a reassignment. */
  @Column('text', { nullable: true })
  retailerName: string | null;

  @Column('text')
  text: string;

  @Column('text', { nullable: true })
  stockLevel: StockLevel | null;

  /** In display order. */
  @Column('uuid', { array: true, default: '{}' })
  photoIds: string[];

  /** The capture time on the phone. */
  @Column('timestamp with time zone', { precision: 3 })
  createdAt: Date;

  /** The phone's local date at createdAt. */
  @Column('date')
  date: string;
}
