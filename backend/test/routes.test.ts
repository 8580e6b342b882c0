import { describe, expect, it } from 'vitest';
import { fetchJson } from './support/reads.js';
import {
  createDistributor,
  createRetailer,
  createRoute,
  createSalesman,
} from './support/territory.js';
import { useTestServer } from './support/test-server.js';
import { createSupervisor } from './support/users.js';

const server = useTestServer();

describe('GET /routes', () => {
  it('returns a route with its salesman and active retailers', async () => {
    const user = await createSupervisor(server);
    const distributor = await createDistributor(server, { userId: user.id });
    const salesman = await createSalesman(server, {
      distributorId: distributor.id,
      name: 'Senthil Kumar',
    });
    const route = await createRoute(server, {
      userId: user.id,
      code: 'R-01',
      name: 'Adyar',
      distributorId: distributor.id,
      salesmanId: salesman.id,
    });
    const retailer = await createRetailer(server, { routeId: route.id });
    await createRetailer(server, { routeId: route.id, isActive: false });

    expect(await fetchJson(user, '/routes')).toEqual([
      {
        id: route.id,
        userId: user.id,
        code: 'R-01',
        name: 'Adyar',
        distributorId: distributor.id,
        salesmanId: salesman.id,
        salesmanName: 'Senthil Kumar',
        retailerIds: [retailer.id],
      },
    ]);
  });

  it('leaves out retailerIds with omitRetailerIds=true', async () => {
    const user = await createSupervisor(server);
    await createRoute(server, { userId: user.id, name: 'Adyar' });

    const routes = await fetchJson(user, '/routes?omitRetailerIds=true');

    expect(routes).toMatchObject([{ name: 'Adyar' }]);
    expect(routes).not.toHaveProperty('0.retailerIds');
  });

  it('orders routes by name without regard to case', async () => {
    const user = await createSupervisor(server);
    await createRoute(server, { userId: user.id, name: 'Mylapore' });
    await createRoute(server, { userId: user.id, name: 'adyar' });

    expect(await fetchJson(user, '/routes')).toMatchObject([
      { name: 'adyar' },
      { name: 'Mylapore' },
    ]);
  });

  it('omits inactive routes and routes of other users', async () => {
    const user = await createSupervisor(server);
    const otherUser = await createSupervisor(server);
    await createRoute(server, { userId: user.id, isActive: false });
    await createRoute(server, { userId: otherUser.id });

    expect(await fetchJson(user, '/routes')).toEqual([]);
  });
});
