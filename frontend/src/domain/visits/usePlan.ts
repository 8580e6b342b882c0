import { useMemo } from 'react';

import type { QueryResult } from '../../services/api/queryResult';
import {
  getFirstDateOfMonth,
  getLastDateOfMonth,
  getMonth,
  addDaysToDate,
  type Month,
} from '../../utils/dates';
import { useWorkCalendar } from '../attendance/useAttendance';
import { useToday } from '../clock/useToday';
import { combineQueries } from '../queries/combineQueries';
import { selectRecords } from '../records/recordSelectors';
import { useRecords } from '../records/useRecords';
import { useAppSelector } from '../useAppStore';
import { createPlan, type Plan } from './plan';

/** A week can reach this far into an adjacent month. */
const WEEK_OVERLAP_DAYS = 6;

/**
 * The plan holds every visit on the phone. The read state is that of
 * `visibleMonth`, which is downloaded if it is older than the stored history.
 */
export function usePlan(visibleMonth?: Month): QueryResult<Plan> {
  const today = useToday();
  const month = visibleMonth ?? getMonth(today);
  const range = {
    from: addDaysToDate(getFirstDateOfMonth(month), -WEEK_OVERLAP_DAYS),
    to: addDaysToDate(getLastDateOfMonth(month), WEEK_OVERLAP_DAYS),
  };
  const query = combineQueries({
    visits: useRecords('visit', range),
    attendance: useRecords('attendance', range),
  });
  const visits = useAppSelector((state) => selectRecords(state, 'visit'));
  const calendar = useWorkCalendar();
  const plan = useMemo(
    () => createPlan(visits, calendar, today),
    [visits, calendar, today],
  );
  return { ...query, data: query.data && plan };
}
