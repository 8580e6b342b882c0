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

async function getUncompressedSize(content: Buffer): Promise<number> {
  const archive = await yauzl.fromBufferPromise(content);
  let byteCount = 0;
  for await (const entry of archive.eachEntry()) {
    byteCount += entry.uncompressedSize;
  }
  return byteCount;
}

async function loadWorkbook(content: Buffer): Promise<Workbook> {
  // Loaded on demand: it is the slowest import of a command that reads CSV.
  const { default: ExcelJS } = await import('exceljs');
  return new ExcelJS.Workbook().xlsx.load(new Uint8Array(content).buffer, {
    ignoreNodes: IGNORED_NODES,
  });
}

/** Applies the two kinds of number format that carry data: Dr/Cr and zero padding. */
function readNumber(value: number, numberFormat: string): Cell {
  const [positiveFormat, negativeFormat = positiveFormat] =
    numberFormat.split(';');
  const format = value < 0 ? negativeFormat : positiveFormat;

  const ledgerSide = /[DC]r\b/i.exec(format.replace(/["\\]/g, ''))?.[0];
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
  if (Number.isNaN(value.getTime())) return '#VALUE!';
  const nearestSecond = new Date(Math.round(value.getTime() / 1000) * 1000);
  return nearestSecond.toISOString().replace(/(T00:00:00)?\.000Z$/, '');
}

function readValue(value: CellValue, numberFormat = ''): Cell {
  if (value === null || value === undefined) return '';
  if (typeof value === 'number') return readNumber(value, numberFormat);
  if (typeof value !== 'object') return cleanText(String(value));
  if (value instanceof Date) return readDate(value);
  if ('error' in value) return value.error;
  if ('hyperlink' in value) return readValue(value.text);
  if ('richText' in value) {
    return cleanText(value.richText.map((run) => run.text).join(''));
  }
  // A formula whose result was never calculated.
  return '#FORMULA!';
}

function readWorksheet(worksheet: Worksheet): Sheet {
  const rows: Cell[][] = Array.from({ length: worksheet.rowCount }, () => []);
  worksheet.eachRow((row, rowNumber) => {
    const cells = rows[rowNumber - 1];
    row.eachCell((cell, columnNumber) => {
      while (cells.length < columnNumber - 1) cells.push('');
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
  const byteCount = await getUncompressedSize(content).catch(
    rejectUnreadableWorkbook,
  );
  if (byteCount > MAX_UNCOMPRESSED_BYTES) {
    throw new FileTooLargeException(
      `The workbook is ${formatMegabytes(byteCount)} uncompressed; the limit is ${formatMegabytes(MAX_UNCOMPRESSED_BYTES)}. Save it as CSV UTF-8 or split it`,
    );
  }
  const workbook = await loadWorkbook(content).catch(rejectUnreadableWorkbook);
  return workbook.worksheets
    .filter(({ state }) => state !== 'hidden' && state !== 'veryHidden')
    .map(readWorksheet);
}
