import { beforeEach, describe, expect, it } from 'vitest';
import { AttendanceStatus } from '../src/attendance/attendance.entity.js';
import type { KpisDto, OverviewDto } from '../src/overview/dto/overview.dto.js';
import { PartyType, VisitStatus } from '../src/visits/visit.entity.js';
import { setClock } from './support/clock.js';
import { fetchJson } from './support/reads.js';
import {
  insertAttendance,
  insertVisit,
  parseCompanyTime,
} from './support/stored-records.js';
import {
  createDistributor,
  createRetailer,
  createRoute,
  createSalesman,
  createSalesmanActivity,
  createTarget,
} from './support/territory.js';
import { useTestServer } from './support/test-server.js';
import { createSupervisor, type TestUser } from './support/users.js';

const server = useTestServer();
let user: TestUser;
let userId: string;

async function fetchOwnKpis(
  reader: TestUser,
  month = '2026-06',
): Promise<KpisDto> {
  const overview = await fetchJson<OverviewDto>(reader, '/overview', { month });
  return overview.own;
}

beforeEach(async () => {
  // A Wednesday. June 2026 starts on a Monday, and 7 June is the weekly off day.
  setClock('2026-06-10T15:00:00+05:30');
  user = await createSupervisor(server);
  userId = user.id;
});

describe('target', () => {
  it("sums the month's rows of every distributor", async () => {
    const firstDistributor = await createDistributor(server, { userId });
    const secondDistributor = await createDistributor(server, { userId });
    await createTarget(server, firstDistributor, {
      month: '2026-06',
      targetValue: 1000,
      achievedValue: 650.5,
    });
    await createTarget(server, secondDistributor, {
      month: '2026-06',
      targetValue: 0,
      achievedValue: -50,
    });
    await createTarget(server, firstDistributor, {
      month: '2026-05',
      targetValue: 900,
      achievedValue: 900,
    });

    const { target } = await fetchOwnKpis(user);

    expect(target).toEqual({ numerator: 600.5, denominator: 1000 });
  });
});

describe('coverage', () => {
  it('counts a retailer with two done visits once', async () => {
    const { id: routeId } = await createRoute(server, { userId });
    const { id: partyId } = await createRetailer(server, { routeId });
    await createRetailer(server, { routeId });
    await insertVisit(server, { userId, partyId, date: '2026-06-01' });
    await insertVisit(server, { userId, partyId, date: '2026-06-08' });

    const { coverage } = await fetchOwnKpis(user);

    expect(coverage).toEqual({ numerator: 1, denominator: 2 });
  });

  it('ignores visits that are planned, deleted or in another month', async () => {
    const { id: routeId } = await createRoute(server, { userId });
    const { id: partyId } = await createRetailer(server, { routeId });
    await insertVisit(server, {
      userId,
      partyId,
      date: '2026-06-01',
      status: VisitStatus.Planned,
    });
    await insertVisit(server, {
      userId,
      partyId,
      date: '2026-06-02',
      deletedAt: new Date(),
    });
    await insertVisit(server, { userId, partyId, date: '2026-05-31' });

    const { coverage } = await fetchOwnKpis(user);

    expect(coverage).toEqual({ numerator: 0, denominator: 1 });
  });

  it('ignores stockists and inactive retailers', async () => {
    const { id: routeId } = await createRoute(server, { userId });
    const { id: partyId } = await createRetailer(server, {
      routeId,
      isActive: false,
    });
    await insertVisit(server, { userId, partyId, date: '2026-06-01' });
    await insertVisit(server, {
      userId,
      partyType: PartyType.Stockist,
      date: '2026-06-01',
    });

    const { coverage } = await fetchOwnKpis(user);

    expect(coverage).toEqual({ numerator: 0, denominator: 0 });
  });
});

describe('attendance', () => {
  it('divides present days by working days so far', async () => {
    await insertAttendance(server, { userId, date: '2026-06-01' });
    await insertAttendance(server, { userId, date: '2026-06-02' });
    await insertAttendance(server, {
      userId,
      date: '2026-06-03',
      status: AttendanceStatus.Leave,
    });
    await insertAttendance(server, {
      userId,
      date: '2026-06-04',
      status: AttendanceStatus.Holiday,
    });
    await insertAttendance(server, {
      userId,
      date: '2026-06-05',
      status: AttendanceStatus.WeekOff,
      deletedAt: new Date(),
    });
    await insertAttendance(server, {
      userId,
      date: '2026-06-11',
      status: AttendanceStatus.Leave,
    });

    const { attendance } = await fetchOwnKpis(user);

    // Working days: 1, 2, 3, 5, 6, 8 and 9 June.
    expect(attendance).toEqual({ numerator: 2, denominator: 7 });
  });

  it('counts today once it is marked', async () => {
    await insertAttendance(server, { userId, date: '2026-06-10' });

    const { attendance } = await fetchOwnKpis(user);

    expect(attendance).toEqual({ numerator: 1, denominator: 9 });
  });

  it('counts a day before joinDate only when it is marked', async () => {
    const newUser = await createSupervisor(server, { joinDate: '2026-06-08' });
    await insertAttendance(server, { userId: newUser.id, date: '2026-06-05' });

    const { attendance } = await fetchOwnKpis(newUser);

    // Working days: 5, 8 and 9 June.
    expect(attendance).toEqual({ numerator: 1, denominator: 3 });
  });

  it.each([
    ['the finished month', '2026-05', 26],
    ['the future month', '2026-07', 0],
  ])(
    'gives %s %s %i working days',
    async (_description, month, denominator) => {
      const { attendance } = await fetchOwnKpis(user, month);

      expect(attendance).toEqual({ numerator: 0, denominator });
    },
  );
});

describe('planAdherence', () => {
  it.each([
    [VisitStatus.Done, '2026-06-09', '2026-06-09T11:00', 1, 1],
    [VisitStatus.Done, '2026-06-10', '2026-06-10T11:00', 1, 1],
    [VisitStatus.Planned, '2026-06-09', null, 0, 1],
    [VisitStatus.Planned, '2026-06-10', null, 0, 0],
    [VisitStatus.Skipped, '2026-06-10', '2026-06-10T11:00', 0, 1],
    [VisitStatus.Skipped, '2026-06-11', '2026-06-10T11:00', 0, 0],
    [VisitStatus.Rescheduled, '2026-06-09', '2026-06-08T23:30', 0, 0],
    [VisitStatus.Rescheduled, '2026-06-09', '2026-06-09T00:30', 0, 1],
    [VisitStatus.Rescheduled, '2026-06-08', '2026-06-09T11:00', 0, 1],
  ])(
    'counts a %s visit on %s, changed at %s, as %i of %i',
    async (status, date, changeTime, numerator, denominator) => {
      const statusChangedAt = changeTime ? parseCompanyTime(changeTime) : null;
      await insertVisit(server, {
        userId,
        status,
        date,
        statusChangedAt,
        reason: 'Shop closed',
      });

      const { planAdherence } = await fetchOwnKpis(user);

      expect(planAdherence).toEqual({ numerator, denominator });
    },
  );

  it('ignores visits that are deleted or in another month', async () => {
    await insertVisit(server, {
      userId,
      date: '2026-06-09',
      deletedAt: new Date(),
    });
    await insertVisit(server, { userId, date: '2026-05-31' });

    const { planAdherence } = await fetchOwnKpis(user);

    expect(planAdherence).toEqual({ numerator: 0, denominator: 0 });
  });
});

describe('retailersBilled', () => {
  it("counts last orders since the month began in the company's time zone", async () => {
    const { id: routeId } = await createRoute(server, { userId });
    await createRetailer(server, {
      routeId,
      lastOrderAt: parseCompanyTime('2026-06-01T00:00'),
    });
    await createRetailer(server, {
      routeId,
      lastOrderAt: parseCompanyTime('2026-05-31T23:59'),
    });
    await createRetailer(server, { routeId });

    const { retailersBilled } = await fetchOwnKpis(user);

    expect(retailersBilled).toEqual({ numerator: 1, denominator: 3 });
  });

  it('is null for a finished month', async () => {
    const { retailersBilled } = await fetchOwnKpis(user, '2026-05');

    expect(retailersBilled).toBeNull();
  });
});

describe('productiveCalls', () => {
  it("sums the month's counters of every salesman", async () => {
    const { id: distributorId } = await createDistributor(server, { userId });
    const firstSalesman = await createSalesman(server, { distributorId });
    const secondSalesman = await createSalesman(server, { distributorId });
    await createSalesmanActivity(server, {
      userId,
      salesmanId: firstSalesman.id,
      month: '2026-06',
      calls: 100,
      productiveCalls: 90,
    });
    await createSalesmanActivity(server, {
      userId,
      salesmanId: secondSalesman.id,
      month: '2026-06',
      calls: 300,
      productiveCalls: 30,
    });
    await createSalesmanActivity(server, {
      userId,
      salesmanId: firstSalesman.id,
      month: '2026-05',
      calls: 500,
      productiveCalls: 400,
    });

    const { productiveCalls } = await fetchOwnKpis(user);

    expect(productiveCalls).toEqual({ numerator: 120, denominator: 400 });
  });
});
