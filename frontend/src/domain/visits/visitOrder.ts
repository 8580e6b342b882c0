import type { VisitFields } from '../../services/sync/recordTypes';
import { isStop } from './visitStatus';

/**
 * Orders one day's visits by slot, with rescheduled originals last. Two phones
 * can assign the same slot, so `id` breaks ties identically on both.
 */
export function sortVisits<
  Visit extends Pick<VisitFields, 'id' | 'slot' | 'status'>,
>(visits: readonly Visit[]): Visit[] {
  return visits
    .slice()
    .sort(
      (visitA, visitB) =>
        Number(isStop(visitB)) - Number(isStop(visitA)) ||
        visitA.slot - visitB.slot ||
        (visitA.id < visitB.id ? -1 : 1),
    );
}
