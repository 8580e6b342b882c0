import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { Visit } from '../src/visits/visit.entity.js';
import {
  buildVisit,
  createRetailerIds,
  type Fields,
  putVisit,
  putVisits,
  type VisitBody,
} from './support/record-requests.js';
import { useTestServer } from './support/test-server.js';
import { createSupervisor, type TestUser } from './support/users.js';

const MONDAY = '2025-03-10';
const TUESDAY = '2025-03-11';

const server = useTestServer();
let user: TestUser;
let retailerIds: string[];

beforeAll(async () => {
  user = await createSupervisor(server);
  retailerIds = await createRetailerIds(server, user.id, 100);
});

beforeEach(async () => {
  await server.database.delete(Visit, { userId: user.id });
});

/** Saves one visit per retailer and returns them, ready for an edit. */
async function planDay(date: string, partyIds: string[]): Promise<VisitBody[]> {
  const visits = partyIds.map((id) => buildVisit(id, { date }));
  await putVisits(user, visits);
  return visits.map((visit) => ({ ...visit, baseRevision: 1 }));
}

async function getBatchOutcomes(visits: VisitBody[]): Promise<string[]> {
  const results = await putVisits(user, visits);
  return results.map(({ error }) => error?.code ?? 'saved');
}

describe('concurrent requests', () => {
  it('store 30 of 100 visits for one day', async () => {
    const responses = await Promise.all(
      retailerIds.map((id) => putVisit(user, buildVisit(id))),
    );

    expect(
      responses.filter(({ body }) => body.code === 'DAY_FULL'),
    ).toHaveLength(70);
    expect(await server.database.count(Visit)).toBe(30);
  });

  it('store 1 of 10 visits for one party and day', async () => {
    const responses = await Promise.all(
      Array.from({ length: 10 }, () =>
        putVisit(user, buildVisit(retailerIds[0])),
      ),
    );

    expect(
      responses.filter(({ body }) => body.code === 'DUPLICATE_VISIT'),
    ).toHaveLength(9);
    expect(await server.database.count(Visit)).toBe(1);
  });
});

describe('a full day', () => {
  const FREEING_CHANGES: Fields[] = [
    { isDeleted: true },
    { status: 'rescheduled' },
    { date: TUESDAY },
  ];
  let plannedVisit: VisitBody;
  let newVisit: VisitBody;

  beforeEach(async () => {
    [plannedVisit] = await planDay(MONDAY, retailerIds.slice(0, 30));
    newVisit = buildVisit(retailerIds[99], { date: MONDAY });
  });

  it.each([
    { slot: 30 },
    { status: 'done' },
    { status: 'skipped', reason: 'Shop closed' },
  ])('accepts the edit %j and stays full', async (fields) => {
    const outcomes = await getBatchOutcomes([
      { ...plannedVisit, ...fields },
      newVisit,
    ]);

    expect(outcomes).toEqual(['saved', 'DAY_FULL']);
  });

  it.each(FREEING_CHANGES)(
    'accepts a new visit after a request with %j',
    async (fields) => {
      await putVisits(user, [{ ...plannedVisit, ...fields }]);

      expect(await getBatchOutcomes([newVisit])).toEqual(['saved']);
    },
  );

  it.each(FREEING_CHANGES)(
    'accepts a new visit that precedes %j in one batch',
    async (fields) => {
      const outcomes = await getBatchOutcomes([
        newVisit,
        { ...plannedVisit, ...fields },
      ]);

      expect(outcomes).toEqual(['saved', 'saved']);
    },
  );

  it('accepts a change of party ahead of a new visit', async () => {
    const outcomes = await getBatchOutcomes([
      newVisit,
      { ...plannedVisit, partyId: retailerIds[98] },
    ]);

    expect(outcomes).toEqual(['DAY_FULL', 'saved']);
  });

  it.each(FREEING_CHANGES)(
    'refuses the undo of %j once it is full again',
    async (fields) => {
      await putVisits(user, [{ ...plannedVisit, ...fields }, newVisit]);

      const outcomes = await getBatchOutcomes([
        { ...plannedVisit, baseRevision: 2 },
      ]);

      expect(outcomes).toEqual(['DAY_FULL']);
    },
  );

  it('swaps a visit with another full day', async () => {
    const [tuesdayVisit] = await planDay(TUESDAY, retailerIds.slice(30, 60));

    const outcomes = await getBatchOutcomes([
      { ...plannedVisit, date: TUESDAY },
      { ...tuesdayVisit, date: MONDAY },
    ]);

    expect(outcomes).toEqual(['saved', 'saved']);
  });

  it('stays full when a move to another day is refused', async () => {
    await planDay(TUESDAY, retailerIds.slice(30, 60));

    const outcomes = await getBatchOutcomes([
      newVisit,
      { ...plannedVisit, date: TUESDAY },
    ]);

    expect(outcomes).toEqual(['DAY_FULL', 'DAY_FULL']);
  });

  it('refuses a reschedule onto it and leaves the original planned', async () => {
    const [original] = await planDay(TUESDAY, [retailerIds[99]]);

    const outcomes = await getBatchOutcomes([
      { ...original, status: 'rescheduled', rescheduledToDate: MONDAY },
      newVisit,
    ]);

    expect(outcomes).toEqual(['DAY_FULL', 'DAY_FULL']);
    expect(
      await server.database.findOneBy(Visit, { id: original.id }),
    ).toMatchObject({ status: 'planned' });
  });
});

describe('one batch', () => {
  it('fills a day in request order', async () => {
    await planDay(MONDAY, retailerIds.slice(0, 28));

    const outcomes = await getBatchOutcomes(
      retailerIds.slice(28, 31).map((id) => buildVisit(id)),
    );

    expect(outcomes).toEqual(['saved', 'saved', 'DAY_FULL']);
  });

  it('cannot give a party two visits on one day', async () => {
    const outcomes = await getBatchOutcomes([
      buildVisit(retailerIds[0]),
      buildVisit(retailerIds[0]),
    ]);

    expect(outcomes).toEqual(['saved', 'DUPLICATE_VISIT']);
  });

  it('shifts a weekly series onto its own dates', async () => {
    const [first] = await planDay('2025-03-10', [retailerIds[0]]);
    const [second] = await planDay('2025-03-17', [retailerIds[0]]);

    const outcomes = await getBatchOutcomes([
      { ...first, date: '2025-03-17' },
      { ...second, date: '2025-03-24' },
    ]);

    expect(outcomes).toEqual(['saved', 'saved']);
  });
});
