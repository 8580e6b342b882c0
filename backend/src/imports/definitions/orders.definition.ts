import { Any, LessThanOrEqual, Not } from 'typeorm';
import { Distributor } from '../../distributors/distributor.entity.js';
import {
  OPEN_ORDER_STATUSES,
  Order,
  OrderStatus,
} from '../../distributors/order.entity.js';
import { normalizeCode } from '../../masters/normalize-code.js';
import { createChoiceType } from '../columns/choice-types.js';
import { defineRequired } from '../columns/column.js';
import { distributorCodeColumn } from '../columns/common-columns.js';
import { dateType } from '../columns/date-types.js';
import { signedAmountType } from '../columns/number-types.js';
import { codeType } from '../columns/text-types.js';
import type { ImportDefinition } from '../import-definition.js';
import { notifyAssignees } from '../persistence/supervisors.js';
import { upsertRecords } from '../persistence/upsert-records.js';

const statusType = createChoiceType<OrderStatus>([
  [OrderStatus.Open, 'new', 'pending', 'booked', 'confirmed'],
  [OrderStatus.Dispatched, 'despatched', 'shipped', 'in transit'],
  [OrderStatus.Delivered, 'completed', 'fulfilled'],
  [OrderStatus.Cancelled, 'canceled', 'rejected'],
]);

const columns = {
  number: defineRequired(codeType, 'SO-20931', [
    'order number',
    'order no',
    'order id',
    'order #',
    'so number',
    'so no',
    'voucher no',
    'vch no',
  ]),
  distributorCode: distributorCodeColumn,
  value: defineRequired(signedAmountType, '82000', [
    'order value',
    'order amount',
    'amount',
    'net value',
    'net amount',
  ]),
  status: defineRequired(statusType, 'open', ['order status']),
  date: defineRequired(dateType, '2027-01-05', [
    'order date',
    'so date',
    'voucher date',
  ]),
};

export const ordersDefinition: ImportDefinition<typeof columns> = {
  columns,
  keyColumns: ['number'],

  async writeRows(rows, context) {
    const { ownerIds: distributorIds } = await upsertRecords(
      context,
      {
        entity: Order,
        key: ['numberKey'],
        insertOnly: ['number'],
        owner: 'distributorId',
        asOf: 'asOf',
      },
      rows.map((row) => ({
        number: row.number,
        numberKey: normalizeCode(row.number),
        distributorId: row.distributorCode.id,
        value: row.value,
        status: row.status,
        date: row.date,
        asOf: context.asOf,
      })),
    );
    await notifyAssignees(context.manager, Distributor, distributorIds, [
      'credit',
    ]);
  },

  async clearAbsentRecords(listedKeys, { manager, asOf, countRows }) {
    const isAbsent = {
      numberKey: Not(Any(listedKeys)),
      status: Any(OPEN_ORDER_STATUSES),
      asOf: LessThanOrEqual(asOf),
    };
    const orders = await manager.find(Order, {
      select: { id: true, distributorId: true },
      where: isAbsent,
    });
    await manager.update(Order, isAbsent, {
      status: OrderStatus.Delivered,
      asOf,
    });

    countRows('cleared', orders.length);
    await notifyAssignees(
      manager,
      Distributor,
      orders.map(({ distributorId }) => distributorId),
      ['credit'],
    );
  },
};
