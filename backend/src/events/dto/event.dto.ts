import { ApiProperty } from '@nestjs/swagger';

const EVENT_TYPES = [
  'targets',
  'credit',
  'salesmen',
  'territory',
  'stores',
  'team',
] as const;

export type EventType = (typeof EVENT_TYPES)[number];

/** The JSON `data` of one server-sent event. */
export class EventDto {
  /**
   * What to refetch. `targets`: /targets, /overview, /team and its targets.
   * `credit`: /distributors. `salesmen`: /salesmen, /overview. `territory`:
   * every list of master data. `stores`: /stores. `team`: /team, /team-feed.
   */
  @ApiProperty({ enum: EVENT_TYPES, enumName: 'EventType' })
  type: EventType;
}
