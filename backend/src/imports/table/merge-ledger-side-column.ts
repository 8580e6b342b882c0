import { InvalidFileException } from '../import-errors.js';
import { type Cell, isEmptyCell } from '../readers/sheet.js';
import type { Table } from './find-table.js';

const SIDE = /^[dc]r\.?$/i;
const SIDE_HEADER = /^(?:dr?\W+cr?|cr?\W+dr?|drcr)\.?$/i;

function isSideCell(cell: Cell): boolean {
  return (
    typeof cell === 'string' && (SIDE.test(cell) || SIDE_HEADER.test(cell))
  );
}

/**
 * Some ledgers have Dr or Cr in a column of its own, and ignoring it would turn advances
 * into debts. Moves each side into its balance cell, so that "500", "Cr" reads as "500 Cr".
 */
export function mergeLedgerSideColumn({
  sheet,
  headerIndex,
  columns,
}: Table): void {
  const balance = columns.find(({ column }) => column.hasLedgerSide);
  if (!balance) {
    return;
  }
  const rows = sheet.rows.slice(headerIndex);
  if (!rows.some((cells) => cells.some(isSideCell))) {
    return;
  }
  const sideIndex = balance.index + 1;
  if (!rows.some((cells) => isSideCell(cells[sideIndex]))) {
    throw new InvalidFileException(
      `The file has a Dr/Cr column that does not follow "${balance.header}". Move it there, or remove it if it describes another column`,
    );
  }

  const [headerCells, ...bodyRows] = rows;
  headerCells[sideIndex] = '';
  for (const cells of bodyRows) {
    const amount = cells[balance.index];
    const side = cells[sideIndex];
    if (
      !isEmptyCell(amount) &&
      !isEmptyCell(side) &&
      amount !== balance.header
    ) {
      const amountText =
        typeof amount === 'number' ? amount.toFixed(2) : amount;
      cells[balance.index] = `${amountText} ${side}`;
    }
  }
}
