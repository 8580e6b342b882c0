import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildAttendance,
  buildDistributor,
  buildRetailer,
  buildRoute,
  buildTarget,
  buildVisit,
} from '../../../../../dev/fakes/api/builders';
import { FakeApiServer } from '../../../../../dev/fakes/api/FakeApiServer';
import { renderApp } from '../../../../test/renderApp';
import {
  advanceTime,
  pressAndroidBackAfter,
  pressButton,
  setAppState,
} from '../../../../test/userActions';

const POSITION = { lat: 13, lng: 80 };

function createServerWithStartedDay() {
  const server = new FakeApiServer();
  const route = buildRoute({ name: 'Adyar Market' });
  const retailer = buildRetailer({
    name: 'Lakshmi Provisions',
    routeId: route.id,
    lat: 13.0036,
    lng: 80,
  });
  server.data.routes = [route];
  server.data.retailers = [retailer];
  server.data.targets = [
    buildTarget({ targetValue: 6000000, achievedValue: 4230000 }),
  ];
  server.data.distributors = [
    buildDistributor({ creditLimit: 50000, outstanding: 60000 }),
  ];
  server.addRecords('attendance', [buildAttendance()]);
  server.addRecords('visit', [
    buildVisit({ slot: 1, status: 'done' }),
    buildVisit({ slot: 2, partyId: retailer.id, partyName: retailer.name }),
    buildVisit({ slot: 3 }),
  ]);
  return server;
}

function renderStartedDay(server = createServerWithStartedDay()) {
  return renderApp('/', { server, deviceState: { position: POSITION } });
}

describe('Home', () => {
  it.each([
    ['visit progress', '1 of 3 visits done'],
    ['distance and route of the next stop', '0.4 km · Adyar Market'],
    ['overall achievement', '70.5%'],
    ['nearest route', 'Nearest 0.4 km'],
    ['over-limit count', '1 over limit'],
  ])('shows the %s', async (_description, expectedText) => {
    await renderStartedDay();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('opens directions to the next stop', async () => {
    const { device } = await renderStartedDay();

    await pressButton('Navigate to Lakshmi Provisions');

    expect(device.getState().lastDestination).toEqual({
      name: 'Lakshmi Provisions',
      lat: 13.0036,
      lng: 80,
    });
  });

  it('shows the next stop before the retailers have loaded', async () => {
    const server = createServerWithStartedDay();
    server.addFault({ path: '/retailers', delayMs: 60_000 });

    await renderStartedDay(server);

    expect(screen.getByText('Next: Lakshmi Provisions')).toBeOnTheScreen();
  });

  it('shows cached figures after a restart while every response is delayed', async () => {
    const app = await renderStartedDay();
    app.server.addFault({ delayMs: 60_000 });

    await app.restartApp();

    expect(screen.getByText('70.5%')).toBeOnTheScreen();
  });

  it('does not report an empty plan when the visits failed to load', async () => {
    const server = createServerWithStartedDay();
    server.addFault({ path: '/visits', status: 500 });

    await renderStartedDay(server);

    expect(
      screen.getByText('The server had a problem. Try again in a moment.'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('No visits planned')).toBeNull();
  });

  it('counts a record saved offline in the Unsynced badge', async () => {
    const app = await renderApp('/');
    await app.setDeviceState({ isOnline: false });

    await pressButton('Mark present');

    expect(screen.getByText('Unsynced: 1')).toBeOnTheScreen();
  });

  it('removes the Unsynced badge after reconnecting', async () => {
    const app = await renderApp('/');
    await app.setDeviceState({ isOnline: false });
    await pressButton('Mark present');

    await app.setDeviceState({ isOnline: true });

    expect(screen.queryByText(/^Unsynced/)).toBeNull();
  });

  it('warns when the phone’s clock differs from the server’s', async () => {
    const server = new FakeApiServer();
    const headers = { date: new Date(2027, 0, 21, 11, 45).toUTCString() };
    server.addFault({ path: '/targets', status: 200, body: [], headers });

    await renderApp('/', { server });

    expect(
      screen.getByText('This phone’s clock is 25 minutes behind'),
    ).toBeOnTheScreen();
  });
});

describe('a change of date', () => {
  it('marks the new day when the app stays open across midnight', async () => {
    jest.setSystemTime(new Date(2027, 0, 21, 23, 59));
    const { server } = await renderStartedDay();

    await advanceTime(120_000);
    await pressButton('Mark present');

    expect(server.getRecords('attendance').map(({ date }) => date)).toEqual([
      '2027-01-21',
      '2027-01-22',
    ]);
  });

  it('shows Not marked on returning to the foreground the next morning', async () => {
    await renderStartedDay();
    await setAppState('background');
    jest.setSystemTime(new Date(2027, 0, 22, 8, 30));

    await setAppState('active');

    expect(screen.getByText('Not marked')).toBeOnTheScreen();
  });
});

describe('the drawer', () => {
  it('opens the chosen screen', async () => {
    const app = await renderApp('/');
    await pressButton('Open menu');

    await pressButton('Settings');

    expect(app.getUrl()).toBe('/settings');
  });

  it('closes on Android Back and consumes the event', async () => {
    await renderApp('/');

    const isConsumed = await pressAndroidBackAfter(() =>
      pressButton('Open menu'),
    );

    expect(isConsumed).toBe(true);
    expect(screen.queryByLabelText('Menu')).toBeNull();
  });

  it('cancels the sign-out dialog on Android Back', async () => {
    await renderApp('/');
    await pressButton('Open menu');
    await pressButton('Sign out');

    fireEvent(screen.getByText('Sign out?'), 'requestClose');
    await advanceTime();

    expect(screen.queryByText('Sign out?')).toBeNull();
    expect(screen.getByLabelText('Menu')).toBeOnTheScreen();
  });

  it('warns of unsynced records before signing out', async () => {
    const app = await renderApp('/');
    await app.setDeviceState({ isOnline: false });
    await pressButton('Mark present');
    await pressButton('Open menu');

    await pressButton('Sign out');

    expect(
      screen.getByText(/^1 record has not been uploaded yet/),
    ).toBeOnTheScreen();
  });
});
