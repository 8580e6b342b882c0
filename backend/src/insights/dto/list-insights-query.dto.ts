import { IntersectionType } from '@nestjs/swagger';
import { PageQueryDto } from '../../common/dto/page-query.dto.js';
import { BusinessDateField } from '../../common/validation/field.decorators.js';
import { ChangesQueryDto } from '../../records/dto/changes-query.dto.js';

export class ListInsightsQueryDto extends IntersectionType(
  PageQueryDto,
  ChangesQueryDto,
) {
  /** The earliest capture date to include. */
  @BusinessDateField({ optional: true })
  from?: string;
}
