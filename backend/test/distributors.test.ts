import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import type { Distributor } from '../src/distributors/distributor.entity.js';
import { Order, OrderStatus } from '../src/distributors/order.entity.js';
import { fetchJson } from './support/reads.js';
import { createDistributor } from './support/territory.js';
import { useTestServer } from './support/test-server.js';
import { createSupervisor, type TestUser } from './support/users.js';

const server = useTestServer();
let user: TestUser;
let distributor: Distributor;

function createOrder(status: OrderStatus, date: string): Promise<Order> {
  const number = randomUUID();
  return server.database.save(Order, {
    distributorId: distributor.id,
    number,
    numberKey: number,
    value: 82000.5,
    status,
    date,
  });
}

beforeEach(async () => {
  user = await createSupervisor(server);
  distributor = await createDistributor(server, {
    userId: user.id,
    name: 'Kaveri Agencies',
    creditLimit: 50000,
    outstanding: 60000,
    creditAsOf: new Date('2026-06-09T15:00:00Z'),
  });
});

describe('GET /distributors', () => {
  it('lists open and dispatched orders under their distributor, newest first', async () => {
    await createDistributor(server, {
      userId: user.id,
      name: 'Marina Distributors',
    });
    await createOrder(OrderStatus.Dispatched, '2026-06-01');
    await createOrder(OrderStatus.Open, '2026-06-02');
    await createOrder(OrderStatus.Delivered, '2026-06-03');
    await createOrder(OrderStatus.Cancelled, '2026-06-04');

    expect(await fetchJson(user, '/distributors')).toMatchObject([
      {
        name: 'Kaveri Agencies',
        openOrders: [{ status: 'open' }, { status: 'dispatched' }],
      },
      { name: 'Marina Distributors', openOrders: [] },
    ]);
  });

  it('omits inactive distributors and distributors of other users', async () => {
    const otherUser = await createSupervisor(server);
    await createDistributor(server, { userId: otherUser.id });
    await createDistributor(server, { userId: user.id, isActive: false });

    expect(await fetchJson(user, '/distributors')).toMatchObject([
      { id: distributor.id },
    ]);
  });
});

describe('GET /distributors/:id/credit', () => {
  it('returns the credit figures and open orders', async () => {
    const order = await createOrder(OrderStatus.Open, '2026-06-02');

    expect(
      await fetchJson(user, `/distributors/${distributor.id}/credit`),
    ).toEqual({
      id: distributor.id,
      code: distributor.code,
      name: 'Kaveri Agencies',
      type: 'DD',
      creditLimit: 50000,
      outstanding: 60000,
      creditAsOf: '2026-06-09T15:00:00.000Z',
      openOrders: [
        {
          id: order.id,
          distributorId: distributor.id,
          number: order.number,
          value: 82000.5,
          status: 'open',
          date: '2026-06-02',
        },
      ],
    });
  });

  it("returns 404 for another user's distributor", async () => {
    const otherUser = await createSupervisor(server);

    const response = await otherUser.http.get(
      `/distributors/${distributor.id}/credit`,
    );

    expect(response.status).toBe(404);
  });
});
