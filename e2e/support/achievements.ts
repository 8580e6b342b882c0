import {
  getFirstDateOfMonth,
  getLastDateOfMonth,
  getMonth,
  getToday,
} from '../../frontend/src/utils/dates';
import {
  countWorkingDays,
  type WorkCalendar,
} from '../../frontend/src/utils/workingDays';
import type { TestServer } from './TestServer';

/** The share of the month's working days at which the seeded achievements are plausible. */
const SEEDED_ELAPSED_SHARE = 0.64;
const CALENDAR: WorkCalendar = { weeklyOffDay: 'sunday', attendanceByDate: {} };

/**
 * Scales this month's seeded achievements, which are the same on every date, to the working days
 * elapsed, so that pace and projections are plausible. A reached target stays reached.
 */
export async function importScaledAchievements(
  server: TestServer,
): Promise<void> {
  const today = getToday();
  const month = getMonth(today);
  const firstDate = getFirstDateOfMonth(month);
  const elapsedShare =
    countWorkingDays(firstDate, today, CALENDAR) /
    countWorkingDays(firstDate, getLastDateOfMonth(month), CALENDAR);
  const rows = await server.runQuery(
    `SELECT code AS "distributorCode", month, category, round(achieved_value * $2, -2)::integer AS "achievedValue"
     FROM targets JOIN distributors ON distributors.id = distributor_id
     WHERE month = $1 AND distributor_id IN (
       SELECT distributor_id FROM targets WHERE month = $1
       GROUP BY distributor_id HAVING sum(achieved_value) < sum(target_value)
     )`,
    [month, elapsedShare / SEEDED_ELAPSED_SHARE],
  );
  await server.importRows('achievements', rows);
}
