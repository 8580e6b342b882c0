import type { VisitFields } from '../../../services/sync/recordTypes';
import type { BusinessDate } from '../../../utils/dates';

type Visit = Pick<VisitFields, 'status' | 'date'>;

export function canMarkDone(
  { status, date }: Visit,
  today: BusinessDate,
): boolean {
  return (status === 'planned' || status === 'skipped') && date <= today;
}

/** Covers editing, deleting and dragging. On a past day only the status can change. */
export function canEditVisit(
  { status, date }: Visit,
  today: BusinessDate,
): boolean {
  return status === 'planned' && date >= today;
}
