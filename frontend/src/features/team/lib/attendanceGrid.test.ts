import { buildAttendance } from '../../../../../dev/fakes/api/builders';
import { buildTeamAttendance } from '../../../../../dev/fakes/api/figureBuilders';
import { calculateAttendanceTotal, listGridDays } from './attendanceGrid';

const OPTIONS = { today: '2027-01-21', weeklyOffDay: 'sunday' } as const;

describe('listGridDays', () => {
  const member = buildTeamAttendance('Meera', {
    joinDate: '2027-01-06',
    records: [
      buildAttendance({ date: '2027-01-05', status: 'present' }),
      buildAttendance({ date: '2027-01-10', status: 'present' }),
      buildAttendance({ date: '2027-01-28', status: 'leave' }),
    ],
  });

  it.each([
    {
      name: 'an unmarked day before joining',
      date: '2027-01-04',
      expected: null,
    },
    {
      name: 'a marked day before joining',
      date: '2027-01-05',
      expected: 'present',
    },
    {
      name: 'an unmarked joining day',
      date: '2027-01-06',
      expected: 'notMarked',
    },
    { name: 'a worked Sunday', date: '2027-01-10', expected: 'present' },
    { name: 'an unmarked Sunday', date: '2027-01-17', expected: 'weekoff' },
    { name: 'an unmarked future day', date: '2027-01-22', expected: null },
    { name: 'planned leave', date: '2027-01-28', expected: 'leave' },
  ])('gives $name the status $expected', ({ date, expected }) => {
    expect(listGridDays(member, [date], OPTIONS)).toEqual([
      { date, status: expected },
    ]);
  });

  it('leaves the days from the deactivation date blank', () => {
    const deactivatedMember = buildTeamAttendance('Ravi', {
      deactivationDate: '2027-01-12',
    });

    const days = listGridDays(
      deactivatedMember,
      ['2027-01-11', '2027-01-12'],
      OPTIONS,
    );

    expect(days.map(({ status }) => status)).toEqual(['notMarked', null]);
  });
});

describe('calculateAttendanceTotal', () => {
  it('divides the sums of the day counts', () => {
    const total = calculateAttendanceTotal([
      buildTeamAttendance('Meera', {
        presentDayCount: 18,
        workingDayCount: 18,
      }),
      buildTeamAttendance('Ravi', { presentDayCount: 1, workingDayCount: 2 }),
    ]);

    expect(total).toEqual({
      presentDayCount: 19,
      workingDayCount: 20,
      percent: 95,
    });
  });
});
