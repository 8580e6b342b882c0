import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Repository } from 'typeorm';
import type { AuthenticatedUser } from '../auth/authenticated-user.js';
import { getToday, getUtcOffsetMinutes } from '../common/dates.js';
import {
  type DateRangeQueryDto,
  resolveDateRange,
} from '../common/dto/date-range-query.dto.js';
import { AppConfig } from '../config/app-config.js';
import { defineQuery, selectProperties } from '../database/define-query.js';
import { toLocationFix } from '../records/dto/save-record.dto.js';
import type { TombstoneDto } from '../records/dto/tombstone.dto.js';
import { buildChangedSinceSql, selectListEtag } from '../records/list-etag.js';
import { notifyManager } from '../records/notify-manager.js';
import { hasContent } from '../records/record-state.js';
import { RecordWriter } from '../records/record-writer.js';
import type { SyncedRecord } from '../records/synced-record.entity.js';
import { assertDateAllowed, assertNotFinal } from './attendance-rules.js';
import { Attendance, AttendanceStatus } from './attendance.entity.js';
import { type AttendanceDto, toAttendanceDto } from './dto/attendance.dto.js';
import type { SaveAttendanceDto } from './dto/save-attendance.dto.js';

type AttendanceContent = Omit<Attendance, keyof SyncedRecord>;

const writer = new RecordWriter<Attendance, AttendanceContent>({
  name: 'attendance',
  entity: Attendance,
  keyProperty: 'date',
  initialValues: {},
  toDto: toAttendanceDto,
});

type RangeParameters = [userId: string, from: string, to: string];

const IN_RANGE = 'attendance.userId = $1 AND attendance.date BETWEEN $2 AND $3';

const findListEtag = defineQuery<{ etag: string }, RangeParameters>((manager) =>
  selectListEtag(manager, Attendance, 'attendance').where(IN_RANGE),
);

const findAttendance = defineQuery<
  Attendance,
  [...RangeParameters, changedSince: Date]
>((manager) =>
  selectProperties(manager, Attendance, 'attendance')
    .where(IN_RANGE)
    .andWhere(buildChangedSinceSql('attendance', '$4'))
    .orderBy('attendance.date'),
);

function toContent(date: string, dto: SaveAttendanceDto): AttendanceContent {
  const { status, markedAt } = dto;
  const fix = toLocationFix(dto);
  return {
    ...fix,
    date,
    status,
    markedAt: markedAt ? new Date(markedAt) : null,
    utcOffsetMinutes: markedAt ? getUtcOffsetMinutes(markedAt) : 0,
    locationMissing: status === AttendanceStatus.Present && fix.lat === null,
  };
}

@Injectable()
export class AttendanceService {
  constructor(
    @InjectRepository(Attendance)
    private readonly attendance: Repository<Attendance>,
    private readonly config: AppConfig,
  ) {}

  async getListEtag(userId: string, query: DateRangeQueryDto): Promise<string> {
    const { manager } = this.attendance;
    const { from, to } = resolveDateRange(query, this.config.company.timeZone);
    const [{ etag }] = await findListEtag(manager, userId, from, to);
    return etag;
  }

  async listAttendance(
    userId: string,
    query: DateRangeQueryDto,
    changedSince: Date,
  ): Promise<AttendanceDto[]> {
    const { manager } = this.attendance;
    const { from, to } = resolveDateRange(query, this.config.company.timeZone);
    const records = await findAttendance(
      manager,
      userId,
      from,
      to,
      changedSince,
    );
    return records.map(toAttendanceDto);
  }

  saveAttendance(
    user: AuthenticatedUser,
    date: string,
    dto: SaveAttendanceDto,
  ): Promise<AttendanceDto> {
    const content = toContent(date, dto);
    return this.attendance.manager.transaction(async (manager) => {
      const state = await writer.lockRecord(manager, user.id, date);
      const { record, isReplay } = state.resolveChange({
        baseRevision: dto.baseRevision,
        content,
      });
      if (isReplay) {
        return toAttendanceDto(record);
      }

      assertDateAllowed(date, dto, getToday(this.config.company.timeZone));
      if (state.stored && !hasContent(state.stored, content)) {
        assertNotFinal(state.stored);
      }
      await writer.saveRecords(manager, [record]);
      await notifyManager(manager, user);
      return toAttendanceDto(record);
    });
  }

  deleteAttendance(
    user: AuthenticatedUser,
    date: string,
    baseRevision: number,
  ): Promise<TombstoneDto> {
    return this.attendance.manager.transaction((manager) =>
      writer.deleteRecord(
        manager,
        { userId: user.id, key: date, baseRevision },
        async (stored) => {
          assertNotFinal(stored);
          await notifyManager(manager, user);
        },
      ),
    );
  }
}
