import {
  BusinessDateField,
  UuidField,
} from '../../common/validation/field.decorators.js';

export class DateQueryDto {
  /** Default: today in the company's time zone. */
  @BusinessDateField({ optional: true })
  date?: string;
}

export class TeamMemberParamsDto {
  @UuidField()
  userId: string;
}
