import { getCaptureDate, getUtcOffsetMinutes } from '../common/dates.js';
import { toLocationFix } from '../records/dto/save-record.dto.js';
import { RecordWriter } from '../records/record-writer.js';
import type { SyncedRecord } from '../records/synced-record.entity.js';
import { toInsightDto } from './dto/insight.dto.js';
import type { SaveInsightDto } from './dto/save-insight.dto.js';
import { Insight, InsightType } from './insight.entity.js';

type InsightContent = Omit<Insight, keyof SyncedRecord | 'retailerName'>;

export const insightWriter = new RecordWriter<Insight, InsightContent>({
  name: 'insight',
  entity: Insight,
  keyProperty: 'id',
  initialValues: { retailerName: null },
  deletedValues: { photoIds: [] },
  toDto: toInsightDto,
});

export function toInsightContent(
  dto: SaveInsightDto,
  photoIds: string[],
): InsightContent {
  return {
    ...toLocationFix(dto),
    type: dto.type,
    retailerId: dto.retailerId ?? null,
    text: dto.text,
    stockLevel:
      dto.type === InsightType.Stock ? (dto.stockLevel ?? null) : null,
    photoIds,
    createdAt: new Date(dto.createdAt),
    utcOffsetMinutes: getUtcOffsetMinutes(dto.createdAt),
    date: getCaptureDate(dto.createdAt),
  };
}
