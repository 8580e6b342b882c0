import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createRetailerIds, postInsight } from './support/record-requests.js';
import { useTestServer } from './support/test-server.js';
import { createSupervisor, type TestUser } from './support/users.js';

const server = useTestServer();
let user: TestUser;

beforeEach(async () => {
  user = await createSupervisor(server);
});

describe('POST /insights', () => {
  it('stores a stock insight from multipart fields', async () => {
    const id = randomUUID();
    const [retailerId] = await createRetailerIds(server, user.id, 1);

    const response = await postInsight(user, {
      id,
      type: 'stock',
      stockLevel: 'out',
      retailerId,
      text: '  சோப்பு இருப்பு இல்லை ',
      createdAt: '2025-03-10T00:30:00+05:30',
      lat: 13.0827,
      lng: 80.2707,
      accuracyMeters: 9.5,
      isMocked: false,
    });

    expect(response.body).toEqual({
      id,
      userId: user.id,
      type: 'stock',
      stockLevel: 'out',
      retailerId,
      retailerName: 'Retailer 0',
      text: 'சோப்பு இருப்பு இல்லை',
      createdAt: '2025-03-10T00:30:00.000+05:30',
      date: '2025-03-10',
      lat: 13.0827,
      lng: 80.2707,
      accuracyMeters: 9.5,
      isMocked: false,
      photoIds: [],
      photoUrls: [],
      revision: 1,
      receivedAt: expect.any(String),
      deletedAt: null,
    });
  });

  it('returns 422 when stockLevel is missing for type stock', async () => {
    const response = await postInsight(user, { type: 'stock' }).expect(422);

    expect(response.body.fieldErrors).toMatchObject([{ field: 'stockLevel' }]);
  });

  it('ignores stockLevel for the other types', async () => {
    const response = await postInsight(user, {
      type: 'competitor',
      stockLevel: 'low',
    });

    expect(response.body.stockLevel).toBeNull();
  });

  it.each([
    ['4 characters after trimming', 422, '  abcd  '],
    ['5 characters', 200, 'abcde'],
    ['3 emoji', 422, '😀😀😀'],
    ['1000 emoji', 200, '😀'.repeat(1000)],
    ['1000 characters with CRLF line breaks', 200, `${'a\r\n'.repeat(499)}bc`],
    ['1001 characters', 422, 'a'.repeat(1001)],
  ])(
    'answers a text of %s with %i',
    async (_description, expectedStatus, text) => {
      const response = await postInsight(user, { text });

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('refuses lat without lng', async () => {
    const response = await postInsight(user, { lat: 13 }).expect(422);

    expect(response.body.fieldErrors).toEqual([
      { field: 'lat', message: 'lat requires lng' },
    ]);
  });

  it('does not read empty coordinates as zero', async () => {
    const response = await postInsight(user, { lat: '', lng: '' }).expect(422);

    expect(response.body.fieldErrors).toMatchObject([
      { field: 'lat' },
      { field: 'lng' },
    ]);
  });

  it('refuses an unknown retailer', async () => {
    const response = await postInsight(user, { retailerId: randomUUID() });

    expect(response).toMatchObject({
      status: 422,
      body: { code: 'PARTY_NOT_FOUND' },
    });
  });

  it('clears retailerName when an edit removes the retailer', async () => {
    const id = randomUUID();
    const [retailerId] = await createRetailerIds(server, user.id, 1);
    await postInsight(user, { id, retailerId }).expect(200);

    const response = await postInsight(user, { id, baseRevision: 1 });

    expect(response.body).toMatchObject({
      retailerId: null,
      retailerName: null,
    });
  });
});

describe('GET /insights', () => {
  it('lists the newest capture first, whatever the order of arrival', async () => {
    await postInsight(user, { createdAt: '2025-03-11T09:00:00+05:30' });
    await postInsight(user, { createdAt: '2025-03-10T09:00:00+05:30' });

    const response = await user.http.get('/insights');

    expect(response.body).toMatchObject({
      items: [{ date: '2025-03-11' }, { date: '2025-03-10' }],
      nextCursor: null,
    });
  });

  it('pages through insights that share a capture time', async () => {
    const ids = [randomUUID(), randomUUID(), randomUUID()].sort().reverse();
    await Promise.all(ids.map((id) => postInsight(user, { id })));

    const { body: firstPage } = await user.http
      .get('/insights')
      .query({ limit: 2 });
    const { body: secondPage } = await user.http
      .get('/insights')
      .query({ limit: 2, cursor: firstPage.nextCursor });

    expect(firstPage.items).toMatchObject([{ id: ids[0] }, { id: ids[1] }]);
    expect(secondPage).toMatchObject({
      items: [{ id: ids[2] }],
      nextCursor: null,
    });
  });

  it("filters by the phone's local date", async () => {
    await postInsight(user, { createdAt: '2025-03-09T23:30:00+05:30' });
    await postInsight(user, { createdAt: '2025-03-10T00:30:00+05:30' });

    const response = await user.http.get('/insights?from=2025-03-10');

    expect(response.body.items).toMatchObject([{ date: '2025-03-10' }]);
  });
});
