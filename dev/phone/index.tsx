import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { AppRoot } from '../../frontend/src/bootstrap/AppRoot';
import type { Adapters } from '../../frontend/src/device/adapters';
import { consoleCrashReporter } from '../../frontend/src/device/crashReporter';
import { createNativeAdapters } from '../../frontend/src/device/native/nativeAdapters';
import { createEventStreamPushService } from '../../frontend/src/services/events/eventStreamPushService';
import { getDevApiUrl } from '../getDevApiUrl';

const bundleUrl = new URL(
  `http://${Constants.expoConfig?.hostUri ?? 'localhost'}`,
);

const adapters: Adapters = {
  ...createNativeAdapters(getDevApiUrl(bundleUrl.hostname)),
  crashReporter: consoleCrashReporter,
  createPushService: createEventStreamPushService,
};

registerRootComponent(() => <AppRoot adapters={adapters} />);
