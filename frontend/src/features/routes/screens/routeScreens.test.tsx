import { screen } from '@testing-library/react-native';
import {
  buildRetailer,
  buildRoute,
  buildVisit,
} from '../../../../../dev/fakes/api/builders';
import { FakeApiServer } from '../../../../../dev/fakes/api/FakeApiServer';
import { fakeMap } from '../../../../../dev/fakes/fakeMap';
import { getPositionAtDistance } from '../../../../../dev/fakes/positions';
import { renderApp } from '../../../../test/renderApp';
import { listRowTexts } from '../../../../test/rowTexts';
import { enterText, pressButton } from '../../../../test/userActions';

function createServer() {
  const server = new FakeApiServer();
  server.data.routes = [
    buildRoute({ id: 'adyar', name: 'Adyar' }),
    buildRoute({ id: 'guindy', name: 'Guindy' }),
  ];
  server.data.retailers = [
    buildRetailer({
      id: 'anand',
      name: 'Anand Mart',
      routeId: 'guindy',
      ...getPositionAtDistance(3),
    }),
    buildRetailer({
      id: 'kumar',
      name: 'Kumar Stores',
      routeId: 'adyar',
      ...getPositionAtDistance(5),
    }),
    buildRetailer({
      id: 'velan',
      name: 'Velan Bakery',
      routeId: 'guindy',
      ...getPositionAtDistance(2),
    }),
  ];
  return server;
}

function createServerWithShopsAt(distancesKm: number[]) {
  const server = createServer();
  server.data.retailers = distancesKm.map((distanceKm, index) =>
    buildRetailer({
      id: `shop-${index + 1}`,
      name: `Shop ${index + 1}`,
      routeId: 'guindy',
      ...getPositionAtDistance(distanceKm),
    }),
  );
  return server;
}

describe('Routes', () => {
  it('lists the nearest route first, with distance and retailer count', async () => {
    await renderApp('/routes', { server: createServer() });

    expect(listRowTexts('route-row')).toEqual([
      ['Guindy', '2 retailers · 0 visited', '2.0 km'],
      ['Adyar', '1 retailer · 0 visited', '5.0 km'],
    ]);
  });

  it('sorts by name and shows "—" without a fix', async () => {
    await renderApp('/routes', {
      server: createServer(),
      deviceState: { position: null },
    });

    expect(listRowTexts('route-row')).toEqual([
      ['Adyar', '1 retailer · 0 visited', '—'],
      ['Guindy', '2 retailers · 0 visited', '—'],
    ]);
  });

  it('links to Settings when location is denied', async () => {
    const { device } = await renderApp('/routes', {
      server: createServer(),
      deviceState: { locationAccess: 'denied' },
    });

    await pressButton('Open Settings');

    expect(device.getState().lastOpenedSettings).toBe('app');
  });

  it('recovers from a failed first load with Try again', async () => {
    const server = createServer();
    server.addFault({ path: '/routes', status: 500 });
    await renderApp('/routes', { server });
    server.clearFaults();

    await pressButton('Try again');

    expect(screen.getByText('Guindy')).toBeOnTheScreen();
  });

  it('shows the empty state when no route is assigned', async () => {
    await renderApp('/routes');

    expect(screen.getByText('No routes yet')).toBeOnTheScreen();
  });
});

describe('Route', () => {
  it('opens offline without having been opened before', async () => {
    const app = await renderApp('/', { server: createServer() });
    await app.setDeviceState({ isOnline: false });

    await app.restartApp('/routes/guindy');

    expect(listRowTexts('retailer-row')).toEqual([
      ['Velan Bakery', 'Class C · no orders yet', '2.0 km'],
      ['Anand Mart', 'Class C · no orders yet', '3.0 km'],
    ]);
  });

  it('navigates to the nearest retailer when no pin is selected', async () => {
    const { device } = await renderApp('/routes/guindy', {
      server: createServer(),
    });

    await pressButton('Navigate to Velan Bakery');

    expect(device.getState().lastDestination).toEqual({
      name: 'Velan Bakery',
      ...getPositionAtDistance(2),
    });
  });

  it.each(['granted', 'denied'] as const)(
    'navigates to the selected pin when location is %s',
    async (locationAccess) => {
      const { device } = await renderApp('/routes/guindy', {
        server: createServer(),
        deviceState: { locationAccess },
      });

      await pressButton(/^Pin: Anand Mart/);
      await pressButton(/^Navigate/);

      expect(device.getState().lastDestination?.name).toBe('Anand Mart');
    },
  );

  it('marks only the pins visited this month', async () => {
    const server = createServer();
    server.addRecords('visit', [
      buildVisit({ partyId: 'anand', date: '2027-01-04', status: 'done' }),
      buildVisit({ partyId: 'velan', date: '2026-12-31', status: 'done' }),
    ]);

    await renderApp('/routes/guindy', { server });

    expect(
      screen.getByLabelText('Pin: Anand Mart, Visited this month'),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Pin: Velan Bakery, Not visited this month'),
    ).toBeOnTheScreen();
  });

  it('counts the visited shops of a cluster', async () => {
    const server = createServerWithShopsAt([1, 1.1, 1.2, 9]);
    server.addRecords('visit', [
      buildVisit({ partyId: 'shop-2', status: 'done' }),
    ]);

    await renderApp('/routes/guindy', { server });

    expect(
      screen.getByLabelText('Group of 3 shops, 1 visited'),
    ).toBeOnTheScreen();
  });

  it('zooms in on a pressed cluster', async () => {
    await renderApp('/routes/guindy', {
      server: createServerWithShopsAt([1, 1.2, 9]),
    });

    await pressButton(/^Group of 2 shops/);

    expect(screen.getAllByLabelText(/^Pin: Shop [12]/)).toHaveLength(2);
  });

  it('lets the user choose among shops at one coordinate', async () => {
    await renderApp('/routes/guindy', {
      server: createServerWithShopsAt([1, 1]),
    });

    await pressButton(/^Group of 2 shops/);
    await pressButton(/^Shop 2$/);

    expect(screen.getByLabelText('Navigate to Shop 2')).toBeOnTheScreen();
  });

  it('shows the list and a notice in a build without a map', async () => {
    await renderApp('/routes/guindy', {
      server: createServer(),
      adapters: { map: { ...fakeMap, isAvailable: false } },
    });

    expect(screen.queryByTestId('map')).toBeNull();
    expect(
      screen.getByText(/This version of the app has no map/),
    ).toBeOnTheScreen();
    expect(screen.getAllByTestId('retailer-row')).toHaveLength(2);
  });

  it('searches its retailers', async () => {
    await renderApp('/routes/guindy', { server: createServer() });

    await pressButton('Search');
    await enterText('Search by name, area or code', 'anand');

    expect(listRowTexts('retailer-row').map(([name]) => name)).toEqual([
      'Anand Mart',
    ]);
  });

  it('opens the dashboard of a pressed retailer', async () => {
    await renderApp('/routes/guindy', { server: createServer() });

    await pressButton(/^Anand Mart · Class C/);

    expect(screen.getByTestId('shop-card')).toHaveTextContent(/Anand Mart/);
  });

  it('shows the not-found state for a route that is not assigned to the user', async () => {
    await renderApp('/routes/unknown', { server: createServer() });

    expect(screen.getByText('Route not found')).toBeOnTheScreen();
  });
});
