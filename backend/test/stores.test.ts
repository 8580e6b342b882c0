import { randomUUID } from 'node:crypto';
import type { Test } from 'supertest';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import type { StoreDto } from '../src/stores/dto/store.dto.js';
import { captureLogs } from './support/logs.js';
import { createJpeg, listPhotoFiles } from './support/photos.js';
import { fetchJson } from './support/reads.js';
import {
  countForwardingJobs,
  createStoreClient,
  type StoreClient,
} from './support/stores.js';
import { createRetailer, createRoute } from './support/territory.js';
import { useTestServer } from './support/test-server.js';
import { createSupervisor } from './support/users.js';

const server = useTestServer();
let client: StoreClient;

beforeEach(async () => {
  client = await createStoreClient(server);
});

describe('POST /stores', () => {
  it('creates a pending, editable store', async () => {
    expect(await client.saveStore({ accuracyMeters: 8 })).toMatchObject({
      id: client.id,
      userId: client.user.id,
      routeId: client.routeId,
      revision: 1,
      name: 'Anand Traders',
      ownerLabel: 'Owner',
      channel: 'Kirana',
      address: '14 Canal Bank Road',
      lat: 13.0067,
      lng: 80.2571,
      accuracyMeters: 8,
      createdAt: '2026-06-10T11:00:00.000+05:30',
      photoUrl: null,
      state: 'pending',
      isEditable: true,
      dmsCode: null,
      rejectReason: null,
    });
  });

  it('saves no store when its forwarding job cannot be enqueued', async () => {
    captureLogs();
    await server.database.query(
      'ALTER SCHEMA graphile_worker RENAME TO unavailable',
    );
    onTestFinished(async () => {
      await server.database.query(
        'ALTER SCHEMA unavailable RENAME TO graphile_worker',
      );
    });

    await client.postStore().expect(500);

    expect(await fetchJson(client.user, '/stores')).toEqual([]);
  });

  it('keeps the submissionId through an edit', async () => {
    const { submissionId } = await client.saveStore();

    const store = await client.saveStore({
      baseRevision: 1,
      name: 'Anand Stores',
    });

    expect(store).toMatchObject({
      name: 'Anand Stores',
      revision: 2,
      submissionId,
    });
  });

  it('keeps one forwarding job through an edit', async () => {
    const { submissionId } = await client.saveStore();

    await client.saveStore({ baseRevision: 1, name: 'Anand Stores' });

    expect(await countForwardingJobs(server, submissionId)).toBe(1);
  });

  it.each([
    ['name', ' Ab '],
    ['name', 'x'.repeat(81)],
    ['lat', ''],
    ['lng', 180.5],
    ['routeId', 'R-01'],
  ])('returns 422 when %s is "%s"', async (field, value) => {
    const response = await client.postStore({ [field]: value });

    expect(response).toMatchObject({
      status: 422,
      body: { fieldErrors: [{ field }] },
    });
  });
});

describe('a store without routeId and createdAt', () => {
  function postMinimalStore(user = client.user): Test {
    return user.http.post('/stores').field({
      id: client.id,
      baseRevision: 0,
      name: 'Anand Traders',
      lat: 13,
      lng: 80,
    });
  }

  it('gets the route of the nearest retailer', async () => {
    const nearRoute = await createRoute(server, { userId: client.user.id });
    await createRetailer(server, {
      routeId: client.routeId,
      lat: 13.02,
      lng: 80,
    });
    await createRetailer(server, { routeId: client.routeId });
    await createRetailer(server, {
      routeId: nearRoute.id,
      lat: 13,
      lng: 79.99,
    });

    const response = await postMinimalStore();

    expect(response.body.routeId).toBe(nearRoute.id);
  });

  it('answers a replay with the first response', async () => {
    const firstResponse = await postMinimalStore().expect(200);

    const replayResponse = await postMinimalStore();

    expect(replayResponse.body).toEqual(firstResponse.body);
  });

  it('returns 422 when the user has no route', async () => {
    const response = await postMinimalStore(await createSupervisor(server));

    expect(response).toMatchObject({
      status: 422,
      body: { code: 'ROUTE_NOT_FOUND' },
    });
  });
});

describe('a store with a photo', () => {
  let photo: Buffer;
  let photoId: string;

  beforeEach(async () => {
    photo = await createJpeg();
    const response = await client
      .postStore()
      .attach('photo', photo, 'shop.jpg')
      .expect(200);
    photoId = String((response.body as StoreDto).photoId);
  });

  it('serves the photo at photoUrl', async () => {
    const { photoUrl } = await client.fetchStore();

    expect(await client.user.http.get(String(photoUrl))).toMatchObject({
      status: 200,
      type: 'image/jpeg',
    });
  });

  it('stores no second file for a replay', async () => {
    const fileNames = await listPhotoFiles(server);

    await client.postStore().attach('photo', photo, 'shop.jpg').expect(200);

    expect(await listPhotoFiles(server)).toEqual(fileNames);
  });

  it('keeps the photo named in keptPhotoIds', async () => {
    expect(
      await client.saveStore({ baseRevision: 1, keptPhotoIds: photoId }),
    ).toMatchObject({ revision: 2, photoId });
  });

  it('removes the photo when an edit does not keep it', async () => {
    await client.saveStore({ baseRevision: 1 });

    expect(await client.user.http.get(`/photos/${photoId}`)).toMatchObject({
      status: 404,
    });
  });

  it('removes the photo with the store', async () => {
    await client.deleteStore(1).expect(200);

    expect(await client.user.http.get(`/photos/${photoId}`)).toMatchObject({
      status: 404,
    });
  });
});

describe('GET /stores', () => {
  it("lists the user's stores and tombstones, newest first", async () => {
    const otherClient = await createStoreClient(server);
    await otherClient.saveStore();
    await client.saveStore();
    await client.deleteStore(1).expect(200);
    await client.saveStore({
      id: randomUUID(),
      name: 'Hilltop Mart',
      createdAt: '2026-06-11T11:00:00+05:30',
    });

    const stores = await fetchJson<StoreDto[]>(client.user, '/stores');

    expect(
      stores.map(({ name, deletedAt }) => [name, deletedAt !== null]),
    ).toEqual([
      ['Hilltop Mart', false],
      ['Anand Traders', true],
    ]);
  });
});

describe('GET /stores/:id', () => {
  it("returns 404 for another user's store", async () => {
    const otherClient = await createStoreClient(server);
    await client.saveStore();

    const response = await otherClient.user.http.get(`/stores/${client.id}`);

    expect(response.status).toBe(404);
  });
});

describe('DELETE /stores/:id', () => {
  it('cancels the forwarding job', async () => {
    const { submissionId } = await client.saveStore();

    await client.deleteStore(1).expect(200);

    expect(await countForwardingJobs(server, submissionId)).toBe(0);
  });

  it('is undone by a save on the revision of the tombstone', async () => {
    await client.saveStore();
    await client.deleteStore(1).expect(200);

    const store = await client.saveStore({ baseRevision: 2 });

    expect(store).toMatchObject({ deletedAt: null, state: 'pending' });
    expect(await countForwardingJobs(server, store.submissionId)).toBe(1);
  });
});
