import {
  calculateAchievementPercent,
  calculateGap,
  getAchievementTone,
  sumTargetValues,
} from './achievement';

describe('getAchievementTone', () => {
  it.each([
    [650, 1000, 'danger'],
    [6994, 10000, 'danger'],
    [6995, 10000, 'warning'],
    [9994, 10000, 'warning'],
    [9995, 10000, 'success'],
    [12000, 10000, 'success'],
    [-250, 10000, 'danger'],
    [500, 0, 'neutral'],
  ])('gives %d of %d the tone %s', (achievedValue, targetValue, expected) => {
    const percent = calculateAchievementPercent({ targetValue, achievedValue });

    expect(getAchievementTone(percent)).toBe(expected);
  });
});

describe('calculateGap', () => {
  it.each([
    {
      name: 'a shortfall',
      targetValue: 1000,
      achievedValue: 650,
      expected: 350,
    },
    {
      name: 'sales above the target',
      targetValue: 1000,
      achievedValue: 1200,
      expected: 0,
    },
    {
      name: 'net returns',
      targetValue: 1000,
      achievedValue: -200,
      expected: 1200,
    },
    {
      name: 'a zero target with sales',
      targetValue: 0,
      achievedValue: 500,
      expected: null,
    },
  ])(
    'returns $expected for $name',
    ({ targetValue, achievedValue, expected }) => {
      expect(calculateGap({ targetValue, achievedValue })).toBe(expected);
    },
  );
});

describe('sumTargetValues', () => {
  it('gives an overall percentage that divides sums instead of averaging percentages', () => {
    const total = sumTargetValues([
      { targetValue: 9000, achievedValue: 4500 },
      { targetValue: 1000, achievedValue: 1000 },
    ]);

    expect(calculateAchievementPercent(total)).toBe(55);
  });

  it('includes sales against a zero target', () => {
    const total = sumTargetValues([
      { targetValue: 1000, achievedValue: 650 },
      { targetValue: 0, achievedValue: 50 },
    ]);

    expect(total).toEqual({ targetValue: 1000, achievedValue: 700 });
  });
});
