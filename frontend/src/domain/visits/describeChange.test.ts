import { describeOmissions, formatDateSpan } from './describeChange';

describe('formatDateSpan', () => {
  it.each([
    [['2027-01-21'], 'Thu, 21 Jan'],
    [['2027-01-21', '2027-01-22', '2027-01-23'], '21 – 23 Jan'],
    [['2027-01-29', '2027-02-02'], '29 Jan – 2 Feb'],
  ])('formats %j as %s', (dates, expected) => {
    expect(formatDateSpan(dates)).toBe(expected);
  });
});

describe('describeOmissions', () => {
  it('names the party of a single omission', () => {
    expect(
      describeOmissions([
        { partyName: 'Anand', date: '2027-01-28', reason: 'leave' },
      ]),
    ).toEqual(['Anand: you are on leave on 28 Jan']);
  });

  it('counts many omissions with the same date and reason', () => {
    const omissions = ['A', 'B', 'C'].map((partyName) => ({
      partyName,
      date: '2027-01-22',
      reason: 'dayFull' as const,
    }));

    expect(describeOmissions(omissions)).toEqual(['3 visits: 22 Jan is full']);
  });
});
