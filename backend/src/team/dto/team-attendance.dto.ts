import { AttendanceDto } from '../../attendance/dto/attendance.dto.js';

/** One supervisor's month. */
export class TeamAttendanceDto {
  id: string;
  name: string;
  joinDate: string | null;
  deactivationDate: string | null;
  presentDayCount: number;

  /** Working days so far. */
  workingDayCount: number;

  /** By date, including planned days. */
  records: AttendanceDto[];
}
