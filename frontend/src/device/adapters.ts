import type { AxiosAdapter } from 'axios';
import { createContext } from 'react';
import { useRequiredContext } from '../utils/useRequiredContext';
import type { CameraAdapter } from './camera';
import type { ConnectivityAdapter } from './connectivity';
import type { CrashReporter } from './crashReporter';
import type { ExternalAppAdapter } from './externalApps';
import type { LocationAdapter } from './location';
import type { MapAdapter } from './map';
import type { PhotoFileAdapter } from './photoFiles';
import type { PushServiceFactory } from './push';
import type { TokenStorageAdapter } from './tokenStorage';

/** The dependencies that an entry point passes to `AppRoot`. */
export interface Adapters {
  apiUrl: string;
  /** `xhr` on a phone: Expo's `fetch` rejects the `{ uri }` parts of an upload. */
  httpAdapter: 'xhr' | AxiosAdapter;
  camera: CameraAdapter;
  connectivity: ConnectivityAdapter;
  crashReporter: CrashReporter;
  createPushService: PushServiceFactory;
  externalApps: ExternalAppAdapter;
  location: LocationAdapter;
  map: MapAdapter;
  photoFiles: PhotoFileAdapter;
  tokenStorage: TokenStorageAdapter;
}

export const AdapterContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  return useRequiredContext(AdapterContext, 'AdapterContext');
}
