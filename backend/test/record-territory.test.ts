import type { Test } from 'supertest';
import { beforeEach, describe, expect, it } from 'vitest';
import { useBackOffice } from './support/back-office.js';
import {
  buildVisit,
  postInsight,
  postStore,
  putVisit,
} from './support/record-requests.js';
import {
  createRetailer,
  createRoute,
  createStockist,
} from './support/territory.js';
import { createSupervisor, type TestUser } from './support/users.js';

const { server, company, importRows } = useBackOffice();
let colleague: TestUser;
let retailerId: string;
let stockistId: string;

const REQUESTS = {
  'retailer visit': (user) => putVisit(user, buildVisit(retailerId)),
  'stockist visit': (user) =>
    putVisit(user, buildVisit(stockistId, { partyType: 'stockist' })),
  'retailer insight': (user) => postInsight(user, { retailerId }),
  store: (user) => postStore(user, { routeId: company.route.id }),
} satisfies Record<string, (user: TestUser) => Test>;

const REASSIGNING_ROWS = {
  routes: {
    code: 'CHN-01',
    name: 'Adyar',
    supervisorEmail: 'ravi@example.com',
  },
  retailers: { code: 'R-1', name: 'Anand Stores', routeCode: 'CHN-02' },
  stockists: {
    code: 'ST-1',
    name: 'Velan',
    town: 'Adyar',
    supervisorEmail: 'ravi@example.com',
  },
};

async function reassignAndDeactivate(
  type: keyof typeof REASSIGNING_ROWS,
): Promise<void> {
  await importRows(type, [
    { ...REASSIGNING_ROWS[type], isActive: 'no' },
  ]).expect(200);
}

beforeEach(async () => {
  colleague = await createSupervisor(server, { email: 'ravi@example.com' });
  await createRoute(server, { userId: colleague.id, code: 'CHN-02' });
  ({ id: retailerId } = await createRetailer(server, {
    routeId: company.route.id,
    code: 'R-1',
  }));
  ({ id: stockistId } = await createStockist(server, {
    userId: company.supervisor.id,
    code: 'ST-1',
  }));
});

describe("a record in another supervisor's territory", () => {
  it.each([
    ['retailer visit', 'PARTY_NOT_FOUND'],
    ['stockist visit', 'PARTY_NOT_FOUND'],
    ['retailer insight', 'PARTY_NOT_FOUND'],
    ['store', 'ROUTE_NOT_FOUND'],
  ] as const)('refuses a %s with %s', async (recordType, code) => {
    const response = await REQUESTS[recordType](colleague);

    expect(response).toMatchObject({ status: 422, body: { code } });
  });

  it('refuses a retailer that joined the route after its reassignment', async () => {
    await reassignAndDeactivate('routes');
    const newRetailer = await createRetailer(server, {
      routeId: company.route.id,
    });

    const response = await putVisit(
      company.supervisor,
      buildVisit(newRetailer.id),
    );

    expect(response.body.code).toBe('PARTY_NOT_FOUND');
  });
});

describe('a record that was captured before a reassignment', () => {
  it.each([
    ['retailer visit', 'retailers'],
    ['retailer visit', 'routes'],
    ['stockist visit', 'stockists'],
    ['retailer insight', 'retailers'],
    ['store', 'routes'],
  ] as const)(
    'accepts a %s after the %s import',
    async (recordType, importType) => {
      await reassignAndDeactivate(importType);

      const response = await REQUESTS[recordType](company.supervisor);

      expect(response.status).toBe(200);
    },
  );

  it('accepts a visit after the route and then the retailer are reassigned', async () => {
    await reassignAndDeactivate('routes');
    await reassignAndDeactivate('retailers');

    const response = await putVisit(company.supervisor, buildVisit(retailerId));

    expect(response.body.partyName).toBe('Anand Stores');
  });
});
