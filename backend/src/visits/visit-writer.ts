import { getUtcOffsetMinutes } from '../common/dates.js';
import { toLocationFix } from '../records/dto/save-record.dto.js';
import { RecordWriter } from '../records/record-writer.js';
import type { SyncedRecord } from '../records/synced-record.entity.js';
import type { SaveVisitDto } from './dto/save-visit.dto.js';
import { toVisitDto } from './dto/visit.dto.js';
import { Recurrence, Visit } from './visit.entity.js';

type VisitContent = Omit<Visit, keyof SyncedRecord | 'partyName'>;

export const visitWriter = new RecordWriter<Visit, VisitContent>({
  name: 'visit',
  entity: Visit,
  keyProperty: 'id',
  initialValues: { partyName: '' },
  toDto: toVisitDto,
});

export function toVisitContent(dto: SaveVisitDto): VisitContent {
  const { statusChangedAt } = dto;
  return {
    partyType: dto.partyType,
    partyId: dto.partyId,
    date: dto.date,
    slot: dto.slot,
    status: dto.status,
    reason: dto.reason ?? null,
    statusChangedAt: statusChangedAt ? new Date(statusChangedAt) : null,
    utcOffsetMinutes: statusChangedAt
      ? getUtcOffsetMinutes(statusChangedAt)
      : 0,
    rescheduledToDate: dto.rescheduledToDate ?? null,
    isUnplanned: dto.isUnplanned ?? false,
    recurrence: dto.recurrence ?? Recurrence.None,
    seriesId: dto.seriesId ?? null,
    seriesStartDate: dto.seriesStartDate ?? null,
    ...toLocationFix(dto),
  };
}
