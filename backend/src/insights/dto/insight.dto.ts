import { ApiProperty } from '@nestjs/swagger';
import { formatCaptureTime } from '../../common/dates.js';
import { getPhotoUrl } from '../../photos/photo-url.js';
import { RecordDto, toRecordDto } from '../../records/dto/record.dto.js';
import { type Insight, InsightType, StockLevel } from '../insight.entity.js';

export class InsightDto extends RecordDto {
  @ApiProperty({ enum: InsightType, enumName: 'InsightType' })
  type: InsightType;

  retailerId: string | null;
  retailerName: string | null;
  text: string;

  @ApiProperty({ enum: StockLevel, enumName: 'StockLevel', nullable: true })
  stockLevel: StockLevel | null;

  photoIds: string[];

  /** Relative to the API address, in the order of photoIds. */
  photoUrls: string[];

  /** The capture time, with the phone's UTC offset. */
  createdAt: string;

  /** The phone's local date at createdAt. */
  date: string;
}

export class InsightPageDto {
  items: InsightDto[];
  nextCursor: string | null;
}

export function toInsightDto(insight: Insight): InsightDto {
  return {
    type: insight.type,
    retailerId: insight.retailerId,
    retailerName: insight.retailerName,
    text: insight.text,
    stockLevel: insight.stockLevel,
    photoIds: insight.photoIds,
    photoUrls: insight.photoIds.map(getPhotoUrl),
    createdAt: formatCaptureTime(insight.createdAt, insight.utcOffsetMinutes),
    date: insight.date,
    ...toRecordDto(insight),
  };
}
