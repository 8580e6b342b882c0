import { AttendanceDto } from '../../attendance/dto/attendance.dto.js';

/** One supervisor's day. */
export class TeamMemberDto {
  id: string;
  name: string;

  /** When one of the supervisor's phones last reached the server. */
  lastSeenAt: Date | null;

  /** Null when the date is not marked. */
  attendance: AttendanceDto | null;

  /** Planned, done and skipped visits. */
  visitCount: number;
  doneVisitCount: number;
  skippedVisitCount: number;
  insightCount: number;

  /** Insights with stock level out. */
  outOfStockCount: number;

  /** For the month of the date. */
  targetValue: number;
  achievedValue: number;
}
