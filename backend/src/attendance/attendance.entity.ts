import { Check, Column, Entity, Index, Unique } from 'typeorm';
import { CoordinatesCheck, EnumCheck } from '../database/check.decorators.js';
import {
  CapturedRecord,
  LIST_ETAG_PROPERTIES,
} from '../records/synced-record.entity.js';

export enum AttendanceStatus {
  Present = 'present',
  Leave = 'leave',
  Holiday = 'holiday',
  WeekOff = 'weekoff',
}

@Entity('attendance')
@Unique(['userId', 'date'])
@Index(['userId', 'receivedAt', 'id'])
@Index('attendance_user_id_date_idx', [
  'userId',
  'date',
  ...LIST_ETAG_PROPERTIES,
])
@EnumCheck('status', AttendanceStatus)
@Check(`status <> 'present' OR marked_at IS NOT NULL`)
@CoordinatesCheck()
export class Attendance extends CapturedRecord {
  @Column('date')
  date: string;

  @Column('text')
  status: AttendanceStatus;

  @Column('timestamptz', { nullable: true })
  markedAt: Date | null;

  @Column('boolean', { default: false })
  locationMissing: boolean;
}
