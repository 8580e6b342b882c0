import { ApiProperty } from '@nestjs/swagger';
import type { CapturedRecord } from '../synced-record.entity.js';

export class RecordDto {
  id: string;
  userId: string;

  @ApiProperty({ type: 'integer' })
  revision: number;

  /** When the current content reached the server. */
  receivedAt: Date;

  /** Set on a tombstone. */
  deletedAt: Date | null;

  lat: number | null;
  lng: number | null;
  accuracyMeters: number | null;

  /** Android reported that the fix came from a mock provider. */
  isMocked: boolean;
}

/**
 * Spread the result last: in Node 20, adding properties after a leading
 * spread is slower than reading the row and serialising it together.
 */
export function toRecordDto(record: CapturedRecord): RecordDto {
  return {
    id: record.id,
    userId: record.userId,
    revision: record.revision,
    receivedAt: record.receivedAt,
    deletedAt: record.deletedAt,
    lat: record.lat,
    lng: record.lng,
    accuracyMeters: record.accuracyMeters,
    isMocked: record.isMocked,
  };
}
