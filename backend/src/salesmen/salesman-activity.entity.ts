import {
  Check,
  Column,
  Entity,
  ForeignKey,
  Index,
  PrimaryGeneratedColumn,
  Unique,
} from 'typeorm';
import { MoneyColumn, MonthColumn } from '../database/column.decorators.js';
import { User } from '../users/user.entity.js';
import { Salesman } from './salesman.entity.js';

/** One salesman's month-to-date counters. */
@Entity('salesman_activities')
@Unique(['salesmanId', 'month'])
@Index(['userId', 'month'])
@Check('productive_calls BETWEEN 0 AND calls')
export class SalesmanActivity {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @ForeignKey(() => Salesman)
  @Column('uuid')
  salesmanId: string;

  @MonthColumn()
  month: string;

  /** The supervisor of the salesman's distributor in that month. */
  @ForeignKey(() => User)
  @Column('uuid')
  userId: string;

  @Column('integer')
  calls: number;

  @Column('integer')
  productiveCalls: number;

  @MoneyColumn()
  orderValue: number;

  @Column('timestamptz', { nullable: true })
  lastActiveAt: Date | null;

  /** The time that the DMS figures describe. */
  @Column('timestamptz', { default: () => 'now()' })
  asOf: Date;
}
