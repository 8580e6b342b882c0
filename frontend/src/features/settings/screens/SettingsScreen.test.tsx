import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../../test/renderApp';
import {
  pressButton,
  selectOption,
  setAppState,
} from '../../../../test/userActions';

describe('Settings', () => {
  it('applies the dark theme at once', async () => {
    await renderApp('/settings');

    await selectOption('Dark');

    expect(screen.getByText('Priya Raman')).toHaveStyle({ color: '#F3E7E4' });
  });

  it('keeps the theme after a restart', async () => {
    const app = await renderApp('/settings');
    await selectOption('Dark');

    await app.restartApp('/settings');

    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });

  it('asks for a permission that was never answered', async () => {
    await renderApp('/settings', {
      deviceState: { cameraPermission: 'undetermined' },
    });

    await pressButton(/^Camera/);

    expect(screen.getByRole('button', { name: /^Camera/ })).toHaveTextContent(
      /Allowed/,
    );
  });

  it('opens the system settings for a denied permission', async () => {
    const { device } = await renderApp('/settings', {
      deviceState: { cameraPermission: 'denied' },
    });

    await pressButton(/^Camera/);

    expect(device.getState().lastOpenedSettings).toBe('app');
  });

  it('shows a permission that was granted while the app was in the background', async () => {
    const app = await renderApp('/settings', {
      deviceState: { locationAccess: 'denied' },
    });
    await setAppState('background');
    await app.setDeviceState({ locationAccess: 'granted' });

    await setAppState('active');

    expect(screen.getByRole('button', { name: /^Location/ })).toHaveTextContent(
      /Allowed/,
    );
  });
});
