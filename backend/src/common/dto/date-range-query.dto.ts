import { countDaysBetween, isBusinessDate } from '../dates.js';
import {
  BusinessDateField,
  Satisfies,
} from '../validation/field.decorators.js';

export const MAX_DATE_RANGE_DAYS = 732;

/** For the `to` field of a DTO that also has `from`. */
export function IsDateRangeEnd(): PropertyDecorator {
  return Satisfies((to, { from }: { from?: unknown }) => {
    if (!isBusinessDate(from) || !isBusinessDate(to)) {
      return true;
    }
    const dayCount = countDaysBetween(from, to) + 1;
    return dayCount >= 1 && dayCount <= MAX_DATE_RANGE_DAYS;
  }, `must end a range of 1 to ${MAX_DATE_RANGE_DAYS} days that starts at from`);
}

export class DateRangeQueryDto {
  @BusinessDateField()
  from: string;

  /** Inclusive. The range spans at most 732 days. */
  @IsDateRangeEnd()
  @BusinessDateField()
  to: string;
}
