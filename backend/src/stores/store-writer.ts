import { randomUUID } from 'node:crypto';
import { getUtcOffsetMinutes } from '../common/dates.js';
import { toLocationFix } from '../records/dto/save-record.dto.js';
import { RecordWriter } from '../records/record-writer.js';
import type { SyncedRecord } from '../records/synced-record.entity.js';
import type { SaveStoreDto } from './dto/save-store.dto.js';
import { toStoreDto } from './dto/store.dto.js';
import { Store, StoreState } from './store.entity.js';

export const NEW_SUBMISSION_VALUES = {
  state: StoreState.Pending,
  handedOverAt: null,
  dmsCode: null,
  retailerId: null,
  rejectReason: null,
};

type StoreContent = Omit<
  Store,
  keyof SyncedRecord | keyof typeof NEW_SUBMISSION_VALUES
>;

export const storeWriter = new RecordWriter<Store, StoreContent>({
  name: 'store',
  entity: Store,
  keyProperty: 'id',
  initialValues: NEW_SUBMISSION_VALUES,
  deletedValues: { photoId: null },
  toDto: toStoreDto,
});

/** An omitted createdAt keeps the stored time, so that a replay compares equal. */
function resolveCaptureTime(
  { createdAt }: SaveStoreDto,
  stored: Store | null,
): Pick<Store, 'createdAt' | 'utcOffsetMinutes'> {
  if (createdAt) {
    return {
      createdAt: new Date(createdAt),
      utcOffsetMinutes: getUtcOffsetMinutes(createdAt),
    };
  }
  return {
    createdAt: stored?.createdAt ?? new Date(),
    utcOffsetMinutes: stored?.utcOffsetMinutes ?? 0,
  };
}

export function toStoreContent(
  dto: SaveStoreDto,
  stored: Store | null,
  { photoId, routeId }: Pick<Store, 'photoId' | 'routeId'>,
): StoreContent {
  return {
    ...toLocationFix(dto),
    lat: dto.lat,
    lng: dto.lng,
    name: dto.name,
    ownerLabel: dto.ownerLabel ?? '',
    channel: dto.channel ?? '',
    address: dto.address ?? '',
    routeId,
    photoId,
    submissionId: stored?.submissionId ?? randomUUID(),
    ...resolveCaptureTime(dto, stored),
  };
}
