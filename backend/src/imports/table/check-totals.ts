import type { Columns, Row } from '../columns/column.js';
import type { ImportReporter } from '../import-reporter.js';
import type { TableColumn } from './find-table.js';

/**
 * Reports each number in `totalRow` that differs from the sum of its column, and returns whether
 * all agree. A difference is the only evidence that a ledger has lost rows or its Dr/Cr formats.
 */
export function checkTotals(
  rows: Row<Columns>[],
  totalRow: Row<Columns>,
  columns: TableColumn[],
  reporter: ImportReporter,
): boolean {
  // The file may show each value rounded to a whole unit.
  const tolerance = rows.length / 2;
  let isConsistent = true;
  for (const { name } of columns) {
    const total = totalRow[name];
    const values = rows.map((row) => row[name]);
    if (
      typeof total !== 'number' ||
      !values.every((value) => typeof value === 'number')
    ) {
      continue;
    }
    const sum = values.reduce((subtotal, value) => subtotal + value, 0);
    if (Math.abs(total - sum) > tolerance) {
      isConsistent = false;
      reporter.rejectRow(
        totalRow,
        name,
        `differs from the column's sum ${sum.toFixed(2)}; restore the missing rows or Dr/Cr signs, or remove the total row`,
      );
    }
  }
  return isConsistent;
}
