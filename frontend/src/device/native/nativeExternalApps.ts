import { Linking, Platform, Share } from 'react-native';
import type { Destination, ExternalAppAdapter } from '../externalApps';

function createMapsAppUrl({ lat, lng, name }: Destination): string {
  if (Platform.OS === 'ios') {
    return `https://maps.apple.com/?daddr=${lat},${lng}`;
  }
  // Parentheses delimit the label of a geo: URI, and encodeURIComponent leaves them.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  return `geo:${lat},${lng}?q=${lat},${lng}(${label})`;
}

export const nativeExternalApps: ExternalAppAdapter = {
  async openDirections(destination) {
    try {
      await Linking.openURL(createMapsAppUrl(destination));
    } catch {
      // No app handles geo: URIs; this link also opens in a browser.
      await Linking.openURL(
        `https://www.google.com/maps/dir/?api=1&destination=${destination.lat},${destination.lng}`,
      );
    }
  },

  openAppSettings: () => Linking.openSettings(),

  openLocationSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),

  async shareText(text) {
    await Share.share({ message: text });
  },
};
