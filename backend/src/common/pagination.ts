import { isCaptureTime } from './dates.js';
import { ValidationException } from './errors/api.exception.js';
import { isUuid } from './validation/is-uuid.js';

/** A row's position in a list ordered by `(time, id)`. The time column must have millisecond precision. */
export interface PagePosition {
  time: Date;
  id: string;
}

export function parseCursor(cursor: string): PagePosition {
  const [time, id] = Buffer.from(cursor, 'base64url').toString().split(' ');
  if (!isCaptureTime(time) || !isUuid(id)) {
    throw new ValidationException([
      {
        field: 'cursor',
        message: 'cursor must be the nextCursor of an earlier page',
      },
    ]);
  }
  return { time: new Date(time), id };
}

/** `rows` comes from a query for `limit + 1` rows; the extra row shows that another page exists. */
export function createPage<Row, Item>(
  rows: Row[],
  limit: number,
  getPosition: (row: Row) => PagePosition,
  toItem: (row: Row) => Item,
): { items: Item[]; nextCursor: string | null } {
  const items = rows.slice(0, limit).map((row) => toItem(row));
  if (rows.length <= limit) {
    return { items, nextCursor: null };
  }
  const { time, id } = getPosition(rows[limit - 1]);
  return {
    items,
    nextCursor: Buffer.from(`${time.toISOString()} ${id}`).toString(
      'base64url',
    ),
  };
}
