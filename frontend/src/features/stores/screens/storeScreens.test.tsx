import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, within } from '@testing-library/react-native';
import {
  buildRetailer,
  buildRoute,
  buildStore,
} from '../../../../../dev/fakes/api/builders';
import { FakeApiServer } from '../../../../../dev/fakes/api/FakeApiServer';
import { fakeMap } from '../../../../../dev/fakes/fakeMap';
import { getPositionAtDistance } from '../../../../../dev/fakes/positions';
import { renderApp } from '../../../../test/renderApp';
import { listRowTexts } from '../../../../test/rowTexts';
import {
  advanceTime,
  enterText,
  pressButton,
  selectOption,
} from '../../../../test/userActions';
import type { StoreDto } from '../../../services/api/generatedApi';

function createServer(storeOverrides?: Partial<StoreDto>) {
  const server = new FakeApiServer();
  server.data.routes = [
    buildRoute({ id: 'adyar', name: 'Adyar' }),
    buildRoute({ id: 'guindy', name: 'Guindy' }),
  ];
  server.data.retailers = [
    buildRetailer({
      name: 'Kumar Mart',
      routeId: 'adyar',
      ...getPositionAtDistance(1),
    }),
    buildRetailer({
      id: 'lakshmi',
      name: 'Sri Lakshmi Provision Store',
      channel: 'Kirana',
      routeId: 'guindy',
      ...getPositionAtDistance(0.012),
    }),
  ];
  if (storeOverrides) {
    server.addRecords('store', [createStore(storeOverrides)]);
  }
  return server;
}

function createStore(overrides: Partial<StoreDto>) {
  return buildStore({
    id: 'velan',
    name: 'Velan Stores',
    routeId: 'adyar',
    ...getPositionAtDistance(0),
    ...overrides,
  });
}

async function saveStoreAs(name: string) {
  await enterText('Store name', name);
  await pressButton('Save store');
}

async function confirmDialog(label: string) {
  fireEvent.press(
    within(screen.getByLabelText(/\?$/)).getByRole('button', { name: label }),
  );
  await advanceTime();
}

describe('Add Store', () => {
  it('uploads every field, with the fix as the pin and the nearest route', async () => {
    const { server } = await renderApp('/stores/new', {
      server: createServer(),
    });

    await selectOption('Kirana');
    await selectOption('Partner');
    await enterText('Address', '3 Beach Road');
    await pressButton('Take photo');
    await saveStoreAs(' Velan Stores ');

    expect(server.getRecords('store')).toMatchObject([
      {
        name: 'Velan Stores',
        channel: 'Kirana',
        ownerLabel: 'Partner',
        address: '3 Beach Road',
        routeId: 'guindy',
        lat: 13.0067,
        lng: 80.257,
        accuracyMeters: 8,
        photoUrl: expect.any(String),
      },
    ]);
  });

  it('requires a pin', async () => {
    await renderApp('/stores/new', {
      server: createServer(),
      deviceState: { locationAccess: 'denied' },
    });

    await saveStoreAs('Velan Stores');

    expect(screen.getByText('Set the GPS pin before saving')).toBeOnTheScreen();
  });

  it('takes the pin from a fix that arrives late', async () => {
    const app = await renderApp('/stores/new', {
      server: createServer(),
      deviceState: { position: null },
    });
    await advanceTime(15_000);

    await app.setDeviceState({ position: getPositionAtDistance(0) });

    expect(screen.getByText('Accurate to 8 m')).toBeOnTheScreen();
  });

  it('keeps the pin when the user walks away', async () => {
    const app = await renderApp('/stores/new', { server: createServer() });

    await app.setDeviceState({ position: getPositionAtDistance(1) });
    await advanceTime(60_000);

    expect(screen.getByText('13.00670, 80.25700')).toBeOnTheScreen();
  });

  it('warns about a weak fix', async () => {
    await renderApp('/stores/new', {
      server: createServer(),
      deviceState: { accuracyMeters: 120 },
    });

    expect(
      screen.getByText('Weak signal: the pin may be off'),
    ).toBeOnTheScreen();
  });

  it('saves a moved pin without an accuracy', async () => {
    const { server } = await renderApp('/stores/new', {
      server: createServer(),
    });

    await pressButton('Move pin');
    await pressButton('Pan north');
    await pressButton('Use this spot');
    await saveStoreAs('Velan Stores');

    expect(server.getRecords('store')).toMatchObject([
      { lat: expect.closeTo(13.0077, 6), accuracyMeters: null },
    ]);
  });

  it('keeps a chosen route when the pin changes', async () => {
    const { server } = await renderApp('/stores/new', {
      server: createServer(),
    });

    await pressButton(/^Route/);
    await pressButton(/Adyar/);
    await pressButton('My location');
    await saveStoreAs('Velan Stores');

    expect(server.getRecords('store')).toMatchObject([{ routeId: 'adyar' }]);
  });

  it('takes a pin in a build without a map', async () => {
    await renderApp('/stores/new', {
      server: createServer(),
      adapters: { map: { ...fakeMap, isAvailable: false } },
    });

    expect(screen.getByText('Accurate to 8 m')).toBeOnTheScreen();
    expect(
      screen.queryByTestId('map', { includeHiddenElements: true }),
    ).toBeNull();
  });

  it('restores the draft after a restart', async () => {
    const app = await renderApp('/stores/new', { server: createServer() });
    await enterText('Store name', 'Velan Sto');

    await app.restartApp('/stores/new');

    expect(screen.getByLabelText('Store name')).toHaveDisplayValue('Velan Sto');
  });

  it('warns when a restored draft has a distant pin', async () => {
    const app = await renderApp('/stores/new', { server: createServer() });
    await enterText('Store name', 'Velan Sto');
    await app.setDeviceState({ position: getPositionAtDistance(1) });

    await app.restartApp('/stores/new');

    expect(
      screen.getByText(/^The pin is 1\.0 km from where you are/),
    ).toBeOnTheScreen();
  });

  it('uploads once after a double tap on Save store', async () => {
    const { server } = await renderApp('/stores/new', {
      server: createServer(),
    });
    await enterText('Store name', 'Velan Stores');

    fireEvent.press(screen.getByRole('button', { name: 'Save store' }));
    await pressButton('Save store');

    expect(server.getRecords('store')).toMatchObject([{ revision: 1 }]);
  });

  it('saves on a second tap after a failed storage write', async () => {
    const { server } = await renderApp('/stores/new', {
      server: createServer(),
    });
    await enterText('Store name', 'Velan Stores');
    jest
      .mocked(AsyncStorage.multiSet)
      .mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await pressButton('Save store');

    await pressButton('Save store');

    expect(server.getRecords('store')).toMatchObject([
      { name: 'Velan Stores' },
    ]);
  });

  it('lists a store saved offline as Pending', async () => {
    const app = await renderApp('/stores/new', { server: createServer() });
    await app.setDeviceState({ isOnline: false });

    await saveStoreAs('Velan Stores');

    expect(listRowTexts('store-row')).toEqual([
      ['Velan Stores', 'Today · Guindy', 'Waiting to upload', 'Pending'],
    ]);
  });
});

describe('duplicate warning', () => {
  it.each([
    [
      'a retailer',
      'LAKSHMI PROVISIONS',
      'Sri Lakshmi Provision Store',
      '12 m away · already a retailer',
    ],
    [
      'an unfinished own store',
      'Velan Traders',
      'Velan Stores',
      '0 m away · added by you',
    ],
  ])(
    'names %s and its distance',
    async (_case, name, expectedName, expectedCaption) => {
      await renderApp('/stores/new', {
        server: createServer({ state: 'pending' }),
      });

      await saveStoreAs(name);

      expect(screen.getByText(expectedName)).toBeOnTheScreen();
      expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
    },
  );

  it('opens the existing retailer with View', async () => {
    const app = await renderApp('/stores/new', { server: createServer() });
    await saveStoreAs('Lakshmi Provisions');

    await pressButton('View');

    expect(app.getUrl()).toBe('/retailers/lakshmi');
  });

  it('saves only after Save anyway', async () => {
    const { server } = await renderApp('/stores/new', {
      server: createServer(),
    });
    await saveStoreAs('Lakshmi Provisions');
    expect(server.getRecords('store')).toEqual([]);

    await pressButton('Save anyway');

    expect(server.getRecords('store')).toHaveLength(1);
  });
});

describe('My stores', () => {
  it.each([
    [{ state: 'synced', dmsCode: 'DMS-77' }, /Code DMS-77.*Synced/],
    [
      { state: 'rejected', rejectReason: 'GST number missing' },
      /Rejected.*GST number missing/,
    ],
  ] as const)(
    'polls a pending store and shows the result %j',
    async (result, expectedText) => {
      const { server } = await renderApp('/stores', {
        server: createServer({ state: 'pending' }),
      });

      server.addRecords('store', [createStore({ ...result, revision: 2 })]);
      await advanceTime(10_000);

      expect(screen.getByTestId('store-row')).toHaveTextContent(expectedText);
    },
  );

  it('loads the new retailer once a poll finds the store accepted', async () => {
    const { server } = await renderApp('/stores/velan', {
      server: createServer({ state: 'pending' }),
    });
    server.data.retailers = [
      buildRetailer({ id: 'new', name: 'Velan Stores' }),
    ];
    server.addRecords('store', [
      createStore({ state: 'synced', retailerId: 'new', revision: 2 }),
    ]);
    await advanceTime(10_000);

    await pressButton('Open retailer');

    expect(screen.getByTestId('shop-card')).toHaveTextContent(
      /Velan Stores.*Class C/,
    );
  });

  it('uploads a failed store with Retry', async () => {
    const { server } = await renderApp('/stores/new', {
      server: createServer(),
    });
    server.addFault({ path: '/stores', method: 'POST', status: 422, count: 1 });
    await saveStoreAs('Velan Stores');

    await pressButton('Retry');

    expect(server.getRecords('store')).toHaveLength(1);
  });
});

describe('Store', () => {
  it('edits a store that the DMS does not have, keeping its photo', async () => {
    const { server } = await renderApp('/stores/velan', {
      server: createServer({ photoId: 'photo-1' }),
    });

    await pressButton('Edit');
    await saveStoreAs('Velan Super Mart');

    expect(server.getRecords('store')).toMatchObject([
      { name: 'Velan Super Mart', routeId: 'adyar', photoId: 'photo-1' },
    ]);
  });

  it('deletes a store after confirmation', async () => {
    const { server } = await renderApp('/stores/velan', {
      server: createServer({ state: 'pending' }),
    });

    await pressButton('Delete');
    await confirmDialog('Delete');

    expect(server.getRecords('store')).toEqual([]);
  });

  it('resubmits a rejected store, even without a change', async () => {
    const { server } = await renderApp('/stores/velan', {
      server: createServer({
        state: 'rejected',
        rejectReason: 'Route is closed',
      }),
    });

    await pressButton('Correct');
    await pressButton('Resubmit store');

    expect(server.getRecords('store')).toMatchObject([{ state: 'pending' }]);
  });

  it.each([
    { state: 'pending', isEditable: false },
    { state: 'synced', retailerId: 'lakshmi' },
  ] as const)('offers neither Edit nor Delete for %j', async (overrides) => {
    await renderApp('/stores/velan', { server: createServer(overrides) });

    expect(screen.getByText('Velan Stores')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Edit|Delete/ })).toBeNull();
  });

  it('discards an edit that arrived after the hand-over', async () => {
    const { server } = await renderApp('/stores/velan', {
      server: createServer({ state: 'pending' }),
    });
    server.addFault({
      path: '/stores',
      method: 'POST',
      status: 422,
      code: 'STORE_HANDED_OVER',
    });
    await pressButton('Edit');
    await saveStoreAs('Velan Super Mart');

    await pressButton('Discard');
    await confirmDialog('Discard');

    expect(screen.getByText('Velan Stores')).toBeOnTheScreen();
  });
});
