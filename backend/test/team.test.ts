import { beforeEach, describe, expect, it } from 'vitest';
import { AttendanceStatus } from '../src/attendance/attendance.entity.js';
import { StockLevel } from '../src/insights/insight.entity.js';
import { User } from '../src/users/user.entity.js';
import { PartyType, VisitStatus } from '../src/visits/visit.entity.js';
import { setClock } from './support/clock.js';
import { fetchJson } from './support/reads.js';
import {
  insertAttendance,
  insertInsight,
  insertVisit,
  parseCompanyTime,
} from './support/stored-records.js';
import {
  createDistributor,
  createRetailer,
  createRoute,
  createStockist,
  createTarget,
} from './support/territory.js';
import { useTestServer } from './support/test-server.js';
import {
  createManager,
  createSupervisor,
  type TestUser,
} from './support/users.js';

const TODAY = '2026-06-10';

const server = useTestServer();
let manager: TestUser;
let user: TestUser;
let userId: string;

function deactivateUser(localTime: string): Promise<unknown> {
  return server.database.update(User, userId, {
    isActive: false,
    deactivatedAt: parseCompanyTime(localTime),
  });
}

beforeEach(async () => {
  setClock(`${TODAY}T15:00:00+05:30`);
  manager = await createManager(server);
  user = await createSupervisor(server, {
    name: 'Meera',
    managerId: manager.id,
  });
  userId = user.id;
});

describe('GET /team', () => {
  it('returns zeros and no attendance for a report without records', async () => {
    expect(await fetchJson(manager, '/team')).toEqual([
      {
        id: userId,
        name: 'Meera',
        lastSeenAt: null,
        attendance: null,
        visitCount: 0,
        doneVisitCount: 0,
        skippedVisitCount: 0,
        insightCount: 0,
        outOfStockCount: 0,
        targetValue: 0,
        achievedValue: 0,
      },
    ]);
  });

  it("returns when the report's phone last reached the server", async () => {
    await fetchJson(user, '/routes');

    expect(await fetchJson(manager, '/team')).toMatchObject([
      { lastSeenAt: '2026-06-10T09:30:00.000Z' },
    ]);
  });

  it('returns the attendance of the requested date', async () => {
    await insertAttendance(server, {
      userId,
      date: '2026-06-09',
      locationMissing: true,
    });
    await insertAttendance(server, {
      userId,
      date: TODAY,
      status: AttendanceStatus.Leave,
    });

    expect(await fetchJson(manager, '/team?date=2026-06-09')).toMatchObject([
      {
        attendance: {
          status: 'present',
          markedAt: '2026-06-09T09:00:00.000+05:30',
          locationMissing: true,
        },
      },
    ]);
  });

  it("counts the date's visits without rescheduled or deleted ones", async () => {
    const visit = { userId, date: TODAY };
    await insertVisit(server, { ...visit, status: VisitStatus.Done });
    await insertVisit(server, { ...visit, status: VisitStatus.Planned });
    await insertVisit(server, {
      ...visit,
      status: VisitStatus.Skipped,
      reason: 'Shop closed',
    });
    await insertVisit(server, { ...visit, status: VisitStatus.Rescheduled });
    await insertVisit(server, { ...visit, deletedAt: new Date() });
    await insertVisit(server, { ...visit, date: '2026-06-09' });

    expect(await fetchJson(manager, '/team')).toMatchObject([
      { visitCount: 3, doneVisitCount: 1, skippedVisitCount: 1 },
    ]);
  });

  it("counts the date's insights and out-of-stock reports", async () => {
    const insight = { userId, date: TODAY };
    await insertInsight(server, { ...insight, stockLevel: StockLevel.Out });
    await insertInsight(server, { ...insight, stockLevel: StockLevel.Low });
    await insertInsight(server, { ...insight, deletedAt: new Date() });
    await insertInsight(server, { ...insight, date: '2026-06-09' });

    expect(await fetchJson(manager, '/team')).toMatchObject([
      { insightCount: 2, outOfStockCount: 1 },
    ]);
  });

  it("returns the target totals of the date's month", async () => {
    const distributor = await createDistributor(server, { userId });
    await createTarget(server, distributor, {
      month: '2026-05',
      targetValue: 1000,
      achievedValue: 650,
    });
    await createTarget(server, distributor, {
      month: '2026-06',
      targetValue: 2000,
    });

    expect(await fetchJson(manager, '/team?date=2026-05-31')).toMatchObject([
      { targetValue: 1000, achievedValue: 650 },
    ]);
  });

  it.each([
    ['2026-06-05', 1],
    ['2026-06-06', 0],
  ])(
    'lists a report deactivated on 5 June under %s %i time(s)',
    async (date, rowCount) => {
      await deactivateUser('2026-06-05T01:00');

      expect(await fetchJson(manager, '/team', { date })).toHaveLength(
        rowCount,
      );
    },
  );

  it('omits deactivated reports, managers and other teams', async () => {
    const otherManager = await createManager(server, { managerId: manager.id });
    await createSupervisor(server, { managerId: otherManager.id });
    await deactivateUser('2026-06-05T10:00');

    expect(await fetchJson(manager, '/team')).toEqual([]);
  });
});

describe('GET /team/attendance', () => {
  it("returns the month's records by date with the totals so far", async () => {
    await insertAttendance(server, {
      userId,
      date: '2026-06-30',
      status: AttendanceStatus.Leave,
    });
    await insertAttendance(server, { userId, date: '2026-06-01' });
    await insertAttendance(server, {
      userId,
      date: '2026-06-15',
      status: AttendanceStatus.Leave,
      deletedAt: new Date(),
    });
    await insertAttendance(server, { userId, date: '2026-05-30' });

    expect(await fetchJson(manager, '/team/attendance')).toMatchObject([
      {
        id: userId,
        presentDayCount: 1,
        workingDayCount: 8,
        records: [
          { date: '2026-06-01', status: 'present' },
          { date: '2026-06-30', status: 'leave' },
        ],
      },
    ]);
  });

  it('stops counting working days at deactivation', async () => {
    await insertAttendance(server, {
      userId,
      date: '2026-06-08',
      status: AttendanceStatus.Leave,
    });
    await deactivateUser('2026-06-04T01:00');

    expect(await fetchJson(manager, '/team/attendance')).toMatchObject([
      { deactivationDate: '2026-06-04', workingDayCount: 3 },
    ]);
  });

  it('omits a report who was deactivated before the month', async () => {
    await deactivateUser('2026-05-20T10:00');

    expect(await fetchJson(manager, '/team/attendance?month=2026-06')).toEqual(
      [],
    );
  });
});

describe('GET /team/:userId/visits', () => {
  it("returns the date's visits in stop order with each party's coordinates", async () => {
    const route = await createRoute(server, { userId });
    const retailer = await createRetailer(server, {
      routeId: route.id,
      lat: 13.01,
      lng: 80.21,
    });
    const stockist = await createStockist(server, {
      userId,
      lat: 12.92,
      lng: 80.12,
    });
    const visit = { userId, date: TODAY };
    await insertVisit(server, {
      ...visit,
      slot: 2,
      partyId: retailer.id,
      lat: 13.02,
      lng: 80.22,
    });
    await insertVisit(server, {
      ...visit,
      slot: 1,
      partyType: PartyType.Stockist,
      partyId: stockist.id,
      status: VisitStatus.Skipped,
      reason: 'Shop closed',
    });
    await insertVisit(server, { ...visit, deletedAt: new Date() });
    await insertVisit(server, { ...visit, date: '2026-06-09' });

    expect(await fetchJson(manager, `/team/${userId}/visits`)).toMatchObject([
      { slot: 1, reason: 'Shop closed', partyLat: 12.92, partyLng: 80.12 },
      { slot: 2, lat: 13.02, lng: 80.22, partyLat: 13.01, partyLng: 80.21 },
    ]);
  });
});

describe('GET /team/:userId/targets', () => {
  it("returns the report's targets", async () => {
    const distributor = await createDistributor(server, { userId });
    await createTarget(server, distributor, {
      month: '2026-06',
      targetValue: 1000,
      achievedValue: 650,
    });

    expect(await fetchJson(manager, `/team/${userId}/targets`)).toMatchObject([
      {
        distributor: { id: distributor.id },
        targetValue: 1000,
        achievedValue: 650,
      },
    ]);
  });
});

it.each(['visits', 'targets'])(
  "returns 404 for the %s of another manager's report",
  async (resource) => {
    const otherManager = await createManager(server);

    const response = await otherManager.http.get(`/team/${userId}/${resource}`);

    expect(response.status).toBe(404);
  },
);
