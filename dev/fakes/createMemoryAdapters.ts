import type { Adapters } from '../../frontend/src/device/adapters';
import { consoleCrashReporter } from '../../frontend/src/device/crashReporter';
import type { FakeApiServer } from './api/FakeApiServer';
import type { FakeDevice } from './FakeDevice';
import { fakeMap } from './fakeMap';
import type { FakePushService } from './FakePushService';
import { MemoryPhotoFiles } from './MemoryPhotoFiles';
import { MemoryTokenStorage } from './MemoryTokenStorage';

interface Fakes {
  device: FakeDevice;
  pushService: FakePushService;
  server: FakeApiServer;
}

export function createMemoryAdapters({
  device,
  pushService,
  server,
}: Fakes): Adapters {
  return {
    apiUrl: 'https://api.example.com',
    httpAdapter: device.wrapHttpAdapter(server.adapter),
    camera: device.camera,
    connectivity: device.connectivity,
    crashReporter: consoleCrashReporter,
    createPushService: () => pushService,
    externalApps: device.externalApps,
    location: device.location,
    map: fakeMap,
    photoFiles: new MemoryPhotoFiles(),
    tokenStorage: new MemoryTokenStorage(),
  };
}
