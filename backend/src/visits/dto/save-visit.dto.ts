import {
  BooleanField,
  BusinessDateField,
  CaptureTimeField,
  EnumField,
  NumberField,
  TextField,
  UuidField,
} from '../../common/validation/field.decorators.js';
import { SaveRecordDto } from '../../records/dto/save-record.dto.js';
import { MAX_VISITS_PER_DAY } from '../day-limits.js';
import { PartyType, Recurrence, VisitStatus } from '../visit.entity.js';

export class SaveVisitDto extends SaveRecordDto {
  @EnumField(PartyType, 'PartyType')
  partyType: PartyType;

  @UuidField()
  partyId: string;

  @BusinessDateField()
  date: string;

  /** The stop number within the day. */
  @NumberField({ minimum: 1, maximum: MAX_VISITS_PER_DAY, integer: true })
  slot: number;

  @EnumField(VisitStatus, 'VisitStatus')
  status: VisitStatus;

  /** Required for status skipped. */
  @TextField({
    minLength: 3,
    maxLength: 200,
    nullable: true,
    requiredWhen: (dto: SaveVisitDto) => dto.status === VisitStatus.Skipped,
  })
  reason?: string | null;

  /** When the visit was marked done, skipped or rescheduled, with the phone's UTC offset. */
  @CaptureTimeField({ nullable: true })
  statusChangedAt?: string | null;

  @BusinessDateField({ nullable: true })
  rescheduledToDate?: string | null;

  @BooleanField({ optional: true })
  isUnplanned?: boolean;

  @EnumField(Recurrence, 'Recurrence', { optional: true })
  recurrence?: Recurrence;

  @UuidField({ nullable: true })
  seriesId?: string | null;

  @BusinessDateField({ nullable: true })
  seriesStartDate?: string | null;
}
