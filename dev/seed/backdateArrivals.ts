import { queryDatabase } from '../server/databases';
import { OFFLINE_COLLEAGUE_EMAIL } from './company/people';
import type { SeedCalendar } from './seedCalendar';

/** The server stamps arrival times itself, so the API cannot create a record that arrived weeks ago. */
export async function backdateArrivals(
  databaseUrl: string,
  calendar: SeedCalendar,
): Promise<void> {
  await queryDatabase(
    databaseUrl,
    `UPDATE attendance SET received_at = marked_at;
     UPDATE insights SET received_at = created_at;
     UPDATE stores SET received_at = created_at, handed_over_at = created_at;
     UPDATE visits SET received_at = coalesce(status_changed_at, least(date, now()) - interval '3 days');
     UPDATE users SET last_seen_at = greatest(
       (SELECT max(received_at) FROM visits WHERE user_id = users.id),
       (SELECT max(received_at) FROM insights WHERE user_id = users.id)
     );
     DELETE FROM sessions`,
  );

  // One phone was last online yesterday evening, when it uploaded a Present of an earlier day.
  await queryDatabase(
    databaseUrl,
    `WITH offline_user AS (UPDATE users SET last_seen_at = $2 WHERE email = $1 RETURNING id)
     UPDATE attendance SET received_at = $2
     WHERE id = (
       SELECT attendance.id FROM attendance JOIN offline_user ON offline_user.id = user_id
       WHERE status = 'present' AND date <= $3
       ORDER BY date DESC LIMIT 1
     )`,
    [
      OFFLINE_COLLEAGUE_EMAIL,
      calendar.getTime(-1, 19 * 60),
      calendar.getDate(-3),
    ],
  );
}
