import {
  Column,
  Entity,
  ForeignKey,
  Index,
  PrimaryGeneratedColumn,
} from 'typeorm';
import { EnumCheck } from '../database/check.decorators.js';
import { MoneyColumn } from '../database/column.decorators.js';
import { Distributor } from './distributor.entity.js';

export enum OrderStatus {
  Open = 'open',
  Dispatched = 'dispatched',
  Delivered = 'delivered',
  Cancelled = 'cancelled',
}

export const OPEN_ORDER_STATUSES = [OrderStatus.Open, OrderStatus.Dispatched];

@Entity('orders')
@Index(['distributorId', 'status'])
@EnumCheck('status', OrderStatus)
export class Order {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  /** The first spelling that was imported. */
  @Column('text')
  number: string;

  /** `normalizeCode(number)`. */
  @Column('text', { unique: true })
  numberKey: string;

  @ForeignKey(() => Distributor)
  @Column('uuid')
  distributorId: string;

  @MoneyColumn()
  value: number;

  @Column('text')
  status: OrderStatus;

  @Column('date')
  date: string;

  /** The time that the DMS figures describe. */
  @Column('timestamptz', { default: () => 'now()' })
  asOf: Date;
}
