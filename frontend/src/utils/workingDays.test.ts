import workingDayCases from '../../../backend/test/fixtures/working-day-cases.json';
import {
  countWorkingDays,
  findFirstFieldDay,
  getDayOffStatus,
  isWorkingDay,
  type DayStatus,
  type Weekday,
  type WorkCalendar,
} from './workingDays';

interface WorkingDayCase {
  name: string;
  date: string;
  weeklyOffDay: Weekday;
  status: DayStatus | null;
  isWorkingDay: boolean;
}

const calendar: WorkCalendar = {
  weeklyOffDay: 'sunday',
  attendanceByDate: {
    '2027-01-10': { status: 'present' },
    '2027-01-14': { status: 'holiday' },
    '2027-01-15': { status: 'holiday' },
    '2027-01-28': { status: 'leave' },
  },
};

describe('isWorkingDay', () => {
  // The server's SQL is tested on the same cases.
  it.each(workingDayCases as WorkingDayCase[])(
    'returns $isWorkingDay for $name',
    ({ date, weeklyOffDay, status, isWorkingDay: expected }) => {
      const attendanceByDate = status ? { [date]: { status } } : {};

      expect(isWorkingDay(date, { weeklyOffDay, attendanceByDate })).toBe(
        expected,
      );
    },
  );
});

describe('countWorkingDays', () => {
  it('excludes holidays and unmarked weekly off days', () => {
    expect(countWorkingDays('2027-01-01', '2027-01-31', calendar)).toBe(25);
  });

  it('returns 0 when to is before from', () => {
    expect(countWorkingDays('2027-02-01', '2027-01-31', calendar)).toBe(0);
  });
});

describe('getDayOffStatus', () => {
  it.each([
    ['2027-01-03', 'weekoff'],
    ['2027-01-10', null],
    ['2027-01-11', null],
    ['2027-01-15', 'holiday'],
    ['2027-01-28', 'leave'],
  ])('maps %s to %s', (date, expected) => {
    expect(getDayOffStatus(date, calendar)).toBe(expected);
  });
});

describe('findFirstFieldDay', () => {
  it.each([
    ['2027-01-13', '2027-01-13'],
    ['2027-01-14', '2027-01-16'],
    ['2027-01-28', '2027-01-29'],
    ['2027-01-31', '2027-02-01'],
  ])('maps %s to %s', (from, expected) => {
    expect(findFirstFieldDay(from, calendar)).toBe(expected);
  });
});
