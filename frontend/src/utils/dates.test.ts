import {
  addDaysToDate,
  addMonthsToMonth,
  countDaysBetween,
  getLastDateOfMonth,
  listDates,
  listWeekDates,
  toBusinessDate,
} from './dates';

it.each([
  [new Date(2027, 0, 21, 0, 30), '2027-01-21'],
  [new Date(2027, 0, 21, 23, 30), '2027-01-21'],
])('toBusinessDate uses the local date of %s', (instant, expectedDate) => {
  expect(toBusinessDate(instant)).toBe(expectedDate);
});

it('addDaysToDate crosses a year boundary', () => {
  expect(addDaysToDate('2026-12-30', 3)).toBe('2027-01-02');
});

it('addMonthsToMonth subtracts across a year boundary', () => {
  expect(addMonthsToMonth('2027-01', -2)).toBe('2026-11');
});

it('countDaysBetween is negative when to is before from', () => {
  expect(countDaysBetween('2027-03-15', '2027-03-13')).toBe(-2);
});

it('getLastDateOfMonth returns 29 February in a leap year', () => {
  expect(getLastDateOfMonth('2028-02')).toBe('2028-02-29');
});

it('listDates is empty when to is before from', () => {
  expect(listDates('2027-01-05', '2027-01-04')).toEqual([]);
});

it('listWeekDates puts a Sunday at the end of its week', () => {
  expect(listWeekDates('2027-01-03')).toEqual([
    '2026-12-28',
    '2026-12-29',
    '2026-12-30',
    '2026-12-31',
    '2027-01-01',
    '2027-01-02',
    '2027-01-03',
  ]);
});
