import { saveFormerAssignments } from '../../assignments/save-former-assignments.js';
import { Stockist } from '../../stockists/stockist.entity.js';
import { defineOptional, defineRequired } from '../columns/column.js';
import {
  coordinateColumns,
  defineCodeColumn,
  defineNameColumn,
  isActiveColumn,
  lastOrderAtColumn,
  supervisorEmailColumn,
} from '../columns/common-columns.js';
import { amountType } from '../columns/number-types.js';
import { shortTextType } from '../columns/text-types.js';
import type { ImportDefinition } from '../import-definition.js';
import { notifySupervisors } from '../persistence/supervisors.js';
import { upsertRecords } from '../persistence/upsert-records.js';
import { getCoordinates, validateCoordinates } from './coordinates.js';
import { MASTER_KEY, toMasterRecord } from './master-records.js';

const columns = {
  code: defineCodeColumn('stockist', 'ST-101'),
  name: defineNameColumn('stockist', 'Velan Stockists'),
  town: defineRequired(shortTextType, 'Adyar', ['town name', 'city', 'place']),
  supervisorEmail: supervisorEmailColumn,
  stockValue: defineOptional(amountType, '486000', [
    'closing stock value',
    'closing value',
    'stock amount',
    'inventory value',
  ]),
  lastOrderAt: lastOrderAtColumn,
  ...coordinateColumns,
  isActive: isActiveColumn,
};

export const stockistsDefinition: ImportDefinition<typeof columns> = {
  columns,
  keyColumns: ['code'],
  validateRows: validateCoordinates,

  async writeRows(rows, context) {
    const { ownerIds: userIds, reassignments } = await upsertRecords(
      context,
      { entity: Stockist, ...MASTER_KEY, owner: 'userId' },
      rows.map((row) =>
        toMasterRecord(row, {
          town: row.town,
          userId: row.supervisorEmail.id,
          stockValue: row.stockValue,
          lastOrderAt: row.lastOrderAt,
          ...getCoordinates(row),
        }),
      ),
    );
    await saveFormerAssignments(context.manager, 'stockist', reassignments);
    await notifySupervisors(context.manager, userIds, ['territory']);
  },
};
