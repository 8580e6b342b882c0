import { isPlanned } from '../../../domain/visits/visitStatus';
import type { RetailerHistoryItemDto } from '../../../services/api/generatedApi';
import type {
  InsightFields,
  LocalInsight,
  LocalVisit,
  SyncState,
  VisitFields,
} from '../../../services/sync/recordTypes';
import {
  toBusinessDate,
  type BusinessDate,
  type Timestamp,
} from '../../../utils/dates';

const MAX_UPCOMING_VISIT_COUNT = 3;

export type TimelineVisit = Pick<
  VisitFields,
  | 'id'
  | 'date'
  | 'slot'
  | 'status'
  | 'reason'
  | 'statusChangedAt'
  | 'rescheduledToDate'
>;

type TimelineInsight = Pick<
  InsightFields,
  | 'id'
  | 'type'
  | 'text'
  | 'stockLevel'
  | 'createdAt'
  | 'photoIds'
  | 'keptPhotoIds'
>;

export type TimelineEntry = {
  id: string;
  date: BusinessDate;
  /** Null for a visit that is still planned. */
  capturedAt: Timestamp | null;
  /** Null for an old record that only the server has. */
  syncState: SyncState | null;
} & (
  | { kind: 'visit'; visit: TimelineVisit }
  | { kind: 'insight'; insight: TimelineInsight }
);

export interface TimelineSources {
  retailerId: string;
  localVisits: readonly LocalVisit[];
  localInsights: readonly LocalInsight[];
  serverItems: readonly RetailerHistoryItemDto[];
  /** The phone holds every record from this date on. */
  firstLocalDate: BusinessDate;
  today: BusinessDate;
}

export interface Timeline {
  /** Newest first. Of the upcoming visits, only the next few are listed. */
  entries: TimelineEntry[];
  laterVisitCount: number;
  lastVisitDate: BusinessDate | null;
}

function toVisitEntry(
  visit: TimelineVisit,
  syncState: SyncState | null,
): TimelineEntry {
  return {
    kind: 'visit',
    id: visit.id,
    date: visit.date,
    capturedAt: visit.statusChangedAt,
    syncState,
    visit,
  };
}

function toInsightEntry(
  insight: TimelineInsight,
  syncState: SyncState | null,
): TimelineEntry {
  return {
    kind: 'insight',
    id: insight.id,
    date: toBusinessDate(insight.createdAt),
    capturedAt: insight.createdAt,
    syncState,
    insight,
  };
}

function toServerEntries({
  visit,
  insight,
}: RetailerHistoryItemDto): TimelineEntry[] {
  if (visit) {
    return [toVisitEntry(visit, null)];
  }
  return insight
    ? [
        toInsightEntry(
          { ...insight, photoIds: [], keptPhotoIds: insight.photoIds },
          null,
        ),
      ]
    : [];
}

function getCaptureTimeMs({ capturedAt }: TimelineEntry): number {
  return capturedAt === null ? Number.MAX_SAFE_INTEGER : Date.parse(capturedAt);
}

function compareNewestFirst(
  first: TimelineEntry,
  second: TimelineEntry,
): number {
  if (first.date !== second.date) {
    return first.date > second.date ? -1 : 1;
  }
  return getCaptureTimeMs(second) - getCaptureTimeMs(first);
}

function mergeEntries({
  retailerId,
  localVisits,
  localInsights,
  serverItems,
  firstLocalDate,
}: TimelineSources): TimelineEntry[] {
  const localEntries = [
    ...localVisits
      .filter((visit) => visit.partyId === retailerId)
      .map((visit) => toVisitEntry(visit, visit.syncState)),
    ...localInsights
      .filter((insight) => insight.retailerId === retailerId)
      .map((insight) => toInsightEntry(insight, insight.syncState)),
  ];
  const localIds = new Set(localEntries.map(({ id }) => id));
  // A recent record that only the server lists was deleted or moved on this phone.
  const olderEntries = serverItems
    .filter(({ id, date }) => date < firstLocalDate && !localIds.has(id))
    .flatMap(toServerEntries);
  return [...localEntries, ...olderEntries].sort(compareNewestFirst);
}

export function buildTimeline(sources: TimelineSources): Timeline {
  const entries = mergeEntries(sources);
  const visitEntries = entries.filter((entry) => entry.kind === 'visit');
  // A weekly series would otherwise push the history off the screen.
  const laterVisitIds = new Set(
    visitEntries
      .filter(({ visit }) => isPlanned(visit) && visit.date >= sources.today)
      .slice(0, -MAX_UPCOMING_VISIT_COUNT)
      .map(({ id }) => id),
  );
  return {
    entries: entries.filter(({ id }) => !laterVisitIds.has(id)),
    laterVisitCount: laterVisitIds.size,
    lastVisitDate:
      visitEntries.find(({ visit }) => visit.status === 'done')?.date ?? null,
  };
}
