import { buildDistributorTarget } from '../../../../dev/fakes/api/figureBuilders';
import type { WorkCalendar } from '../../utils/workingDays';
import {
  areSalesDelayed,
  listPaceDates,
  summarizeTargets,
} from './targetSummary';

const TODAY = '2027-01-21';
const CALENDAR: WorkCalendar = {
  weeklyOffDay: 'sunday',
  attendanceByDate: { '2027-01-15': { status: 'holiday' } },
};
const PACE_DATES = listPaceDates('2027-01', TODAY, CALENDAR);

describe('listPaceDates', () => {
  it('leaves out weekly off days and holidays', () => {
    expect(listPaceDates('2027-01', TODAY, CALENDAR)).toHaveLength(25);
  });

  it.each(['2026-12', '2027-02'])(
    'returns no dates for %s, which is not the current month',
    (month) => {
      expect(listPaceDates(month, TODAY, CALENDAR)).toEqual([]);
    },
  );
});

describe('summarizeTargets', () => {
  const mixedTargets = [
    buildDistributorTarget('Kaveri', {
      type: 'DD',
      targetValue: 1000,
      achievedValue: 650,
    }),
    buildDistributorTarget('Palar', {
      type: 'SD',
      targetValue: 3000,
      achievedValue: 3350,
    }),
  ];

  it('sorts by percentage, then by larger gap, with zero targets last', () => {
    const { distributors } = summarizeTargets(
      [
        buildDistributorTarget('Zero target', {
          targetValue: 0,
          achievedValue: 500,
        }),
        buildDistributorTarget('Reached', {
          targetValue: 1000,
          achievedValue: 1000,
        }),
        buildDistributorTarget('Small gap', {
          targetValue: 1000,
          achievedValue: 500,
        }),
        buildDistributorTarget('Wide gap', {
          targetValue: 8000,
          achievedValue: 4000,
        }),
        buildDistributorTarget('Returns', {
          targetValue: 1000,
          achievedValue: -100,
        }),
      ],
      PACE_DATES,
    );

    expect(distributors.map(({ distributor }) => distributor.name)).toEqual([
      'Returns',
      'Wide gap',
      'Small gap',
      'Reached',
      'Zero target',
    ]);
  });

  it('sums DD and SD rows when no type is given', () => {
    expect(summarizeTargets(mixedTargets, []).total).toMatchObject({
      targetValue: 4000,
      achievedValue: 4000,
      percent: 100,
      gap: 0,
    });
  });

  it('sums only the rows of the given type', () => {
    expect(summarizeTargets(mixedTargets, [], 'DD').total).toMatchObject({
      percent: 65,
      gap: 350,
    });
  });

  it('has no percentage, gap or pace for a month without targets', () => {
    expect(summarizeTargets([], PACE_DATES).total).toMatchObject({
      percent: null,
      gap: null,
      pace: null,
    });
  });

  it("measures each distributor's pace at its own as-of date", () => {
    const { distributors } = summarizeTargets(
      [
        buildDistributorTarget('Current', {
          achievedAsOf: '2027-01-20T18:00:00',
        }),
        buildDistributorTarget('Stalled', {
          achievedAsOf: '2027-01-06T18:00:00',
        }),
      ],
      PACE_DATES,
    );

    expect(
      distributors.map(({ pace }) => pace?.expectedAchievementPercent),
    ).toEqual([64, 20]);
  });

  it('measures a distributor without sales figures at the latest as-of date of any type', () => {
    const { total } = summarizeTargets(
      [
        buildDistributorTarget('Kaveri', {
          type: 'DD',
          achievedAsOf: '2027-01-20T18:00:00',
        }),
        buildDistributorTarget('Palar', { type: 'SD', achievedAsOf: null }),
      ],
      PACE_DATES,
      'SD',
    );

    expect(total.pace?.expectedAchievementPercent).toBe(64);
  });

  it('counts the distributors that are behind pace', () => {
    const achievedAsOf = '2027-01-20T18:00:00';
    const summary = summarizeTargets(
      [
        buildDistributorTarget('Behind', {
          targetValue: 1000,
          achievedValue: 630,
          achievedAsOf,
        }),
        buildDistributorTarget('Ahead', {
          targetValue: 1000,
          achievedValue: 650,
          achievedAsOf,
        }),
        buildDistributorTarget('Zero target', { targetValue: 0, achievedAsOf }),
      ],
      PACE_DATES,
    );

    expect(summary.behindPaceCount).toBe(1);
  });
});

describe('areSalesDelayed', () => {
  it.each([
    {
      name: 'one missed working day',
      achievedAsOf: '2027-01-19T18:00:00',
      today: TODAY,
      expected: false,
    },
    {
      name: 'two missed working days',
      achievedAsOf: '2027-01-18T18:00:00',
      today: TODAY,
      expected: true,
    },
    {
      name: 'a holiday, one working day and a Sunday',
      achievedAsOf: '2027-01-14T18:00:00',
      today: '2027-01-18',
      expected: false,
    },
    {
      name: 'one working day of a month without any import',
      achievedAsOf: null,
      today: '2027-01-02',
      expected: false,
    },
    {
      name: 'two working days of a month without any import',
      achievedAsOf: null,
      today: '2027-01-04',
      expected: true,
    },
  ])('returns $expected after $name', ({ achievedAsOf, today, expected }) => {
    expect(areSalesDelayed(achievedAsOf, PACE_DATES, today)).toBe(expected);
  });
});
