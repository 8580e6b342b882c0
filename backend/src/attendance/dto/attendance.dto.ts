import { ApiProperty } from '@nestjs/swagger';
import { formatCaptureTime } from '../../common/dates.js';
import { RecordDto, toRecordDto } from '../../records/dto/record.dto.js';
import { type Attendance, AttendanceStatus } from '../attendance.entity.js';

export class AttendanceDto extends RecordDto {
  date: string;

  @ApiProperty({ enum: AttendanceStatus, enumName: 'AttendanceStatus' })
  status: AttendanceStatus;

  /** The capture time, with the phone's UTC offset. */
  markedAt: string | null;

  /** Present was marked without a fix. */
  locationMissing: boolean;
}

export function toAttendanceDto(attendance: Attendance): AttendanceDto {
  const { markedAt, utcOffsetMinutes } = attendance;
  return {
    date: attendance.date,
    status: attendance.status,
    markedAt: markedAt && formatCaptureTime(markedAt, utcOffsetMinutes),
    locationMissing: attendance.locationMissing,
    ...toRecordDto(attendance),
  };
}
