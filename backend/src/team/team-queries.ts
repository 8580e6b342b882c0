import { PERIOD_SQL } from '../overview/kpi-period.js';
import {
  ATTENDANCE_KPI_SQL,
  TARGET_KPI_SQL,
} from '../overview/kpi-subqueries.js';

const DEACTIVATION_DATE_SQL =
  '(member.deactivated_at AT TIME ZONE period.time_zone)::date';

/** Parameters after the period: $7 manager id, $8 date. A deactivated report stays on past dates up to the deactivation. */
export const TEAM_DAY_TOTALS_SQL = `
  SELECT
    member.id,
    member.name,
    member.last_seen_at AS "lastSeenAt",
    visit_counts.*,
    insight_counts.*,
    target.denominator AS "targetValue",
    target.numerator AS "achievedValue"
  FROM (${PERIOD_SQL}) AS period
  CROSS JOIN users AS member
  CROSS JOIN LATERAL (${TARGET_KPI_SQL}) AS target
  CROSS JOIN LATERAL (
    SELECT
      count(*) FILTER (WHERE status <> 'rescheduled')::integer AS "visitCount",
      count(*) FILTER (WHERE status = 'done')::integer AS "doneVisitCount",
      count(*) FILTER (WHERE status = 'skipped')::integer AS "skippedVisitCount"
    FROM visits
    WHERE user_id = member.id AND date = $8 AND deleted_at IS NULL
  ) AS visit_counts
  CROSS JOIN LATERAL (
    SELECT
      count(*)::integer AS "insightCount",
      count(*) FILTER (WHERE stock_level = 'out')::integer AS "outOfStockCount"
    FROM insights
    WHERE user_id = member.id AND date = $8 AND deleted_at IS NULL
  ) AS insight_counts
  WHERE member.manager_id = $7
    AND member.role = 'supervisor'
    AND (member.is_active OR ($8 < period.today AND $8 <= ${DEACTIVATION_DATE_SQL}))
  ORDER BY member.name, member.id`;

/** Parameter after the period: $7 manager id. A deactivated report stays in the months where they have working days. */
export const TEAM_ATTENDANCE_TOTALS_SQL = `
  SELECT
    member.id,
    member.name,
    member.join_date AS "joinDate",
    ${DEACTIVATION_DATE_SQL} AS "deactivationDate",
    attendance.numerator AS "presentDayCount",
    attendance.denominator AS "workingDayCount"
  FROM (${PERIOD_SQL}) AS period
  CROSS JOIN users AS member
  CROSS JOIN LATERAL (${ATTENDANCE_KPI_SQL}) AS attendance
  WHERE member.manager_id = $7
    AND member.role = 'supervisor'
    AND (member.is_active OR attendance.denominator > 0)
  ORDER BY member.name, member.id`;
