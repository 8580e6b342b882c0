import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createNativeConnectivity } from './nativeConnectivity';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
  refresh: jest.fn(),
}));

const connectivity = createNativeConnectivity('https://api.example.com');

it('probes reachability at the API instead of a third party', () => {
  expect(NetInfo.configure).toHaveBeenCalledWith({
    reachabilityUrl: 'https://api.example.com/ping',
  });
});

it.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: false, isInternetReachable: false }, false],
])('maps %j to isOnline %s', async (state, expectedIsOnline) => {
  jest.mocked(NetInfo.refresh).mockResolvedValue(state as NetInfoState);

  expect(await connectivity.checkIsOnline()).toBe(expectedIsOnline);
});

it('notifies a listener when the connection drops', () => {
  const listener = jest.fn();
  connectivity.subscribe(listener);

  jest
    .mocked(NetInfo.addEventListener)
    .mock.lastCall?.[0]({ isConnected: false } as NetInfoState);

  expect(listener).toHaveBeenCalledWith(false);
});
