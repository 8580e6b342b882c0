import {
  BooleanField,
  LatitudeField,
  LongitudeField,
  NumberField,
  Satisfies,
} from '../../common/validation/field.decorators.js';
import type { CapturedRecord } from '../synced-record.entity.js';
import { BaseRevisionDto } from './base-revision.dto.js';

// Half the Earth's circumference: a poor fix informs the manager and never blocks a record.
export const MAX_ACCURACY_METERS = 20_000_000;

type LocationFix = Pick<
  CapturedRecord,
  'lat' | 'lng' | 'accuracyMeters' | 'isMocked'
>;

/** The fields shared by writes that carry an optional location fix. */
export class SaveRecordDto extends BaseRevisionDto {
  @Satisfies(
    (_lat, dto: SaveRecordDto) => typeof dto.lng === 'number',
    'requires lng',
  )
  @LatitudeField({ nullable: true })
  lat?: number | null;

  @Satisfies(
    (_lng, dto: SaveRecordDto) => typeof dto.lat === 'number',
    'requires lat',
  )
  @LongitudeField({ nullable: true })
  lng?: number | null;

  @NumberField({ minimum: 0, maximum: MAX_ACCURACY_METERS, nullable: true })
  accuracyMeters?: number | null;

  @BooleanField({ nullable: true })
  isMocked?: boolean | null;
}

export function toLocationFix(dto: SaveRecordDto): LocationFix {
  return {
    lat: dto.lat ?? null,
    lng: dto.lng ?? null,
    accuracyMeters: dto.accuracyMeters ?? null,
    isMocked: dto.isMocked ?? false,
  };
}
