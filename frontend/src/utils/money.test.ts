import { createMoneyFormatter } from './money';

const rupees = createMoneyFormatter({ locale: 'en-IN', currency: 'INR' });

describe('formatMoney', () => {
  it.each([
    [0, '₹0'],
    [864000, '₹8,64,000'],
    [999999999, '₹99,99,99,999'],
    [1180.5, '₹1,180.50'],
    [-10000, '−₹10,000'],
    [-0.001, '₹0'],
    [350.00000000001, '₹350'],
  ])('formats %d as %s', (amount, expected) => {
    expect(rupees.formatMoney(amount)).toBe(expected);
  });
});

describe('formatCompactMoney', () => {
  it.each([
    [58500.4, '₹58,500'],
    [99999, '₹99,999'],
    [100000, '₹1\u00A0L'],
    [3384000, '₹33.84\u00A0L'],
    [9999999, '₹1\u00A0Cr'],
    [21000000, '₹2.1\u00A0Cr'],
    [-245000, '−₹2.45\u00A0L'],
  ])('formats %d as %s in a South Asian locale', (amount, expected) => {
    expect(rupees.formatCompactMoney(amount)).toBe(expected);
  });

  it.each([
    [58500, '$58,500'],
    [245000, '$245\u00A0K'],
    [3384000, '$3.38\u00A0M'],
    [2100000000, '$2.1\u00A0B'],
  ])('formats %d as %s in other locales', (amount, expected) => {
    const dollars = createMoneyFormatter({ locale: 'en-US', currency: 'USD' });

    expect(dollars.formatCompactMoney(amount)).toBe(expected);
  });

  it('puts the unit before a trailing currency symbol', () => {
    const euros = createMoneyFormatter({ locale: 'de-DE', currency: 'EUR' });

    expect(euros.formatCompactMoney(1500000)).toBe('1,5\u00A0M\u00A0€');
  });
});

describe('formatNumber', () => {
  it('groups digits by the locale', () => {
    expect(rupees.formatNumber(1295000)).toBe('12,95,000');
  });
});
