import { addTagTypes, type EventType } from '../../services/api/generatedApi';

type ApiTag = (typeof addTagTypes)[number];

export const ALL_TAGS: ApiTag[] = [...addTagTypes];

const TAGS_BY_EVENT_TYPE: Partial<Record<string, ApiTag[]>> = {
  targets: ['targets', 'overview', 'team'],
  credit: ['distributors'],
  salesmen: ['salesmen', 'overview'],
  territory: ALL_TAGS,
  stores: ['stores', 'retailers', 'routes'],
  team: ['team', 'team-feed', 'overview'],
} satisfies Record<EventType, ApiTag[]>;

/** An event type from a later server version invalidates everything. */
export function getInvalidatedTags(eventType: string): ApiTag[] {
  return TAGS_BY_EVENT_TYPE[eventType] ?? ALL_TAGS;
}

/** True when the event changes master data, which must reach the phone even if no screen shows it. */
export function isTerritoryEvent(eventType: string): boolean {
  return getInvalidatedTags(eventType).includes('retailers');
}
