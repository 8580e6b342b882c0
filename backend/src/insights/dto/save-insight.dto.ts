import { ApiPropertyOptional } from '@nestjs/swagger';
import { IsEmpty } from 'class-validator';
import {
  CaptureTimeField,
  EnumField,
  TextField,
  UuidField,
  UuidListField,
} from '../../common/validation/field.decorators.js';
import { PHOTO_FILE_SCHEMA } from '../../photos/photo-upload.js';
import { SaveRecordDto } from '../../records/dto/save-record.dto.js';
import { InsightType, StockLevel } from '../insight.entity.js';

export const MAX_INSIGHT_PHOTOS = 3;

export class SaveInsightDto extends SaveRecordDto {
  @UuidField()
  id: string;

  @EnumField(InsightType, 'InsightType')
  type: InsightType;

  @UuidField({ nullable: true })
  retailerId?: string | null;

  @TextField({ minLength: 5, maxLength: 1000 })
  text: string;

  /** Required for type stock, and ignored for the other types. */
  @EnumField(StockLevel, 'StockLevel', {
    nullable: true,
    requiredWhen: (dto: SaveInsightDto) => dto.type === InsightType.Stock,
  })
  stockLevel?: StockLevel | null;

  /** The capture time, with the phone's UTC offset. */
  @CaptureTimeField()
  createdAt: string;

  /** Stored photos to keep, before the uploaded ones. Any other stored photo is removed. */
  @UuidListField({ maxItems: MAX_INSIGHT_PHOTOS, optional: true })
  keptPhotoIds?: string[];

  // Files reach the handler apart from the body, so a value here is a photo that would be lost.
  @ApiPropertyOptional({
    type: 'array',
    items: PHOTO_FILE_SCHEMA,
    maxItems: MAX_INSIGHT_PHOTOS,
  })
  @IsEmpty({ message: '$property must be sent as multipart files' })
  photos?: unknown;
}
