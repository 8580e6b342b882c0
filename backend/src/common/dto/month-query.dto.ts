import { MonthField } from '../validation/field.decorators.js';

export class MonthQueryDto {
  /** Default: the current month in the company's time zone. */
  @MonthField({ optional: true })
  month?: string;
}
