import { Distributor } from '../../distributors/distributor.entity.js';
import { Salesman } from '../../salesmen/salesman.entity.js';
import {
  defineCodeColumn,
  defineNameColumn,
  distributorCodeColumn,
  isActiveColumn,
} from '../columns/common-columns.js';
import type { ImportDefinition } from '../import-definition.js';
import { notifyAssignees } from '../persistence/supervisors.js';
import { upsertRecords } from '../persistence/upsert-records.js';
import { MASTER_KEY, toMasterRecord } from './master-records.js';

const columns = {
  code: defineCodeColumn('salesman', 'SM-101'),
  name: defineNameColumn('salesman', 'Karthik Raja'),
  distributorCode: distributorCodeColumn,
  isActive: isActiveColumn,
};

export const salesmenDefinition: ImportDefinition<typeof columns> = {
  columns,
  keyColumns: ['code'],

  async writeRows(rows, context) {
    const { ownerIds: distributorIds } = await upsertRecords(
      context,
      { entity: Salesman, ...MASTER_KEY, owner: 'distributorId' },
      rows.map((row) =>
        toMasterRecord(row, { distributorId: row.distributorCode.id }),
      ),
    );
    await context.assignments.reassignOpenMonths(context.manager);
    await notifyAssignees(context.manager, Distributor, distributorIds, [
      'territory',
      'salesmen',
    ]);
  },
};
