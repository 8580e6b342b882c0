import { useMemo } from 'react';
import { api, type TargetDto } from '../../services/api/generatedApi';
import type { QueryResult } from '../../services/api/queryResult';
import type { BusinessDate, Month } from '../../utils/dates';
import { useWorkCalendar } from '../attendance/useAttendance';
import { useToday } from '../clock/useToday';
import { useCachedQuery } from '../queries/useCachedQuery';
import {
  listPaceDates,
  summarizeTargets,
  type TargetSummary,
} from './targetSummary';

export function useTargets(month: Month): QueryResult<TargetDto[]> {
  return useCachedQuery(api.endpoints.getTargets, { month });
}

/** The signed-in supervisor's working days in `month`; empty outside the current month. */
export function usePaceDates(month: Month): BusinessDate[] {
  const today = useToday();
  const calendar = useWorkCalendar();
  return useMemo(
    () => listPaceDates(month, today, calendar),
    [month, today, calendar],
  );
}

/** The signed-in supervisor's DD and SD targets together. */
export function useTargetSummary(month: Month): QueryResult<TargetSummary> {
  const query = useTargets(month);
  const paceDates = usePaceDates(month);
  const data = useMemo(
    () => query.data && summarizeTargets(query.data, paceDates),
    [query.data, paceDates],
  );
  return { ...query, data };
}
