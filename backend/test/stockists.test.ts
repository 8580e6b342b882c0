import { describe, expect, it } from 'vitest';
import { fetchJson } from './support/reads.js';
import { createStockist } from './support/territory.js';
import { useTestServer } from './support/test-server.js';
import { createSupervisor } from './support/users.js';

const server = useTestServer();

describe('GET /stockists', () => {
  it('returns a stockist with stockValue as a number', async () => {
    const user = await createSupervisor(server);
    const { id } = await createStockist(server, {
      userId: user.id,
      code: 'S-01',
      name: 'Velan Stockists',
      town: 'Tambaram',
      stockValue: 118000.5,
      lastOrderAt: new Date('2026-06-05T06:30:00Z'),
    });

    expect(await fetchJson(user, '/stockists')).toEqual([
      {
        id,
        code: 'S-01',
        name: 'Velan Stockists',
        town: 'Tambaram',
        stockValue: 118000.5,
        lastOrderAt: '2026-06-05T06:30:00.000Z',
        lat: null,
        lng: null,
      },
    ]);
  });

  it('omits inactive stockists and stockists of other users', async () => {
    const user = await createSupervisor(server);
    const otherUser = await createSupervisor(server);
    await createStockist(server, { userId: user.id, isActive: false });
    await createStockist(server, { userId: otherUser.id });

    expect(await fetchJson(user, '/stockists')).toEqual([]);
  });
});
