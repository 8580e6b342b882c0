import { PageQueryDto } from '../../common/dto/page-query.dto.js';
import { BusinessDateField } from '../../common/validation/field.decorators.js';

export class ListInsightsQueryDto extends PageQueryDto {
  /** The earliest capture date to include. */
  @BusinessDateField({ optional: true })
  from?: string;
}
