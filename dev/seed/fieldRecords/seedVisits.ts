import type {
  VisitChangeDto,
  VisitResultDto,
} from '../../../frontend/src/services/api/generatedApi';
import { getCyclicItem } from '../getCyclicItem';
import { createFix, type FieldSession, type Party } from './fieldSession';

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

/** Some retailers of the route whose turn it is on that day. */
export function pickRouteStops(
  { routes, parties, random }: FieldSession,
  dayOffset: number,
): Party[] {
  const route = getCyclicItem(routes, dayOffset);
  return random.pickItems(
    parties.filter(({ routeId }) => routeId === route.id),
    random.nextInteger(8, 13),
  );
}

/** On some days the last visit is missed. */
export function createVisitHistory(
  session: FieldSession,
  presentDays: number[],
): VisitChangeDto[] {
  return presentDays.flatMap((dayOffset) => {
    const stops = pickRouteStops(session, dayOffset);
    const missedCount = session.random.nextBoolean(0.3) ? 1 : 0;
    return createDayPlan(session, dayOffset, stops, stops.length - missedCount);
  });
}

export async function saveVisits(
  { sendRequest }: FieldSession,
  visits: VisitChangeDto[],
): Promise<void> {
  for (let start = 0; start < visits.length; start += BATCH_SIZE) {
    const results = await sendRequest<VisitResultDto[]>('PUT', '/visits', {
      visits: visits.slice(start, start + BATCH_SIZE),
    });
    const refusal = results.find(({ error }) => error);
    if (refusal) {
      throw new Error(
        `PUT /visits refused a visit: ${JSON.stringify(refusal)}`,
      );
    }
  }
}
