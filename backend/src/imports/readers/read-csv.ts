import Papa from 'papaparse';
import { MAX_SHEET_HEIGHT } from '../../spreadsheets/write-spreadsheet.js';
import {
  FileTooLargeException,
  InvalidFileException,
} from '../import-errors.js';
import { HEADER_SEARCH_ROW_COUNT, MAX_ROW_COUNT } from '../import-limits.js';
import { type Cell, cleanText, type Sheet } from './sheet.js';

export type HeaderScorer = (row: Cell[]) => number;

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 100_000;

/**
 * Papa Parse guesses by the cell counts of the first rows, which title rows
 * and decimal commas mislead. The known column names are a safer signal.
 */
function chooseDelimiter(text: string, scoreHeader: HeaderScorer): string {
  const scores = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text.slice(0, HEADER_SEARCH_LENGTH), {
      delimiter,
      preview: HEADER_SEARCH_ROW_COUNT,
    });
    return Math.max(0, ...data.map(scoreHeader));
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

export function readCsv(content: Buffer, scoreHeader: HeaderScorer): Sheet {
  const text = new TextDecoder()
    .decode(content)
    .replace(/\r\n?/g, '\n')
    // Papa Parse recognises an opening quote only directly after the delimiter.
    .replace(/([,;\t|]) +"(?![",;\t|\n])/g, '$1"');
  // UTF-16 text, an XLS workbook and an encrypted XLSX all begin with invalid UTF-8.
  if (text.startsWith('\ufffd')) {
    throw new InvalidFileException(
      'The file is neither text in the UTF-8 encoding nor an XLSX workbook without a password. Save it as CSV UTF-8 or XLSX',
    );
  }

  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: chooseDelimiter(text, scoreHeader),
    newline: '\n',
    // Fast mode splits the whole text before it applies `preview`.
    fastMode: false,
    preview: MAX_SHEET_HEIGHT + 2,
  });

  // Empty rows count here: a spreadsheet can save a full sheet of them, and a final line end adds one.
  if (data.length > MAX_SHEET_HEIGHT + 1) {
    throw new FileTooLargeException(
      `The file has more than ${MAX_ROW_COUNT} rows`,
    );
  }
  const quoteError = errors.find((error) => error.type === 'Quotes');
  if (quoteError) {
    throw new InvalidFileException(
      `Row ${(quoteError.row ?? 0) + 1} has an unbalanced quotation mark, so the rows after it cannot be read`,
    );
  }
  const rows = data.map((cells) => cells.map(cleanText));
  return { name: 'CSV', rows, firstRowNumber: 1, isDelimited: true };
}
