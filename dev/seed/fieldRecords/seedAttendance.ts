import type { SaveAttendanceDto } from '../../../frontend/src/services/api/generatedApi';
import { HISTORY_DAY_COUNT } from '../seedCalendar';
import { createFix, type FieldSession } from './fieldSession';

type Attendance = Omit<SaveAttendanceDto, 'baseRevision'>;

const HOLIDAY_WORKING_DAYS_AGO = 12;
const PLANNED_LEAVE_DAY_OFFSET = 10;
const EVENING = 18 * 60;

function saveAttendance(
  { sendRequest, calendar }: FieldSession,
  dayOffset: number,
  attendance: Attendance,
): Promise<void> {
  return sendRequest('PUT', `/attendance/${calendar.getDate(dayOffset)}`, {
    ...attendance,
    baseRevision: 0,
  });
}

function createPresent(
  { calendar, random, territory }: FieldSession,
  dayOffset: number,
): Attendance {
  return {
    status: 'present',
    markedAt: calendar.getTime(
      dayOffset,
      random.nextInteger(8 * 60 + 45, 9 * 60 + 30),
    ),
    ...createFix(random.pickItem(territory.routes), random),
  };
}

function createLeave(
  { calendar }: FieldSession,
  dayOffset: number,
): Attendance {
  return {
    status: 'leave',
    markedAt: calendar.getTime(Math.min(dayOffset, 0) - 3, EVENING),
  };
}

/** Marks every past working day, and returns the offsets of those marked present. */
export async function seedAttendanceHistory(
  session: FieldSession,
): Promise<number[]> {
  const { calendar, random } = session;
  const workingDays = calendar.listWorkingDays(-HISTORY_DAY_COUNT, -1);
  const leaveDays = random.pickItems(workingDays, 2);
  const presentDays: number[] = [];

  for (const dayOffset of workingDays) {
    if (dayOffset === workingDays.at(-HOLIDAY_WORKING_DAYS_AGO)) {
      await saveAttendance(session, dayOffset, {
        status: 'holiday',
        markedAt: calendar.getTime(dayOffset, 9 * 60),
      });
    } else if (leaveDays.includes(dayOffset)) {
      await saveAttendance(session, dayOffset, createLeave(session, dayOffset));
    } else {
      await saveAttendance(
        session,
        dayOffset,
        createPresent(session, dayOffset),
      );
      presentDays.push(dayOffset);
    }
  }
  return presentDays;
}

/** Returns whether the supervisor is present today. */
export async function seedAttendanceToday(
  session: FieldSession,
): Promise<boolean> {
  const present = createPresent(session, 0);
  const attendance = {
    notMarked: null,
    present,
    locationMissing: { status: present.status, markedAt: present.markedAt },
    mockLocation: { ...present, isMocked: true },
    leave: createLeave(session, 0),
  }[session.territory.supervisor.attendanceToday];

  if (attendance) {
    await saveAttendance(session, 0, attendance);
  }
  return attendance?.status === 'present';
}

export function seedPlannedLeave(session: FieldSession): Promise<void> {
  const dayOffset =
    PLANNED_LEAVE_DAY_OFFSET +
    (session.calendar.isOffDay(PLANNED_LEAVE_DAY_OFFSET) ? 1 : 0);
  return saveAttendance(session, dayOffset, createLeave(session, dayOffset));
}
