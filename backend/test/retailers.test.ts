import { beforeEach, describe, expect, it } from 'vitest';
import { StockLevel } from '../src/insights/insight.entity.js';
import type { RetailerHistoryItemDto } from '../src/retailers/dto/retailer-history.dto.js';
import type { Retailer } from '../src/retailers/retailer.entity.js';
import { VisitStatus } from '../src/visits/visit.entity.js';
import { fetchAllPages, fetchJson } from './support/reads.js';
import {
  insertInsight,
  insertVisit,
  parseCompanyTime,
} from './support/stored-records.js';
import { createRetailer, createRoute } from './support/territory.js';
import { useTestServer } from './support/test-server.js';
import { createSupervisor, type TestUser } from './support/users.js';

const server = useTestServer();
let user: TestUser;
let otherUser: TestUser;
let retailer: Retailer;

beforeEach(async () => {
  user = await createSupervisor(server);
  otherUser = await createSupervisor(server);
  const route = await createRoute(server, { userId: user.id });
  retailer = await createRetailer(server, {
    routeId: route.id,
    name: 'Selvi General Stores',
    address: '14 Canal Bank Road',
    channel: 'Kirana',
    contactRole: 'Owner',
    lat: 13.0067,
    lng: 80.2571,
  });
});

describe('GET /retailers', () => {
  it('returns every field of a retailer that was never visited', async () => {
    expect(await fetchJson(user, '/retailers')).toEqual([
      {
        id: retailer.id,
        code: retailer.code,
        routeId: retailer.routeId,
        name: 'Selvi General Stores',
        address: '14 Canal Bank Road',
        channel: 'Kirana',
        class: 'C',
        contactRole: 'Owner',
        lat: 13.0067,
        lng: 80.2571,
        lastOrderAt: null,
        lastVisitedAt: null,
        lastStockLevel: null,
      },
    ]);
  });

  it('orders retailers by name without regard to case', async () => {
    await createRetailer(server, {
      routeId: retailer.routeId,
      name: 'anand traders',
    });

    expect(await fetchJson(user, '/retailers')).toMatchObject([
      { name: 'anand traders' },
      { name: 'Selvi General Stores' },
    ]);
  });

  it('omits inactive retailers, inactive routes and routes of other users', async () => {
    const inactiveRoute = await createRoute(server, {
      userId: user.id,
      isActive: false,
    });
    const otherRoute = await createRoute(server, { userId: otherUser.id });
    await createRetailer(server, {
      routeId: retailer.routeId,
      isActive: false,
    });
    await createRetailer(server, { routeId: inactiveRoute.id });
    await createRetailer(server, { routeId: otherRoute.id });

    expect(await fetchJson(user, '/retailers')).toMatchObject([
      { id: retailer.id },
    ]);
  });

  it("takes lastVisitedAt from the user's latest done visit", async () => {
    const visit = { userId: user.id, partyId: retailer.id };
    await insertVisit(server, { ...visit, date: '2026-06-01' });
    await insertVisit(server, {
      ...visit,
      date: '2026-06-02',
      statusChangedAt: new Date('2026-06-02T06:40:00Z'),
    });
    await insertVisit(server, {
      ...visit,
      date: '2026-06-03',
      status: VisitStatus.Planned,
    });
    await insertVisit(server, {
      ...visit,
      date: '2026-06-04',
      deletedAt: new Date(),
    });
    await insertVisit(server, {
      ...visit,
      date: '2026-06-05',
      userId: otherUser.id,
    });

    expect(await fetchJson(user, '/retailers')).toMatchObject([
      { lastVisitedAt: '2026-06-02T06:40:00.000Z' },
    ]);
  });

  it('keeps lastVisitedAt on the visit date when the visit was marked done later', async () => {
    await insertVisit(server, {
      userId: user.id,
      partyId: retailer.id,
      date: '2026-05-30',
      statusChangedAt: parseCompanyTime('2026-06-02T10:00'),
    });

    expect(await fetchJson(user, '/retailers')).toMatchObject([
      { lastVisitedAt: '2026-05-30T18:29:59.000Z' },
    ]);
  });

  it("takes lastStockLevel from the user's most recently captured stock insight", async () => {
    const insight = { userId: user.id, retailerId: retailer.id };
    await insertInsight(server, {
      ...insight,
      date: '2026-06-02',
      stockLevel: StockLevel.Out,
    });
    await insertInsight(server, {
      ...insight,
      date: '2026-06-01',
      stockLevel: StockLevel.Ok,
      receivedAt: new Date(),
    });
    await insertInsight(server, { ...insight, date: '2026-06-03' });
    await insertInsight(server, {
      ...insight,
      date: '2026-06-04',
      stockLevel: StockLevel.Low,
      deletedAt: new Date(),
    });
    await insertInsight(server, {
      ...insight,
      date: '2026-06-05',
      stockLevel: StockLevel.Low,
      userId: otherUser.id,
    });

    expect(await fetchJson(user, '/retailers')).toMatchObject([
      { lastStockLevel: 'out' },
    ]);
  });
});

describe('GET /retailers/:id/history', () => {
  it('merges visits and insights, latest date first', async () => {
    await insertVisit(server, {
      userId: user.id,
      partyId: retailer.id,
      date: '2026-06-01',
    });
    await insertVisit(server, {
      userId: user.id,
      partyId: retailer.id,
      date: '2026-06-03',
      status: VisitStatus.Planned,
    });
    await insertInsight(server, {
      userId: user.id,
      retailerId: retailer.id,
      date: '2026-06-02',
      text: 'Sold out',
    });

    expect(
      await fetchJson(user, `/retailers/${retailer.id}/history`),
    ).toMatchObject({
      items: [
        {
          kind: 'visit',
          date: '2026-06-03',
          visit: { status: 'planned' },
          insight: null,
        },
        {
          kind: 'insight',
          date: '2026-06-02',
          visit: null,
          insight: { text: 'Sold out' },
        },
        {
          kind: 'visit',
          date: '2026-06-01',
          visit: { status: 'done' },
          insight: null,
        },
      ],
      nextCursor: null,
    });
  });

  it('returns each record once when pages split a date', async () => {
    const records = [];
    for (const date of [
      '2026-06-01',
      '2026-06-02',
      '2026-06-02',
      '2026-06-02',
    ]) {
      records.push(
        await insertVisit(server, {
          userId: user.id,
          partyId: retailer.id,
          date,
        }),
      );
      records.push(
        await insertInsight(server, {
          userId: user.id,
          retailerId: retailer.id,
          date,
        }),
      );
    }

    const pages = await fetchAllPages<RetailerHistoryItemDto>(
      user,
      `/retailers/${retailer.id}/history`,
      { limit: 3 },
    );

    expect(pages.map((items) => items.length)).toEqual([3, 3, 2]);
    expect(new Set(pages.flat().map(({ id }) => id))).toEqual(
      new Set(records.map(({ id }) => id)),
    );
  });

  it('omits deleted records, other retailers and other users', async () => {
    const date = '2026-06-01';
    await insertVisit(server, {
      userId: user.id,
      partyId: retailer.id,
      date,
      deletedAt: new Date(),
    });
    await insertVisit(server, { userId: user.id, date });
    await insertVisit(server, {
      userId: otherUser.id,
      partyId: retailer.id,
      date,
    });
    await insertInsight(server, {
      userId: otherUser.id,
      retailerId: retailer.id,
      date,
    });

    expect(await fetchJson(user, `/retailers/${retailer.id}/history`)).toEqual({
      items: [],
      nextCursor: null,
    });
  });

  it("returns 404 for another user's retailer", async () => {
    const response = await otherUser.http.get(
      `/retailers/${retailer.id}/history`,
    );

    expect(response.status).toBe(404);
  });
});
