import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';

import {
  buildCompany,
  buildTarget,
} from '../../../../../dev/fakes/api/builders';
import { FakeApiServer } from '../../../../../dev/fakes/api/FakeApiServer';
import { renderApp } from '../../../../test/renderApp';
import { pressButton } from '../../../../test/userActions';

jest.mock('expo', () => ({
  ...jest.requireActual<object>('expo'),
  reloadAppAsync: jest.fn(),
}));

describe('an unknown URL', () => {
  it('leads to Home', async () => {
    await renderApp('/unknown');

    await pressButton('Go to Home');

    expect(screen.getByText('Hi, Priya')).toBeOnTheScreen();
  });

  it('opens Sign-in when signed out', async () => {
    await renderApp('/unknown', { isSignedIn: false });

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  async function renderCrashedApp() {
    // React logs every error that a boundary catches.
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const crashReporter = { reportError: jest.fn() };
    const server = new FakeApiServer();
    server.company = buildCompany({ currency: 'invalid' });
    server.data.targets = [buildTarget()];
    await renderApp('/', { server, adapters: { crashReporter } });
    consoleError.mockRestore();
    return crashReporter;
  }

  it('is reported once', async () => {
    const { reportError } = await renderCrashedApp();

    expect(reportError.mock.calls).toMatchObject([[{ name: 'RangeError' }]]);
  });

  it('offers a restart', async () => {
    await renderCrashedApp();

    await pressButton('Restart Beatbook');

    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });
});

describe('a storage read failure at start', () => {
  async function restartWithFailingStorage() {
    const app = await renderApp('/', {
      adapters: { crashReporter: { reportError: jest.fn() } },
    });
    await jest.mocked(AsyncStorage.multiGet).withImplementation(
      () => Promise.reject(new Error('SQLITE_IOERR')),
      () => app.restartApp(),
    );
  }

  it('restores the session on Try again', async () => {
    await restartWithFailingStorage();

    await pressButton('Try again');

    expect(screen.getByText('Hi, Priya')).toBeOnTheScreen();
  });

  it('opens Sign-in on Sign in instead', async () => {
    await restartWithFailingStorage();

    await pressButton('Sign in instead');

    expect(screen.getByLabelText('Password')).toBeOnTheScreen();
  });
});
