import type {
  ColumnContext,
  ColumnType,
} from '../../src/imports/columns/column.js';

/** Parses one cell for a company in India. `overrides.cells` are the other cells of its column. */
export async function parseColumnCell<Value>(
  type: ColumnType<Value>,
  cell: string | number,
  overrides: Partial<ColumnContext> = {},
): Promise<Value> {
  const parse = await type.createParser({
    timeZone: 'Asia/Kolkata',
    locale: 'en-IN',
    findIds: () => Promise.resolve(new Map()),
    addWarning: () => {},
    ...overrides,
    cells: [cell, ...(overrides.cells ?? [])],
  });
  return parse(cell);
}
