/** One member's newest matching rows of `tableName`, read in index order so that the cost is independent of their history. */
function buildNewestRowsSql(
  tableName: string,
  typeExpression: string,
  columns: string,
): string {
  return `
    SELECT
      id, user_id AS "userId", revision, received_at AS "receivedAt", deleted_at AS "deletedAt",
      date, utc_offset_minutes AS "utcOffsetMinutes",
      lat, lng, accuracy_meters AS "accuracyMeters", is_mocked AS "isMocked",
      ${columns}
    FROM ${tableName}
    WHERE user_id = member.id
      AND deleted_at IS NULL
      AND ($3::text IS NULL OR ${typeExpression} = $3)
      AND ($4::date IS NULL OR date >= $4)
      AND ($5::date IS NULL OR date <= $5)
      AND ($6::timestamptz IS NULL OR (received_at, id) < ($6, $7::uuid))
    ORDER BY received_at DESC, id DESC
    LIMIT $8`;
}

// UNION matches the two lists by position and takes the names from the first.
const INSIGHT_COLUMNS = `
  'insight' AS kind,
  type, retailer_id AS "retailerId", retailer_name AS "retailerName", text,
  stock_level AS "stockLevel", photo_ids AS "photoIds", created_at AS "createdAt",
  NULL::text AS status, NULL::timestamptz AS "markedAt", NULL::boolean AS "locationMissing"`;

const ATTENDANCE_COLUMNS = `
  'attendance',
  NULL, NULL, NULL, NULL,
  NULL, NULL, NULL,
  status, marked_at, location_missing`;

/** Parameters: $1 manager id; nullable $2 user id, $3 type, $4 from, $5 to, $6 cursor time, $7 cursor id; $8 row count. */
export const TEAM_FEED_SQL = `
  SELECT member.name AS "userName", record.*
  FROM users AS member
  CROSS JOIN LATERAL (
    (${buildNewestRowsSql('insights', 'type', INSIGHT_COLUMNS)})
    UNION ALL
    (${buildNewestRowsSql('attendance', `'attendance'`, ATTENDANCE_COLUMNS)})
  ) AS record
  WHERE member.manager_id = $1 AND ($2::uuid IS NULL OR member.id = $2)
  ORDER BY record."receivedAt" DESC, record.id DESC
  LIMIT $8`;
