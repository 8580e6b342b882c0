import { ApiProperty } from '@nestjs/swagger';
import { formatCaptureTime } from '../../common/dates.js';
import { RecordDto, toRecordDto } from '../../records/dto/record.dto.js';
import {
  PartyType,
  Recurrence,
  type Visit,
  VisitStatus,
} from '../visit.entity.js';

export class VisitDto extends RecordDto {
  @ApiProperty({ enum: PartyType, enumName: 'PartyType' })
  partyType: PartyType;

  partyId: string;

  /** The party's name when the visit was planned. */
  partyName: string;

  date: string;

  @ApiProperty({ type: 'integer' })
  slot: number;

  @ApiProperty({ enum: VisitStatus, enumName: 'VisitStatus' })
  status: VisitStatus;

  reason: string | null;

  /** When the visit was marked done, skipped or rescheduled, with the phone's UTC offset. */
  statusChangedAt: string | null;

  rescheduledToDate: string | null;
  isUnplanned: boolean;

  @ApiProperty({ enum: Recurrence, enumName: 'Recurrence' })
  recurrence: Recurrence;

  seriesId: string | null;
  seriesStartDate: string | null;
}

export function toVisitDto(visit: Visit): VisitDto {
  const { statusChangedAt, utcOffsetMinutes } = visit;
  return {
    partyType: visit.partyType,
    partyId: visit.partyId,
    partyName: visit.partyName,
    date: visit.date,
    slot: visit.slot,
    status: visit.status,
    reason: visit.reason,
    statusChangedAt:
      statusChangedAt && formatCaptureTime(statusChangedAt, utcOffsetMinutes),
    rescheduledToDate: visit.rescheduledToDate,
    isUnplanned: visit.isUnplanned,
    recurrence: visit.recurrence,
    seriesId: visit.seriesId,
    seriesStartDate: visit.seriesStartDate,
    ...toRecordDto(visit),
  };
}
