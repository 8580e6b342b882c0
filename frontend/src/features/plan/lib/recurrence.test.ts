import { listSeriesDates } from './recurrence';

describe('listSeriesDates', () => {
  it('clamps a monthly series to a short month and returns to the 31st', () => {
    expect(listSeriesDates('2028-01-31', 'monthly', '2028-01-10')).toEqual([
      '2028-01-31',
      '2028-02-29',
      '2028-03-31',
    ]);
  });

  it('repeats weekly up to and including the last day of the current month + 2', () => {
    expect(listSeriesDates('2027-03-10', 'weekly', '2027-01-21')).toEqual([
      '2027-03-10',
      '2027-03-17',
      '2027-03-24',
      '2027-03-31',
    ]);
  });

  it('continues into the next year', () => {
    expect(listSeriesDates('2027-12-15', 'monthly', '2027-12-01')).toEqual([
      '2027-12-15',
      '2028-01-15',
      '2028-02-15',
    ]);
  });

  it('returns only startDate when it is after the series end', () => {
    expect(listSeriesDates('2027-04-05', 'weekly', '2027-01-21')).toEqual([
      '2027-04-05',
    ]);
  });

  it('returns only startDate without recurrence', () => {
    expect(listSeriesDates('2027-01-22', 'none', '2027-01-21')).toEqual([
      '2027-01-22',
    ]);
  });
});
