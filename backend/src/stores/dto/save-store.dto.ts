import { ApiPropertyOptional } from '@nestjs/swagger';
import { IsEmpty } from 'class-validator';
import {
  BooleanField,
  CaptureTimeField,
  LatitudeField,
  LongitudeField,
  NumberField,
  TextField,
  UuidField,
  UuidListField,
} from '../../common/validation/field.decorators.js';
import { PHOTO_FILE_SCHEMA } from '../../photos/photo-upload.js';
import { BaseRevisionDto } from '../../records/dto/base-revision.dto.js';
import { MAX_ACCURACY_METERS } from '../../records/dto/save-record.dto.js';

export const MAX_STORE_PHOTOS = 1;

export class SaveStoreDto extends BaseRevisionDto {
  @UuidField()
  id: string;

  @TextField({ minLength: 3, maxLength: 80 })
  name: string;

  @TextField({ maxLength: 60, optional: true })
  ownerLabel?: string;

  @TextField({ maxLength: 60, optional: true })
  channel?: string;

  @TextField({ maxLength: 300, optional: true })
  address?: string;

  /** The route on which the accepted store becomes a retailer. Default: the stored route, or the user's nearest. */
  @UuidField({ optional: true })
  routeId?: string;

  @LatitudeField()
  lat: number;

  @LongitudeField()
  lng: number;

  @NumberField({ minimum: 0, maximum: MAX_ACCURACY_METERS, nullable: true })
  accuracyMeters?: number | null;

  @BooleanField({ nullable: true })
  isMocked?: boolean | null;

  /** The capture time, with the phone's UTC offset. Default: the time of the first save. */
  @CaptureTimeField({ optional: true })
  createdAt?: string;

  /** The stored photo, to keep it. An uploaded photo replaces it; with neither, it is removed. */
  @UuidListField({ maxItems: MAX_STORE_PHOTOS, optional: true })
  keptPhotoIds?: string[];

  @ApiPropertyOptional(PHOTO_FILE_SCHEMA)
  @IsEmpty({ message: '$property must be sent as a multipart file' })
  photo?: unknown;
}
