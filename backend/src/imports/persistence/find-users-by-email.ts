import type { EntityManager } from 'typeorm';
import { User } from '../../users/user.entity.js';

export async function findUsersByEmail(
  manager: EntityManager,
): Promise<Map<string, User>> {
  const users = await manager.find(User);
  return new Map(users.map((user) => [user.email, user]));
}
