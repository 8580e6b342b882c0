import {
  FakeDevice,
  type FakeDeviceState,
} from '../../../../dev/fakes/FakeDevice';
import { LocationTracker } from './LocationTracker';

const POSITION = { lat: 13, lng: 80 };
const EXPECTED_FIX = { lat: 13, lng: 80, accuracyMeters: 8, isMocked: false };

function createTracker(state: Partial<FakeDeviceState> = {}) {
  const device = new FakeDevice({ position: POSITION, ...state }, () => '');
  return { device, tracker: new LocationTracker(device.location) };
}

jest.useFakeTimers();

it.each([
  ['granted', false, EXPECTED_FIX],
  ['undetermined', true, EXPECTED_FIX],
  ['undetermined', false, null],
  ['denied', true, null],
  ['servicesOff', true, null],
] as const)(
  'with access %s and shouldAsk %s captures %j',
  async (locationAccess, shouldAsk, expectedFix) => {
    const { tracker } = createTracker({ locationAccess });

    expect(await tracker.captureFix({ shouldAsk })).toEqual(expectedFix);
  },
);

it('resolves to null after 10 seconds without a fix', async () => {
  const { tracker } = createTracker({ position: null });

  const capture = tracker.captureFix({ shouldAsk: false });
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await capture).toBeNull();
});

it('keeps a fix that arrives after the timeout', async () => {
  const { device, tracker } = createTracker({ position: null });
  void tracker.captureFix({ shouldAsk: false });
  await jest.advanceTimersByTimeAsync(15_000);

  device.setState({ position: POSITION });
  await jest.advanceTimersByTimeAsync(0);

  expect(tracker.getState().fix).toEqual(EXPECTED_FIX);
});

it('shares one request between concurrent captures', async () => {
  const { device, tracker } = createTracker();
  const getCurrentFix = jest.spyOn(device.location, 'getCurrentFix');

  await Promise.all([
    tracker.captureFix({ shouldAsk: false }),
    tracker.captureFix({ shouldAsk: false }),
  ]);

  expect(getCurrentFix).toHaveBeenCalledTimes(1);
});

it.each([
  [30_000, EXPECTED_FIX],
  [30_001, null],
])('getRecentFix after %i ms returns %j', async (ageMs, expectedFix) => {
  const { tracker } = createTracker();
  await tracker.captureFix({ shouldAsk: false });

  await jest.advanceTimersByTimeAsync(ageMs);

  expect(tracker.getRecentFix()).toEqual(expectedFix);
});

it('clears the fix when the permission is revoked', async () => {
  const { device, tracker } = createTracker();
  await tracker.captureFix({ shouldAsk: false });

  device.setState({ locationAccess: 'denied' });
  await tracker.captureFix({ shouldAsk: false });

  expect(tracker.getState().fix).toBeNull();
});
