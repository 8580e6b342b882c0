import { importScaledAchievements } from '../support/achievements';
import type { AppDriver } from '../support/AppDriver';
import { createLongValueState } from '../support/longValues';
import { createReadStates } from '../support/readStates';
import type { ScreenState } from '../support/screenStates';

async function openTargets(app: AppDriver): Promise<void> {
  await app.signIn('supervisor');
  await app.openScreen('/targets');
  await app.getText('All distributors (DD)').waitFor();
}

async function openDistributor(app: AppDriver): Promise<void> {
  await app.page.getByTestId('target-row').first().click();
  await app.getText('What is in the way').waitFor();
}

const listState: ScreenState = {
  name: 'targets-list',
  isPrimary: true,
  async open({ app, server }) {
    await importScaledAchievements(server);
    await openTargets(app);
  },
};

const distributorState: ScreenState = {
  name: 'targets-distributor',
  isPrimary: true,
  async open({ app, server }) {
    await importScaledAchievements(server);
    await openTargets(app);
    await openDistributor(app);
  },
};

export const screenStates: ScreenState[] = [
  listState,
  createLongValueState(listState),
  ...createReadStates({
    name: 'targets-list',
    role: 'supervisor',
    url: '/targets',
    apiPath: '/targets',
    empty: { body: [], title: /^No targets for/ },
  }),
  {
    name: 'targets-list-zero-target',
    async open({ app, page }) {
      await openTargets(app);
      await page.getByRole('radio', { name: 'SD' }).click();
      await app.getButton(/^Vaigai Enterprises/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'targets-list-sales-delayed',
    async open({ app, server }) {
      await server.runQuery(
        "UPDATE targets SET achieved_as_of = now() - interval '4 days'",
      );
      await openTargets(app);
    },
  },
  distributorState,
  createLongValueState(distributorState),
  {
    name: 'targets-distributor-blockers-offline',
    async open({ app }) {
      await openTargets(app);
      await app.setDeviceState({ isOnline: false });
      await openDistributor(app);
      await app.getText(/^Sales as of/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'targets-distributor-not-found',
    async open({ app }) {
      await app.signIn('supervisor');
      await app.openScreen('/targets/unknown');
      await app.getButton('Show all targets').waitFor();
    },
  },
  {
    name: 'targets-distributor-zero-target',
    async open({ app, page }) {
      await openTargets(app);
      await page.getByRole('radio', { name: 'SD' }).click();
      await app.getButton(/^Vaigai Enterprises/).click();
      await app.getText('No target set').waitFor();
    },
  },
  {
    name: 'targets-distributor-previous-month',
    async open({ app }) {
      await openTargets(app);
      await app.getButton('Previous month').click();
      await app.getButton(/^Palar Trading/).click();
      await app.getText('By brand category').waitFor();
    },
  },
];
