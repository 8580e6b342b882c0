import * as Location from 'expo-location';
import { nativeLocation } from './nativeLocation';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(async () => ({
    granted: false,
    canAskAgain: false,
  })),
  getLastKnownPositionAsync: jest.fn(async () => null),
  hasServicesEnabledAsync: jest.fn(async () => true),
  requestForegroundPermissionsAsync: jest.fn(async () => ({
    granted: true,
  })),
}));

function mockPosition(mocked?: boolean) {
  const position = {
    coords: { latitude: 13.1, longitude: 80.2, accuracy: 12 },
    mocked,
  };
  jest
    .mocked(Location.getCurrentPositionAsync)
    .mockResolvedValue(position as Location.LocationObject);
}

it('reports servicesOff instead of denied when location services are off', async () => {
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValueOnce(false);

  expect(await nativeLocation.getAccess()).toBe('servicesOff');
});

it('reports the permission status when location services are on', async () => {
  expect(await nativeLocation.getAccess()).toBe('denied');
});

it('returns the result of the permission prompt', async () => {
  expect(await nativeLocation.requestAccess()).toBe('granted');
});

it.each([
  [true, true],
  [undefined, null],
])('maps mocked %s to isMocked %s', async (mocked, isMocked) => {
  mockPosition(mocked);

  expect(await nativeLocation.getCurrentFix()).toEqual({
    lat: 13.1,
    lng: 80.2,
    accuracyMeters: 12,
    isMocked,
  });
});

it('requests high accuracy without the settings dialog', async () => {
  mockPosition();

  await nativeLocation.getCurrentFix();

  expect(Location.getCurrentPositionAsync).toHaveBeenLastCalledWith({
    accuracy: 4,
    mayShowUserSettingsDialog: false,
  });
});

it('limits the age and accuracy of the last known fix', async () => {
  await nativeLocation.getLastKnownFix(60_000);

  expect(Location.getLastKnownPositionAsync).toHaveBeenCalledWith({
    maxAge: 60_000,
    requiredAccuracy: 200,
  });
});
