import { Any, IsNull, LessThanOrEqual, Not, Or } from 'typeorm';
import { Distributor } from '../../distributors/distributor.entity.js';
import { defineOptional, defineRequired } from '../columns/column.js';
import { distributorCodeColumn } from '../columns/common-columns.js';
import { amountType, balanceType } from '../columns/number-types.js';
import type { ImportDefinition } from '../import-definition.js';
import { notifySupervisors } from '../persistence/supervisors.js';
import { upsertRecords } from '../persistence/upsert-records.js';

const columns = {
  distributorCode: distributorCodeColumn,
  outstanding: defineRequired(balanceType, '60000', [
    'outstanding amount',
    'outstanding balance',
    'total outstanding',
    'o/s',
    'closing balance',
    'balance',
    'pending amount',
    'amount due',
  ]),
  creditLimit: defineOptional(amountType, '50000', [
    'limit',
    'cr limit',
    'credit limit amount',
  ]),
};

export const creditDefinition: ImportDefinition<typeof columns> = {
  columns,
  keyColumns: ['distributorCode'],

  async writeRows(rows, context) {
    const { ownerIds: userIds } = await upsertRecords(
      context,
      { entity: Distributor, key: ['id'], owner: 'userId', asOf: 'creditAsOf' },
      rows.map((row) => ({
        id: row.distributorCode.id,
        outstanding: row.outstanding,
        creditLimit: row.creditLimit,
        creditAsOf: context.asOf,
      })),
    );
    await notifySupervisors(context.manager, userIds, ['credit']);
  },

  async clearAbsentRecords(listedIds, { manager, asOf, countRows }) {
    const isAbsent = {
      id: Not(Any(listedIds)),
      creditAsOf: Or(IsNull(), LessThanOrEqual(asOf)),
    };
    const distributors = await manager.findBy(Distributor, isAbsent);
    await manager.update(Distributor, isAbsent, {
      outstanding: 0,
      creditAsOf: asOf,
    });

    countRows(
      'cleared',
      distributors.filter(({ outstanding }) => outstanding !== 0).length,
    );
    await notifySupervisors(
      manager,
      distributors.map(({ userId }) => userId),
      ['credit'],
    );
  },
};
