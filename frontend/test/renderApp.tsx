import path from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';
import { FakeApiServer } from '../../dev/fakes/api/FakeApiServer';
import { storeSession } from '../../dev/fakes/api/storeSession';
import { createMemoryAdapters } from '../../dev/fakes/createMemoryAdapters';
import { FakeDevice, type FakeDeviceState } from '../../dev/fakes/FakeDevice';
import { FakePushService } from '../../dev/fakes/FakePushService';
import { AppProviders } from '../src/bootstrap/AppProviders';
import type { Adapters } from '../src/device/adapters';
import type { PushMessage } from '../src/device/push';
import { advanceTime } from './userActions';

interface RenderAppOptions {
  server?: FakeApiServer;
  deviceState?: Partial<FakeDeviceState>;
  adapters?: Partial<Adapters>;
  isSignedIn?: boolean;
}

async function mountApp(url: string, adapters: Adapters) {
  const view = renderRouter(
    path.relative(process.cwd(), path.join(__dirname, '../app')),
    {
      initialUrl: url,
      wrapper: ({ children }: PropsWithChildren) => (
        <AppProviders adapters={adapters}>{children}</AppProviders>
      ),
    },
  );
  await advanceTime();
  return view;
}

/** Starts the whole app at `url`, signed in as `server.user`, and waits for its first requests. */
export async function renderApp(url: string, options: RenderAppOptions = {}) {
  const {
    server = new FakeApiServer(),
    deviceState = {},
    isSignedIn = true,
  } = options;
  const device = new FakeDevice(deviceState, () => 'file:///cache/capture.jpg');
  const pushService = new FakePushService();
  const adapters = {
    ...createMemoryAdapters({ device, pushService, server }),
    ...options.adapters,
  };
  if (isSignedIn) {
    await storeSession(server, AsyncStorage, adapters.tokenStorage);
  }
  let view = await mountApp(url, adapters);

  return {
    adapters,
    device,
    pushService,
    server,
    getUrl: () => view.getPathnameWithParams(),

    async setDeviceState(changes: Partial<FakeDeviceState>) {
      act(() => device.setState(changes));
      await advanceTime();
    },

    async emitPushMessage(message: PushMessage) {
      act(() => pushService.emit(message));
      await advanceTime();
    },

    /** Kills the app and starts it again on the same storage. */
    async restartApp(startUrl = '/') {
      view.unmount();
      view = await mountApp(startUrl, adapters);
    },
  };
}
