import { TEST_LOGINS } from '../../dev/testLogins';
import type { SessionDto } from '../../frontend/src/services/api/generatedApi';
import { SCHEMA_VERSION_KEY } from '../../frontend/src/services/storage/storageKeys';
import type { ScreenState } from '../support/screenStates';

export const screenStates: ScreenState[] = [
  {
    name: 'errors-not-found',
    isPrimary: true,
    open: async ({ app }) => {
      await app.signIn('supervisor');
      await app.openScreen('/unknown');
      await app.getButton('Go to Home').waitFor();
    },
  },
  {
    name: 'errors-storage',
    open: async ({ app, page }) => {
      await page.evaluate(
        (key) => localStorage.setItem(key, '99'),
        SCHEMA_VERSION_KEY,
      );
      await page.reload();
      await app.getText('Could not open your data').waitFor();
    },
  },
  {
    name: 'errors-crash',
    open: async ({ app, page }) => {
      // An invalid currency code makes Intl.NumberFormat throw while Home renders.
      await page.route('**/auth/login', async (route) => {
        const response = await route.fetch();
        const session = (await response.json()) as SessionDto;
        await route.fulfill({
          response,
          json: {
            ...session,
            company: { ...session.company, currency: 'invalid' },
          },
        });
      });
      await app.submitCredentials(TEST_LOGINS.supervisor);
      await app.getButton('Restart Beatbook').waitFor();
    },
  },
];
