import { TEST_LOGINS } from '../../dev/testLogins';
import type { AppDriver } from '../support/AppDriver';
import { createLongValueState } from '../support/longValues';
import type { ScreenState } from '../support/screenStates';

const CLOCK_OFFSET_MS = 25 * 60_000;

async function markPresent(app: AppDriver): Promise<void> {
  await app.getButton('Mark present').click();
  await app.getText('Marked present').waitFor();
}

export const screenStates: ScreenState[] = [
  {
    name: 'home-not-marked',
    isPrimary: true,
    open: ({ app }) => app.signIn('supervisor'),
  },
  {
    name: 'home-present',
    open: async ({ app, server }) => {
      await server.runQuery(
        "UPDATE visits SET status = 'done' WHERE status = 'planned' AND slot <= 3",
      );
      await app.signIn('supervisor');
      await markPresent(app);
      await app.getText('Marked present').waitFor({ state: 'hidden' });
    },
  },
  {
    name: 'home-offline',
    open: async ({ app }) => {
      await app.signIn('supervisor');
      await app.setDeviceState({ isOnline: false });
      await app.getText('Offline').waitFor();
    },
  },
  createLongValueState({
    name: 'home-unsynced',
    open: async ({ app }) => {
      await app.signIn('supervisor');
      await app.setDeviceState({ isOnline: false });
      await markPresent(app);
    },
  }),
  {
    name: 'home-loading',
    open: async ({ app, page, server }) => {
      await page.route(
        (url) => url.origin === server.apiUrl && url.pathname !== '/auth/login',
        () => undefined,
      );
      await app.submitCredentials(TEST_LOGINS.supervisor);
      await app.getText(/^Hi, /).waitFor();
    },
  },
  {
    name: 'home-error',
    open: async ({ app, page, server }) => {
      await page.route(
        (url) => url.origin === server.apiUrl && url.pathname !== '/auth/login',
        (route) => route.abort(),
      );
      await app.signIn('supervisor');
    },
  },
  {
    name: 'home-empty',
    open: async ({ app, server }) => {
      await server.runQuery('DELETE FROM visits; DELETE FROM targets');
      await app.signIn('supervisor');
      await markPresent(app);
    },
  },
  {
    name: 'home-location-denied',
    open: async ({ app }) => {
      await app.setDeviceState({ locationAccess: 'denied' });
      await app.signIn('supervisor');
    },
  },
  {
    name: 'home-wrong-clock',
    open: async ({ app, page }) => {
      await page.clock.setSystemTime(Date.now() + CLOCK_OFFSET_MS);
      await app.signIn('supervisor');
      await app.getText(/^This phone’s clock/).waitFor();
    },
  },
  {
    name: 'home-drawer',
    isPrimary: true,
    open: async ({ app }) => {
      await app.signIn('supervisor');
      await app.getButton('Open menu').click();
    },
  },
  createLongValueState({
    name: 'home-drawer-manager',
    open: async ({ app }) => {
      await app.signIn('manager');
      await app.getButton('Open menu').click();
    },
  }),
  {
    name: 'home-sign-out-unsynced',
    open: async ({ app }) => {
      await app.signIn('supervisor');
      await app.setDeviceState({ isOnline: false });
      await markPresent(app);
      await app.getButton('Open menu').click();
      await app.getButton('Sign out').click();
      await app.getText('Sign out?').waitFor();
    },
  },
];
