import { getToday } from '../common/dates.js';
import { getMonthRange } from '../common/months.js';
import { type CompanyConfig, Weekday } from '../config/app-config.js';

/** Names the parameters $1 to $6 for the KPI subqueries, which read them as `period`. */
export const PERIOD_SQL = `
  SELECT
    $1::text AS month,
    $2::date AS first_date,
    $3::date AS last_date,
    $4::date AS today,
    $5::text AS time_zone,
    $6::integer AS weekly_off_dow`;

export function getPeriodParameters(
  month: string,
  { timeZone, weeklyOffDay }: CompanyConfig,
): (string | number)[] {
  const { from, to } = getMonthRange(month);
  return [
    month,
    from,
    to,
    getToday(timeZone),
    timeZone,
    Object.values(Weekday).indexOf(weeklyOffDay),
  ];
}
