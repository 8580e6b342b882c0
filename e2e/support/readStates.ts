import { TEST_LOGINS, type TestRole } from '../../dev/testLogins';
import type { ScreenState } from './screenStates';

interface ReadScreen {
  /** The prefix of the state names. */
  name: string;
  role: TestRole;
  url: string;
  /** The API path that the screen reads. */
  apiPath: string;
  /** The response that has no items, and the title that the screen then shows. */
  empty?: { body: unknown; title: string | RegExp };
}

/** The loading, error, offline and empty states of a screen that shows one cached read. */
export function createReadStates({
  name,
  role,
  url,
  apiPath,
  empty,
}: ReadScreen): ScreenState[] {
  const isApiUrl = (requestUrl: URL): boolean =>
    requestUrl.pathname === apiPath;
  const states: ScreenState[] = [
    {
      name: `${name}-loading`,
      async open({ app, page }) {
        await page.route(isApiUrl, () => undefined);
        await app.submitCredentials(TEST_LOGINS[role]);
        await app.getText(/^Hi, /).waitFor();
        await app.openScreen(url);
      },
    },
    {
      name: `${name}-error`,
      async open({ app, page }) {
        await page.route(isApiUrl, (route) => route.fulfill({ status: 500 }));
        await app.signIn(role);
        await app.openScreen(url);
        await app.getText('Could not load this').waitFor();
      },
    },
    {
      name: `${name}-offline`,
      async open({ app }) {
        await app.signIn(role);
        await app.setDeviceState({ isOnline: false });
        await app.openScreen(url);
        await app.getText(/^Offline · last updated/).waitFor();
      },
    },
  ];
  if (empty) {
    states.push({
      name: `${name}-empty`,
      async open({ app, page }) {
        await page.route(isApiUrl, (route) =>
          route.fulfill({ json: empty.body }),
        );
        await app.signIn(role);
        await app.openScreen(url);
        await app.getText(empty.title).waitFor();
      },
    });
  }
  return states;
}
