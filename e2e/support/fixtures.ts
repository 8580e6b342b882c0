import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';
import { deleteServerData, TestServer, type ServerData } from './TestServer';

export interface Fixtures {
  /** A server on this test's own copy of the seeded company. */
  server: TestServer;
  /** The app, loaded at Sign-in. An uncaught error in it fails the test. */
  app: AppDriver;
}

const appUrl = String(process.env.E2E_APP_URL);

export const test = baseTest.extend<Fixtures>({
  baseURL: appUrl,

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  server: async ({}, provideFixture) => {
    const template = JSON.parse(String(process.env.E2E_TEMPLATE)) as ServerData;
    const server = await TestServer.start({ template, appUrl });
    await provideFixture(server);
    await server.stop();
    await deleteServerData(server.data);
  },

  app: async ({ page, server }, provideFixture) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provideFixture(await AppDriver.start(page, server.apiUrl));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
