import { getAdapter } from 'axios';
import type { Adapters } from '../../frontend/src/device/adapters';
import { consoleCrashReporter } from '../../frontend/src/device/crashReporter';
import type {
  PushService,
  PushServiceOptions,
} from '../../frontend/src/device/push';
import { createEventStreamPushService } from '../../frontend/src/services/events/eventStreamPushService';
import { FakeDevice, type FakeDeviceState } from '../fakes/FakeDevice';
import { FakePushService } from '../fakes/FakePushService';
import { getDevApiUrl } from '../getDevApiUrl';
import { browserMap } from './browserMap';
import { loadBrowserPhotoFiles } from './browserPhotoFiles';
import { drawShelfPhoto } from './drawShelfPhoto';
import { PREVIEW_STORAGE_KEYS } from './previewGlobals';

const storedDeviceState = JSON.parse(
  localStorage.getItem(PREVIEW_STORAGE_KEYS.deviceState) ?? '{}',
) as Partial<FakeDeviceState>;

export const browserDevice = new FakeDevice(storedDeviceState, drawShelfPhoto);

browserDevice.subscribe(() =>
  localStorage.setItem(
    PREVIEW_STORAGE_KEYS.deviceState,
    JSON.stringify(browserDevice.getState()),
  ),
);

export const testPushService = new FakePushService();

/** The real event stream, merged with the panel's test messages. */
function createPushService(options: PushServiceOptions): PushService {
  const eventStream = createEventStreamPushService(options);
  return {
    register: () => eventStream.register(),
    unregister: () => eventStream.unregister(),
    onConnectionChange: (handler) => eventStream.onConnectionChange(handler),
    onMessage(handler) {
      const unsubscribers = [
        eventStream.onMessage(handler),
        testPushService.onMessage(handler),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}

export async function loadBrowserAdapters(): Promise<Adapters> {
  return {
    apiUrl:
      localStorage.getItem(PREVIEW_STORAGE_KEYS.apiUrl) ??
      getDevApiUrl(location.hostname),
    httpAdapter: browserDevice.wrapHttpAdapter(getAdapter('xhr')),
    camera: browserDevice.camera,
    connectivity: browserDevice.connectivity,
    crashReporter: consoleCrashReporter,
    createPushService,
    externalApps: browserDevice.externalApps,
    location: browserDevice.location,
    map: browserMap,
    photoFiles: await loadBrowserPhotoFiles(),
    tokenStorage: {
      getToken: async () => localStorage.getItem(PREVIEW_STORAGE_KEYS.token),
      setToken: async (token) =>
        localStorage.setItem(PREVIEW_STORAGE_KEYS.token, token),
      deleteToken: async () =>
        localStorage.removeItem(PREVIEW_STORAGE_KEYS.token),
    },
  };
}
