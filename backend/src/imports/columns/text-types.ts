import { isEmail } from 'class-validator';
import { normalizeCode } from '../../masters/normalize-code.js';
import { normalizeEmail } from '../../users/normalize-email.js';
import { InvalidCellError, UnknownReferenceError } from '../import-errors.js';
import { isEmptyCell } from '../readers/sheet.js';
import type { ColumnType, ReferenceType } from './column.js';

const MAX_CODE_LENGTH = 64;

// Excel's plain CSV format writes a question mark for each Tamil letter. The other
// sequences are UTF-8 that was opened as Windows-1252: accents, Indic letters, punctuation.
const MISENCODED_TEXT = /\?{3}|[ÂÃ][¡-¿]|à[¤-µ]|â€/;

function parseText(cell: string | number, maxLength: number): string {
  const text = String(cell);
  if (text.length > maxLength && [...text].length > maxLength) {
    throw new InvalidCellError(`is longer than ${maxLength} characters`);
  }
  if (MISENCODED_TEXT.test(text)) {
    throw new InvalidCellError(
      'has lost its letters to a wrong encoding; save the original as CSV UTF-8 or XLSX',
    );
  }
  return text;
}

export const shortTextType: ColumnType<string> = {
  createParser: () => (cell) => parseText(cell, 200),
};

export const longTextType: ColumnType<string> = {
  createParser: () => (cell) => parseText(cell, 500),
};

export const categoryType: ColumnType<string> = {
  ...shortTextType,
  getKey: normalizeCode,
};

/** Exporters protect leading zeros as ="000417" or '000417, and some write 417 as 417.0. */
function readCode(cell: string | number): string {
  return String(cell).replace(/^(?:="(.+)"|'(\d+)|(\d+)\.0)$/, '$1$2$3');
}

function parseCode(cell: string | number): string {
  const hasLostDigits =
    typeof cell === 'number'
      ? cell >= 1e15
      : /^\d([.,]\d+)?E\+\d+$/i.test(cell);
  if (hasLostDigits) {
    throw new InvalidCellError(
      'has been rounded by a spreadsheet; format the column as text and enter the codes again',
    );
  }
  return parseText(readCode(cell), MAX_CODE_LENGTH);
}

export const codeType: ColumnType<string> = {
  createParser: () => parseCode,
  getKey: normalizeCode,
};

export const emailType: ColumnType<string> = {
  createParser: () => (cell) => {
    const email = normalizeEmail(String(cell));
    if (!isEmail(email)) {
      throw new InvalidCellError('is not an email address');
    }
    return email;
  },
};

const UNKNOWN_REFERENCE_CAUSES: Record<ReferenceType, string> = {
  supervisor: 'is not the email of a known supervisor',
  distributor: 'is not a known distributor code',
  salesman: 'is not a known salesman code',
  route: 'is not a known route code',
  submission: 'is not the current submissionId of a store',
};

/** Yields the stored record that the cell names. */
export function createReferenceType(
  type: ReferenceType,
): ColumnType<{ id: string }> {
  const toKey = (cell: string | number): string =>
    normalizeCode(readCode(cell));
  return {
    getKey: ({ id }) => id,
    async createParser({ cells, findIds }) {
      // A column repeats few distinct cells, so each is normalised once.
      const distinctCells = [...new Set(cells)].flatMap((cell) =>
        isEmptyCell(cell) ? [] : cell,
      );
      const idsByKey = await findIds(type, distinctCells.map(toKey));
      const idsByCell = new Map(
        distinctCells.map((cell) => [cell, idsByKey.get(toKey(cell))]),
      );
      return (cell) => {
        const id = idsByCell.get(cell);
        if (!id) {
          // Throws for a rounded or misencoded code, which may belong to a stored record.
          parseCode(cell);
          throw new UnknownReferenceError(UNKNOWN_REFERENCE_CAUSES[type]);
        }
        return { id };
      };
    },
  };
}
