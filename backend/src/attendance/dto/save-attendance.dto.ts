import {
  CaptureTimeField,
  EnumField,
} from '../../common/validation/field.decorators.js';
import { SaveRecordDto } from '../../records/dto/save-record.dto.js';
import { AttendanceStatus } from '../attendance.entity.js';

export class SaveAttendanceDto extends SaveRecordDto {
  @EnumField(AttendanceStatus, 'AttendanceStatus')
  status: AttendanceStatus;

  /** The capture time, with the phone's UTC offset. Required for status present; without it, the date is checked against the company's today. */
  @CaptureTimeField({
    nullable: true,
    requiredWhen: (dto: SaveAttendanceDto) =>
      dto.status === AttendanceStatus.Present,
  })
  markedAt?: string | null;
}
