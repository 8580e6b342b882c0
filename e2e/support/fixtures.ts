import { cp } from 'node:fs/promises';
import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';
import { createDatabaseSnapshot } from './databaseSnapshot';
import { deleteServerData, TestServer, type ServerData } from './TestServer';

export interface Fixtures {
  /** A server that holds the seeded company, without the changes of any other test. */
  server: TestServer;
  /** The app, loaded at Sign-in. An uncaught error in it fails the test. */
  app: AppDriver;
}

interface WorkerFixtures {
  /** The server holds no state, so a worker's tests share its process and restore its data. */
  getRestoredServer: () => Promise<TestServer>;
}

const appUrl = String(process.env.E2E_APP_URL);

export const test = baseTest.extend<Fixtures, WorkerFixtures>({
  baseURL: appUrl,

  getRestoredServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provideFixture) => {
      const template = JSON.parse(
        String(process.env.E2E_TEMPLATE),
      ) as ServerData;
      const server = await TestServer.start({ template, appUrl });
      const restoreDatabase = await createDatabaseSnapshot(
        server.data.databaseUrl,
      );

      await provideFixture(async () => {
        // The previous test may have ended while the server was still handling its last write.
        await expect
          .poll(() => server.isIdle(), { intervals: [100] })
          .toBe(true);
        await restoreDatabase();
        await cp(template.photoDirectory, server.data.photoDirectory, {
          recursive: true,
        });
        server.dms.setMode('accept');
        return server;
      });

      await server.stop();
      await deleteServerData(server.data);
    },
    { scope: 'worker' },
  ],

  server: async ({ getRestoredServer }, provideFixture) =>
    provideFixture(await getRestoredServer()),

  app: async ({ page, server }, provideFixture) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provideFixture(await AppDriver.start(page, server.apiUrl));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
