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

export function toStoreContent(
  dto: SaveStoreDto,
  photoId: string | null,
  submissionId: string,
): StoreContent {
  return {
    ...toLocationFix(dto),
    lat: dto.lat,
    lng: dto.lng,
    name: dto.name,
    ownerLabel: dto.ownerLabel ?? '',
    channel: dto.channel ?? '',
    address: dto.address ?? '',
    routeId: dto.routeId,
    createdAt: new Date(dto.createdAt),
    utcOffsetMinutes: getUtcOffsetMinutes(dto.createdAt),
    photoId,
    submissionId,
  };
}
