import { MonthQueryDto } from '../../common/dto/month-query.dto.js';
import { EnumField } from '../../common/validation/field.decorators.js';
import { DistributorType } from '../../distributors/distributor.entity.js';

export class TargetsQueryDto extends MonthQueryDto {
  /** Default: both types. */
  @EnumField(DistributorType, 'DistributorType', { optional: true })
  type?: DistributorType;
}
