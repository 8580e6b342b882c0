import { BusinessDateField } from '../../common/validation/field.decorators.js';

export class DateParamsDto {
  @BusinessDateField()
  date: string;
}
