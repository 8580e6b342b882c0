import { useToday } from '../../../domain/clock/useToday';
import { useMoney } from '../../../domain/money/useMoney';
import { combineQueries } from '../../../domain/queries/combineQueries';
import { useRecords } from '../../../domain/records/useRecords';
import { useCurrentUser } from '../../../domain/session/useSession';
import { useTargetSummary } from '../../../domain/targets/useTargets';
import type { QueryResult } from '../../../services/api/queryResult';
import { getMonth } from '../../../utils/dates';
import { buildDailyReport, type DailyReport } from '../lib/dailyReport';

/** The report is built from whatever the phone holds, unsynced records included; `query` only describes its freshness. */
export function useDailyReport(): {
  report: DailyReport;
  query: QueryResult<unknown>;
} {
  const date = useToday();
  const user = useCurrentUser();
  const formatter = useMoney();
  const attendance = useRecords('attendance', { from: date, to: date });
  const visits = useRecords('visit', { from: date, to: date });
  const insights = useRecords('insight');
  const stores = useRecords('store');
  const targets = useTargetSummary(getMonth(date));

  return {
    report: buildDailyReport(
      {
        date,
        user,
        attendance: attendance.data,
        visits: visits.data,
        insights: insights.data,
        stores: stores.data,
        targets: targets.data,
      },
      formatter,
    ),
    query: combineQueries({ attendance, visits, insights, stores, targets }),
  };
}
