import {
  addDays,
  countDaysBetween,
  getToday,
  isBusinessDate,
} from '../dates.js';
import {
  BusinessDateField,
  Satisfies,
} from '../validation/field.decorators.js';

const MAX_DATE_RANGE_DAYS = 732;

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
  /** Default: the start of the longest range that ends at `to`, or 366 days ago. */
  @BusinessDateField({ optional: true })
  from?: string;

  /** Inclusive. The range spans at most 732 days, which is also the default. */
  @IsDateRangeEnd()
  @BusinessDateField({ optional: true })
  to?: string;
}

export function resolveDateRange(
  query: DateRangeQueryDto,
  timeZone: string,
): { from: string; to: string } {
  const from =
    query.from ??
    (query.to
      ? addDays(query.to, 1 - MAX_DATE_RANGE_DAYS)
      : addDays(getToday(timeZone), -MAX_DATE_RANGE_DAYS / 2));
  return { from, to: query.to ?? addDays(from, MAX_DATE_RANGE_DAYS - 1) };
}
