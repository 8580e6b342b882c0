import { createWriteStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { extname } from 'node:path';
import { finished } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import type { CellValue } from 'exceljs';
import Papa from 'papaparse';

export type SpreadsheetFormat = 'csv' | 'xlsx';

export type SpreadsheetRow = (string | number | null)[];

export interface SpreadsheetColumn {
  header: string;
  /** The column's text is YYYY-MM-DD or YYYY-MM-DD HH:MM:SS, and becomes date cells in a workbook. */
  type?: 'date' | 'dateTime';
}

export interface Spreadsheet {
  columns: SpreadsheetColumn[];
  batches: AsyncIterable<SpreadsheetRow[]> | Iterable<SpreadsheetRow[]>;
}

export const MAX_SHEET_HEIGHT = 1_048_576;

// Without it Excel reads a CSV file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';
// Papa Parse's default pattern misses text that contains a line break.
const FORMULA_START = /^[=+\-@\t\r]/;
const NUMBER_FORMATS = { date: 'yyyy-mm-dd', dateTime: 'yyyy-mm-dd hh:mm:ss' };
const COLUMN_WIDTH = 22;

export function getSpreadsheetFormat(path: string): SpreadsheetFormat {
  const format = extname(path).slice(1).toLowerCase();
  if (format !== 'csv' && format !== 'xlsx') {
    throw new Error(`The output file "${path}" must end in .csv or .xlsx`);
  }
  return format;
}

export function formatCsvRows(
  rows: SpreadsheetRow[],
  newline = '\r\n',
): string {
  return (
    Papa.unparse(rows, { escapeFormulae: FORMULA_START, newline }) + newline
  );
}

async function* generateCsv({
  columns,
  batches,
}: Spreadsheet): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK + formatCsvRows([columns.map(({ header }) => header)]);
  for await (const rows of batches) {
    yield formatCsvRows(rows);
  }
}

/** ExcelJS writes a Date's UTC fields as the cell's wall-clock time. */
function toCellValue(
  value: SpreadsheetRow[number],
  { type }: SpreadsheetColumn,
): CellValue {
  if (!type || typeof value !== 'string') {
    return value;
  }
  return new Date(type === 'date' ? value : `${value.replace(' ', 'T')}Z`);
}

async function writeXlsx(
  path: string,
  { columns, batches }: Spreadsheet,
): Promise<void> {
  const { default: ExcelJS } = await import('exceljs');
  const stream = createWriteStream(path);
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({
    stream,
    useStyles: true,
    useSharedStrings: true,
  });
  const worksheet = workbook.addWorksheet('Beatbook', {
    views: [{ state: 'frozen', ySplit: 1 }],
  });
  worksheet.columns = columns.map(({ header }) => ({
    header,
    width: COLUMN_WIDTH,
  }));
  // ExcelJS caches a style by object identity, but gives each cell its own copy of a column's style.
  const styles = columns.map(({ type }) => ({
    numFmt: type && NUMBER_FORMATS[type],
  }));
  worksheet.getRow(1).font = { bold: true };

  const writeRows = async (): Promise<void> => {
    for await (const rows of batches) {
      for (const values of rows) {
        const row = worksheet.addRow(
          values.map((value, index) => toCellValue(value, columns[index])),
        );
        if (row.number > MAX_SHEET_HEIGHT) {
          throw new Error(
            `A workbook holds at most ${MAX_SHEET_HEIGHT} rows. Write a .csv file, or use a shorter period`,
          );
        }
        row.eachCell({ includeEmpty: true }, (cell, columnNumber) => {
          cell.style = styles[columnNumber - 1];
        });
        row.commit();
        // ExcelJS ignores backpressure: without this, uncompressed rows accumulate in memory.
        await setImmediate();
      }
    }
    await workbook.commit();
  };
  await Promise.all([writeRows(), finished(stream)]);
}

/** Writes the batches as they arrive. */
export function writeSpreadsheet(
  path: string,
  format: SpreadsheetFormat,
  spreadsheet: Spreadsheet,
): Promise<void> {
  return format === 'csv'
    ? writeFile(path, generateCsv(spreadsheet))
    : writeXlsx(path, spreadsheet);
}
