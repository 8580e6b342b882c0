import { FileTooLargeException } from '../import-errors.js';
import { formatMegabytes, MAX_FILE_BYTES } from '../import-limits.js';
import { type HeaderScorer, readCsv } from './read-csv.js';
import { readJsonRows } from './read-json-rows.js';
import { readXlsx } from './read-xlsx.js';
import type { Sheet } from './sheet.js';

/** The content of a CSV or XLSX file, or JSON rows. */
export type ImportSource = Buffer | Record<string, unknown>[];

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) {
    throw new FileTooLargeException(
      `The file is ${formatMegabytes(byteCount)}; the limit is ${formatMegabytes(MAX_FILE_BYTES)}`,
    );
  }
}

export async function readSheets(
  source: ImportSource,
  scoreHeader: HeaderScorer,
): Promise<Sheet[]> {
  if (Array.isArray(source)) {
    return [readJsonRows(source)];
  }
  const isWorkbook = source.subarray(0, 4).equals(ZIP_SIGNATURE);
  return isWorkbook ? readXlsx(source) : [readCsv(source, scoreHeader)];
}
