import { Column, Entity, ForeignKey, Index } from 'typeorm';
import { CoordinatesCheck, EnumCheck } from '../database/check.decorators.js';
import { MasterRecord } from '../masters/master-record.entity.js';
import { Route } from '../routes/route.entity.js';

export enum RetailerClass {
  A = 'A',
  B = 'B',
  C = 'C',
}

@Entity('retailers')
@EnumCheck('class', RetailerClass)
@CoordinatesCheck()
export class Retailer extends MasterRecord {
  @Index()
  @ForeignKey(() => Route)
  @Column('uuid')
  routeId: string;

  @Column('text', { nullable: true })
  address: string | null;

  @Column('text', { nullable: true })
  channel: string | null;

  @Column('text', { default: RetailerClass.C })
  class: RetailerClass;

  @Column('text', { nullable: true })
  contactRole: string | null;

  @Column('double precision', { nullable: true })
  lat: number | null;

  @Column('double precision', { nullable: true })
  lng: number | null;

  @Column('timestamptz', { nullable: true })
  lastOrderAt: Date | null;
}
