import { saveFormerAssignments } from '../../assignments/save-former-assignments.js';
import { Route } from '../../routes/route.entity.js';
import { defineNullable } from '../columns/column.js';
import {
  defineCodeColumn,
  defineNameColumn,
  isActiveColumn,
  listCodeAliases,
  supervisorEmailColumn,
} from '../columns/common-columns.js';
import { createReferenceType } from '../columns/text-types.js';
import type { ImportDefinition } from '../import-definition.js';
import { notifySupervisors } from '../persistence/supervisors.js';
import { upsertRecords } from '../persistence/upsert-records.js';
import { MASTER_KEY, toMasterRecord } from './master-records.js';

const columns = {
  code: defineCodeColumn('route', 'RT-101'),
  name: defineNameColumn('route', 'Adyar Market'),
  supervisorEmail: supervisorEmailColumn,
  distributorCode: defineNullable(
    createReferenceType('distributor'),
    'D-1042',
    listCodeAliases('distributor'),
  ),
  salesmanCode: defineNullable(
    createReferenceType('salesman'),
    'SM-101',
    listCodeAliases('salesman'),
  ),
  isActive: isActiveColumn,
};

export const routesDefinition: ImportDefinition<typeof columns> = {
  columns,
  keyColumns: ['code'],

  async writeRows(rows, context) {
    await context.assignments.snapshotFinishedMonths(context.manager);
    const { ownerIds: userIds, reassignments } = await upsertRecords(
      context,
      { entity: Route, ...MASTER_KEY, owner: 'userId' },
      rows.map((row) =>
        toMasterRecord(row, {
          userId: row.supervisorEmail.id,
          // `&&` keeps null, which clears, apart from undefined, which keeps.
          distributorId: row.distributorCode && row.distributorCode.id,
          salesmanId: row.salesmanCode && row.salesmanCode.id,
        }),
      ),
    );
    await saveFormerAssignments(context.manager, 'route', reassignments);
    await notifySupervisors(context.manager, userIds, ['territory']);
  },
};
