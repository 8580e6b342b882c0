import type { EntityManager } from 'typeorm';
import type { EventDto } from './dto/event.dto.js';

export const NOTIFICATION_CHANNEL = 'beatbook_events';

// A NOTIFY payload must be under 8,000 bytes, and an id takes 39.
const MAX_USER_IDS_PER_NOTIFICATION = 190;

type NotificationContent =
  { kind: 'event'; event: EventDto } | { kind: 'revocation' };

export type Notification = NotificationContent & { userIds: string[] };

async function sendNotifications(
  manager: EntityManager,
  recipientIds: Iterable<string | null>,
  content: NotificationContent,
): Promise<void> {
  const remainingIds = [...new Set(recipientIds)].filter((id) => id !== null);
  while (remainingIds.length > 0) {
    const notification: Notification = {
      ...content,
      userIds: remainingIds.splice(0, MAX_USER_IDS_PER_NOTIFICATION),
    };
    await manager.query('SELECT pg_notify($1, $2)', [
      NOTIFICATION_CHANNEL,
      JSON.stringify(notification),
    ]);
  }
}

/**
 * Sends `event` to the open streams of `userIds` on every instance, when the
 * transaction of `manager` commits. Null ids (no manager) are ignored.
 */
export function publishEvent(
  manager: EntityManager,
  userIds: Iterable<string | null>,
  event: EventDto,
): Promise<void> {
  return sendNotifications(manager, userIds, { kind: 'event', event });
}

/** Makes every instance close the streams of `userIds` whose session no longer exists. */
export function publishRevocation(
  manager: EntityManager,
  userIds: Iterable<string>,
): Promise<void> {
  return sendNotifications(manager, userIds, { kind: 'revocation' });
}
