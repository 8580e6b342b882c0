import { Any, type EntityManager, IsNull, Not } from 'typeorm';
import { endUserSessions } from '../../auth/credentials.js';
import { Distributor } from '../../distributors/distributor.entity.js';
import { publishEvent } from '../../events/publish-event.js';
import { Route } from '../../routes/route.entity.js';
import { Stockist } from '../../stockists/stockist.entity.js';
import { User, UserRole } from '../../users/user.entity.js';
import { createChoiceType } from '../columns/choice-types.js';
import { defineNullable, defineRequired, type Row } from '../columns/column.js';
import { isActiveColumn } from '../columns/common-columns.js';
import { dateType } from '../columns/date-types.js';
import { emailType, shortTextType } from '../columns/text-types.js';
import type { ImportContext, ImportDefinition } from '../import-definition.js';
import type { UpsertTarget } from '../persistence/build-upsert-sql.js';
import {
  type UpsertRecord,
  upsertRecords,
} from '../persistence/upsert-records.js';

const USER_TARGET: UpsertTarget<User> = {
  entity: User,
  key: ['email'],
  owner: 'managerId',
};

const roleType = createChoiceType<UserRole>([
  [UserRole.Supervisor, 'sales supervisor', 'field supervisor'],
  [UserRole.Manager, 'sales manager', 'area sales manager', 'asm'],
]);

const columns = {
  email: defineRequired(emailType, 'meera@example.com', [
    'email id',
    'email address',
    'mail id',
    'user email',
    'official email',
  ]),
  name: defineRequired(shortTextType, 'Meera Krishnan', [
    'full name',
    'employee name',
    'emp name',
    'user name',
  ]),
  role: defineRequired(roleType, 'supervisor', ['user role', 'designation']),
  region: defineRequired(shortTextType, 'Chennai South', [
    'region name',
    'zone',
  ]),
  managerEmail: defineNullable(emailType, '', [
    'manager email id',
    'manager mail id',
    'reporting manager email',
    'reports to',
  ]),
  joinDate: defineNullable(dateType, '2026-06-01', [
    'joining date',
    'date of joining',
    'doj',
  ]),
  isActive: isActiveColumn,
};

type UserRow = Row<typeof columns>;

async function findUsersByEmail(
  manager: EntityManager,
): Promise<Map<string, User>> {
  const users = await manager.find(User);
  return new Map(users.map((user) => [user.email, user]));
}

async function hasTerritory(
  manager: EntityManager,
  userId: string,
): Promise<boolean> {
  const where = { userId, isActive: true };
  return (
    (await manager.existsBy(Distributor, where)) ||
    (await manager.existsBy(Route, where)) ||
    (await manager.existsBy(Stockist, where))
  );
}

async function validateUsers(
  rows: UserRow[],
  { manager, rejectRow }: ImportContext,
): Promise<void> {
  const storedUsers = await findUsersByEmail(manager);
  const rowsByEmail = new Map(rows.map((row) => [row.email, row]));
  const isManager = (email: string): boolean =>
    (rowsByEmail.get(email) ?? storedUsers.get(email))?.role ===
    UserRole.Manager;
  const keepsReports = (managerId: string): boolean =>
    [...storedUsers.values()].some(
      (user) =>
        user.managerId === managerId &&
        rowsByEmail.get(user.email)?.managerEmail === undefined,
    );

  for (const row of rows) {
    if (row.managerEmail === row.email) {
      rejectRow(row, 'managerEmail', "is the user's own email");
    } else if (row.managerEmail && !isManager(row.managerEmail)) {
      rejectRow(
        row,
        'managerEmail',
        'is not the email of a known manager, or of one in a valid row',
      );
    }

    const storedUser = storedUsers.get(row.email);
    if (!storedUser || storedUser.role === row.role) {
      continue;
    }
    if (
      keepsReports(storedUser.id) ||
      (await hasTerritory(manager, storedUser.id))
    ) {
      rejectRow(
        row,
        'role',
        "cannot change until the user's team, distributors, routes and stockists are reassigned",
      );
    }
  }
}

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

export const usersDefinition: ImportDefinition<typeof columns> = {
  columns,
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
