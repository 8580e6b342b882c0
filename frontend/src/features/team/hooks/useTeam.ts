import { useCachedQuery } from '../../../domain/queries/useCachedQuery';
import {
  api,
  type TeamAttendanceDto,
  type TeamMemberDto,
} from '../../../services/api/generatedApi';
import type { QueryResult } from '../../../services/api/queryResult';
import type { BusinessDate, Month } from '../../../utils/dates';

export function useTeam(date: BusinessDate): QueryResult<TeamMemberDto[]> {
  return useCachedQuery(api.endpoints.getTeam, { date });
}

export function useTeamAttendance(
  month: Month,
): QueryResult<TeamAttendanceDto[]> {
  return useCachedQuery(api.endpoints.getTeamAttendance, { month });
}
