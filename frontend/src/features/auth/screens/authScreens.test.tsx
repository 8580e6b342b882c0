import { screen } from '@testing-library/react-native';

import { buildUser } from '../../../../../dev/fakes/api/builders';
import {
  FAKE_PASSWORD,
  FakeApiServer,
} from '../../../../../dev/fakes/api/FakeApiServer';
import { renderApp } from '../../../../test/renderApp';
import { enterText, pressButton } from '../../../../test/userActions';
import type { UserDto } from '../../../services/api/generatedApi';

function renderAppAsUser(url: string, user: Partial<UserDto>) {
  const server = new FakeApiServer();
  server.user = buildUser(user);
  return renderApp(url, { server });
}

async function submitCredentials(email: string, password: string) {
  await enterText('Email', email);
  await enterText('Password', password);
  await pressButton('Sign in');
}

async function submitPasswords(
  currentPassword: string,
  newPassword: string,
  repeatedPassword = newPassword,
) {
  await enterText(/^(Current|Temporary) password$/, currentPassword);
  await enterText('New password', newPassword);
  await enterText('Repeat new password', repeatedPassword);
  await pressButton('Save password');
}

describe('Sign-in', () => {
  it('opens Home, ignoring spaces around the email', async () => {
    await renderApp('/', { isSignedIn: false });

    await submitCredentials(' supervisor@example.com ', FAKE_PASSWORD);

    expect(screen.getByText('Hi, Priya')).toBeOnTheScreen();
  });

  it.each([
    ['', FAKE_PASSWORD, 'Enter your email'],
    ['priya', FAKE_PASSWORD, 'Enter an email like name@company.com'],
    ['supervisor@example.com', '', 'Enter your password'],
    [
      'supervisor@example.com',
      'wrong-password',
      'Email or password is incorrect',
    ],
  ])(
    'answers email "%s" and password "%s" with "%s"',
    async (email, password, expectedMessage) => {
      await renderApp('/', { isSignedIn: false });

      await submitCredentials(email, password);

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    },
  );

  it('succeeds after a refused attempt', async () => {
    await renderApp('/', { isSignedIn: false });
    await submitCredentials('supervisor@example.com', 'wrong-password');

    await submitCredentials('supervisor@example.com', FAKE_PASSWORD);

    expect(screen.getByText('Hi, Priya')).toBeOnTheScreen();
  });

  it('asks for a connection when offline', async () => {
    await renderApp('/', {
      isSignedIn: false,
      deviceState: { isOnline: false },
    });

    await submitCredentials('supervisor@example.com', FAKE_PASSWORD);

    expect(screen.getByText('Connect to sign in')).toBeOnTheScreen();
  });

  it('is skipped offline when a session is cached', async () => {
    await renderApp('/', { deviceState: { isOnline: false } });

    expect(screen.getByText('Hi, Priya')).toBeOnTheScreen();
  });

  it('opens with the email filled in when the token expires', async () => {
    const { server } = await renderApp('/');
    server.revokeTokens();

    await pressButton('Mark present');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(
      'supervisor@example.com',
    );
  });
});

describe('route guards', () => {
  it('sends a signed-out user to Sign-in', async () => {
    const app = await renderApp('/attendance', { isSignedIn: false });

    expect(app.getUrl()).toBe('/sign-in');
  });

  it.each([
    ['manager', '/attendance'],
    ['supervisor', '/team-feed'],
  ] as const)('sends a %s who opens %s to Home', async (role, url) => {
    await renderAppAsUser(url, { role });

    expect(screen.getByText('Hi, Priya')).toBeOnTheScreen();
  });

  it('sends a user with a temporary password to Change password', async () => {
    await renderAppAsUser('/attendance', { mustChangePassword: true });

    expect(screen.getByText('Choose your own password')).toBeOnTheScreen();
  });
});

describe('Change password', () => {
  it('sends the new password', async () => {
    const { server } = await renderApp('/change-password');

    await submitPasswords(FAKE_PASSWORD, 'my-own-password');

    expect(server.password).toBe('my-own-password');
  });

  it('opens Home after a required change', async () => {
    await renderAppAsUser('/', { mustChangePassword: true });

    await submitPasswords(FAKE_PASSWORD, 'my-own-password');

    expect(screen.getByText('Hi, Priya')).toBeOnTheScreen();
  });

  it.each([
    ['Use at least 8 characters', FAKE_PASSWORD, 'short', 'short'],
    [
      'The two passwords do not match',
      FAKE_PASSWORD,
      'my-own-password',
      'my-own-passwort',
    ],
    [
      'Choose a password that differs from the current one',
      FAKE_PASSWORD,
      FAKE_PASSWORD,
      FAKE_PASSWORD,
    ],
    [
      'Current password is incorrect',
      'wrong-password',
      'my-own-password',
      'my-own-password',
    ],
  ])(
    'shows "%s"',
    async (expectedMessage, currentPassword, newPassword, repeatedPassword) => {
      await renderApp('/change-password');

      await submitPasswords(currentPassword, newPassword, repeatedPassword);

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    },
  );

  it('asks for a connection when offline', async () => {
    await renderApp('/change-password', { deviceState: { isOnline: false } });

    await submitPasswords(FAKE_PASSWORD, 'my-own-password');

    expect(
      screen.getByText('Connect to change your password'),
    ).toBeOnTheScreen();
  });
});
