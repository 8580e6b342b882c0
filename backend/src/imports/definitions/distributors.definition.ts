import {
  Distributor,
  DistributorType,
} from '../../distributors/distributor.entity.js';
import { createChoiceType } from '../columns/choice-types.js';
import { defineRequired } from '../columns/column.js';
import {
  defineCodeColumn,
  defineNameColumn,
  isActiveColumn,
  supervisorEmailColumn,
} from '../columns/common-columns.js';
import type { ImportDefinition } from '../import-definition.js';
import { notifySupervisors } from '../persistence/supervisors.js';
import { upsertRecords } from '../persistence/upsert-records.js';
import { MASTER_KEY, toMasterRecord } from './master-records.js';

const levelType = createChoiceType<DistributorType>([
  [DistributorType.Distributor, 'distributor', 'direct', 'direct distributor'],
  [DistributorType.SubDistributor, 'sub', 'sub distributor', 'sub-d', 'sub-db'],
]);

const columns = {
  code: defineCodeColumn('distributor', 'D-1042'),
  name: defineNameColumn('distributor', 'Kaveri Agencies'),
  type: defineRequired(levelType, 'DD', [
    'distributor type',
    'db type',
    'party type',
    'level',
    'DD/SD',
  ]),
  supervisorEmail: supervisorEmailColumn,
  isActive: isActiveColumn,
};

export const distributorsDefinition: ImportDefinition<typeof columns> = {
  columns,
  keyColumns: ['code'],

  async writeRows(rows, context) {
    const { ownerIds: userIds } = await upsertRecords(
      context,
      { entity: Distributor, ...MASTER_KEY, owner: 'userId' },
      rows.map((row) =>
        toMasterRecord(row, { type: row.type, userId: row.supervisorEmail.id }),
      ),
    );
    await context.assignments.reassignOpenMonths(context.manager);
    await notifySupervisors(context.manager, userIds, [
      'territory',
      'targets',
      'credit',
      'salesmen',
    ]);
  },
};
