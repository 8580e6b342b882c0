import { describe, expect, it } from 'vitest';
import { parseAsOf } from './parse-as-of.js';

const NOW = new Date('2026-06-10T06:00:00Z');

describe('parseAsOf', () => {
  it.each([
    ['no value', undefined, '2026-06-10T06:00:00Z'],
    ['a past date, as its end', '09/06/2026', '2026-06-09T18:29:59Z'],
    ["today's date, as now", '2026-06-10', '2026-06-10T06:00:00Z'],
    ['a time in the company zone', '2026-06-10 09:00', '2026-06-10T03:30:00Z'],
    ['a UTC time', '2026-06-10T01:00:00.500Z', '2026-06-10T01:00:00.500Z'],
    [
      'a time with an offset',
      '2026-06-10T09:00:00+05:30',
      '2026-06-10T03:30:00Z',
    ],
    [
      'a clock one minute ahead, as now',
      '2026-06-10T06:01:00Z',
      '2026-06-10T06:00:00Z',
    ],
  ])('reads %s', (_name, text, expected) => {
    expect(parseAsOf(text, 'Asia/Kolkata', NOW)).toEqual(new Date(expected));
  });

  it.each([
    ['2026-06-11', 'asOf "2026-06-11" is in the future'],
    ['yesterday', 'asOf "yesterday" is not a date'],
  ])('refuses %j', (text, message) => {
    expect(() => parseAsOf(text, 'Asia/Kolkata', NOW)).toThrow(message);
  });
});
