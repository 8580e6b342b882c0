import {
  FileTooLargeException,
  InvalidFileException,
} from '../import-errors.js';
import { MAX_ROW_COUNT } from '../import-limits.js';
import type { ImportReporter } from '../import-reporter.js';
import { type Cell, isEmptyCell } from '../readers/sheet.js';
import type { Table } from './find-table.js';
import { assertLastPagePresent, isFooterRow } from './footer-rows.js';

export interface DataRow {
  rowNumber: number;
  cells: Cell[];
}

export interface TableBody {
  dataRows: DataRow[];
  /** The row that totals all data rows, if there is one. */
  grandTotalRow?: DataRow;
}

const TOTAL_LABEL = /^(?:grand|net|sub)?[ -]?totals?\W*$/i;
const GRAND_TOTAL_LABEL = /^grand[ -]?totals?\W*$/i;
const PLAIN_TOTAL_LABEL = /^(?:net[ -]?)?totals?\W*$/i;
const GROUP_TOTAL_LABEL =
  /(?:^| )(?:sub-?)?totals?\W*$|^(?:grand )?totals? (?:for |of |rows|records|\()/i;
// The lookahead excludes place names, as in "Outlets in Thousand Lights".
const SCALE_NOTE =
  /(?:^|\b(?:in|rs\.?|inr)|[(\p{Sc}]) ?(?:(?:lakh|lac|crore|thousand|million|['’]000)s?|(?<=in )cr)\b(?! (?!of |rupees)\p{L})/iu;

/** A key such as the category "Colgate Total" is data; a group's total lacks part of the key. */
function isTotalRow(cells: Cell[], keyIndexes: number[]): boolean {
  return keyIndexes.some((index) =>
    isEmptyCell(cells[index])
      ? cells.some((cell) => GROUP_TOTAL_LABEL.test(String(cell)))
      : TOTAL_LABEL.test(String(cells[index])),
  );
}

/** A plain "Total" covers every row only as the file's one total, below the last data row. */
function findGrandTotalRow(
  totalRows: DataRow[],
  lastDataRow: DataRow,
): DataRow | undefined {
  const isFinalTotal =
    totalRows.length === 1 && totalRows[0].rowNumber > lastDataRow.rowNumber;
  const isGrandTotalLabel = (text: string): boolean =>
    GRAND_TOTAL_LABEL.test(text) ||
    (isFinalTotal && PLAIN_TOTAL_LABEL.test(text));
  const candidates = totalRows.filter(({ cells }) =>
    cells.map(String).some(isGrandTotalLabel),
  );
  return candidates.length === 1 ? candidates[0] : undefined;
}

/** A title or units row such as "Rs. in lakhs" would make every amount wrong by its factor. */
function assertNoScaleNote(cells: Cell[], rowNumber: number): void {
  const note = cells.find((cell) => SCALE_NOTE.test(String(cell)));
  if (note !== undefined) {
    throw new InvalidFileException(
      `"${note}" in row ${rowNumber} says that the figures are scaled. Write the full amounts and remove that row`,
    );
  }
}

function assertRowCount(rowCount: number): void {
  if (rowCount === 0) {
    throw new InvalidFileException('The file has a header but no data rows');
  }
  if (rowCount > MAX_ROW_COUNT) {
    throw new FileTooLargeException(
      `The file has ${rowCount} rows; the limit is ${MAX_ROW_COUNT}`,
    );
  }
}

/** An unquoted separator, as in 50,000, moves every later value into the wrong column. */
function rejectShiftedRows(
  rows: DataRow[],
  headerWidth: number,
  reporter: ImportReporter,
): void {
  const hasTrailingSeparator = rows.every(
    ({ cells }) => cells.length > headerWidth && cells.at(-1) === '',
  );
  const maxWidth = headerWidth + (hasTrailingSeparator ? 1 : 0);
  for (const { rowNumber, cells } of rows) {
    if (cells.length > maxWidth) {
      reporter.addError({
        row: rowNumber,
        column: `#${headerWidth + 1}`,
        value: String(cells[headerWidth]),
        cause: `is beyond the ${headerWidth} columns of the header; put a value that contains the separator in double quotes`,
      });
      reporter.unidentifiedRowNumbers.add(rowNumber);
    }
  }
}

/** Returns the rows below the header, without empty rows, totals, footers and repeated headers. */
export function selectDataRows(
  table: Table,
  keyColumns: string[],
  reporter: ImportReporter,
): TableBody {
  const { sheet, headerIndex, columns } = table;
  const keyIndexes = columns
    .filter(({ name }) => keyColumns.includes(name))
    .map(({ index }) => index);

  const rows: DataRow[] = [];
  const totalRows: DataRow[] = [];
  const footerCells: Cell[] = [];
  sheet.rows.forEach((cells, rowIndex) => {
    if (cells.every(isEmptyCell)) {
      return;
    }
    const rowNumber = rowIndex + sheet.firstRowNumber;
    if (rowIndex < headerIndex || isEmptyCell(cells[keyIndexes[0]])) {
      assertNoScaleNote(cells, rowNumber);
    }
    if (rowIndex <= headerIndex) {
      return;
    }

    if (isTotalRow(cells, keyIndexes)) {
      totalRows.push({ rowNumber, cells });
      reporter.addWarning('Ignored a total row', rowNumber);
    } else if (isFooterRow(cells)) {
      assertNoScaleNote(cells, rowNumber);
      footerCells.push(...cells.filter((cell) => !isEmptyCell(cell)));
      reporter.addWarning('Ignored a report footer', rowNumber);
    } else if (columns.every(({ index, header }) => cells[index] === header)) {
      reporter.addWarning('Ignored a repeated header', rowNumber);
    } else if (columns.every(({ index }) => isEmptyCell(cells[index]))) {
      reporter.addWarning(
        'Ignored a row with no value in a known column',
        rowNumber,
      );
    } else {
      rows.push({ rowNumber, cells });
    }
  });

  assertLastPagePresent(footerCells);
  assertRowCount(rows.length);
  if (sheet.isDelimited) {
    rejectShiftedRows(rows, sheet.rows[headerIndex].length, reporter);
  }
  const grandTotalRow = findGrandTotalRow(totalRows, rows[rows.length - 1]);
  return { dataRows: rows, grandTotalRow };
}
