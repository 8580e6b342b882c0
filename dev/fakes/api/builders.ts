import type {
  AttendanceDto,
  CompanyDto,
  DistributorDto,
  InsightDto,
  KpisDto,
  OverviewDto,
  RetailerDto,
  RouteDto,
  SalesmanDto,
  StockistDto,
  StoreDto,
  TargetDto,
  UserDto,
  VisitDto,
} from '../../../frontend/src/services/api/generatedApi';
import { toFields } from '../../../frontend/src/services/sync/recordFields';
import type {
  LocalRecord,
  RecordType,
  ServerRecord,
} from '../../../frontend/src/services/sync/recordTypes';
import {
  getMonth,
  getToday,
  toTimestamp,
} from '../../../frontend/src/utils/dates';

const DEFAULT_USER_ID = 'user-1';

let idCount = 0;

function createId(prefix: string): string {
  idCount += 1;
  return `${prefix}-generated-${idCount}`;
}

function buildRecordBase(
  type: RecordType,
): Omit<AttendanceDto, 'date' | 'status' | 'markedAt' | 'locationMissing'> {
  return {
    id: createId(type),
    userId: DEFAULT_USER_ID,
    revision: 1,
    receivedAt: toTimestamp(new Date()),
    deletedAt: null,
    lat: null,
    lng: null,
    accuracyMeters: null,
    isMocked: false,
  };
}

export function buildUser(overrides: Partial<UserDto> = {}): UserDto {
  return {
    id: DEFAULT_USER_ID,
    email: 'supervisor@example.com',
    name: 'Priya Raman',
    role: 'supervisor',
    managerId: null,
    region: 'Chennai',
    joinDate: null,
    mustChangePassword: false,
    ...overrides,
  };
}

export function buildCompany(overrides: Partial<CompanyDto> = {}): CompanyDto {
  return {
    timeZone: 'Asia/Kolkata',
    currency: 'INR',
    locale: 'en-IN',
    weeklyOffDay: 'sunday',
    ...overrides,
  };
}

export function buildAttendance(
  overrides: Partial<AttendanceDto> = {},
): AttendanceDto {
  return {
    ...buildRecordBase('attendance'),
    date: getToday(),
    status: 'present',
    markedAt: toTimestamp(new Date()),
    locationMissing: false,
    ...overrides,
  };
}

export function buildVisit(overrides: Partial<VisitDto> = {}): VisitDto {
  return {
    ...buildRecordBase('visit'),
    partyType: 'retailer',
    partyId: createId('retailer'),
    partyName: 'Lakshmi Stores',
    date: getToday(),
    slot: 1,
    status: 'planned',
    reason: null,
    recurrence: 'none',
    seriesId: null,
    seriesStartDate: null,
    statusChangedAt: null,
    rescheduledToDate: null,
    isUnplanned: false,
    ...overrides,
  };
}

export function buildInsight(overrides: Partial<InsightDto> = {}): InsightDto {
  const { createdAt = toTimestamp(new Date()), photoIds = [] } = overrides;
  return {
    ...buildRecordBase('insight'),
    type: 'feedback',
    text: 'Shoppers ask for the smaller pack',
    stockLevel: null,
    retailerId: null,
    retailerName: null,
    photoIds,
    photoUrls: photoIds.map((photoId) => `/photos/${photoId}`),
    createdAt,
    date: createdAt.slice(0, 10),
    ...overrides,
  };
}

export function buildStore(overrides: Partial<StoreDto> = {}): StoreDto {
  return {
    ...buildRecordBase('store'),
    name: 'Murugan Provisions',
    ownerLabel: 'Owner',
    channel: 'Kirana',
    address: '12 Mint Street',
    routeId: 'route-1',
    lat: 13.0827,
    lng: 80.2707,
    photoId: null,
    photoUrl: overrides.photoId ? `/photos/${overrides.photoId}` : null,
    createdAt: toTimestamp(new Date()),
    submissionId: createId('submission'),
    state: 'pending',
    isEditable: overrides.state !== 'synced',
    dmsCode: null,
    retailerId: null,
    rejectReason: null,
    ...overrides,
  };
}

const RECORD_BUILDERS: {
  [Type in RecordType]: (
    overrides?: Partial<ServerRecord<Type>>,
  ) => ServerRecord<Type>;
} = {
  attendance: buildAttendance,
  visit: buildVisit,
  insight: buildInsight,
  store: buildStore,
};

export function buildServerRecord<Type extends RecordType>(
  type: Type,
  overrides?: Partial<ServerRecord<Type>>,
): ServerRecord<Type> {
  return RECORD_BUILDERS[type](overrides);
}

export function buildLocalRecord<Type extends RecordType>(
  type: Type,
  overrides: Partial<LocalRecord<Type>> = {},
): LocalRecord<Type> {
  return {
    ...toFields(type, buildServerRecord(type)),
    syncState: 'synced',
    failure: null,
    serverCopy: null,
    ...overrides,
  };
}

export function buildRoute(overrides: Partial<RouteDto> = {}): RouteDto {
  return {
    id: createId('route'),
    userId: DEFAULT_USER_ID,
    code: createId('RT'),
    name: 'Mint Street',
    distributorId: null,
    salesmanId: null,
    salesmanName: null,
    ...overrides,
  };
}

export function buildRetailer(
  overrides: Partial<RetailerDto> = {},
): RetailerDto {
  return {
    id: createId('retailer'),
    code: createId('R'),
    name: 'Lakshmi Stores',
    routeId: 'route-1',
    class: 'C',
    address: null,
    channel: null,
    contactRole: null,
    lat: null,
    lng: null,
    lastOrderAt: null,
    lastVisitedAt: null,
    lastStockLevel: null,
    ...overrides,
  };
}

export function buildStockist(
  overrides: Partial<StockistDto> = {},
): StockistDto {
  return {
    id: createId('stockist'),
    code: createId('ST'),
    name: 'Balaji Agencies',
    town: 'Tambaram',
    stockValue: 0,
    lastOrderAt: null,
    lat: null,
    lng: null,
    ...overrides,
  };
}

export function buildSalesman(
  overrides: Partial<SalesmanDto> = {},
): SalesmanDto {
  return {
    id: createId('salesman'),
    code: createId('SM'),
    name: 'Arun Kumar',
    distributorId: 'distributor-1',
    distributorName: 'Kaveri Distributors',
    month: getMonth(getToday()),
    calls: 0,
    productiveCalls: 0,
    orderValue: 0,
    activityAsOf: null,
    lastActiveAt: null,
    ...overrides,
  };
}

export function buildDistributor(
  overrides: Partial<DistributorDto> = {},
): DistributorDto {
  return {
    id: createId('distributor'),
    code: createId('DD'),
    name: 'Kaveri Distributors',
    type: 'DD',
    creditLimit: 0,
    outstanding: 0,
    creditAsOf: null,
    openOrders: [],
    ...overrides,
  };
}

export function buildTarget(overrides: Partial<TargetDto> = {}): TargetDto {
  const { id, code, name, type } = buildDistributor();
  return {
    distributor: { id, code, name, type },
    month: getMonth(getToday()),
    targetValue: 1000,
    achievedValue: 0,
    achievedAsOf: null,
    updatedAt: toTimestamp(new Date()),
    categories: [],
    ...overrides,
  };
}

export function buildKpis(overrides: Partial<KpisDto> = {}): KpisDto {
  const ratio = { numerator: 0, denominator: 0 };
  return {
    target: ratio,
    coverage: ratio,
    attendance: ratio,
    planAdherence: ratio,
    retailersBilled: ratio,
    productiveCalls: ratio,
    ...overrides,
  };
}

export function buildOverview(
  overrides: Partial<OverviewDto> = {},
): OverviewDto {
  return {
    month: getMonth(getToday()),
    regionName: 'Chennai',
    region: buildKpis(),
    own: buildKpis(),
    supervisors: [],
    ...overrides,
  };
}
