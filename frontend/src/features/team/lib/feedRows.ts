import type {
  AttendanceDto,
  InsightDto,
  TeamFeedItemDto,
} from '../../../services/api/generatedApi';
import { toBusinessDate, type BusinessDate } from '../../../utils/dates';
import { groupBy } from '../../../utils/groupBy';

export type FeedRow = { key: string; receivedDate: BusinessDate } & (
  | { kind: 'day' }
  | { kind: 'insight'; userName: string; insight: InsightDto }
  | {
      kind: 'attendance';
      userName: string;
      attendance: AttendanceDto;
      isFirst: boolean;
      isLast: boolean;
    }
);

/**
 * Flattens the feed for a virtualised list. Items are grouped by the day they reached the server, so a
 * late record is on top. `isFirst` and `isLast` delimit a run of attendance rows, which share one card.
 */
export function buildFeedRows(items: readonly TeamFeedItemDto[]): FeedRow[] {
  const itemsByDate = groupBy(items, (item) => toBusinessDate(item.receivedAt));
  return Array.from(itemsByDate).flatMap(([receivedDate, dayItems]) => [
    { kind: 'day' as const, key: receivedDate, receivedDate },
    ...buildDayRows(dayItems, receivedDate),
  ]);
}

function buildDayRows(
  items: readonly TeamFeedItemDto[],
  receivedDate: BusinessDate,
): FeedRow[] {
  return items.flatMap(
    ({ id: key, userName, insight, attendance }, index): FeedRow[] => {
      if (attendance) {
        const isFirst = items[index - 1]?.kind !== 'attendance';
        const isLast = items[index + 1]?.kind !== 'attendance';
        return [
          {
            kind: 'attendance',
            key,
            receivedDate,
            userName,
            attendance,
            isFirst,
            isLast,
          },
        ];
      }
      return insight
        ? [{ kind: 'insight', key, receivedDate, userName, insight }]
        : [];
    },
  );
}
