import { Distributor } from '../../distributors/distributor.entity.js';
import { normalizeCode } from '../../masters/normalize-code.js';
import { Target } from '../../targets/target.entity.js';
import { defineRequired, type Row } from '../columns/column.js';
import {
  distributorCodeColumn,
  monthColumn,
} from '../columns/common-columns.js';
import { amountType, signedAmountType } from '../columns/number-types.js';
import { categoryType } from '../columns/text-types.js';
import type { ImportContext, ImportDefinition } from '../import-definition.js';
import { findCategorySpellings } from '../persistence/find-category-spellings.js';
import {
  findSupervisorIds,
  notifySupervisors,
} from '../persistence/supervisors.js';
import {
  type UpsertRecord,
  upsertRecords,
} from '../persistence/upsert-records.js';

const keyColumns = {
  distributorCode: distributorCodeColumn,
  month: monthColumn,
  category: defineRequired(categoryType, 'Hair oil', [
    'brand category',
    'product category',
    'category name',
    'product group',
    'brand',
  ]),
};

/** Targets and achievements fill different columns of one record, in either order. */
async function writeTargetRecords<R extends Row<typeof keyColumns>>(
  rows: R[],
  context: ImportContext,
  getValues: (row: R) => UpsertRecord<Target>,
  asOf?: 'achievedAsOf',
): Promise<void> {
  const { manager } = context;
  const supervisorIds = await findSupervisorIds(
    manager,
    Distributor,
    rows.map((row) => row.distributorCode.id),
  );
  const getFinishedMonthOwner =
    await context.assignments.loadFinishedMonthOwners(
      manager,
      [...supervisorIds.keys()],
      rows.map((row) => row.month),
    );
  const spellings = await findCategorySpellings(
    manager,
    rows.map((row) => row.category),
    [...supervisorIds.keys()],
  );

  const { ownerIds: userIds } = await upsertRecords(
    context,
    {
      entity: Target,
      key: ['distributorId', 'month', 'categoryKey'],
      insertOnly: ['category', 'userId'],
      owner: 'userId',
      changedAt: 'updatedAt',
      asOf,
    },
    rows.map((row) => {
      const categoryKey = normalizeCode(row.category);
      return {
        distributorId: row.distributorCode.id,
        month: row.month,
        categoryKey,
        category: spellings.get(categoryKey),
        userId:
          getFinishedMonthOwner(row.distributorCode.id, row.month) ??
          supervisorIds.get(row.distributorCode.id),
        ...getValues(row),
      };
    }),
  );
  await notifySupervisors(manager, userIds, ['targets']);
}

const targetColumns = {
  ...keyColumns,
  targetValue: defineRequired(amountType, '700000', [
    'target',
    'target amount',
    'sales target',
    'monthly target',
    'tgt',
  ]),
};

export const targetsDefinition: ImportDefinition<typeof targetColumns> = {
  columns: targetColumns,
  keyColumns: Object.keys(keyColumns),
  writeRows: (rows, context) =>
    writeTargetRecords(rows, context, ({ targetValue }) => ({ targetValue })),
};

const achievementColumns = {
  ...keyColumns,
  achievedValue: defineRequired(signedAmountType, '245000', [
    'achieved',
    'achieved amount',
    'achievement',
    'achievement value',
    'ach',
    'actual',
    'actuals',
    'actual sales',
    'sales',
    'sales value',
    'net sales',
    'secondary sales',
    'mtd',
    'mtd sales',
    'mtd achievement',
  ]),
};

export const achievementsDefinition: ImportDefinition<
  typeof achievementColumns
> = {
  columns: achievementColumns,
  keyColumns: Object.keys(keyColumns),
  writeRows: (rows, context) =>
    writeTargetRecords(
      rows,
      context,
      ({ achievedValue }) => ({ achievedValue, achievedAsOf: context.asOf }),
      'achievedAsOf',
    ),
};
