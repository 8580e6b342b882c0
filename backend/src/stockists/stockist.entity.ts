import { Column, Entity, ForeignKey, Index } from 'typeorm';
import { CoordinatesCheck } from '../database/check.decorators.js';
import { MoneyColumn } from '../database/column.decorators.js';
import { MasterRecord } from '../masters/master-record.entity.js';
import { User } from '../users/user.entity.js';

@Entity('stockists')
@CoordinatesCheck()
export class Stockist extends MasterRecord {
  /** The current supervisor. */
  @Index()
  @ForeignKey(() => User)
  @Column('uuid')
  userId: string;

  @Column('text')
  town: string;

  @MoneyColumn()
  stockValue: number;

  @Column('timestamptz', { nullable: true })
  lastOrderAt: Date | null;

  @Column('double precision', { nullable: true })
  lat: number | null;

  @Column('double precision', { nullable: true })
  lng: number | null;
}
