import { ATTENDANCE_APPEARANCE } from '../../../components/attendanceAppearance';
import {
  createDayOffRecord,
  getLastPlannableDate,
  isStatusAllowed,
} from '../../../domain/attendance/attendanceRules';
import { formatDateSpan } from '../../../domain/visits/describeChange';
import type { Plan } from '../../../domain/visits/plan';
import { calendarText } from '../../../locales/calendar';
import type { RecordWrite } from '../../../services/sync/recordTypes';
import {
  addDaysToDate,
  listDates,
  type BusinessDate,
  type DateRange,
} from '../../../utils/dates';
import { getDayStatus } from '../../../utils/workingDays';

export const PLANNABLE_STATUSES = ['leave', 'weekoff'] as const;

type PlannableStatus = (typeof PLANNABLE_STATUSES)[number];

export interface DayOffPeriod {
  status: PlannableStatus;
  /** Ascending. An unmarked weekly off day inside the period is not listed. */
  dates: BusinessDate[];
}

type CalendarState = Pick<Plan, 'today' | 'calendar'>;

/** Joins consecutive days of one status after today. An unmarked weekly off day does not end a period. */
export function listUpcomingPeriods({
  today,
  calendar,
}: CalendarState): DayOffPeriod[] {
  const periods: DayOffPeriod[] = [];
  let openPeriod: DayOffPeriod | undefined;
  for (const date of listDates(
    addDaysToDate(today, 1),
    getLastPlannableDate(today),
  )) {
    const status = calendar.attendanceByDate[date]?.status;
    if (status === 'leave' || status === 'weekoff') {
      if (openPeriod?.status !== status) {
        openPeriod = { status, dates: [] };
        periods.push(openPeriod);
      }
      openPeriod.dates.push(date);
    } else if (getDayStatus(date, calendar) !== 'weekoff') {
      openPeriod = undefined;
    }
  }
  return periods;
}

/** Today can be planned only while it is unmarked: the Attendance screen cancels today's entry, with a confirmation. */
export function getFirstPlannableDate({
  today,
  calendar,
}: CalendarState): BusinessDate {
  return calendar.attendanceByDate[today] ? addDaysToDate(today, 1) : today;
}

/**
 * Leave over several days omits the week-offs among them, which it would turn
 * into working days. The days of `replacedPeriod` are not treated as week-offs.
 */
export function createPeriod(
  state: CalendarState,
  status: PlannableStatus,
  { from, to }: DateRange,
  replacedPeriod?: DayOffPeriod,
): DayOffPeriod {
  const isKeptWeekOff = (date: BusinessDate): boolean =>
    status === 'leave' &&
    from !== to &&
    getDayStatus(date, state.calendar) === 'weekoff' &&
    !replacedPeriod?.dates.includes(date);
  const dates = listDates(from, to).filter(
    (date) =>
      date >= getFirstPlannableDate(state) &&
      isStatusAllowed(status, date, state.today) &&
      !isKeptWeekOff(date),
  );
  return { status, dates };
}

export function createPeriodWrite(
  { status, dates }: DayOffPeriod,
  markedAt: Date,
  replacedPeriod?: DayOffPeriod,
): RecordWrite<'attendance'> {
  return {
    save: dates.map((date) => createDayOffRecord(status, date, markedAt)),
    delete: replacedPeriod?.dates.filter((date) => !dates.includes(date)),
  };
}

/** "Leave on Thu, 28 Jan" */
export function formatPeriod({ status, dates }: DayOffPeriod): string {
  return calendarText.upcoming.period(
    ATTENDANCE_APPEARANCE[status].label,
    formatDateSpan(dates),
  );
}
