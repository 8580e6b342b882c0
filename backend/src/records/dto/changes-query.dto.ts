import { IntersectionType } from '@nestjs/swagger';
import { DateRangeQueryDto } from '../../common/dto/date-range-query.dto.js';
import { BooleanField } from '../../common/validation/field.decorators.js';

export class ChangesQueryDto {
  /** Lets the server omit the records that are unchanged since the ETag in If-None-Match. */
  @BooleanField({ optional: true })
  changesOnly?: boolean;
}

export class RecordRangeQueryDto extends IntersectionType(
  DateRangeQueryDto,
  ChangesQueryDto,
) {}
