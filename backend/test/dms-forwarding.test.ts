import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import {
  FAKE_DMS_REJECT_REASON,
  type FakeDmsMode,
  type FakeDmsServer,
  startFakeDmsServer,
} from '../../dev/fakes/dmsServer.js';
import { DmsClient } from '../src/dms/dms.client.js';
import { StoreForwarderService } from '../src/dms/store-forwarder.service.js';
import { Route } from '../src/routes/route.entity.js';
import { fetchJson } from './support/reads.js';
import { createStoreClient, type StoreClient } from './support/stores.js';
import { createDistributor } from './support/territory.js';
import {
  startTestServer,
  type TestServer,
  useTestServer,
} from './support/test-server.js';

const DMS_API_KEY = 'test-dms-key';

// This instance has no DMS_BASE_URL, so it only enqueues. Each test starts another that forwards.
const server = useTestServer();
let workerServer: TestServer;
let dms: FakeDmsServer;
let client: StoreClient;

async function startWorker(timeoutMs = 10_000): Promise<void> {
  workerServer = await startTestServer({
    ...server.environment,
    DMS_BASE_URL: dms.url,
    DMS_API_KEY,
    DMS_TIMEOUT_MS: String(timeoutMs),
  });
}

async function waitForState(state: string): Promise<void> {
  await expect.poll(client.fetchStore).toMatchObject({ state });
}

async function waitForRequests(requestCount: number): Promise<void> {
  await expect
    .poll(() => dms.requests.length)
    .toBeGreaterThanOrEqual(requestCount);
}

async function expectOneSyncedStore(): Promise<void> {
  await waitForState('synced');
  const { dmsCode } = await client.fetchStore();
  expect([...dms.records.values()]).toEqual([{ dmsCode }]);
  expect(await fetchJson(client.user, '/stores')).toHaveLength(1);
  expect(await fetchJson(client.user, '/retailers')).toMatchObject([
    { code: dmsCode },
  ]);
}

beforeEach(async () => {
  dms = await startFakeDmsServer({ apiKey: DMS_API_KEY });
  client = await createStoreClient(server);
});

afterEach(async () => {
  await workerServer.app.close();
  await dms.close();
});

describe('DMS forwarding', () => {
  it('posts the store with its submissionId as the idempotency key', async () => {
    const distributor = await createDistributor(server, {
      userId: client.user.id,
      code: 'D-1042',
    });
    await server.database.update(Route, client.routeId, {
      code: 'R-07',
      distributorId: distributor.id,
    });
    await startWorker();

    const { submissionId } = await client.saveStore();
    await waitForState('synced');

    expect(dms.requests).toEqual([
      {
        idempotencyKey: submissionId,
        store: {
          submissionId,
          id: client.id,
          name: 'Anand Traders',
          ownerLabel: 'Owner',
          channel: 'Kirana',
          address: '14 Canal Bank Road',
          lat: 13.0067,
          lng: 80.2571,
          routeCode: 'R-07',
          distributorCode: 'D-1042',
          supervisorEmail: client.user.email,
          createdAt: '2026-06-10T05:30:00.000Z',
        },
      },
    ]);
  });

  it('makes one store and one DMS record from five concurrent posts', async () => {
    await startWorker();

    await Promise.all(Array.from({ length: 5 }, () => client.saveStore()));

    await expectOneSyncedStore();
  });

  it('records a rejection with its reason', async () => {
    dms.setMode('reject');
    await startWorker();

    await client.saveStore();

    await expect.poll(client.fetchStore).toMatchObject({
      state: 'rejected',
      rejectReason: FAKE_DMS_REJECT_REASON,
    });
  });

  it('forwards the corrected content of a resubmitted store', async () => {
    dms.setMode('reject');
    await startWorker();
    await client.saveStore();
    await waitForState('rejected');
    const { revision } = await client.fetchStore();

    dms.setMode('accept');
    await client.saveStore({ baseRevision: revision, name: 'Anand Stores' });
    await waitForState('synced');

    expect(dms.requests).toMatchObject([
      { store: { name: 'Anand Traders' } },
      { store: { name: 'Anand Stores' } },
    ]);
  });

  it.each<[string, FakeDmsMode]>([
    ['a 503', 'fail'],
    ['a timeout', 'stall'],
    ['a lost response', 'dropResponse'],
    ['a 200 without a code', 'omitCode'],
  ])(
    'keeps the store pending after %s and retries until it is accepted',
    async (_description, mode) => {
      dms.setMode(mode);
      await startWorker(500);

      await client.saveStore();
      await waitForRequests(2);
      expect(await client.fetchStore()).toMatchObject({
        state: 'pending',
        dmsCode: null,
      });

      dms.setMode('accept');
      await expectOneSyncedStore();
    },
  );

  it('forwards a store that was committed before any worker ran', async () => {
    await client.saveStore();

    await startWorker();

    await expectOneSyncedStore();
  });

  it('retries when the job of an attempt stays locked, as it does after a kill', async () => {
    await startWorker(500);
    const stalledAttempt = new AbortController();
    const submitStore = vi
      .spyOn(workerServer.app.get(DmsClient), 'submitStore')
      .mockReturnValueOnce(
        new Promise((_resolve, reject) =>
          stalledAttempt.signal.addEventListener('abort', reject),
        ),
      );

    await client.saveStore();

    await expectOneSyncedStore().finally(() => stalledAttempt.abort());
    expect(submitStore.mock.calls.length).toBeGreaterThanOrEqual(2);
  });

  it('sends an edit that was applied before the hand-over', async () => {
    await client.saveStore();
    await client.saveStore({ baseRevision: 1, name: 'Anand Stores' });

    await startWorker();
    await waitForState('synced');

    expect(dms.requests).toMatchObject([{ store: { name: 'Anand Stores' } }]);
  });

  it('sends nothing when the store was deleted after its job had started', async () => {
    const { submissionId } = await client.saveStore();
    await client.deleteStore(1).expect(200);
    await startWorker();

    await workerServer.app
      .get(StoreForwarderService)
      .forwardStore({ submissionId, attemptCount: 0 });

    expect(dms.requests).toEqual([]);
  });

  it('refuses an edit while the DMS request is in flight', async () => {
    dms.setMode('stall');
    await startWorker();
    await client.saveStore();
    await waitForRequests(1);

    const response = await client.postStore({
      baseRevision: 1,
      name: 'Anand Stores',
    });
    dms.setMode('accept');

    expect(response).toMatchObject({
      status: 422,
      body: { code: 'STORE_HANDED_OVER' },
    });
    await expect
      .poll(client.fetchStore)
      .toMatchObject({ state: 'synced', name: 'Anand Traders' });
  });
});
