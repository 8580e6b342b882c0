import { describe, expect, it } from 'vitest';
import { parseColumnCell } from '../../../test/support/parse-column-cell.js';
import { dateType, monthType, timestampType } from './date-types.js';

describe('dates', () => {
  it.each([
    '2026-09-05',
    '2026/09/05',
    '20260905',
    '05/09/2026',
    '5-9-26',
    '05.09.2026',
    '5-Sep-26',
    '05SEP2026',
    '5 Sept 2026',
    '5th September 2026',
    'Sep 5, 2026',
    '05/09/2026 23:30',
    '2026-09-04T18:30:00Z',
    '04/09/2026 18:30 UTC',
  ])('reads %j as 2026-09-05', async (cell) => {
    expect(await parseColumnCell(dateType, cell)).toBe('2026-09-05');
  });

  it.each([
    ['31/02/2026', 'is not a date'],
    ['5 Sep', 'is not a date'],
    ['01/01/1900', 'is not a date'],
    ['12/26/2026', 'has the month first'],
    [46392, 'is a spreadsheet serial number'],
  ])('refuses %j: %s', async (cell, cause) => {
    await expect(parseColumnCell(dateType, cell)).rejects.toThrow(cause);
  });

  it('refuses a reversible date when its column has a month-first date', async () => {
    await expect(
      parseColumnCell(dateType, '1/5/2027', { cells: ['12/26/2026'] }),
    ).rejects.toThrow('is ambiguous: "12/26/2026"');
  });
});

describe('months', () => {
  it.each([
    '2027-01',
    '01/2027',
    '202701',
    'Jan-27',
    "JAN'27",
    'January 2027',
    '2027-Jan',
    '2027-01-01',
    '31/01/2027',
  ])('reads %j as 2027-01', async (cell) => {
    expect(await parseColumnCell(monthType, cell)).toBe('2027-01');
  });

  it.each([
    ['January', 'is not a month'],
    ['2027-13', 'is not a month'],
    ['27-Jan', 'is not a month'],
    ['2026-01-27', 'it is a day, not a month'],
  ])('refuses %j: %s', async (cell, cause) => {
    await expect(parseColumnCell(monthType, cell)).rejects.toThrow(cause);
  });
});

describe('timestamps', () => {
  it.each([
    ['26/12/2026', '2026-12-26 00:00:00 Asia/Kolkata'],
    ['26/12/2026 2:30 pm', '2026-12-26 14:30:00 Asia/Kolkata'],
    ['26-Dec-26, 12:05:09 AM', '2026-12-26 00:05:09 Asia/Kolkata'],
    ['2026-12-26T09:00:00.250Z', '2026-12-26 09:00:00.250 Z'],
    ['2026-12-26T09:00:00+05:30', '2026-12-26 09:00:00 +05:30'],
  ])('reads %j as %j', async (cell, expected) => {
    expect(await parseColumnCell(timestampType, cell)).toBe(expected);
  });

  it.each(['26/12/2026 24:10', '26/12/2026 13:00 PM'])(
    'refuses %j',
    async (cell) => {
      await expect(parseColumnCell(timestampType, cell)).rejects.toThrow(
        'impossible time of day',
      );
    },
  );
});
