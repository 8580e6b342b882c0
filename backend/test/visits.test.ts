import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  buildVisit,
  createRetailerIds,
  putVisit,
  putVisits,
  type VisitBody,
} from './support/record-requests.js';
import { createStockist } from './support/territory.js';
import { useTestServer } from './support/test-server.js';
import { createSupervisor, type TestUser } from './support/users.js';

const server = useTestServer();
let user: TestUser;
let retailerIds: string[];
let visit: VisitBody;

beforeEach(async () => {
  user = await createSupervisor(server);
  retailerIds = await createRetailerIds(server, user.id, 3);
  visit = buildVisit(retailerIds[0]);
});

describe('PUT /visits/:id', () => {
  it("stores a planned visit with its party's name", async () => {
    const response = await putVisit(user, visit);

    expect(response.body).toEqual({
      id: visit.id,
      userId: user.id,
      partyType: 'retailer',
      partyId: retailerIds[0],
      partyName: 'Retailer 0',
      date: '2025-03-10',
      slot: 1,
      status: 'planned',
      reason: null,
      statusChangedAt: null,
      rescheduledToDate: null,
      isUnplanned: false,
      recurrence: 'none',
      seriesId: null,
      seriesStartDate: null,
      lat: null,
      lng: null,
      accuracyMeters: null,
      isMocked: false,
      revision: 1,
      receivedAt: expect.any(String),
      deletedAt: null,
    });
  });

  it('stores a visit to a stockist', async () => {
    const stockist = await createStockist(server, {
      userId: user.id,
      name: 'Arul Depot',
    });

    const response = await putVisit(
      user,
      buildVisit(stockist.id, { partyType: 'stockist' }),
    );

    expect(response.body.partyName).toBe('Arul Depot');
  });

  it.each([
    {
      status: 'done',
      statusChangedAt: '2025-03-10T00:30:00.000+05:30',
      lat: 13.0827,
      lng: 80.2707,
      accuracyMeters: 8,
      isUnplanned: true,
    },
    { status: 'skipped', reason: 'Shop closed' },
    {
      status: 'rescheduled',
      statusChangedAt: '2025-03-09T23:30:00.000-07:00',
      rescheduledToDate: '2025-03-12',
    },
    {
      status: 'planned',
      recurrence: 'monthly',
      seriesId: randomUUID(),
      seriesStartDate: '2025-01-10',
    },
  ])('stores the fields of a $status visit', async (fields) => {
    await putVisit(user, visit, fields);

    const response = await user.http.get(
      '/visits?from=2025-03-10&to=2025-03-10',
    );

    expect(response.body).toMatchObject([fields]);
  });

  it.each([undefined, null, '', ' ab '])(
    'refuses status skipped with reason %j',
    async (reason) => {
      const response = await putVisit(user, visit, {
        status: 'skipped',
        reason,
      }).expect(422);

      expect(response.body.fieldErrors).toEqual([
        {
          field: 'reason',
          message: 'reason must be text of 3 to 200 characters',
        },
      ]);
    },
  );

  it('refuses a visit marked done before its date', async () => {
    const response = await putVisit(user, visit, {
      status: 'done',
      statusChangedAt: '2025-03-09T23:59:00+05:30',
    });

    expect(response).toMatchObject({
      status: 422,
      body: { code: 'FUTURE_VISIT_DONE' },
    });
  });

  it('refuses a partyId that is not of partyType', async () => {
    const response = await putVisit(user, visit, { partyType: 'stockist' });

    expect(response).toMatchObject({
      status: 422,
      body: { code: 'PARTY_NOT_FOUND' },
    });
  });

  it('updates partyName when the party changes', async () => {
    await putVisit(user, visit);

    const response = await putVisit(user, visit, {
      baseRevision: 1,
      partyId: retailerIds[1],
    });

    expect(response.body.partyName).toBe('Retailer 1');
  });

  it('recognises a replay with upper-case ids', async () => {
    await putVisit(user, visit);

    const response = await putVisit(user, {
      ...visit,
      id: visit.id.toUpperCase(),
      partyId: retailerIds[0].toUpperCase(),
    });

    expect(response.body).toMatchObject({ id: visit.id, revision: 1 });
  });

  it("ends done and reordered when a second phone merges its reorder into the 409's record", async () => {
    await putVisit(user, visit);
    await putVisit(user, visit, {
      baseRevision: 1,
      status: 'done',
      statusChangedAt: '2025-03-10T00:30:00+05:30',
    });
    const { body } = await putVisit(user, visit, {
      baseRevision: 1,
      slot: 5,
    }).expect(409);

    const response = await putVisit(user, body.record as VisitBody, {
      baseRevision: body.record.revision,
      slot: 5,
    });

    expect(response.body).toMatchObject({
      status: 'done',
      slot: 5,
      revision: 3,
    });
  });

  it('clears the time and the fix when Done is undone', async () => {
    await putVisit(user, visit, {
      status: 'done',
      statusChangedAt: '2025-03-10T11:00:00+05:30',
      lat: 13,
      lng: 80,
    }).expect(200);

    const response = await putVisit(user, visit, { baseRevision: 1 });

    expect(response.body).toMatchObject({
      status: 'planned',
      statusChangedAt: null,
      lat: null,
    });
  });
});

describe('PUT /visits', () => {
  it('gives each item its own result, in request order', async () => {
    await putVisit(user, visit);
    const newVisit = buildVisit(retailerIds[2]);

    const results = await putVisits(user, [
      buildVisit(retailerIds[1], { date: '2025-02-30' }),
      { ...visit, slot: 2 },
      buildVisit(randomUUID()),
      newVisit,
    ]);

    expect(results).toMatchObject([
      {
        status: 422,
        record: null,
        error: { code: 'VALIDATION_FAILED', fieldErrors: [{ field: 'date' }] },
      },
      {
        status: 409,
        record: { slot: 1 },
        error: { code: 'REVISION_CONFLICT' },
      },
      { status: 422, record: null, error: { code: 'PARTY_NOT_FOUND' } },
      { id: newVisit.id, status: 200, record: { revision: 1 }, error: null },
    ]);
  });

  it('deletes an item that has isDeleted', async () => {
    await putVisit(user, visit);

    const [result] = await putVisits(user, [
      { ...visit, baseRevision: 1, isDeleted: true },
    ]);

    expect(result.record).toMatchObject({
      revision: 2,
      deletedAt: expect.any(String),
    });
  });

  it('refuses a creation that arrives after its batched deletion', async () => {
    await putVisits(user, [{ ...visit, isDeleted: true }]);

    const [result] = await putVisits(user, [visit]);

    expect(result).toMatchObject({
      status: 409,
      record: { revision: 1, deletedAt: expect.any(String) },
    });
  });

  it('sets partyName when it restores a visit whose creation never arrived', async () => {
    await putVisits(user, [{ ...visit, isDeleted: true }]);

    const [result] = await putVisits(user, [{ ...visit, baseRevision: 1 }]);

    expect(result.record).toMatchObject({
      partyName: 'Retailer 0',
      deletedAt: null,
    });
  });

  it('stores a month of 600 visits in three requests', async () => {
    const dayRetailerIds = await createRetailerIds(server, user.id, 30);
    const visits = Array.from(
      { length: 20 },
      (_, index) => `2025-03-${10 + index}`,
    ).flatMap((date) =>
      dayRetailerIds.map((id, index) =>
        buildVisit(id, { date, slot: index + 1 }),
      ),
    );

    for (const start of [0, 200, 400]) {
      await putVisits(user, visits.slice(start, start + 200));
    }

    const response = await user.http.get(
      '/visits?from=2025-03-01&to=2025-03-31',
    );
    expect(response.body).toHaveLength(600);
  });

  it.each([
    [
      '201 items',
      () => Array.from({ length: 201 }, () => buildVisit(retailerIds[0])),
    ],
    ['a repeated id', () => [visit, visit]],
    ['an item that is not an object', () => [visit, null]],
  ])('refuses a whole batch with %s', async (_cause, buildVisits) => {
    const response = await user.http
      .put('/visits')
      .send({ visits: buildVisits() })
      .expect(422);

    expect(response.body.fieldErrors).toMatchObject([{ field: 'visits' }]);
  });
});

describe('GET /visits', () => {
  it('lists an inclusive range by date and slot', async () => {
    await putVisits(user, [
      buildVisit(retailerIds[0], { date: '2025-03-12' }),
      buildVisit(retailerIds[0], { date: '2025-03-11' }),
      buildVisit(retailerIds[0], { slot: 2 }),
      buildVisit(retailerIds[1], { slot: 1 }),
    ]);

    const response = await user.http.get(
      '/visits?from=2025-03-10&to=2025-03-11',
    );

    expect(response.body).toMatchObject([
      { date: '2025-03-10', slot: 1 },
      { date: '2025-03-10', slot: 2 },
      { date: '2025-03-11', slot: 1 },
    ]);
  });
});
