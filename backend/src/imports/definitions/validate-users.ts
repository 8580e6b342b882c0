import type { EntityManager } from 'typeorm';
import { Distributor } from '../../distributors/distributor.entity.js';
import { Route } from '../../routes/route.entity.js';
import { Stockist } from '../../stockists/stockist.entity.js';
import { UserRole } from '../../users/user.entity.js';
import type { ImportContext } from '../import-definition.js';
import { findUsersByEmail } from '../persistence/find-users-by-email.js';
import type { UserRow } from './user-columns.js';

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

export async function validateUsers(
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
