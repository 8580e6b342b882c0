import type { AppStore } from '../../bootstrap/createAppStore';
import type { Adapters } from '../../device/adapters';
import {
  HttpClient,
  type HttpClientOptions,
} from '../../services/api/HttpClient';
import type { KeyValueStorage } from '../../services/storage/keyValueStorage';
import type { SyncClock } from '../../services/sync/syncClock';
import { clockOffsetMeasured } from '../connectivity/connectivitySlice';

export interface SessionDependencies {
  adapters: Pick<
    Adapters,
    | 'apiUrl'
    | 'httpAdapter'
    | 'connectivity'
    | 'crashReporter'
    | 'createPushService'
    | 'photoFiles'
    | 'tokenStorage'
  >;
  storage: KeyValueStorage;
  clock: SyncClock;
  store: AppStore;
}

export function createHttpClient(
  { adapters, clock, store }: SessionDependencies,
  authentication?: Pick<HttpClientOptions, 'getToken' | 'onUnauthorized'>,
): HttpClient {
  return new HttpClient({
    apiUrl: adapters.apiUrl,
    adapter: adapters.httpAdapter,
    isOnline: () => store.getState().connectivity.isOnline,
    onServerTime: (serverTimeMs) =>
      store.dispatch(
        clockOffsetMeasured(clock.getNow().getTime() - serverTimeMs),
      ),
    ...authentication,
  });
}

export function createErrorReporter({
  adapters,
}: SessionDependencies): (error: unknown) => void {
  return (error) =>
    adapters.crashReporter.reportError(
      error instanceof Error ? error : new Error(String(error)),
    );
}
