import type { Adapters } from '../adapters';
import { nativeCamera } from './nativeCamera';
import { createNativeConnectivity } from './nativeConnectivity';
import { nativeExternalApps } from './nativeExternalApps';
import { nativeLocation } from './nativeLocation';
import { nativeMap } from './nativeMap';
import { nativePhotoFiles } from './nativePhotoFiles';
import { nativeTokenStorage } from './nativeTokenStorage';

export function createNativeAdapters(
  apiUrl: string,
): Omit<Adapters, 'crashReporter' | 'createPushService'> {
  return {
    apiUrl,
    httpAdapter: 'xhr',
    camera: nativeCamera,
    connectivity: createNativeConnectivity(apiUrl),
    externalApps: nativeExternalApps,
    location: nativeLocation,
    map: nativeMap,
    photoFiles: nativePhotoFiles,
    tokenStorage: nativeTokenStorage,
  };
}
