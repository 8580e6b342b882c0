import { InsightDto } from '../../insights/dto/insight.dto.js';
import { VisitDto } from '../../visits/dto/visit.dto.js';

export class RetailerHistoryItemDto {
  /** Names the field that holds the record; the other is null. */
  kind: 'visit' | 'insight';

  id: string;
  date: string;
  visit: VisitDto | null;
  insight: InsightDto | null;
}

export class RetailerHistoryPageDto {
  items: RetailerHistoryItemDto[];
  nextCursor: string | null;
}
