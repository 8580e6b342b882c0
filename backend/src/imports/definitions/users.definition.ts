import { Any, type EntityManager, IsNull, Not } from 'typeorm';
import { endUserSessions } from '../../auth/credentials.js';
import { publishEvent } from '../../events/publish-event.js';
import { User, UserRole } from '../../users/user.entity.js';
import type { ImportDefinition } from '../import-definition.js';
import type { UpsertTarget } from '../persistence/build-upsert-sql.js';
import { findUsersByEmail } from '../persistence/find-users-by-email.js';
import {
  type UpsertRecord,
  upsertRecords,
} from '../persistence/upsert-records.js';
import { userColumns, type UserRow } from './user-columns.js';
import { validateUsers } from './validate-users.js';

const USER_TARGET: UpsertTarget<User> = {
  entity: User,
  key: ['email'],
  owner: 'managerId',
};

/** Returns the ids of the users whose role the rows change. Their phones still show the old role. */
function findRoleChanges(
  rows: UserRow[],
  storedUsers: Map<string, User>,
): string[] {
  return rows.flatMap(({ email, role }) => {
    const user = storedUsers.get(email);
    return user && user.role !== role ? [user.id] : [];
  });
}

async function applyDeactivations(manager: EntityManager): Promise<void> {
  const users = await manager.findBy(User, {
    isActive: false,
    deactivatedAt: IsNull(),
  });
  const userIds = users.map(({ id }) => id);
  await manager.update(
    User,
    { id: Any(userIds) },
    { deactivatedAt: new Date() },
  );
  await endUserSessions(manager, userIds);
  await manager.update(
    User,
    { isActive: true, deactivatedAt: Not(IsNull()) },
    { deactivatedAt: null },
  );
}

/** Region totals group by name, so "CHENNAI SOUTH" must become the first spelling. */
function unifyRegions(rows: UserRow[], storedUsers: Iterable<User>): UserRow[] {
  const spellings = new Map(
    [...storedUsers, ...rows]
      .toReversed()
      .map(({ region }) => [region.toLowerCase(), region]),
  );
  return rows.map((row) => ({
    ...row,
    region: spellings.get(row.region.toLowerCase()) ?? row.region,
  }));
}

async function toUserRecords(
  manager: EntityManager,
  rows: UserRow[],
): Promise<UpsertRecord<User>[]> {
  const storedUsers = await findUsersByEmail(manager);
  return rows.map(
    ({ email, name, role, region, managerEmail, joinDate, isActive }) => ({
      email,
      name,
      role,
      region,
      managerId: managerEmail && storedUsers.get(managerEmail)?.id,
      joinDate,
      isActive,
    }),
  );
}

export const usersDefinition: ImportDefinition<typeof userColumns> = {
  columns: userColumns,
  keyColumns: ['email'],
  validateRows: validateUsers,

  async writeRows(fileRows, context) {
    const { manager } = context;
    const storedUsers = await findUsersByEmail(manager);
    const rows = unifyRegions(fileRows, storedUsers.values());
    const isManagerRow = ({ role }: UserRow): boolean =>
      role === UserRole.Manager;
    const managerRows = rows.filter(isManagerRow);
    const supervisorRows = rows.filter((row) => !isManagerRow(row));

    await upsertRecords(
      context,
      USER_TARGET,
      await toUserRecords(manager, managerRows),
    );
    // Now that all managers have ids, an uncounted pass links those who report to a new one.
    await upsertRecords(
      { manager, countRows: () => {} },
      USER_TARGET,
      await toUserRecords(manager, managerRows),
    );
    const { ownerIds: managerIds } = await upsertRecords(
      context,
      USER_TARGET,
      await toUserRecords(manager, supervisorRows),
    );

    await applyDeactivations(manager);
    await endUserSessions(manager, findRoleChanges(rows, storedUsers));
    await publishEvent(manager, managerIds, { type: 'team' });
  },
};
