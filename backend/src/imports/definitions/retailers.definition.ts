import { saveFormerAssignments } from '../../assignments/save-former-assignments.js';
import { Retailer } from '../../retailers/retailer.entity.js';
import { Route } from '../../routes/route.entity.js';
import { retailerClassType } from '../columns/choice-types.js';
import {
  defineNullable,
  defineOptional,
  defineRequired,
} from '../columns/column.js';
import {
  coordinateColumns,
  defineCodeColumn,
  defineNameColumn,
  isActiveColumn,
  lastOrderAtColumn,
  listCodeAliases,
} from '../columns/common-columns.js';
import {
  createReferenceType,
  longTextType,
  shortTextType,
} from '../columns/text-types.js';
import type { ImportDefinition } from '../import-definition.js';
import { notifyAssignees } from '../persistence/supervisors.js';
import { upsertRecords } from '../persistence/upsert-records.js';
import { getCoordinates, validateCoordinates } from './coordinates.js';
import { MASTER_KEY, toMasterRecord } from './master-records.js';

const columns = {
  code: defineCodeColumn('retailer', 'R-10001'),
  name: defineNameColumn('retailer', 'Lakshmi Provisions'),
  routeCode: defineRequired(
    createReferenceType('route'),
    'RT-101',
    listCodeAliases('route'),
  ),
  address: defineNullable(longTextType, '22 Lattice Bridge Road, Adyar', [
    'outlet address',
    'retailer address',
    'shop address',
    'full address',
  ]),
  channel: defineNullable(shortTextType, 'Kirana', [
    'outlet channel',
    'outlets channel',
    'channel name',
    'channel type',
    'outlet type',
    'shop type',
  ]),
  class: defineOptional(retailerClassType, 'A', [
    'outlet class',
    'retailer class',
    'classification',
    'grade',
    'segment',
    'segmentation',
  ]),
  ...coordinateColumns,
  contactRole: defineNullable(shortTextType, 'Owner', [
    'contact designation',
    'designation',
    'owner role',
  ]),
  lastOrderAt: lastOrderAtColumn,
  isActive: isActiveColumn,
};

export const retailersDefinition: ImportDefinition<typeof columns> = {
  columns,
  keyColumns: ['code'],
  validateRows: validateCoordinates,

  async writeRows(rows, context) {
    await context.assignments.snapshotFinishedMonths(context.manager);
    const { ownerIds: routeIds, reassignments } = await upsertRecords(
      context,
      { entity: Retailer, ...MASTER_KEY, owner: 'routeId' },
      rows.map((row) =>
        toMasterRecord(row, {
          routeId: row.routeCode.id,
          address: row.address,
          channel: row.channel,
          class: row.class,
          contactRole: row.contactRole,
          lastOrderAt: row.lastOrderAt,
          ...getCoordinates(row),
        }),
      ),
    );
    await saveFormerAssignments(context.manager, 'retailer', reassignments);
    await notifyAssignees(context.manager, Route, routeIds, ['territory']);
  },
};
