import { setImmediate } from 'node:timers/promises';
import type {
  CellParser,
  Column,
  Columns,
  ParseContext,
  Row,
} from '../columns/column.js';
import { InvalidCellError, UnknownReferenceError } from '../import-errors.js';
import type { ImportReporter } from '../import-reporter.js';
import { type Cell, hasEncodingDamage, isEmptyCell } from '../readers/sheet.js';
import type { TableColumn } from './find-table.js';
import type { TableBody } from './select-data-rows.js';

const PLACEHOLDER = /^(?:n\.?\/?a\.?|null|none|nil|not available|""|[-–—.]+)$/i;
const SPREADSHEET_ERROR = /^#(?:N\/A|[A-Z/0]+[!?]|#+)$/;

function parseCell(
  cell: Cell,
  column: Column,
  parse: CellParser<unknown>,
): unknown {
  const isPlaceholder =
    typeof cell === 'string' &&
    PLACEHOLDER.test(cell) &&
    !column.zeroPattern?.test(cell);
  if (isEmptyCell(cell) || isPlaceholder) {
    if (column.whenEmpty === 'reject') {
      throw new InvalidCellError('needs a value');
    }
    return column.whenEmpty === 'clear' && cell !== undefined
      ? null
      : undefined;
  }
  if (hasEncodingDamage(cell)) {
    throw new InvalidCellError(
      'is not in the UTF-8 encoding; save the file as CSV UTF-8 or XLSX',
    );
  }
  if (typeof cell === 'string' && SPREADSHEET_ERROR.test(cell)) {
    throw new InvalidCellError(
      'is a spreadsheet error, or a nested JSON value',
    );
  }
  return parse(cell);
}

/** A total row also holds labels, which are not errors. */
function parseTotalCell(cell: Cell, parse: CellParser<unknown>): unknown {
  try {
    return isEmptyCell(cell) || PLACEHOLDER.test(String(cell))
      ? undefined
      : parse(cell);
  } catch (error) {
    if (error instanceof InvalidCellError) {
      return undefined;
    }
    throw error;
  }
}

/**
 * Converts the cells column by column and reports every invalid one. The
 * result includes invalid rows, without their invalid properties.
 */
export async function parseRows(
  { dataRows, grandTotalRow }: TableBody,
  columns: TableColumn[],
  keyColumns: string[],
  context: ParseContext,
  reporter: ImportReporter,
): Promise<{ rows: Row<Columns>[]; totalRow?: Row<Columns> }> {
  const rows: Row<Columns>[] = dataRows.map(({ rowNumber }) => ({ rowNumber }));
  const totalRow: Row<Columns> | undefined = grandTotalRow && {
    rowNumber: grandTotalRow.rowNumber,
  };

  for (const { name, index, column } of columns) {
    const cells = dataRows.map((row) =>
      index < row.cells.length ? row.cells[index] : '',
    );
    let rowNumber = 0;
    const parse = await column.createParser({
      ...context,
      cells,
      addWarning: (message) => reporter.addWarning(message, rowNumber),
    });

    rows.forEach((row, rowIndex) => {
      rowNumber = row.rowNumber;
      try {
        row[name] = parseCell(cells[rowIndex], column, parse);
      } catch (error) {
        if (!(error instanceof InvalidCellError)) {
          throw error;
        }
        reporter.rejectRow(row, name, error.message);
        const isReadable = error instanceof UnknownReferenceError;
        if (keyColumns.includes(name) && !isReadable) {
          reporter.unidentifiedRowNumbers.add(rowNumber);
        }
      }
    });

    if (totalRow) {
      totalRow[name] = parseTotalCell(grandTotalRow?.cells[index], parse);
    }
    // Lets the server answer other requests during a long import.
    await setImmediate();
  }
  return { rows, totalRow };
}
