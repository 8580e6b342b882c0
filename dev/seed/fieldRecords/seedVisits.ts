import type {
  VisitChangeDto,
  VisitResultDto,
} from '../../../frontend/src/services/api/generatedApi';
import { splitIntoBatches } from '../../../frontend/src/utils/batches';
import { NAMED_RETAILERS } from '../company/namedRetailers';
import { getCyclicItem } from '../getCyclicItem';
import {
  createFix,
  type FieldSession,
  getByName,
  type Party,
} from './fieldSession';

const BATCH_SIZE = 200;
const FIRST_VISIT_MINUTE = 9 * 60 + 35;
const SKIP_REASONS = ['Shop closed', 'Owner away', 'No time', 'Road blocked'];

function finishVisit(
  { calendar, random }: FieldSession,
  party: Party,
  dayOffset: number,
  index: number,
): Partial<VisitChangeDto> {
  const minutesPerVisit = dayOffset === 0 ? 17 : 42;
  const statusChangedAt = calendar.getTime(
    dayOffset,
    FIRST_VISIT_MINUTE + index * minutesPerVisit + random.nextInteger(0, 9),
  );
  return random.nextBoolean(0.9)
    ? { status: 'done', statusChangedAt, ...createFix(party, random) }
    : {
        status: 'skipped',
        statusChangedAt,
        reason: random.pickItem(SKIP_REASONS),
      };
}

/** The first `finishedCount` visits are done or skipped, and the others planned. */
export function createDayPlan(
  session: FieldSession,
  dayOffset: number,
  parties: Party[],
  finishedCount = 0,
): VisitChangeDto[] {
  return parties.map((party, index) => ({
    id: session.random.nextUuid(),
    baseRevision: 0,
    partyType: party.type,
    partyId: party.id,
    date: session.calendar.getDate(dayOffset),
    slot: index + 1,
    status: 'planned',
    ...(index < finishedCount && finishVisit(session, party, dayOffset, index)),
  }));
}

/**
 * Some retailers of one route; `routeIndex` wraps around. Named retailers are
 * left out, so that their history does not depend on the date of the seed.
 */
export function pickRouteStops(
  { territory, routes, parties, random }: FieldSession,
  routeIndex: number,
): Party[] {
  const route = getByName(
    routes,
    getCyclicItem(territory.routes, routeIndex).name,
  );
  const retailers = parties.filter(
    (party) =>
      party.routeId === route.id &&
      !NAMED_RETAILERS.some(({ name }) => name === party.name),
  );
  return random.pickItems(retailers, random.nextInteger(8, 13));
}

/**
 * One route a day, ending with the territory's first, whose days start at
 * `regularStop`. On some days the last visit is missed.
 */
export function createVisitHistory(
  session: FieldSession,
  presentDays: number[],
  regularStop?: Party,
): VisitChangeDto[] {
  return presentDays.flatMap((dayOffset, index) => {
    const routeIndex = presentDays.length - 1 - index;
    const stops = pickRouteStops(session, routeIndex);
    if (regularStop && routeIndex % session.routes.length === 0) {
      stops.unshift(regularStop);
    }
    const missedCount = session.random.nextBoolean(0.3) ? 1 : 0;
    return createDayPlan(session, dayOffset, stops, stops.length - missedCount);
  });
}

export async function saveVisits(
  { sendRequest }: FieldSession,
  visits: VisitChangeDto[],
): Promise<void> {
  for (const batch of splitIntoBatches(visits, BATCH_SIZE)) {
    const results = await sendRequest<VisitResultDto[]>('PUT', '/visits', {
      visits: batch,
    });
    const refusal = results.find(({ error }) => error);
    if (refusal) {
      throw new Error(
        `PUT /visits refused a visit: ${JSON.stringify(refusal)}`,
      );
    }
  }
}
