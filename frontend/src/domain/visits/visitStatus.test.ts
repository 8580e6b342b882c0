import { calculateVisitProgress, getDisplayStatus } from './visitStatus';

describe('getDisplayStatus', () => {
  it.each([
    ['planned', '2027-01-20', 'missed'],
    ['planned', '2027-01-21', 'planned'],
    ['done', '2027-01-20', 'done'],
  ] as const)(
    'maps a %s visit dated %s to %s on 21 January',
    (status, date, expected) => {
      expect(getDisplayStatus({ status, date }, '2027-01-21')).toBe(expected);
    },
  );
});

describe('calculateVisitProgress', () => {
  it('excludes rescheduled originals from totalCount', () => {
    const statuses = [
      'done',
      'done',
      'skipped',
      'planned',
      'rescheduled',
    ] as const;

    expect(
      calculateVisitProgress(statuses.map((status) => ({ status }))),
    ).toEqual({
      totalCount: 4,
      doneCount: 2,
      skippedCount: 1,
      plannedCount: 1,
    });
  });
});
