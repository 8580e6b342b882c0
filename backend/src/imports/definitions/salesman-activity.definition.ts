import { Any, type EntityManager } from 'typeorm';
import { Distributor } from '../../distributors/distributor.entity.js';
import { SalesmanActivity } from '../../salesmen/salesman-activity.entity.js';
import { Salesman } from '../../salesmen/salesman.entity.js';
import { defineNullable, defineRequired } from '../columns/column.js';
import { listCodeAliases, monthColumn } from '../columns/common-columns.js';
import { timestampType } from '../columns/date-types.js';
import { countType, signedAmountType } from '../columns/number-types.js';
import { createReferenceType } from '../columns/text-types.js';
import type { ImportDefinition } from '../import-definition.js';
import {
  findSupervisorIds,
  notifySupervisors,
} from '../persistence/supervisors.js';
import { upsertRecords } from '../persistence/upsert-records.js';

const columns = {
  salesmanCode: defineRequired(
    createReferenceType('salesman'),
    'SM-101',
    listCodeAliases('salesman'),
  ),
  month: monthColumn,
  calls: defineRequired(countType, '180', ['calls made', 'total calls', 'tc']),
  productiveCalls: defineRequired(countType, '124', [
    'effective calls',
    'productive',
    'pc',
  ]),
  orderValue: defineRequired(signedAmountType, '215000', [
    'order amount',
    'total order value',
    'sales value',
    'net value',
  ]),
  lastActiveAt: defineNullable(timestampType, '2027-01-05 17:30', [
    'last active',
    'last active time',
    'last active date',
    'last activity',
    'last seen',
    'last sync',
  ]),
};

async function findSupervisorIdsBySalesman(
  manager: EntityManager,
  salesmanIds: string[],
): Promise<Map<string, string | undefined>> {
  const salesmen = await manager.findBy(Salesman, {
    id: Any([...new Set(salesmanIds)]),
  });
  const supervisorIds = await findSupervisorIds(
    manager,
    Distributor,
    salesmen.map(({ distributorId }) => distributorId),
  );
  return new Map(
    salesmen.map(({ id, distributorId }) => [
      id,
      supervisorIds.get(distributorId),
    ]),
  );
}

export const salesmanActivityDefinition: ImportDefinition<typeof columns> = {
  columns,
  keyColumns: ['salesmanCode', 'month'],

  validateRows(rows, context) {
    for (const row of rows) {
      if (row.productiveCalls > row.calls) {
        context.rejectRow(
          row,
          'productiveCalls',
          `exceeds the row's ${row.calls} calls`,
        );
      }
    }
  },

  async writeRows(rows, context) {
    const supervisorIds = await findSupervisorIdsBySalesman(
      context.manager,
      rows.map((row) => row.salesmanCode.id),
    );
    const { ownerIds: userIds } = await upsertRecords(
      context,
      {
        entity: SalesmanActivity,
        key: ['salesmanId', 'month'],
        insertOnly: ['userId'],
        owner: 'userId',
        asOf: 'asOf',
      },
      rows.map((row) => ({
        salesmanId: row.salesmanCode.id,
        month: row.month,
        userId: supervisorIds.get(row.salesmanCode.id),
        calls: row.calls,
        productiveCalls: row.productiveCalls,
        orderValue: row.orderValue,
        lastActiveAt: row.lastActiveAt,
        asOf: context.asOf,
      })),
    );
    await notifySupervisors(context.manager, userIds, ['salesmen']);
  },
};
