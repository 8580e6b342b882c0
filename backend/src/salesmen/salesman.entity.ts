import { Column, Entity, ForeignKey, Index } from 'typeorm';
import { Distributor } from '../distributors/distributor.entity.js';
import { MasterRecord } from '../masters/master-record.entity.js';

@Entity('salesmen')
export class Salesman extends MasterRecord {
  @Index()
  @ForeignKey(() => Distributor)
  @Column('uuid')
  distributorId: string;
}
