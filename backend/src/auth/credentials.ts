/** Admin operations on credentials. They take an EntityManager, so they join the caller's transaction. */
import { Any, type EntityManager } from 'typeorm';
import { ValidationException } from '../common/errors/api.exception.js';
import { publishRevocation } from '../events/publish-event.js';
import { User } from '../users/user.entity.js';
import {
  hashPassword,
  isAcceptablePassword,
  PASSWORD_REQUIREMENT,
} from './password.js';
import { Session } from './session.entity.js';

/** Revokes every token of the users and closes their event streams. */
export async function endUserSessions(
  manager: EntityManager,
  userIds: string[],
): Promise<void> {
  await manager.delete(Session, { userId: Any(userIds) });
  await publishRevocation(manager, userIds);
}

/** Also ends the user's sessions. A temporary password must be changed at the next sign-in. */
export async function setUserPassword(
  manager: EntityManager,
  userId: string,
  password: string,
  { isTemporary }: { isTemporary: boolean },
): Promise<void> {
  if (!isAcceptablePassword(password)) {
    throw new ValidationException([
      { field: 'password', message: `password ${PASSWORD_REQUIREMENT}` },
    ]);
  }
  const passwordHash = await hashPassword(password);
  await manager.transaction(async (transaction) => {
    await transaction.update(User, userId, {
      passwordHash,
      mustChangePassword: isTemporary,
    });
    await endUserSessions(transaction, [userId]);
  });
}
