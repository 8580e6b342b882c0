import type { Column, Columns } from '../columns/column.js';
import { InvalidFileException } from '../import-errors.js';
import { HEADER_SEARCH_ROW_COUNT } from '../import-limits.js';
import { type ImportSource, readSheets } from '../readers/read-sheets.js';
import { type Cell, isEmptyCell, type Sheet } from '../readers/sheet.js';

export interface TableColumn {
  name: string;
  /** The header as the file spells it. */
  header: string;
  index: number;
  column: Column;
}

export interface Table {
  sheet: Sheet;
  headerIndex: number;
  columns: TableColumn[];
}

// A bracketed currency or date format, which does not change what a column means.
const HEADER_NOTE =
  /[([](?:(?:in )?(?:rs\.?|inr|rupees|\p{Sc})|[dmy]+(?:[-/.][dmy]+)+|optional|required)[)\]]/gu;

function normalizeHeader(header: Cell): string {
  return String(header ?? '')
    .toLowerCase()
    .replace(HEADER_NOTE, '')
    .replace(/[^\p{L}\p{N}%]/gu, '');
}

function createHeaderMatcher(columns: Columns): (row: Cell[]) => TableColumn[] {
  const namesByHeader = new Map(
    Object.entries(columns).flatMap(([name, column]) =>
      [name, ...column.aliases].map((alias) => [normalizeHeader(alias), name]),
    ),
  );
  return (row) =>
    row.flatMap((cell, index) => {
      const name = namesByHeader.get(normalizeHeader(cell));
      return name
        ? [{ name, header: String(cell), index, column: columns[name] }]
        : [];
    });
}

function findMissingColumns(table: Table, columns: Columns): string[] {
  return Object.keys(columns).filter(
    (name) =>
      columns[name].whenEmpty === 'reject' &&
      !table.columns.some((column) => column.name === name),
  );
}

function quoteAll(values: Cell[]): string {
  return values.map((value) => `"${value}"`).join(', ');
}

function getHeaders({ sheet, headerIndex }: Table): Cell[] {
  return sheet.rows[headerIndex].filter((cell) => !isEmptyCell(cell));
}

function explainMissingHeader(candidates: Table[], columns: Columns): string {
  const closest = candidates.at(0);
  if (!closest) {
    return 'The file is empty';
  }
  const missingNames = findMissingColumns(closest, columns).join(', ');
  const headers = quoteAll(getHeaders(closest)).slice(0, 500);
  return `Required columns are missing: ${missingNames}. The closest header row has ${headers}`;
}

/** A master can have both "Channel" and "Outlet Type". For an optional column, its own name wins. */
function removeShadowedAliases(columns: TableColumn[]): TableColumn[] {
  const hasOwnName = ({ name, header }: TableColumn): boolean =>
    normalizeHeader(name) === normalizeHeader(header);
  const ownNames = columns.filter(hasOwnName).map(({ name }) => name);
  return columns.filter(
    (match) =>
      hasOwnName(match) ||
      match.column.whenEmpty === 'reject' ||
      !ownNames.includes(match.name),
  );
}

function assertDistinctColumns(table: Table): void {
  for (const { name } of table.columns) {
    const headers = table.columns
      .filter((column) => column.name === name)
      .map((column) => column.header);
    if (headers.length > 1) {
      throw new InvalidFileException(
        `The headers ${quoteAll(headers)} all mean ${name}. Keep one, and rename or remove the others`,
      );
    }
  }
}

export function getIgnoredHeaders(table: Table): string[] {
  return getHeaders(table)
    .map(String)
    .filter((text) => !table.columns.some(({ header }) => header === text));
}

/** Reads the source and finds the one sheet and row that name the required columns. */
export async function findTable(
  source: ImportSource,
  columns: Columns,
): Promise<Table> {
  const matchHeader = createHeaderMatcher(columns);
  const sheets = await readSheets(source, (row) => matchHeader(row).length);

  const candidates = sheets
    .flatMap((sheet) =>
      sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((row, headerIndex) => ({
        sheet,
        headerIndex,
        columns: matchHeader(row),
      })),
    )
    .filter((table) => getHeaders(table).length > 0)
    .sort((left, right) => right.columns.length - left.columns.length);
  const tables = candidates.filter(
    (table) => findMissingColumns(table, columns).length === 0,
  );
  if (tables.length === 0) {
    throw new InvalidFileException(explainMissingHeader(candidates, columns));
  }

  const sheetNames = new Set(tables.map((table) => table.sheet.name));
  if (sheetNames.size > 1) {
    throw new InvalidFileException(
      `The sheets ${quoteAll([...sheetNames])} all have the required columns. Keep one, and hide or remove the others`,
    );
  }
  const table = {
    ...tables[0],
    columns: removeShadowedAliases(tables[0].columns),
  };
  assertDistinctColumns(table);
  return table;
}
