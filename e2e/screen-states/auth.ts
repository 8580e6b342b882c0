import { TEST_LOGINS } from '../../dev/testLogins';
import type { ScreenState } from '../support/screenStates';

export const screenStates: ScreenState[] = [
  {
    name: 'auth-sign-in',
    isPrimary: true,
    open: ({ app }) => app.getButton('Sign in').waitFor(),
  },
  {
    name: 'auth-sign-in-invalid',
    open: async ({ app }) => {
      await app.submitCredentials({ email: 'meera', password: '' });
      await app.getText('Enter your password').waitFor();
    },
  },
  {
    name: 'auth-sign-in-refused',
    open: async ({ app }) => {
      await app.submitCredentials({
        ...TEST_LOGINS.supervisor,
        password: 'wrong-password',
      });
      await app.getText('Email or password is incorrect').waitFor();
    },
  },
  {
    name: 'auth-sign-in-offline',
    open: async ({ app }) => {
      await app.setDeviceState({ isOnline: false });
      await app.submitCredentials(TEST_LOGINS.supervisor);
      await app.getText('Connect to sign in').waitFor();
    },
  },
  {
    name: 'auth-sign-in-expired',
    open: async ({ app, server }) => {
      await app.signIn('supervisor');
      const otherPhone = await server.createClient('supervisor');
      await otherPhone.put('/auth/password', {
        currentPassword: TEST_LOGINS.supervisor.password,
        newPassword: 'another-password',
      });
      await app.getText(/^Your sign-in has expired/).waitFor();
    },
  },
  {
    name: 'auth-change-password-required',
    isPrimary: true,
    open: async ({ app, server }) => {
      await server.runQuery('UPDATE users SET must_change_password = true');
      await app.submitCredentials(TEST_LOGINS.supervisor);
      await app.getText('Choose your own password').waitFor();
    },
  },
  {
    name: 'auth-change-password-invalid',
    open: async ({ app, page }) => {
      await app.signIn('supervisor');
      await app.openScreen('/change-password');
      await page.getByLabel('New password', { exact: true }).fill('short');
      await app.getButton('Save password').click();
      await app.getText('Use at least 8 characters').waitFor();
    },
  },
];
