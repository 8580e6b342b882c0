import type { BusinessDate } from '../../utils/dates';
import type { VisitFields } from '../../services/sync/recordTypes';

export type VisitStatus = VisitFields['status'];

/** `missed` is a visit that is still planned after its day. */
export type DisplayStatus = VisitStatus | 'missed';

export interface VisitProgress {
  /** Excludes rescheduled originals. */
  totalCount: number;
  doneCount: number;
  skippedCount: number;
  plannedCount: number;
}

type HasStatus = Pick<VisitFields, 'status'>;

export function getDisplayStatus(
  visit: Pick<VisitFields, 'status' | 'date'>,
  today: BusinessDate,
): DisplayStatus {
  return isPlanned(visit) && visit.date < today ? 'missed' : visit.status;
}

export function isPlanned(visit: HasStatus): boolean {
  return visit.status === 'planned';
}

/** A stop is a visit that counts toward its day: every visit but a rescheduled original. */
export function isStop(visit: HasStatus): boolean {
  return visit.status !== 'rescheduled';
}

export function calculateVisitProgress(
  visits: readonly HasStatus[],
): VisitProgress {
  const countStatus = (status: VisitStatus): number =>
    visits.filter((visit) => visit.status === status).length;
  return {
    totalCount: visits.filter(isStop).length,
    doneCount: countStatus('done'),
    skippedCount: countStatus('skipped'),
    plannedCount: countStatus('planned'),
  };
}
