import { ApiProperty } from '@nestjs/swagger';
import { formatCaptureTime } from '../../common/dates.js';
import { getPhotoUrl } from '../../photos/photo-url.js';
import { RecordDto, toRecordDto } from '../../records/dto/record.dto.js';
import { isStoreEditable } from '../store-rules.js';
import { type Store, StoreState } from '../store.entity.js';

export class StoreDto extends RecordDto {
  name: string;
  ownerLabel: string;
  channel: string;
  address: string;
  routeId: string;

  @ApiProperty({ nullable: false })
  override lat: number;

  @ApiProperty({ nullable: false })
  override lng: number;

  photoId: string | null;

  /** Relative to the API address. */
  photoUrl: string | null;

  /** The capture time, with the phone's UTC offset. */
  createdAt: string;

  /** Identifies the store to the DMS. It changes only on resubmission. */
  submissionId: string;

  /** Whether the store can be changed or deleted: the DMS does not have it yet, or has rejected it. */
  isEditable: boolean;

  @ApiProperty({ enum: StoreState, enumName: 'StoreState' })
  state: StoreState;

  dmsCode: string | null;

  /** The retailer that a synced store became. */
  retailerId: string | null;

  rejectReason: string | null;
}

export function toStoreDto(store: Store): StoreDto {
  return {
    ...toRecordDto(store),
    name: store.name,
    ownerLabel: store.ownerLabel,
    channel: store.channel,
    address: store.address,
    routeId: store.routeId,
    lat: store.lat,
    lng: store.lng,
    photoId: store.photoId,
    photoUrl: store.photoId && getPhotoUrl(store.photoId),
    createdAt: formatCaptureTime(store.createdAt, store.utcOffsetMinutes),
    submissionId: store.submissionId,
    isEditable: isStoreEditable(store),
    state: store.state,
    dmsCode: store.dmsCode,
    retailerId: store.retailerId,
    rejectReason: store.rejectReason,
  };
}
