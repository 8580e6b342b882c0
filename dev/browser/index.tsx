import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { router } from 'expo-router';
import { createRoot } from 'react-dom/client';
import { AppRoot } from '../../frontend/src/bootstrap/AppRoot';
import { browserDevice, loadBrowserAdapters } from './browserAdapters';
import { DevicePanel } from './DevicePanel';
import { installPolyfills } from './installPolyfills';

const SYSTEM_SETTINGS = [
  'locationAccess',
  'cameraPermission',
  'position',
] as const;

// On a phone these change outside the app, which then returns to the foreground.
browserDevice.subscribe((previousState) => {
  if (
    SYSTEM_SETTINGS.some(
      (key) => previousState[key] !== browserDevice.getState()[key],
    )
  ) {
    document.dispatchEvent(new Event('visibilitychange'));
  }
});

installPolyfills();
window.preview = {
  device: browserDevice,
  navigate: (url) => router.navigate(url),
};

const panelElement = document.body.appendChild(document.createElement('aside'));
panelElement.id = 'device-panel';
createRoot(panelElement).render(<DevicePanel />);

void loadBrowserAdapters().then((adapters) =>
  registerRootComponent(() => <AppRoot adapters={adapters} />),
);
