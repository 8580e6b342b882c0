import * as Location from 'expo-location';
import type { LocationAccess, LocationAdapter, LocationFix } from '../location';
import type { PermissionStatus } from '../permissions';
import { createNativePermission } from './nativePermission';

const { getPermission, requestPermission } = createNativePermission(
  Location.getForegroundPermissionsAsync,
  Location.requestForegroundPermissionsAsync,
);

function toLocationFix({
  coords,
  mocked,
}: Location.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyMeters: coords.accuracy,
    isMocked: mocked ?? null,
  };
}

async function resolveAccess(
  resolvePermission: () => Promise<PermissionStatus>,
): Promise<LocationAccess> {
  // Checked first: with location services off, iOS reports the permission as denied.
  if (!(await Location.hasServicesEnabledAsync())) {
    return 'servicesOff';
  }
  return resolvePermission();
}

export const nativeLocation: LocationAdapter = {
  getAccess: () => resolveAccess(getPermission),

  requestAccess: () => resolveAccess(requestPermission),

  async getCurrentFix() {
    const position = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    });
    return toLocationFix(position);
  },

  async getLastKnownFix(maxAgeMs) {
    const position = await Location.getLastKnownPositionAsync({
      maxAge: maxAgeMs,
      requiredAccuracy: 200,
    });
    return position && toLocationFix(position);
  },
};
