import { AttendanceDto } from '../../attendance/dto/attendance.dto.js';
import { InsightDto } from '../../insights/dto/insight.dto.js';

export class TeamFeedItemDto {
  /** Names the field that holds the record; the other is null. */
  kind: 'attendance' | 'insight';

  id: string;
  userId: string;
  userName: string;

  /** The record's business date. */
  date: string;

  /** When the record reached the server; the feed's sort key. */
  receivedAt: Date;

  attendance: AttendanceDto | null;
  insight: InsightDto | null;
}

export class TeamFeedPageDto {
  items: TeamFeedItemDto[];
  nextCursor: string | null;
}
