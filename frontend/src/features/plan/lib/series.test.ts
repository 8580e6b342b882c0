import { buildLocalVisit, buildPlan } from '../../../../test/planFixtures';
import { extendSeries, listEndingSeries } from './series';

const series = ['2026-12-31', '2027-01-31', '2027-02-28'].map((date) =>
  buildLocalVisit('Anand', date, {
    recurrence: 'monthly',
    seriesId: 'series-1',
    seriesStartDate: '2026-12-31',
  }),
);

describe('listEndingSeries', () => {
  it.each([
    ['2027-01-21', []],
    ['2027-02-01', ['2027-02-28']],
    ['2027-03-01', []],
  ])('on %s returns the last visits %j', (today, expectedDates) => {
    expect(
      listEndingSeries(buildPlan(series, { today })).map((visit) => visit.date),
    ).toEqual(expectedDates);
  });
});

describe('extendSeries', () => {
  it('computes monthly dates from the first date of the series', () => {
    const { addedVisits } = extendSeries(
      buildPlan(series, { today: '2027-02-10' }),
      series.slice(-1),
    );

    expect(addedVisits).toMatchObject([
      { date: '2027-03-31', seriesId: 'series-1' },
      { date: '2027-04-30', seriesId: 'series-1' },
    ]);
  });

  it('does not restore visits that were deleted from the current month', () => {
    const lastVisit = buildLocalVisit('Anand', '2027-01-21', {
      recurrence: 'weekly',
      seriesId: 'series-2',
      seriesStartDate: '2027-01-21',
    });

    expect(
      extendSeries(buildPlan([lastVisit]), [lastVisit]).addedVisits[0]?.date,
    ).toBe('2027-02-04');
  });
});
