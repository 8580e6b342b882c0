import { calculatePercent, comparePercents, formatPercent } from './percent';

describe('calculatePercent', () => {
  it.each([
    [650, 1000, 65],
    [9994, 10000, 99.9],
    [1, 3, 33.3],
    [831000, 800000, 103.9],
    [-250, 10000, -2.5],
    [999999999, 999999999, 100],
  ])('returns %d of %d as %d', (numerator, denominator, expected) => {
    expect(calculatePercent(numerator, denominator)).toBe(expected);
  });

  it.each([
    [515, 10000, 5.2],
    [6995, 10000, 70],
    [9995, 10000, 100],
    [10.05, 100, 10.1],
    [699500000, 1000000000, 70],
  ])(
    'rounds the half in %d of %d up to %d',
    (numerator, denominator, expected) => {
      expect(calculatePercent(numerator, denominator)).toBe(expected);
    },
  );

  it('returns null when the denominator is 0', () => {
    expect(calculatePercent(500, 0)).toBeNull();
  });
});

describe('formatPercent', () => {
  it.each([
    [65, '65.0%'],
    [103.9, '103.9%'],
    [-2.5, '−2.5%'],
    [-0, '0.0%'],
    [null, '—'],
  ])('formats %p as %s', (percent, expected) => {
    expect(formatPercent(percent)).toBe(expected);
  });
});

describe('comparePercents', () => {
  it('sorts ascending with null last', () => {
    expect([null, 80, -5, null, 12].sort(comparePercents)).toEqual([
      -5,
      12,
      80,
      null,
      null,
    ]);
  });
});
