import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { MonthColumn } from '../database/column.decorators.js';
import { User } from '../users/user.entity.js';

/**
 * A user's active retailers at the end of `month`, and of every earlier month
 * since the previous snapshot. A month with no snapshot at or after it has had
 * no territory change since, so the current assignments describe it.
 */
@Entity('territory_snapshots')
export class TerritorySnapshot {
  @ForeignKey(() => User)
  @PrimaryColumn('uuid')
  userId: string;

  @MonthColumn({ primary: true })
  month: string;

  @Column('uuid', { array: true })
  retailerIds: string[];
}
