import {
  buildRetailer,
  buildRoute,
  buildStore,
} from '../../../../dev/fakes/api/builders';
import { FakeApiServer } from '../../../../dev/fakes/api/FakeApiServer';
import { MemoryStorage } from '../../../../dev/fakes/MemoryStorage';
import {
  advanceClock,
  createSignedInPhone,
  HOUR_MS,
  installFakeClock,
  MINUTE_MS,
  type TestPhone,
} from '../../../test/TestPhone';
import { api } from '../../services/api/generatedApi';
import { ROUTE_LIST_ARGS } from '../../services/api/routeListArgs';

let server: FakeApiServer;
let phone: TestPhone;

beforeEach(async () => {
  installFakeClock();
  server = new FakeApiServer();
  server.data.routes = [buildRoute({ name: 'Mint Street' })];
  server.data.retailers = [buildRetailer({ name: 'Lakshmi Stores' })];
  phone = await createSignedInPhone(server);
});

/** Subscribes to the routes as an open screen does, and returns a function that reads them. */
async function subscribeToRoutes() {
  void phone.store.dispatch(api.endpoints.getRoutes.initiate(ROUTE_LIST_ARGS));
  await advanceClock();
  return () =>
    api.endpoints.getRoutes.select(ROUTE_LIST_ARGS)(phone.store.getState())
      .data;
}

async function readRetailersOffline() {
  await phone.setOnline(false);
  await phone.killAndRestart();
  const { data } = await phone.store.dispatch(
    api.endpoints.getRetailers.initiate(),
  );
  return data;
}

describe('prefetch', () => {
  it('takes 12 requests at sign-in', () => {
    expect(server.requests).toHaveLength(12);
  });

  it('makes a list that was never opened available offline', async () => {
    expect(await readRetailersOffline()).toMatchObject([
      { name: 'Lakshmi Stores' },
    ]);
  });

  it('gets 304 for every request when nothing has changed', async () => {
    server.requests.length = 0;

    await phone.killAndRestart();

    expect(server.requests.map(({ status }) => status)).toEqual(
      Array(11).fill(304),
    );
  });

  it('does not read the stored retailers at a cold start', async () => {
    const storage = new MemoryStorage(phone.storage.values);
    const multiGet = jest.spyOn(storage, 'multiGet');

    await phone.killAndRestart(storage);

    expect(multiGet.mock.calls.join()).toContain('chunks/routes');
    expect(multiGet.mock.calls.join()).not.toContain('chunks/retailers');
  });

  it('is retried five minutes after a failure', async () => {
    server.addFault({ path: '/retailers', drop: 'response', count: 1 });
    phone = await createSignedInPhone(server);

    await advanceClock(5 * MINUTE_MS);

    expect(await readRetailersOffline()).toHaveLength(1);
  });

  it('is not repeated after one minute in the background', async () => {
    server.requests.length = 0;

    await phone.returnToForeground(MINUTE_MS);

    expect(server.requests).toEqual([]);
  });
});

describe('the read cache', () => {
  it('provides data before a slow response arrives', async () => {
    server.addFault({ delayMs: MINUTE_MS });
    await phone.killAndRestart();

    const getRoutes = await subscribeToRoutes();

    expect(getRoutes()).toMatchObject([{ name: 'Mint Street' }]);
  });

  it('is unchanged when a proxy answers 200 with HTML', async () => {
    const expectedValues = new Map(phone.storage.values);
    server.addFault({ status: 200, body: '<html>Sign in to Wi-Fi</html>' });

    await phone.returnToForeground(HOUR_MS);

    expect(phone.storage.values).toEqual(expectedValues);
  });

  it('still provides the response when it cannot be stored', async () => {
    const getRoutes = await subscribeToRoutes();
    server.data.routes = [buildRoute({ name: 'Evening Bazaar' })];
    phone.storage.isWriteFailing = () => true;

    await phone.returnToForeground();

    expect(getRoutes()).toMatchObject([{ name: 'Evening Bazaar' }]);
  });
});

describe('push', () => {
  it('stores changed retailers although no screen shows them', async () => {
    server.data.retailers = [buildRetailer({ name: 'Anand Traders' })];

    phone.pushService.emit({ type: 'territory' });
    await advanceClock();

    expect(await readRetailersOffline()).toMatchObject([
      { name: 'Anand Traders' },
    ]);
  });

  it("applies a store's DMS result to the local record", async () => {
    await phone.saveRecord('store', { id: 'store-1' });
    server.addRecords('store', [
      buildStore({
        id: 'store-1',
        revision: 2,
        state: 'synced',
        dmsCode: 'DMS-1',
      }),
    ]);

    phone.pushService.emit({ type: 'stores' });
    await advanceClock();

    expect(phone.getRecords('store')).toMatchObject([
      { serverCopy: { dmsCode: 'DMS-1' } },
    ]);
  });

  it('refetches again for a message that arrives during a refetch', async () => {
    const getRoutes = await subscribeToRoutes();
    server.addFault({ path: '/routes', delayMs: 1_000, count: 1 });
    phone.pushService.emit({ type: 'territory' });
    await advanceClock();
    server.data.routes = [buildRoute({ name: 'Evening Bazaar' })];

    phone.pushService.emit({ type: 'territory' });
    await advanceClock(1_000);

    expect(getRoutes()).toMatchObject([{ name: 'Evening Bazaar' }]);
  });

  it('refetches the open screen after the stream reconnects', async () => {
    const getRoutes = await subscribeToRoutes();
    phone.pushService.setConnected(false);
    server.data.routes = [buildRoute({ name: 'Evening Bazaar' })];

    phone.pushService.setConnected(true);
    await advanceClock();

    expect(getRoutes()).toMatchObject([{ name: 'Evening Bazaar' }]);
  });

  it.each([
    ['in the background', () => phone.sessionManager.setForeground(false)],
    ['while offline', () => phone.setOnline(false)],
    ['after sign-out', () => phone.sessionManager.signOut()],
  ])('is unregistered %s', async (_name, changeState) => {
    await changeState();

    expect(phone.pushService.isRegistered).toBe(false);
  });
});

it.each([
  [10, 0],
  [11, 11],
  [-90, -90],
])(
  'reports a phone clock that is %i minutes ahead of the server as %i',
  async (offsetMinutes, expectedMinutes) => {
    const date = new Date(Date.now() - offsetMinutes * MINUTE_MS).toUTCString();
    server.addFault({
      path: '/stores',
      status: 200,
      body: [],
      headers: { date },
    });

    await phone.startRefresh('store');

    expect(phone.store.getState().connectivity.clockOffsetMinutes).toBe(
      expectedMinutes,
    );
  },
);
