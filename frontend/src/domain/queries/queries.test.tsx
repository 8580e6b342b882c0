import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import {
  buildDistributor,
  buildVisit,
} from '../../../../dev/fakes/api/builders';
import { FakeApiServer } from '../../../../dev/fakes/api/FakeApiServer';
import { renderApp } from '../../../test/renderApp';
import { advanceTime, setAppState } from '../../../test/userActions';

let server: FakeApiServer;

beforeEach(() => {
  server = new FakeApiServer();
  server.data.distributors = [buildDistributor()];
});

describe('polling', () => {
  async function openCredit({ isPushConnected }: { isPushConnected: boolean }) {
    const { pushService } = await renderApp('/credit', { server });
    act(() => pushService.setConnected(isPushConnected));
  }

  async function countRequestsInTwoMinutes() {
    await advanceTime();
    server.requests.length = 0;
    await advanceTime(120_000);
    return server.requests.filter(({ path }) => path === '/distributors')
      .length;
  }

  it('is off while the event stream is connected', async () => {
    await openCredit({ isPushConnected: true });

    expect(await countRequestsInTwoMinutes()).toBe(0);
  });

  it('refetches the visible screen every minute while the event stream is down', async () => {
    await openCredit({ isPushConnected: false });

    expect(await countRequestsInTwoMinutes()).toBe(2);
  });

  it('skips a screen that another one covers', async () => {
    await openCredit({ isPushConnected: false });

    act(() => router.push('/unsynced'));

    expect(await countRequestsInTwoMinutes()).toBe(0);
  });

  it('stops in the background', async () => {
    await openCredit({ isPushConnected: false });

    await setAppState('background');

    expect(await countRequestsInTwoMinutes()).toBe(0);
  });
});

it('shows the time of the last fetch, not of the restart, for stored data', async () => {
  const app = await renderApp('/credit', { server });
  await app.setDeviceState({ isOnline: false });
  jest.setSystemTime(new Date(2027, 0, 21, 15, 0));

  await app.restartApp('/credit');

  expect(screen.getByText('Offline · last updated 11:20 am')).toBeOnTheScreen();
});

describe('a month before the history kept on the phone', () => {
  beforeEach(() => {
    server.addRecords('visit', [
      buildVisit({ date: '2026-06-10', partyName: 'Anand Traders' }),
    ]);
  });

  it('is downloaded on demand', async () => {
    await renderApp('/plan?date=2026-06-10', { server });

    expect(screen.getByText('Anand Traders')).toBeOnTheScreen();
  });

  it('shows an error offline, not an empty day', async () => {
    const app = await renderApp('/', { server });
    await app.setDeviceState({ isOnline: false });

    act(() => router.push('/plan?date=2026-06-10'));
    await advanceTime();

    expect(
      screen.getByText('You are offline. Connect and try again.'),
    ).toBeOnTheScreen();
  });
});
