import { formatDateSpan } from '../../../domain/visits/describeChange';
import { teamText } from '../../../locales/team';
import {
  addDaysToDate,
  getFirstDateOfMonth,
  getLastDateOfMonth,
  getMonth,
  type BusinessDate,
  type DateRange,
} from '../../../utils/dates';

export const DATE_RANGE_PRESETS = [
  'all',
  'today',
  'last7Days',
  'thisMonth',
] as const;

type DateRangePreset = (typeof DATE_RANGE_PRESETS)[number];

/** A preset is stored by name, so that its range follows `today` across midnight. */
export type DateFilter = DateRangePreset | DateRange;

/** Null means every date. */
export function resolveDateFilter(
  filter: DateFilter,
  today: BusinessDate,
): DateRange | null {
  switch (filter) {
    case 'all':
      return null;
    case 'today':
      return { from: today, to: today };
    case 'last7Days':
      return { from: addDaysToDate(today, -6), to: today };
    case 'thisMonth':
      return {
        from: getFirstDateOfMonth(getMonth(today)),
        to: getLastDateOfMonth(getMonth(today)),
      };
    default:
      return filter;
  }
}

export function formatDateFilter(filter: DateFilter): string {
  return typeof filter === 'string'
    ? teamText.feed.dateRanges[filter]
    : formatDateSpan([filter.from, filter.to]);
}
