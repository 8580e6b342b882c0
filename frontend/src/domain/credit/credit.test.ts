import { buildDistributor } from '../../../../dev/fakes/api/builders';
import {
  calculateAvailableCredit,
  isOverLimit,
  sortOverLimitFirst,
} from './credit';

describe('calculateAvailableCredit', () => {
  it.each([
    [50000, 60000, -10000],
    [600000, 246000, 354000],
    [50000, -2000, 52000],
  ])(
    'subtracts from limit %d the outstanding %d',
    (creditLimit, outstanding, expected) => {
      expect(calculateAvailableCredit({ creditLimit, outstanding })).toBe(
        expected,
      );
    },
  );
});

describe('isOverLimit', () => {
  it.each([
    [50000, 50000, false],
    [50000, 50000.01, true],
    [0, 0, false],
    [0, 100, true],
  ])(
    'for limit %d and outstanding %d returns %s',
    (creditLimit, outstanding, expected) => {
      expect(isOverLimit({ creditLimit, outstanding })).toBe(expected);
    },
  );
});

describe('sortOverLimitFirst', () => {
  it('sorts by largest excess, then the rest by name', () => {
    const sorted = sortOverLimitFirst([
      buildDistributor({ name: 'Marina', creditLimit: 1000, outstanding: 999 }),
      buildDistributor({ name: 'Palar', creditLimit: 1000, outstanding: 1100 }),
      buildDistributor({ name: 'Adyar', creditLimit: 1000, outstanding: 0 }),
      buildDistributor({
        name: 'Vaigai',
        creditLimit: 1000,
        outstanding: 5000,
      }),
    ]);

    expect(sorted.map(({ name }) => name)).toEqual([
      'Vaigai',
      'Palar',
      'Adyar',
      'Marina',
    ]);
  });
});
