/**
 * One lateral subquery per KPI. Each reads the outer rows `member` (a user) and
 * `period` (PERIOD_SQL), and returns exactly one numerator and denominator.
 * Each starts from an index on user_id, so its cost is independent of the company's size.
 */

export const TARGET_KPI_SQL = `
  SELECT coalesce(sum(achieved_value), 0) AS numerator, coalesce(sum(target_value), 0) AS denominator
  FROM targets
  WHERE user_id = member.id AND month = period.month`;

// Also reads the outer rows `plan_adherence` and `retailers_billed`, so that visits and retailers are scanned once.
export const COVERAGE_KPI_SQL = `
  SELECT
    count(*) FILTER (
      WHERE retailer_id IN (SELECT unnest(plan_adherence.visited_party_ids))
    )::integer AS numerator,
    count(*)::integer AS denominator
  FROM unnest(coalesce(
    (
      SELECT retailer_ids
      FROM territory_snapshots
      WHERE user_id = member.id AND month >= period.month
      ORDER BY month
      LIMIT 1
    ),
    retailers_billed.current_retailer_ids
  )) AS retailer_id`;

// The CASE is the working-day rule, limited to the days that count so far.
export const ATTENDANCE_KPI_SQL = `
  SELECT
    count(*) FILTER (WHERE attendance.status = 'present')::integer AS numerator,
    count(*)::integer AS denominator
  FROM (
    SELECT period.first_date + day_index AS date
    FROM generate_series(0, least(period.last_date, period.today) - period.first_date) AS day_index
  ) AS day
  CROSS JOIN (
    SELECT least(period.today, (member.deactivated_at AT TIME ZONE period.time_zone)::date) AS date
  ) AS final_day
  LEFT JOIN attendance
    ON attendance.user_id = member.id
    AND attendance.date BETWEEN period.first_date AND period.last_date
    AND attendance.date = day.date
    AND attendance.deleted_at IS NULL
  WHERE CASE
    WHEN attendance.status IS NOT NULL THEN
      attendance.status IN ('present', 'leave') AND day.date <= final_day.date
    ELSE
      extract(dow FROM day.date) <> period.weekly_off_dow
      AND day.date >= coalesce(member.join_date, day.date)
      AND day.date < final_day.date
      AND member.role = 'supervisor'
  END`;

export const PLAN_ADHERENCE_KPI_SQL = `
  SELECT
    count(*) FILTER (WHERE status = 'done')::integer AS numerator,
    count(*) FILTER (WHERE CASE status
      WHEN 'done' THEN true
      WHEN 'planned' THEN date < period.today
      WHEN 'skipped' THEN date <= period.today
      WHEN 'rescheduled' THEN date <= (
        coalesce(status_changed_at, received_at) AT TIME ZONE make_interval(mins => utc_offset_minutes)
      )::date
    END)::integer AS denominator,
    array_agg(party_id) FILTER (WHERE status = 'done') AS visited_party_ids
  FROM visits
  WHERE user_id = member.id
    AND date BETWEEN period.first_date AND period.last_date
    AND deleted_at IS NULL`;

export const RETAILERS_BILLED_KPI_SQL = `
  SELECT
    count(*) FILTER (
      WHERE last_order_at >= period.first_date::timestamp AT TIME ZONE period.time_zone
    )::integer AS numerator,
    count(*)::integer AS denominator,
    array_agg(id) AS current_retailer_ids
  FROM retailers
  WHERE is_active
    AND route_id = ANY (ARRAY(SELECT id FROM routes WHERE user_id = member.id AND is_active))`;

export const PRODUCTIVE_CALLS_KPI_SQL = `
  SELECT coalesce(sum(productive_calls), 0) AS numerator, coalesce(sum(calls), 0) AS denominator
  FROM salesman_activities
  WHERE user_id = member.id AND month = period.month`;
