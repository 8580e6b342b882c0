import { buildPlan, TODAY } from '../../../../test/planFixtures';
import {
  createPeriod,
  createPeriodWrite,
  listUpcomingPeriods,
} from './dayOffPeriods';

describe('listUpcomingPeriods', () => {
  it('joins leave across the weekly off day', () => {
    const plan = buildPlan([], {
      statusByDate: { '2027-01-23': 'leave', '2027-01-25': 'leave' },
    });

    expect(listUpcomingPeriods(plan)).toEqual([
      { status: 'leave', dates: ['2027-01-23', '2027-01-25'] },
    ]);
  });

  it('starts a new period after a working day or another status', () => {
    const plan = buildPlan([], {
      statusByDate: {
        '2027-01-25': 'leave',
        '2027-01-27': 'leave',
        '2027-01-28': 'weekoff',
      },
    });

    expect(listUpcomingPeriods(plan)).toEqual([
      { status: 'leave', dates: ['2027-01-25'] },
      { status: 'leave', dates: ['2027-01-27'] },
      { status: 'weekoff', dates: ['2027-01-28'] },
    ]);
  });

  it('omits today', () => {
    expect(
      listUpcomingPeriods(
        buildPlan([], { statusByDate: { [TODAY]: 'leave' } }),
      ),
    ).toEqual([]);
  });
});

describe('createPeriod', () => {
  it('omits the weekly off day from a range of leave', () => {
    expect(
      createPeriod(buildPlan(), 'leave', {
        from: '2027-01-23',
        to: '2027-01-25',
      }).dates,
    ).toEqual(['2027-01-23', '2027-01-25']);
  });

  it('ends at day 60', () => {
    expect(
      createPeriod(buildPlan(), 'leave', {
        from: '2027-03-22',
        to: '2027-03-23',
      }).dates,
    ).toEqual(['2027-03-22']);
  });

  it('omits today once it is marked', () => {
    const plan = buildPlan([], { statusByDate: { [TODAY]: 'present' } });

    expect(
      createPeriod(plan, 'leave', { from: TODAY, to: '2027-01-22' }).dates,
    ).toEqual(['2027-01-22']);
  });

  it('turns the days of a replaced week-off into leave', () => {
    const dates = ['2027-01-26', '2027-01-27'];
    const plan = buildPlan([], {
      statusByDate: { '2027-01-26': 'weekoff', '2027-01-27': 'weekoff' },
    });

    expect(
      createPeriod(
        plan,
        'leave',
        { from: '2027-01-26', to: '2027-01-27' },
        { status: 'weekoff', dates },
      ).dates,
    ).toEqual(dates);
  });
});

describe('createPeriodWrite', () => {
  it('deletes the days that a changed period no longer covers', () => {
    const write = createPeriodWrite(
      { status: 'leave', dates: ['2027-01-26'] },
      new Date(2027, 0, 21),
      { status: 'leave', dates: ['2027-01-25', '2027-01-26'] },
    );

    expect(write.delete).toEqual(['2027-01-25']);
  });
});
