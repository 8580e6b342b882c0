import type { Cell } from '../readers/sheet.js';

/** Converts one non-empty cell, or throws InvalidCellError. */
export type CellParser<Value> = (cell: string | number) => Value;

export type ReferenceType =
  'supervisor' | 'distributor' | 'salesman' | 'route' | 'submission';

export interface ParseContext {
  timeZone: string;
  locale: string;
  /** Returns the ids of the stored records among `keys`, by key. */
  findIds: (
    type: ReferenceType,
    keys: string[],
  ) => Promise<Map<string, string>>;
}

export interface ColumnContext extends ParseContext {
  /** The whole column: one value can show how to read the others. */
  cells: Cell[];
  addWarning: (message: string) => void;
}

export interface ColumnType<Value> {
  createParser: (
    context: ColumnContext,
  ) => CellParser<Value> | Promise<CellParser<Value>>;
  /** Gives two spellings of one value the same key. */
  getKey?(value: NonNullable<Value>): string;
  /** Placeholders, such as a dash, that mean zero here rather than no value. */
  zeroPattern?: RegExp;
  /** Dr or Cr gives the value its sign. */
  hasLedgerSide?: boolean;
}

export interface Column<Value = unknown> extends ColumnType<Value> {
  example: string;
  /** Trade names accepted as the header, beside the column's own name. */
  aliases: string[];
  whenEmpty: 'reject' | 'clear' | 'keep';
}

export type Columns = Record<string, Column>;

/** A property is `undefined` when the stored value must stay as it is. */
export type Row<C extends Columns> = { rowNumber: number } & {
  [Name in keyof C]: C[Name] extends Column<infer Value> ? Value : never;
};

export function defineRequired<Value>(
  type: ColumnType<Value>,
  example: string,
  aliases: string[],
): Column<Value> {
  return { ...type, example, aliases, whenEmpty: 'reject' };
}

/** An optional column in which an empty cell clears the stored value. */
export function defineNullable<Value>(
  type: ColumnType<Value>,
  example: string,
  aliases: string[],
): Column<Value | null | undefined> {
  return { ...type, example, aliases, whenEmpty: 'clear' };
}

/** An optional column in which an empty cell keeps the stored value or the default. */
export function defineOptional<Value>(
  type: ColumnType<Value>,
  example: string,
  aliases: string[],
): Column<Value | undefined> {
  return { ...type, example, aliases, whenEmpty: 'keep' };
}
