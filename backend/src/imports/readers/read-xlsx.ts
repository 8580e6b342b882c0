import { finished } from 'node:stream/promises';
import type { CellValue, Workbook, Worksheet } from 'exceljs';
import yauzl from 'yauzl';
import {
  FileTooLargeException,
  InvalidFileException,
} from '../import-errors.js';
import { formatMegabytes, MAX_UNCOMPRESSED_BYTES } from '../import-limits.js';
import { type Cell, cleanText, type Sheet } from './sheet.js';

// ExcelJS expands these ranges cell by cell, or compares each with all others.
const IGNORED_NODES = [
  'mergeCells',
  'dataValidations',
  'conditionalFormatting',
];

/** Inflates each entry without keeping it, because yauzl then verifies the size that the entry declares. */
async function exceedsUncompressedLimit(content: Buffer): Promise<boolean> {
  const archive = await yauzl.fromBufferPromise(content);
  let byteCount = 0;
  for await (const entry of archive.eachEntry()) {
    byteCount += entry.uncompressedSize;
    if (byteCount > MAX_UNCOMPRESSED_BYTES) {
      return true;
    }
    const stream = await archive.openReadStreamPromise(entry);
    await finished(stream.resume());
  }
  return false;
}

async function loadWorkbook(content: Buffer): Promise<Workbook> {
  // Loaded on demand: it is the slowest import of a command that reads CSV.
  const { default: ExcelJS } = await import('exceljs');
  return new ExcelJS.Workbook().xlsx.load(new Uint8Array(content).buffer, {
    ignoreNodes: IGNORED_NODES,
  });
}

/** Tally stores every balance as a positive number, with Dr or Cr only in the number format. */
function findLedgerSide(format: string): string | undefined {
  return /[DC]r\b/i.exec(format.replace(/["\\]/g, ''))?.[0];
}

function readText(value: string, numberFormat: string): Cell {
  const text = cleanText(value);
  const ledgerSide = findLedgerSide(numberFormat.split(';')[0]);
  return ledgerSide && /^[\d., ]+$/.test(text) ? `${text} ${ledgerSide}` : text;
}

/** Applies the two kinds of number format that carry data: Dr/Cr and zero padding. */
function readNumber(value: number, numberFormat: string): Cell {
  const [positiveFormat, negativeFormat = positiveFormat] =
    numberFormat.split(';');
  const format = value < 0 ? negativeFormat : positiveFormat;

  const ledgerSide = findLedgerSide(format);
  if (ledgerSide) {
    // A format with its own negative section displays no minus sign.
    const displayedValue = format === positiveFormat ? value : -value;
    return `${displayedValue.toFixed(2)} ${ledgerSide}`;
  }
  if (/^0{2,}$/.test(format) && Number.isInteger(value) && value >= 0) {
    return String(value).padStart(format.length, '0');
  }
  return value;
}

/** A date cell has no time zone; ExcelJS returns its wall-clock time as UTC. */
function readDate(value: Date): Cell {
  if (Number.isNaN(value.getTime())) {
    return '#VALUE!';
  }
  const nearestSecond = new Date(Math.round(value.getTime() / 1000) * 1000);
  return nearestSecond.toISOString().replace(/(T00:00:00)?\.000Z$/, '');
}

function readValue(value: CellValue, numberFormat = ''): Cell {
  if (value === null || value === undefined) {
    return '';
  }
  if (typeof value === 'number') {
    return readNumber(value, numberFormat);
  }
  if (typeof value !== 'object') {
    return readText(String(value), numberFormat);
  }
  if (value instanceof Date) {
    return readDate(value);
  }
  if ('error' in value) {
    return value.error;
  }
  if ('hyperlink' in value) {
    return readValue(value.text);
  }
  if ('richText' in value) {
    return cleanText(value.richText.map((run) => run.text).join(''));
  }
  // A formula whose result is empty.
  return '';
}

function readWorksheet(worksheet: Worksheet): Sheet {
  const rows: Cell[][] = Array.from({ length: worksheet.rowCount }, () => []);
  worksheet.eachRow((row, rowNumber) => {
    const cells = rows[rowNumber - 1];
    row.eachCell((cell, columnNumber) => {
      while (cells.length < columnNumber - 1) {
        cells.push('');
      }
      // `cell.value` omits a formula's result when that is 0.
      cells.push(readValue(cell.result ?? cell.value, cell.numFmt));
    });
  });
  return { name: worksheet.name, rows, firstRowNumber: 1, isDelimited: false };
}

function rejectUnreadableWorkbook(): never {
  throw new InvalidFileException(
    'The file is not a readable XLSX workbook. Open it and save it again as XLSX or CSV UTF-8',
  );
}

/** Returns the visible sheets of a workbook. */
export async function readXlsx(content: Buffer): Promise<Sheet[]> {
  if (await exceedsUncompressedLimit(content).catch(rejectUnreadableWorkbook)) {
    throw new FileTooLargeException(
      `The workbook is larger than ${formatMegabytes(MAX_UNCOMPRESSED_BYTES)} uncompressed. Save it as CSV UTF-8 or split it`,
    );
  }
  const workbook = await loadWorkbook(content).catch(rejectUnreadableWorkbook);
  return workbook.worksheets
    .filter(({ state }) => state !== 'hidden' && state !== 'veryHidden')
    .map(readWorksheet);
}
