import { ApiProperty } from '@nestjs/swagger';
import { ErrorDto } from '../../common/errors/error.dto.js';
import {
  BooleanField,
  Satisfies,
  UuidField,
} from '../../common/validation/field.decorators.js';
import { SaveVisitDto } from './save-visit.dto.js';
import { VisitDto } from './visit.dto.js';

const MAX_BATCH_SIZE = 200;

export class VisitChangeDto extends SaveVisitDto {
  @UuidField()
  id: string;

  /** Deletes the visit. */
  @BooleanField({ optional: true })
  isDeleted?: boolean;
}

function isBatch(value: unknown): boolean {
  if (!Array.isArray(value) || value.length > MAX_BATCH_SIZE) {
    return false;
  }
  const ids = value.flatMap((item: { id?: unknown } | null) =>
    typeof item?.id === 'string' ? [item.id.toLowerCase()] : [],
  );
  return new Set(ids).size === value.length;
}

export class SaveVisitsDto {
  // No @ValidateNested(): VisitsService validates each item, so that an invalid one fails alone.
  @ApiProperty({ type: [VisitChangeDto], maxItems: MAX_BATCH_SIZE })
  @Satisfies(
    isBatch,
    `must be at most ${MAX_BATCH_SIZE} objects with distinct ids`,
  )
  visits: Pick<VisitChangeDto, 'id'>[];
}

export class VisitResultDto {
  id: string;

  /** The HTTP status that this change would have had as a request of its own. */
  @ApiProperty({ type: 'integer' })
  status: number;

  /** The saved record for status 200, the stored record for 409, otherwise null. */
  record: VisitDto | null;

  error: ErrorDto | null;
}
