import { describe, expect, it } from 'vitest';
import { parseColumnCell } from '../../../test/support/parse-column-cell.js';
import {
  amountType,
  balanceType,
  countType,
  latitudeType,
  signedAmountType,
} from './number-types.js';

describe('amounts', () => {
  it.each([
    ['118000', 118000],
    ['1,18,000.00', 118000],
    ['118,000', 118000],
    ['1.180.000,25', 1180000.25],
    ['1 180 000,25', 1180000.25],
    ['350000,50', 350000.5],
    ['₹6,00,000', 600000],
    ['Rs. 500/-', 500],
    ['Rs.500', 500],
    ['INR500', 500],
    ['.5', 0.5],
    ['0.125', 0.125],
    ['(12,500.50)', -12500.5],
    ['₹ (250)', -250],
    ['-₹250', -250],
    ['(-)250', -250],
    ['−250', -250],
    ['250-', -250],
    ['250 Dr', 250],
    ['₹ -', 0],
    ['Nil', 0],
    ['8.20005E+04', 82000.5],
    ['１２０', 120],
    [1.234, 1.234],
  ])('reads %j as %d', async (cell, expected) => {
    expect(await parseColumnCell(signedAmountType, cell)).toBe(expected);
  });

  it.each([
    ['about 500', 'is not a number'],
    ['12,34,5', 'is not a number'],
    ['7 lakh', 'is not a number'],
    ['65%', 'is not a number'],
    ['₹', 'is not a number'],
    ['50.000', 'it can mean 50 or 50000'],
    ['1.2 Cr', 'Cr can mean crore'],
    ['1.23E+11', 'has lost digits'],
    ['1000000000000', 'must not exceed'],
  ])('refuses %j: %s', async (cell, cause) => {
    await expect(parseColumnCell(signedAmountType, cell)).rejects.toThrow(
      cause,
    );
  });

  it('reads a point as grouping when the column has decimal commas', async () => {
    expect(
      await parseColumnCell(amountType, '50.000', { cells: ['12.500,50'] }),
    ).toBe(50000);
  });

  it('reads a point as grouping when the company locale does', async () => {
    expect(
      await parseColumnCell(amountType, '50.000', { locale: 'id-ID' }),
    ).toBe(50000);
  });

  it('refuses a comma before three digits when the column has decimal commas', async () => {
    await expect(
      parseColumnCell(amountType, '1,234', { cells: ['350000,50'] }),
    ).rejects.toThrow('is ambiguous');
  });

  it('refuses a negative value for an unsigned amount', async () => {
    await expect(parseColumnCell(amountType, '(500)')).rejects.toThrow(
      'must not be negative',
    );
  });
});

describe('balances', () => {
  it.each([
    ['60,000.00 Dr', 60000],
    ['12,500.50 Cr', -12500.5],
    ['500CR.', -500],
    ['Cr 500', -500],
    ['0.00 Cr', 0],
  ])('reads %j as %d', async (cell, expected) => {
    expect(await parseColumnCell(balanceType, cell)).toBe(expected);
  });

  it.each([
    ['-500 Cr', 'both a minus sign and Cr'],
    ['1.2 Cr', 'credit or crore'],
  ])('refuses %j: %s', async (cell, cause) => {
    await expect(parseColumnCell(balanceType, cell)).rejects.toThrow(cause);
  });

  it('reads a small Cr balance as credit when the column has Dr balances', async () => {
    expect(
      await parseColumnCell(balanceType, '1.20 Cr', { cells: ['500 Dr'] }),
    ).toBe(-1.2);
  });
});

describe('counts', () => {
  it.each([
    ['1,250', 1250],
    ['12.0', 12],
  ])('reads %j as %d', async (cell, expected) => {
    expect(await parseColumnCell(countType, cell)).toBe(expected);
  });

  it.each(['12.5', '-1', '3000000000'])('refuses %j', async (cell) => {
    await expect(parseColumnCell(countType, cell)).rejects.toThrow(
      'must be a whole number',
    );
  });
});

describe('coordinates', () => {
  it.each([
    ['13.082', 13.082],
    ['13,082', 13.082],
    ['13.0827° N', 13.0827],
    ['6.2 S', -6.2],
    ['1.29463E+01', 12.9463],
  ])('reads %j as %d', async (cell, expected) => {
    expect(await parseColumnCell(latitudeType, cell)).toBe(expected);
  });

  it.each(['90.1', '80.27 E', '13°04′'])(
    'refuses the latitude %j',
    async (cell) => {
      await expect(parseColumnCell(latitudeType, cell)).rejects.toThrow(
        'must be decimal degrees from -90 to 90',
      );
    },
  );
});
