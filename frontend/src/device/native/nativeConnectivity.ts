import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { ConnectivityAdapter } from '../connectivity';

// `isInternetReachable` is ignored: it is null or false on networks where the API still answers.
function isOnline(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export function createNativeConnectivity(apiUrl: string): ConnectivityAdapter {
  // `configure` drops existing listeners, so it runs before any subscription.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/ping` });

  return {
    checkIsOnline: async () => isOnline(await NetInfo.refresh()),
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(isOnline(state))),
  };
}
