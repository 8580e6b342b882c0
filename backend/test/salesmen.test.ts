import { beforeEach, describe, expect, it } from 'vitest';
import type { Salesman } from '../src/salesmen/salesman.entity.js';
import { setClock } from './support/clock.js';
import { fetchJson } from './support/reads.js';
import {
  createDistributor,
  createSalesman,
  createSalesmanActivity,
} from './support/territory.js';
import { useTestServer } from './support/test-server.js';
import { createSupervisor, type TestUser } from './support/users.js';

const server = useTestServer();
let user: TestUser;
let salesman: Salesman;

beforeEach(async () => {
  setClock('2026-06-10T11:00:00+05:30');
  user = await createSupervisor(server);
  const distributor = await createDistributor(server, {
    userId: user.id,
    name: 'Kaveri Agencies',
  });
  salesman = await createSalesman(server, {
    distributorId: distributor.id,
    name: 'Senthil Kumar',
  });
  await createSalesmanActivity(server, {
    salesmanId: salesman.id,
    userId: user.id,
    month: '2026-05',
    calls: 400,
    productiveCalls: 260,
    orderValue: 512000.75,
    lastActiveAt: new Date('2026-05-30T11:00:00Z'),
    asOf: new Date('2026-05-31T15:00:00Z'),
  });
});

describe('GET /salesmen', () => {
  it('returns the counters of the requested month', async () => {
    expect(await fetchJson(user, '/salesmen?month=2026-05')).toEqual([
      {
        id: salesman.id,
        code: salesman.code,
        name: 'Senthil Kumar',
        distributorId: salesman.distributorId,
        distributorName: 'Kaveri Agencies',
        month: '2026-05',
        calls: 400,
        productiveCalls: 260,
        orderValue: 512000.75,
        activityAsOf: '2026-05-31T15:00:00.000Z',
        lastActiveAt: '2026-05-30T11:00:00.000Z',
      },
    ]);
  });

  it("returns zero counters, not the previous month's, for a current month without activity", async () => {
    expect(await fetchJson(user, '/salesmen')).toMatchObject([
      {
        month: '2026-06',
        calls: 0,
        productiveCalls: 0,
        orderValue: 0,
        activityAsOf: null,
      },
    ]);
  });

  it('takes lastActiveAt from any month', async () => {
    expect(await fetchJson(user, '/salesmen?month=2026-06')).toMatchObject([
      { lastActiveAt: '2026-05-30T11:00:00.000Z' },
    ]);
  });

  it('omits inactive salesmen, inactive distributors and distributors of other users', async () => {
    const otherUser = await createSupervisor(server);
    const otherDistributor = await createDistributor(server, {
      userId: otherUser.id,
    });
    const inactiveDistributor = await createDistributor(server, {
      userId: user.id,
      isActive: false,
    });
    await createSalesman(server, {
      distributorId: salesman.distributorId,
      isActive: false,
    });
    await createSalesman(server, { distributorId: otherDistributor.id });
    await createSalesman(server, { distributorId: inactiveDistributor.id });

    expect(await fetchJson(user, '/salesmen')).toMatchObject([
      { id: salesman.id },
    ]);
  });
});
