import type { WorkCalendar } from '../../utils/workingDays';
import { isBilledThisMonth, isSalesmanInactive } from './activity';

const CALENDAR: WorkCalendar = { weeklyOffDay: 'sunday', attendanceByDate: {} };

function toUtcTimestamp(localTime: string | null) {
  return localTime && new Date(localTime).toISOString();
}

describe('isBilledThisMonth', () => {
  it.each([
    ['2027-01-01T00:00', true],
    ['2026-12-31T23:59', false],
    [null, false],
  ])('for a last order at local time %s returns %s', (localTime, expected) => {
    expect(
      isBilledThisMonth(
        { lastOrderAt: toUtcTimestamp(localTime) },
        '2027-01-21',
      ),
    ).toBe(expected);
  });
});

describe('isSalesmanInactive', () => {
  it.each([
    ['one idle working day', '2027-01-19T18:00', '2027-01-21', false],
    ['two idle working days', '2027-01-18T18:00', '2027-01-21', true],
    ['an idle Saturday and Sunday', '2027-01-15T18:00', '2027-01-18', false],
    ['an idle year', '2026-01-15T18:00', '2027-01-21', true],
    ['no activity ever', null, '2027-01-21', true],
  ])(
    'after %s (last active %s, today %s) returns %s',
    (_case, localTime, today, expected) => {
      expect(
        isSalesmanInactive(
          { lastActiveAt: toUtcTimestamp(localTime) },
          today,
          CALENDAR,
        ),
      ).toBe(expected);
    },
  );

  it('does not count a holiday as an idle day', () => {
    const calendar: WorkCalendar = {
      ...CALENDAR,
      attendanceByDate: { '2027-01-20': { status: 'holiday' } },
    };

    expect(
      isSalesmanInactive(
        { lastActiveAt: toUtcTimestamp('2027-01-18T18:00') },
        '2027-01-21',
        calendar,
      ),
    ).toBe(false);
  });
});
