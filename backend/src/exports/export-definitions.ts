import type { EntityManager, ObjectLiteral, SelectQueryBuilder } from 'typeorm';
import { Attendance } from '../attendance/attendance.entity.js';
import { Distributor } from '../distributors/distributor.entity.js';
import { Insight } from '../insights/insight.entity.js';
import type { SyncedRecord } from '../records/synced-record.entity.js';
import { Retailer } from '../retailers/retailer.entity.js';
import { Route } from '../routes/route.entity.js';
import type { SpreadsheetColumn } from '../spreadsheets/write-spreadsheet.js';
import { Stockist } from '../stockists/stockist.entity.js';
import { Store } from '../stores/store.entity.js';
import { Target } from '../targets/target.entity.js';
import { Visit } from '../visits/visit.entity.js';

export const EXPORT_TYPES = [
  'attendance',
  'visits',
  'insights',
  'stores',
  'targets',
] as const;

export type ExportType = (typeof EXPORT_TYPES)[number];

export interface ExportColumn extends Pick<SpreadsheetColumn, 'type'> {
  sql: string;
}

/** SQL here may use the aliases `record` and `supervisor`, and the parameter `timeZone`. */
export interface ExportDefinition {
  createQuery: (manager: EntityManager) => SelectQueryBuilder<ObjectLiteral>;
  /** The date, or for `isMonthly` the month, that --from and --to select by. */
  periodSql: string;
  isMonthly?: boolean;
  /** The order of one supervisor's rows within a date. */
  orderBy: string[];
  /** By header. A string is an SQL expression. */
  columns: Record<string, string | ExportColumn>;
}

function selectDate(sql: string): ExportColumn {
  return { sql, type: 'date' };
}

function selectLocalTime(sql: string): ExportColumn {
  return {
    sql: `to_char(${sql} AT TIME ZONE :timeZone, 'YYYY-MM-DD HH24:MI:SS')`,
    type: 'dateTime',
  };
}

function selectFlag(sql: string): string {
  return `CASE WHEN ${sql} THEN 'yes' ELSE 'no' END`;
}

function queryRecords(
  manager: EntityManager,
  entity: new () => SyncedRecord,
): SelectQueryBuilder<SyncedRecord> {
  return manager
    .createQueryBuilder(entity, 'record')
    .where('record.deletedAt IS NULL');
}

const SUPERVISOR_COLUMNS = {
  supervisorName: 'supervisor.name',
  supervisorEmail: 'supervisor.email',
  region: 'supervisor.region',
};

const CAPTURE_COLUMNS = {
  lat: 'record.lat',
  lng: 'record.lng',
  accuracyMeters: 'record.accuracyMeters',
  mockLocation: selectFlag('record.isMocked'),
  receivedAt: selectLocalTime('record.receivedAt'),
};

export const EXPORT_DEFINITIONS: Record<ExportType, ExportDefinition> = {
  attendance: {
    createQuery: (manager) => queryRecords(manager, Attendance),
    periodSql: 'record.date',
    orderBy: [],
    columns: {
      date: selectDate('record.date'),
      ...SUPERVISOR_COLUMNS,
      status: 'record.status',
      markedAt: selectLocalTime('record.markedAt'),
      locationMissing: selectFlag('record.locationMissing'),
      ...CAPTURE_COLUMNS,
    },
  },

  visits: {
    createQuery: (manager) =>
      queryRecords(manager, Visit)
        .leftJoin(Retailer, 'retailer', 'retailer.id = record.partyId')
        .leftJoin(Stockist, 'stockist', 'stockist.id = record.partyId'),
    periodSql: 'record.date',
    orderBy: ['record.slot', 'record.id'],
    columns: {
      date: selectDate('record.date'),
      ...SUPERVISOR_COLUMNS,
      slot: 'record.slot',
      partyType: 'record.partyType',
      partyCode: 'coalesce(retailer.code, stockist.code)',
      partyName: 'record.partyName',
      status: 'record.status',
      reason: 'record.reason',
      statusChangedAt: selectLocalTime('record.statusChangedAt'),
      rescheduledToDate: selectDate('record.rescheduledToDate'),
      unplanned: selectFlag('record.isUnplanned'),
      recurrence: 'record.recurrence',
      ...CAPTURE_COLUMNS,
    },
  },

  insights: {
    createQuery: (manager) =>
      queryRecords(manager, Insight).leftJoin(
        Retailer,
        'retailer',
        'retailer.id = record.retailerId',
      ),
    periodSql: 'record.date',
    orderBy: ['record.createdAt', 'record.id'],
    columns: {
      createdAt: selectLocalTime('record.createdAt'),
      ...SUPERVISOR_COLUMNS,
      type: 'record.type',
      retailerCode: 'retailer.code',
      retailerName: 'record.retailerName',
      stockLevel: 'record.stockLevel',
      text: 'record.text',
      photoCount: 'cardinality(record.photoIds)',
      ...CAPTURE_COLUMNS,
    },
  },

  // With dmsCode or rejectReason filled in, this file is a store-results import.
  stores: {
    createQuery: (manager) =>
      queryRecords(manager, Store)
        .innerJoin(Route, 'route', 'route.id = record.routeId')
        .leftJoin(
          Distributor,
          'distributor',
          'distributor.id = route.distributorId',
        ),
    periodSql: 'date(record.createdAt AT TIME ZONE :timeZone)',
    orderBy: ['record.createdAt', 'record.id'],
    columns: {
      submissionId: 'record.submissionId',
      state: 'record.state',
      dmsCode: 'record.dmsCode',
      rejectReason: 'record.rejectReason',
      name: 'record.name',
      ownerLabel: 'record.ownerLabel',
      channel: 'record.channel',
      address: 'record.address',
      routeCode: 'route.code',
      distributorCode: 'distributor.code',
      ...SUPERVISOR_COLUMNS,
      createdAt: selectLocalTime('record.createdAt'),
      handedOverAt: selectLocalTime('record.handedOverAt'),
      ...CAPTURE_COLUMNS,
    },
  },

  targets: {
    createQuery: (manager) =>
      manager
        .createQueryBuilder(Target, 'record')
        .innerJoin(
          Distributor,
          'distributor',
          'distributor.id = record.distributorId',
        ),
    periodSql: 'record.month',
    isMonthly: true,
    orderBy: ['distributor.codeKey', 'record.categoryKey'],
    columns: {
      month: 'record.month',
      ...SUPERVISOR_COLUMNS,
      distributorCode: 'distributor.code',
      distributorName: 'distributor.name',
      distributorType: 'distributor.type',
      category: 'record.category',
      targetValue: 'record.targetValue',
      achievedValue: 'record.achievedValue',
      achievementPercent:
        'round(100 * record.achievedValue / nullif(record.targetValue, 0), 1)',
      gap: 'greatest(record.targetValue - record.achievedValue, 0)',
      achievedAsOf: selectLocalTime('record.achievedAsOf'),
    },
  },
};
