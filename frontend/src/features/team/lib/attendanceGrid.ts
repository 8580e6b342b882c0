import { ATTENDANCE_APPEARANCE } from '../../../components/attendanceAppearance';
import { attendanceText } from '../../../locales/attendance';
import type { TeamAttendanceDto } from '../../../services/api/generatedApi';
import type { BusinessDate } from '../../../utils/dates';
import { calculatePercent } from '../../../utils/percent';
import { sumBy } from '../../../utils/sumBy';
import {
  getDayStatus,
  type DayStatus,
  type Weekday,
  type WorkCalendar,
} from '../../../utils/workingDays';

export type GridStatus = DayStatus | 'notMarked';

export const GRID_STATUSES = [
  'present',
  'leave',
  'holiday',
  'weekoff',
  'notMarked',
] as const;

export const GRID_APPEARANCE = {
  ...ATTENDANCE_APPEARANCE,
  notMarked: {
    label: attendanceText.notMarked,
    tone: 'warning',
    icon: 'help-outline',
  },
} as const;

export function createMemberCalendar(
  records: TeamAttendanceDto['records'],
  weeklyOffDay: Weekday,
): WorkCalendar {
  return {
    weeklyOffDay,
    attendanceByDate: Object.fromEntries(
      records.map((record) => [record.date, record]),
    ),
  };
}

export interface GridDay {
  date: BusinessDate;
  /** Null for an unmarked day on which no attendance is due. */
  status: GridStatus | null;
}

export function listGridDays(
  member: TeamAttendanceDto,
  dates: readonly BusinessDate[],
  { today, weeklyOffDay }: { today: BusinessDate; weeklyOffDay: Weekday },
): GridDay[] {
  const calendar = createMemberCalendar(member.records, weeklyOffDay);

  function getGridStatus(date: BusinessDate): GridStatus | null {
    const isEmployed =
      date >= (member.joinDate ?? date) &&
      (member.deactivationDate === null || date < member.deactivationDate);
    if (!isEmployed) {
      return calendar.attendanceByDate[date]?.status ?? null;
    }
    return getDayStatus(date, calendar) ?? (date <= today ? 'notMarked' : null);
  }

  return dates.map((date) => ({ date, status: getGridStatus(date) }));
}

export interface AttendanceTotal {
  presentDayCount: number;
  workingDayCount: number;
  percent: number | null;
}

export function calculateAttendanceTotal(
  members: readonly TeamAttendanceDto[],
): AttendanceTotal {
  const presentDayCount = sumBy(members, (member) => member.presentDayCount);
  const workingDayCount = sumBy(members, (member) => member.workingDayCount);
  return {
    presentDayCount,
    workingDayCount,
    percent: calculatePercent(presentDayCount, workingDayCount),
  };
}
