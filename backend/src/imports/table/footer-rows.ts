import { InvalidFileException } from '../import-errors.js';
import { type Cell, isEmptyCell } from '../readers/sheet.js';

const PAGE_LABEL = /\bpage (?<pageNumber>\d+) of (?<pageCount>\d+)/i;
const FOOTER_LABEL =
  /^\W*(?:(?:report )?(?:generated|printed|exported|downloaded|prepared)(?::| (?:on|at|by|from)\b)|page \d+(?: of \d+)?$|end of (?:the )?report\W*$)/i;
// A label and its value, or a print time and a page number.
const MAX_FOOTER_CELL_COUNT = 2;

export function isFooterRow(cells: Cell[]): boolean {
  const isFilled = (cell: Cell): boolean => !isEmptyCell(cell);
  return (
    FOOTER_LABEL.test(String(cells.find(isFilled))) &&
    cells.filter(isFilled).length <= MAX_FOOTER_CELL_COUNT
  );
}

/** A snapshot of a report's first pages would clear the records of the others. */
export function assertLastPagePresent(footerCells: Cell[]): void {
  const lastPage = footerCells
    .map((cell) => PAGE_LABEL.exec(String(cell))?.groups)
    .findLast(Boolean);
  if (lastPage && Number(lastPage.pageNumber) < Number(lastPage.pageCount)) {
    throw new InvalidFileException(
      `The file ends at page ${lastPage.pageNumber} of ${lastPage.pageCount}. Export every page`,
    );
  }
}
