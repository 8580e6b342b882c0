import { beforeEach, describe, expect, it } from 'vitest';
import {
  type DmsResult,
  type DmsResultOutcome,
  StoreSubmissionsService,
} from '../src/stores/store-submissions.service.js';
import { setClock } from './support/clock.js';
import { waitUntilQueryBlocks } from './support/locks.js';
import { fetchJson } from './support/reads.js';
import {
  countForwardingJobs,
  createStoreClient,
  type StoreClient,
} from './support/stores.js';
import { createRetailer } from './support/territory.js';
import { useTestServer } from './support/test-server.js';

const HANDED_OVER_RESPONSE = {
  status: 422,
  body: { code: 'STORE_HANDED_OVER' },
};

const server = useTestServer();
let submissions: StoreSubmissionsService;
let client: StoreClient;
let submissionId: string;

function applyResult(result: DmsResult): Promise<DmsResultOutcome> {
  return server.database.transaction((manager) =>
    submissions.applyResult(manager, submissionId, result),
  );
}

beforeEach(async () => {
  submissions = server.app.get(StoreSubmissionsService);
  client = await createStoreClient(server);
  ({ submissionId } = await client.saveStore());
});

describe.each([
  [
    'an edit',
    () => client.postStore({ baseRevision: 1, name: 'Anand Stores' }),
  ],
  ['a deletion', () => client.deleteStore(1)],
])('%s', (_description, sendChange) => {
  it('is refused after the hand-over', async () => {
    await submissions.markHandedOver(server.database, [submissionId]);

    expect(await sendChange()).toMatchObject(HANDED_OVER_RESPONSE);
  });

  it('is refused when it arrives before the hand-over commits', async () => {
    let pendingResponse: Promise<unknown> | undefined;

    await server.database.transaction(async (manager) => {
      await submissions.markHandedOver(manager, [submissionId]);
      pendingResponse = Promise.resolve(sendChange());
      await waitUntilQueryBlocks(server);
    });

    expect(await pendingResponse).toMatchObject(HANDED_OVER_RESPONSE);
  });

  it('is refused after acceptance', async () => {
    await applyResult({ dmsCode: client.id });

    expect(await sendChange()).toMatchObject(HANDED_OVER_RESPONSE);
  });
});

describe('hand-over', () => {
  it('does not refuse a replay of the creation', async () => {
    await submissions.markHandedOver(server.database, [submissionId]);

    expect(await client.saveStore()).toMatchObject({
      state: 'pending',
      isEditable: false,
      revision: 2,
    });
  });
});

describe('acceptance', () => {
  it('creates a class C retailer on the chosen route', async () => {
    await applyResult({ dmsCode: 'RT-1001' });

    const store = await client.fetchStore();
    expect(store).toMatchObject({ state: 'synced', dmsCode: 'RT-1001' });
    expect(await fetchJson(client.user, '/retailers')).toMatchObject([
      {
        id: store.retailerId,
        code: 'RT-1001',
        name: 'Anand Traders',
        class: 'C',
        routeId: client.routeId,
        contactRole: 'Owner',
        lat: 13.0067,
        lng: 80.2571,
      },
    ]);
  });

  it.each([
    ['rt-2001', 'RT-2001'],
    ['002002', '2002'],
  ])(
    'links to the retailer %s for the code %s without changing it',
    async (code, dmsCode) => {
      const retailer = await createRetailer(server, {
        routeId: client.routeId,
        code,
        name: 'Anand & Sons',
      });

      await applyResult({ dmsCode });

      expect(await client.fetchStore()).toMatchObject({
        state: 'synced',
        retailerId: retailer.id,
      });
      expect(await fetchJson(client.user, '/retailers')).toMatchObject([
        { code, name: 'Anand & Sons' },
      ]);
    },
  );

  it("leaves a finished month's coverage unchanged", async () => {
    setClock('2026-06-10T15:00:00+05:30');
    await createRetailer(server, { routeId: client.routeId });

    await applyResult({ dmsCode: client.id });

    expect(
      await fetchJson(client.user, '/overview?month=2026-05'),
    ).toMatchObject({ own: { coverage: { denominator: 1 } } });
  });

  it('cancels the forwarding job', async () => {
    await applyResult({ dmsCode: client.id });

    expect(await countForwardingJobs(server, submissionId)).toBe(0);
  });

  it.each([
    [{ dmsCode: 'rt-3001' }, 'unchanged'],
    [{ dmsCode: 'RT-3002' }, 'conflict'],
    [{ rejectReason: 'Duplicate' }, 'conflict'],
  ])('reports the later result %o as %s', async (result, expectedOutcome) => {
    await applyResult({ dmsCode: 'RT-3001' });

    expect(await applyResult(result)).toBe(expectedOutcome);
    expect(await client.fetchStore()).toMatchObject({
      state: 'synced',
      dmsCode: 'RT-3001',
    });
  });
});

describe('rejection', () => {
  beforeEach(async () => {
    await applyResult({ rejectReason: 'Address is incomplete' });
  });

  it('shows the reason and makes the store editable', async () => {
    expect(await client.fetchStore()).toMatchObject({
      state: 'rejected',
      rejectReason: 'Address is incomplete',
      isEditable: true,
      revision: 2,
    });
  });

  it('lets a save on the current revision resubmit under a new submissionId', async () => {
    const store = await client.saveStore({ baseRevision: 2 });

    expect(store).toMatchObject({ state: 'pending', rejectReason: null });
    expect(store.submissionId).not.toBe(submissionId);
  });

  it('does not resubmit for a replay of the creation', async () => {
    expect(await client.saveStore()).toMatchObject({
      state: 'rejected',
      submissionId,
    });
  });

  it('ignores a result for the rejected submission after a resubmission', async () => {
    await client.saveStore({ baseRevision: 2 });

    expect(await applyResult({ dmsCode: client.id })).toBe('notFound');
  });

  it('allows deletion', async () => {
    expect(await client.deleteStore(2)).toMatchObject({
      status: 200,
      body: { revision: 3 },
    });
  });
});
