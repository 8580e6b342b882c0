import { listMonthDates } from '../../utils/dates';
import { calculatePace } from './pace';

// January 2027 without its five Sundays and a holiday on the 15th: 25 working days.
const NON_WORKING_DATES = [
  '2027-01-03',
  '2027-01-10',
  '2027-01-15',
  '2027-01-17',
  '2027-01-24',
  '2027-01-31',
];
const WORKING_DATES = listMonthDates('2027-01').filter(
  (date) => !NON_WORKING_DATES.includes(date),
);

function calculateJanuaryPace(achievedValue: number, asOfDate: string | null) {
  return calculatePace(
    { targetValue: 1800000, achievedValue },
    WORKING_DATES,
    asOfDate,
  );
}

describe('calculatePace', () => {
  it('counts working days through the as-of date, that date included', () => {
    expect(calculateJanuaryPace(936000, '2027-01-20')).toEqual({
      status: 'behind',
      elapsedDayCount: 16,
      remainingDayCount: 9,
      expectedAchievementPercent: 64,
      requiredDailyValue: 96000,
      averageDailyValue: 58500,
      projectedValue: 1462500,
    });
  });

  it('expects one day of sales on the first working day', () => {
    expect(calculateJanuaryPace(120000, '2027-01-01')).toMatchObject({
      expectedAchievementPercent: 4,
      requiredDailyValue: 70000,
    });
  });

  it('requires the whole gap on the last working day', () => {
    expect(calculateJanuaryPace(1700000, '2027-01-30')).toMatchObject({
      expectedAchievementPercent: 100,
      requiredDailyValue: 100000,
    });
  });

  it.each([
    { name: 'fourth', asOfDate: '2027-01-05', expected: null },
    { name: 'fifth', asOfDate: '2027-01-06', expected: 1500000 },
  ])(
    'projects $expected on the $name working day',
    ({ asOfDate, expected }) => {
      expect(calculateJanuaryPace(300000, asOfDate)?.projectedValue).toBe(
        expected,
      );
    },
  );

  it('adds no elapsed day for an as-of date that is not a working day', () => {
    expect(calculateJanuaryPace(120000, '2027-01-03')?.elapsedDayCount).toBe(2);
  });

  it('spreads the target over the whole month when no sales figures exist', () => {
    expect(calculateJanuaryPace(0, null)).toMatchObject({
      requiredDailyValue: 72000,
      averageDailyValue: null,
    });
  });

  it.each([
    [-5000, 'behind'],
    [1150000, 'behind'],
    [1152000, 'onPace'],
    [1154000, 'ahead'],
    [1800000, 'reached'],
  ])(
    'reports %d achieved against an expected 64%% as %s',
    (achievedValue, expected) => {
      expect(calculateJanuaryPace(achievedValue, '2027-01-20')?.status).toBe(
        expected,
      );
    },
  );

  it('returns null for a zero target', () => {
    expect(
      calculatePace(
        { targetValue: 0, achievedValue: 500 },
        WORKING_DATES,
        '2027-01-20',
      ),
    ).toBeNull();
  });

  it('returns null for a month without working days', () => {
    expect(
      calculatePace(
        { targetValue: 1000, achievedValue: 500 },
        [],
        '2027-01-20',
      ),
    ).toBeNull();
  });
});
