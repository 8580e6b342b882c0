import { beforeEach, describe, expect, it, vi } from 'vitest';
import { AssignmentsService } from '../src/assignments/assignments.service.js';
import { Distributor } from '../src/distributors/distributor.entity.js';
import type { KpisDto, OverviewDto } from '../src/overview/dto/overview.dto.js';
import { Retailer } from '../src/retailers/retailer.entity.js';
import { Route } from '../src/routes/route.entity.js';
import { setClock } from './support/clock.js';
import { fetchJson } from './support/reads.js';
import { insertVisit } from './support/stored-records.js';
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

const NOW = '2026-06-20T15:00:00+05:30';

beforeEach(() => setClock(NOW));

/** The user's own figure as "numerator/denominator". */
async function fetchRatio(
  user: TestUser,
  kpi: keyof KpisDto,
  month: string,
): Promise<string> {
  const { own } = await fetchJson<OverviewDto>(user, '/overview', { month });
  return `${own[kpi]?.numerator}/${own[kpi]?.denominator}`;
}

describe('coverage after a territory change', () => {
  const server = useTestServer();
  let user: TestUser;
  let successor: TestUser;
  let route: Route;
  let visitedRetailer: Retailer;

  function snapshotFinishedMonths(): Promise<void> {
    return server.app
      .get(AssignmentsService)
      .snapshotFinishedMonths(server.database);
  }

  beforeEach(async () => {
    user = await createSupervisor(server);
    successor = await createSupervisor(server);
    route = await createRoute(server, { userId: user.id });
    visitedRetailer = await createRetailer(server, { routeId: route.id });
    await createRetailer(server, { routeId: route.id });
    await insertVisit(server, {
      userId: user.id,
      partyId: visitedRetailer.id,
      date: '2026-05-12',
    });
  });

  it('moves a route in the current month only', async () => {
    await snapshotFinishedMonths();
    await server.database.update(Route, route.id, { userId: successor.id });

    expect(await fetchRatio(user, 'coverage', '2026-05')).toBe('1/2');
    expect(await fetchRatio(successor, 'coverage', '2026-05')).toBe('0/0');
    expect(await fetchRatio(user, 'coverage', '2026-06')).toBe('0/0');
    expect(await fetchRatio(successor, 'coverage', '2026-06')).toBe('0/2');
  });

  it('keeps a deactivated retailer in finished months', async () => {
    await snapshotFinishedMonths();
    await server.database.update(Retailer, visitedRetailer.id, {
      isActive: false,
    });

    expect(await fetchRatio(user, 'coverage', '2026-05')).toBe('1/2');
  });

  it('keeps the first snapshot when a month has several changes', async () => {
    await snapshotFinishedMonths();
    await createRetailer(server, { routeId: route.id });
    await snapshotFinishedMonths();

    expect(await fetchRatio(user, 'coverage', '2026-05')).toBe('1/2');
  });

  it('describes each month by the retailers that it ended with', async () => {
    vi.setSystemTime('2026-04-15T12:00:00+05:30');
    await snapshotFinishedMonths();
    await createRetailer(server, { routeId: route.id });
    vi.setSystemTime(NOW);
    await snapshotFinishedMonths();
    await createRetailer(server, { routeId: route.id });

    expect(await fetchRatio(user, 'coverage', '2026-03')).toBe('0/2');
    expect(await fetchRatio(user, 'coverage', '2026-04')).toBe('0/3');
    expect(await fetchRatio(user, 'coverage', '2026-05')).toBe('1/3');
    expect(await fetchRatio(user, 'coverage', '2026-06')).toBe('0/4');
  });
});

describe("coverage after a company's first retailer import", () => {
  const server = useTestServer();

  it('applies the imported retailers to earlier months', async () => {
    const user = await createSupervisor(server);
    const route = await createRoute(server, { userId: user.id });

    await server.app
      .get(AssignmentsService)
      .snapshotFinishedMonths(server.database);
    await createRetailer(server, { routeId: route.id });

    expect(await fetchRatio(user, 'coverage', '2026-05')).toBe('0/1');
  });
});

describe('figures after a distributor is reassigned', () => {
  const server = useTestServer();

  it.each([
    ['2026-05', '6/10', '0/0'],
    ['2026-06', '0/0', '6/10'],
    ['2026-07', '0/0', '6/10'],
  ])(
    '%s gives %s to the previous supervisor and %s to the successor',
    async (month, expectedPrevious, expectedSuccessor) => {
      const user = await createSupervisor(server);
      const successor = await createSupervisor(server);
      const distributor = await createDistributor(server, { userId: user.id });
      const salesman = await createSalesman(server, {
        distributorId: distributor.id,
      });
      await createTarget(server, distributor, {
        month,
        targetValue: 10,
        achievedValue: 6,
      });
      await createSalesmanActivity(server, {
        salesmanId: salesman.id,
        userId: user.id,
        month,
        calls: 10,
        productiveCalls: 6,
      });

      await server.database.update(Distributor, distributor.id, {
        userId: successor.id,
      });
      await server.app
        .get(AssignmentsService)
        .reassignOpenMonths(server.database);

      expect(await fetchRatio(user, 'target', month)).toBe(expectedPrevious);
      expect(await fetchRatio(user, 'productiveCalls', month)).toBe(
        expectedPrevious,
      );
      expect(await fetchRatio(successor, 'target', month)).toBe(
        expectedSuccessor,
      );
      expect(await fetchRatio(successor, 'productiveCalls', month)).toBe(
        expectedSuccessor,
      );
    },
  );
});
