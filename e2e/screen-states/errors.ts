import { TEST_LOGINS } from '../../dev/testLogins';
import type { SessionDto } from '../../frontend/src/services/api/generatedApi';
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
