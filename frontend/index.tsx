import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { AppRoot } from './src/bootstrap/AppRoot';
import type { Adapters } from './src/device/adapters';
import { consoleCrashReporter } from './src/device/crashReporter';
import { createNativeAdapters } from './src/device/native/nativeAdapters';
import { createCrashlyticsReporter } from './src/device/native/nativeCrashReporter';
import { createEventStreamPushService } from './src/services/events/eventStreamPushService';
import type { BuildSettings } from './app.config';

const { apiUrl, hasFirebaseFiles } = Constants.expoConfig
  ?.extra as BuildSettings;

const adapters: Adapters = {
  ...createNativeAdapters(apiUrl),
  crashReporter: hasFirebaseFiles
    ? createCrashlyticsReporter()
    : consoleCrashReporter,
  createPushService: createEventStreamPushService,
};

registerRootComponent(() => <AppRoot adapters={adapters} />);
