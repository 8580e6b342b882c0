import type { ApiError } from '../api/apiError';
import type {
  AttendanceDto,
  InsightDto,
  StoreDto,
  VisitDto,
} from '../api/generatedApi';

/** In upload order: small records go before those with photos. */
export const RECORD_TYPES = [
  'attendance',
  'visit',
  'insight',
  'store',
] as const;

export type RecordType = (typeof RECORD_TYPES)[number];

/** The types that the server lists by date range. */
export type DatedRecordType = 'attendance' | 'visit';

export function isDatedRecordType(type: RecordType): type is DatedRecordType {
  return type === 'attendance' || type === 'visit';
}

export type SyncState = 'pending' | 'synced' | 'failed';

export interface FixFields {
  lat: number | null;
  lng: number | null;
  accuracyMeters: number | null;
  isMocked: boolean | null;
}

export interface PhotoFields {
  /** Files on the phone, by their `PhotoFileAdapter` id. Empty once the record is synced. */
  photoIds: string[];
  /** Photos that the server already has, by their server id. */
  keptPhotoIds: string[];
}

export type AttendanceFields = FixFields &
  Pick<AttendanceDto, 'date' | 'status' | 'markedAt'>;

export type VisitFields = FixFields &
  Pick<
    VisitDto,
    | 'id'
    | 'partyType'
    | 'partyId'
    | 'partyName'
    | 'date'
    | 'slot'
    | 'status'
    | 'reason'
    | 'recurrence'
    | 'seriesId'
    | 'seriesStartDate'
    | 'statusChangedAt'
    | 'rescheduledToDate'
    | 'isUnplanned'
  >;

export type InsightFields = FixFields &
  PhotoFields &
  Pick<
    InsightDto,
    | 'id'
    | 'type'
    | 'text'
    | 'stockLevel'
    | 'retailerId'
    | 'retailerName'
    | 'createdAt'
  >;

export type StoreFields = FixFields &
  PhotoFields &
  Pick<
    StoreDto,
    | 'id'
    | 'name'
    | 'ownerLabel'
    | 'channel'
    | 'address'
    | 'routeId'
    | 'lat'
    | 'lng'
    | 'createdAt'
  >;

interface FieldsByType {
  attendance: AttendanceFields;
  visit: VisitFields;
  insight: InsightFields;
  store: StoreFields;
}

interface ServerRecordByType {
  attendance: AttendanceDto;
  visit: VisitDto;
  insight: InsightDto;
  store: StoreDto;
}

/** What the phone writes. */
export type RecordFields<Type extends RecordType> = FieldsByType[Type];

export type ServerRecord<Type extends RecordType> = ServerRecordByType[Type];

/** A record as screens see it. */
export type LocalRecord<Type extends RecordType> = RecordFields<Type> & {
  syncState: SyncState;
  /** Why `syncState` is `failed`. */
  failure: ApiError | null;
  /** Holds what only the server knows, such as photo URLs and a store's DMS state. */
  serverCopy: ServerRecord<Type> | null;
};

export type LocalAttendance = LocalRecord<'attendance'>;
export type LocalVisit = LocalRecord<'visit'>;
export type LocalInsight = LocalRecord<'insight'>;
export type LocalStore = LocalRecord<'store'>;

export interface RecordUpdate<Type extends RecordType> {
  /** The record's `id`, or the `date` of an attendance record. */
  key: string;
  changes: Partial<RecordFields<Type>>;
}

/** Stored in the order save, update, delete, so that a kill in between loses no record. */
export interface RecordWrite<Type extends RecordType> {
  /** Creates, replaces or restores records. */
  save?: readonly RecordFields<Type>[];
  /** Merges changes into the current records; a deleted record is ignored. */
  update?: readonly RecordUpdate<Type>[];
  delete?: readonly string[];
}
