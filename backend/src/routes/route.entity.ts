import { Column, Entity, ForeignKey, Index } from 'typeorm';
import { Distributor } from '../distributors/distributor.entity.js';
import { MasterRecord } from '../masters/master-record.entity.js';
import { Salesman } from '../salesmen/salesman.entity.js';
import { User } from '../users/user.entity.js';

@Entity('routes')
export class Route extends MasterRecord {
  /** The current supervisor. */
  @Index()
  @ForeignKey(() => User)
  @Column('uuid')
  userId: string;

  @ForeignKey(() => Distributor)
  @Column('uuid', { nullable: true })
  distributorId: string | null;

  @ForeignKey(() => Salesman)
  @Column('uuid', { nullable: true })
  salesmanId: string | null;
}
