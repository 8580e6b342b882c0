import type { CellParser } from '../columns/column.js';
import { InvalidCellError } from '../import-errors.js';
import { type Cell, isEmptyCell } from '../readers/sheet.js';

/**
 * Describes a difference between a column's values and the file's own total.
 * It is the only trace left when a copy of a ledger has lost its Dr/Cr formats.
 */
export function describeTotalMismatch(
  values: unknown[],
  totalCell: Cell,
  parse: CellParser<unknown>,
): string | null {
  if (
    isEmptyCell(totalCell) ||
    !values.every((value) => typeof value === 'number')
  ) {
    return null;
  }

  const sum = values.reduce((subtotal, value) => subtotal + value, 0);
  // The file may show each value rounded to a whole unit.
  const tolerance = values.length / 2;
  try {
    return Math.abs(Number(parse(totalCell)) - sum) > tolerance
      ? `adds up to ${sum.toFixed(2)}, but its total is ${totalCell}; check for missing rows or lost Dr/Cr signs`
      : null;
  } catch (error) {
    if (error instanceof InvalidCellError) {
      return null;
    }
    throw error;
  }
}
