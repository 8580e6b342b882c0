import { useToday } from '../../../domain/clock/useToday';
import { useWorkCalendar } from '../../../domain/attendance/useAttendance';
import { useDistributors } from '../../../domain/credit/useDistributors';
import { combineQueries } from '../../../domain/queries/combineQueries';
import {
  useRetailers,
  useRoutes,
  useSalesmen,
} from '../../../domain/territory/useTerritory';
import type { QueryResult } from '../../../services/api/queryResult';
import { getMonth } from '../../../utils/dates';
import { findTargetBlockers, type TargetBlocker } from '../lib/targetBlockers';

export function useTargetBlockers(
  distributorId: string,
): QueryResult<TargetBlocker[]> {
  const today = useToday();
  const calendar = useWorkCalendar();
  const query = combineQueries({
    distributors: useDistributors(),
    routes: useRoutes(),
    retailers: useRetailers(),
    salesmen: useSalesmen(getMonth(today)),
  });
  return {
    ...query,
    data:
      query.data &&
      findTargetBlockers(distributorId, { ...query.data, today, calendar }),
  };
}
