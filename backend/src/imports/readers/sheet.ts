/**
 * A number is a typed number of a workbook or of JSON, so its separators are
 * never in doubt. `undefined` is a property that a JSON row omits.
 */
export type Cell = string | number | undefined;

export interface Sheet {
  name: string;
  rows: Cell[][];
  /** The row number that the user sees for `rows[0]`. */
  firstRowNumber: number;
  /** True when a separator inside a value can shift the cells after it. */
  isDelimited: boolean;
}

const UNCLEAN_TEXT = /[^ -~]|^ | $| {2}/;
// Zero-width joiners are not listed: Indic scripts and emoji need them.
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\ufeff]/g;

/** Composes accents, removes invisible characters and collapses white space. */
export function cleanText(text: string): string {
  if (!UNCLEAN_TEXT.test(text)) {
    return text;
  }
  return text
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

export function isEmptyCell(cell: Cell): cell is '' | undefined {
  return cell === '' || cell === undefined;
}

/** True for the replacement character of a failed decoding, and for a lone surrogate. */
export function hasEncodingDamage(cell: Cell): boolean {
  return typeof cell === 'string' && /[\ufffd\p{Cs}]/u.test(cell);
}
