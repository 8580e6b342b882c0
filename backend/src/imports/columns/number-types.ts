import { InvalidCellError } from '../import-errors.js';
import type { Cell } from '../readers/sheet.js';
import type { CellParser, ColumnContext, ColumnType } from './column.js';

const MAX_AMOUNT = 999_999_999_999.99;
const MAX_COUNT = 1_000_000;

const CURRENCY = /\p{Sc}|\b(?:rs|inr)(?![a-z])\.?|\/-$/giu;
const LEDGER_SIDE = /^([dc])r\.?|([dc])r\.?$/i;
const NEGATIVE = /^\((.+)\)$|^\(?[-−–]\)?(.+)$|^(.+)-$/;
const ACCOUNTING_ZERO = /^(?:[-–—]+|nil)$/i;
const EXPONENT = /^\d(?:\.(\d+))?e\+?(\d+)$/i;

// Digits are grouped in threes, or in twos before the last three (lakh and crore).
const DECIMAL_POINT_NUMBER =
  /^(\d*|[1-9]\d{0,2}(?:[, ']\d{2,3})*[, ']\d{3})(?:\.(\d+))?$/;
const DECIMAL_COMMA_NUMBER = /^(\d+|[1-9]\d{0,2}(?:[. ']\d{3})+)(?:,(\d+))?$/;

function matchNumber(text: string, pattern: RegExp): number | undefined {
  const match = pattern.exec(text);
  if (!match || text === '') {
    return undefined;
  }
  const [, integerPart, fractionPart = '0'] = match;
  return Number(`${integerPart.replace(/\D/g, '')}.${fractionPart}`);
}

function isUsedForDecimals(separator: string, cells: Cell[]): boolean {
  const pattern = new RegExp(`\\d[${separator}](?:\\d{1,2}|\\d{4,})\\D*$`);
  return cells.some((cell) => typeof cell === 'string' && pattern.test(cell));
}

/**
 * "1,234" and "1.234" fit both notations. The column's other values decide
 * which separator groups digits; without such values the company's locale does.
 */
function findGroupSeparator({ locale, cells }: ColumnContext): string | null {
  const hasDecimalPoints = isUsedForDecimals('.', cells);
  const hasDecimalCommas = isUsedForDecimals(',', cells);
  if (hasDecimalPoints && hasDecimalCommas) {
    return null;
  }
  if (hasDecimalPoints) {
    return ',';
  }
  return hasDecimalCommas || (1.5).toLocaleString(locale).includes(',')
    ? '.'
    : ',';
}

function parseUnsigned(text: string, groupSeparator: string | null): number {
  const exponentMatch = EXPONENT.exec(text);
  if (exponentMatch) {
    const [, fractionPart = '', exponent] = exponentMatch;
    if (fractionPart.length >= Number(exponent)) {
      return Number(text);
    }
    throw new InvalidCellError(
      'has lost digits to scientific notation; format the column as a number',
    );
  }

  const pointValue = matchNumber(text, DECIMAL_POINT_NUMBER);
  const commaValue = matchNumber(text, DECIMAL_COMMA_NUMBER);
  const value = pointValue ?? commaValue;
  if (value === undefined) {
    throw new InvalidCellError('is not a number');
  }
  if (commaValue === undefined || commaValue === value) {
    return value;
  }

  if (groupSeparator && text.includes(groupSeparator)) {
    return Math.max(value, commaValue);
  }
  throw new InvalidCellError(
    `is ambiguous: it can mean ${value} or ${commaValue}; write it with two decimals or without separators`,
  );
}

function createNumberParser(context: ColumnContext): CellParser<number> {
  const groupSeparator = findGroupSeparator(context);
  return (cell) => {
    if (typeof cell === 'number') {
      return cell;
    }
    const text = cell.normalize('NFKC').replace(CURRENCY, '').trim();
    if (ACCOUNTING_ZERO.test(text)) {
      return 0;
    }
    const magnitude = NEGATIVE.exec(text)?.slice(1).find(Boolean);
    return magnitude === undefined
      ? parseUnsigned(text, groupSeparator)
      : -parseUnsigned(magnitude.trim(), groupSeparator);
  };
}

interface LedgerAmount {
  value: number;
  hasCreditSuffix: boolean;
}

function createLedgerParser(context: ColumnContext): CellParser<LedgerAmount> {
  const parseNumber = createNumberParser(context);
  return (cell) => {
    const side = LEDGER_SIDE.exec(String(cell))?.[0];
    const value = parseNumber(side ? String(cell).replace(side, '') : cell);
    if (side && value < 0) {
      throw new InvalidCellError(
        `is ambiguous: it has both a minus sign and ${side}`,
      );
    }
    if (!(Math.abs(value) <= MAX_AMOUNT)) {
      throw new InvalidCellError(`must not exceed ${MAX_AMOUNT}`);
    }
    return { value, hasCreditSuffix: /^c/i.test(side ?? '') };
  };
}

function createAmountParser(context: ColumnContext): CellParser<number> {
  const parseLedgerAmount = createLedgerParser(context);
  return (cell) => {
    const { value, hasCreditSuffix } = parseLedgerAmount(cell);
    if (hasCreditSuffix) {
      throw new InvalidCellError(
        'is ambiguous: outside a balance, Cr can mean crore, a sale or a return; write the full signed amount',
      );
    }
    return value;
  };
}

export const signedAmountType: ColumnType<number> = {
  zeroPattern: ACCOUNTING_ZERO,
  createParser: createAmountParser,
};

export const amountType: ColumnType<number> = {
  zeroPattern: ACCOUNTING_ZERO,
  createParser(context) {
    const parseAmount = createAmountParser(context);
    return (cell) => {
      const value = parseAmount(cell);
      if (value < 0) {
        throw new InvalidCellError('must not be negative');
      }
      return value;
    };
  },
};

/** A debtor's balance: Dr is owed to the company, and Cr is paid in advance. */
export const balanceType: ColumnType<number> = {
  hasLedgerSide: true,
  zeroPattern: ACCOUNTING_ZERO,
  createParser(context) {
    const parseLedgerAmount = createLedgerParser(context);
    const hasDebits = context.cells.some((cell) => /dr/i.test(String(cell)));
    return (cell) => {
      const { value, hasCreditSuffix } = parseLedgerAmount(cell);
      if (!hasCreditSuffix || value === 0) {
        return value;
      }
      if (!hasDebits && value < 100) {
        throw new InvalidCellError(
          'is ambiguous: Cr can mean credit or crore; write the full signed amount',
        );
      }
      return -value;
    };
  },
};

export const countType: ColumnType<number> = {
  zeroPattern: ACCOUNTING_ZERO,
  createParser(context) {
    const parseNumber = createNumberParser(context);
    return (cell) => {
      const value = parseNumber(cell);
      if (!Number.isInteger(value) || value < 0 || value > MAX_COUNT) {
        throw new InvalidCellError(
          `must be a whole number from 0 to ${MAX_COUNT}`,
        );
      }
      return value;
    };
  },
};

function createCoordinateType(
  maxDegrees: number,
  positiveSuffix: string,
  negativeSuffix: string,
): ColumnType<number> {
  const pattern = new RegExp(
    `^([-+]?\\d+(?:[.,]\\d+)?(?:e[-+]\\d+)?) ?°? ?(?:${positiveSuffix}|(${negativeSuffix}))?$`,
    'i',
  );
  const parseDegrees = (text: string): number => {
    const match = pattern.exec(text.normalize('NFKC'));
    if (!match) {
      return NaN;
    }
    const degrees = Number(match[1].replace(',', '.'));
    return match[2] ? -Math.abs(degrees) : degrees;
  };
  return {
    createParser: () => (cell) => {
      const degrees = typeof cell === 'number' ? cell : parseDegrees(cell);
      if (Math.abs(degrees) <= maxDegrees) {
        return degrees;
      }
      throw new InvalidCellError(
        `must be decimal degrees from -${maxDegrees} to ${maxDegrees}`,
      );
    },
  };
}

export const latitudeType = createCoordinateType(90, 'N', 'S');
export const longitudeType = createCoordinateType(180, 'E', 'W');
