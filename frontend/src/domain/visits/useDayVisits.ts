import { useMemo } from 'react';

import type { QueryResult } from '../../services/api/queryResult';
import type { LocalVisit } from '../../services/sync/recordTypes';
import type { BusinessDate } from '../../utils/dates';
import { useRecords } from '../records/useRecords';
import { sortVisits } from './visitOrder';
import {
  calculateVisitProgress,
  isPlanned,
  type VisitProgress,
} from './visitStatus';

export interface DayVisits {
  /** In stop order, with rescheduled originals last. */
  visits: LocalVisit[];
  progress: VisitProgress;
  nextVisit: LocalVisit | null;
}

export function useDayVisits(date: BusinessDate): QueryResult<DayVisits> {
  const query = useRecords('visit', { from: date, to: date });
  const data = useMemo(() => {
    if (!query.data) {
      return undefined;
    }
    const visits = sortVisits(query.data);
    return {
      visits,
      progress: calculateVisitProgress(visits),
      nextVisit: visits.find(isPlanned) ?? null,
    };
  }, [query.data]);
  return { ...query, data };
}
