import type { EntityManager } from 'typeorm';
import type { AuthenticatedUser } from '../auth/authenticated-user.js';
import { publishEvent } from '../events/publish-event.js';

/** Makes the open screens of the author's manager refetch once the transaction commits. */
export function notifyManager(
  manager: EntityManager,
  author: AuthenticatedUser,
): Promise<void> {
  return publishEvent(manager, [author.managerId], { type: 'team' });
}
