import { describe, expect, it } from 'vitest';
import { parseColumnCell } from '../../../test/support/parse-column-cell.js';
import { codeType, emailType, shortTextType } from './text-types.js';

describe('codes', () => {
  it.each([
    ['000417', '000417'],
    [417, '417'],
    ['417.0', '417'],
    ['="000417"', '000417'],
    ["'000417", '000417'],
    ['1E5', '1E5'],
  ])('reads %j as %j', async (cell, expected) => {
    expect(await parseColumnCell(codeType, cell)).toBe(expected);
  });

  it.each(['1.23457E+11', 1234567890123450])(
    'refuses the rounded code %j',
    async (cell) => {
      await expect(parseColumnCell(codeType, cell)).rejects.toThrow(
        'has been rounded by a spreadsheet',
      );
    },
  );
});

describe('text', () => {
  it.each(['Café', 'SÃO JOÃO', 'மாதிரி கடை'])('keeps %j', async (cell) => {
    expect(await parseColumnCell(shortTextType, cell)).toBe(cell);
  });

  it.each(['?????? ???', 'CafÃ©', 'à®®à®¾', 'Anandâ€™s'])(
    'refuses the misencoded text %j',
    async (cell) => {
      await expect(parseColumnCell(shortTextType, cell)).rejects.toThrow(
        'wrong encoding',
      );
    },
  );

  it('refuses more than 200 characters', async () => {
    await expect(
      parseColumnCell(shortTextType, 'a'.repeat(201)),
    ).rejects.toThrow('is longer than 200 characters');
  });
});

describe('emails', () => {
  it('lowercases the address', async () => {
    expect(await parseColumnCell(emailType, 'Meera@Example.com')).toBe(
      'meera@example.com',
    );
  });

  it('refuses a name', async () => {
    await expect(parseColumnCell(emailType, 'Meera Krishnan')).rejects.toThrow(
      'is not an email address',
    );
  });
});
