import { createMoneyFormatter } from '../../../utils/money';
import { describeKpi } from './kpis';

const formatter = createMoneyFormatter({ locale: 'en-IN', currency: 'INR' });

describe('describeKpi', () => {
  it.each([
    ['target', 21000000, 29000000, 72.4, '₹2.1\u00A0Cr of ₹2.9\u00A0Cr'],
    ['coverage', 908, 1560, 58.2, '908 of 1,560 retailers visited'],
    ['attendance', 96, 102, 94.1, '96 of 102 working days'],
    ['planAdherence', 1012, 1190, 85, '1,012 of 1,190 visits due'],
    ['retailersBilled', 1204, 1560, 77.2, '1,204 of 1,560 ordered this month'],
    ['productiveCalls', 8420, 12950, 65, '8,420 of 12,950 salesman calls'],
    ['planAdherence', 0, 0, null, '0 of 0 visits due'],
  ] as const)(
    'describes %s at %d of %d',
    (name, numerator, denominator, percent, caption) => {
      expect(
        describeKpi(name, { numerator, denominator }, formatter),
      ).toMatchObject({ percent, caption });
    },
  );

  it.each([
    ['target', 'danger'],
    ['coverage', 'info'],
    ['attendance', 'info'],
  ] as const)('gives a low %s figure the tone %s', (name, expected) => {
    expect(
      describeKpi(name, { numerator: 1, denominator: 10 }, formatter).tone,
    ).toBe(expected);
  });
});
