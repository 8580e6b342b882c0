import { importScaledAchievements } from '../support/achievements';
import type { AppDriver } from '../support/AppDriver';
import { createLongValueState } from '../support/longValues';
import { createReadStates } from '../support/readStates';
import type { ScreenState } from '../support/screenStates';
import type { TestServer } from '../support/TestServer';

const NO_TEAM = { body: [], title: 'No supervisors yet' };

async function openManagerScreen(
  app: AppDriver,
  url: string,
  rowTestId: string | RegExp,
): Promise<void> {
  await app.signIn('manager');
  await app.openScreen(url);
  await app.page.getByTestId(rowTestId).first().waitFor();
}

const openFeed = (app: AppDriver): Promise<void> =>
  openManagerScreen(app, '/team-feed', /^feed-/);
const openAttendance = (app: AppDriver): Promise<void> =>
  openManagerScreen(app, '/team/attendance', 'attendance-row');

async function openMember(app: AppDriver, rowText: string): Promise<void> {
  await app.signIn('manager');
  await app.page
    .getByTestId('team-member')
    .filter({ hasText: rowText })
    .first()
    .click();
  await app.getButton('Previous day').waitFor();
  await app.waitUntilIdle();
}

async function openMemberTargets(
  app: AppDriver,
  server: TestServer,
): Promise<void> {
  await importScaledAchievements(server);
  await openMember(app, 'Present');
  await app.page.getByRole('radio', { name: 'Targets' }).click();
  await app.getText('All distributors (DD)').waitFor();
}

const mainStates: ScreenState[] = [
  {
    name: 'team-home',
    isPrimary: true,
    open: ({ app }) => app.signIn('manager'),
  },
  { name: 'team-feed', isPrimary: true, open: ({ app }) => openFeed(app) },
  {
    name: 'team-attendance',
    isPrimary: true,
    open: ({ app }) => openAttendance(app),
  },
  {
    name: 'team-member-day',
    isPrimary: true,
    open: ({ app }) => openMember(app, 'Present'),
  },
];

export const screenStates: ScreenState[] = [
  ...mainStates,
  ...mainStates.map(createLongValueState),
  ...createReadStates({
    name: 'team-home',
    role: 'manager',
    url: '/',
    apiPath: '/team',
    empty: NO_TEAM,
  }),
  ...createReadStates({
    name: 'team-attendance',
    role: 'manager',
    url: '/team/attendance',
    apiPath: '/team/attendance',
    empty: NO_TEAM,
  }),
  ...createReadStates({
    name: 'team-feed',
    role: 'manager',
    url: '/team-feed',
    apiPath: '/team-feed',
    empty: {
      body: { items: [], nextCursor: null },
      title: 'Nothing from the field yet',
    },
  }),
  {
    name: 'team-feed-date-filter',
    isPrimary: true,
    async open({ app }) {
      await openFeed(app);
      await app.getButton('All dates').click();
      await app.getButton('Choose dates').waitFor();
    },
  },
  {
    name: 'team-feed-person-filter',
    isPrimary: true,
    async open({ app }) {
      await openFeed(app);
      await app.getButton('Filter by person').click();
      await app.getText('Everyone').waitFor();
    },
  },
  {
    name: 'team-feed-filtered',
    async open({ app, page }) {
      await openFeed(app);
      await app.getButton('Filter by person').click();
      await page.getByRole('radio', { name: 'Meera Krishnan' }).click();
      await app.getButton('Open photo 2').first().waitFor();
    },
  },
  {
    name: 'team-feed-no-matches',
    async open({ app }) {
      await app.signIn('manager');
      await app.openScreen('/team-feed?date=2020-01-01');
      await app.getText('No matches').waitFor();
    },
  },
  {
    name: 'team-attendance-previous-month',
    async open({ app }) {
      await openAttendance(app);
      await app.getButton('Previous month').click();
      await app.waitUntilIdle();
    },
  },
  {
    name: 'team-attendance-calendar',
    isPrimary: true,
    async open({ app, page }) {
      await openAttendance(app);
      await page.getByTestId('attendance-row').first().click();
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'team-member-not-marked',
    open: ({ app }) => openMember(app, 'Ravi Varma'),
  },
  {
    name: 'team-member-on-leave',
    open: ({ app }) => openMember(app, 'Divya Nair'),
  },
  {
    name: 'team-member-day-offline',
    async open({ app }) {
      await app.signIn('manager');
      await app.setDeviceState({ isOnline: false });
      await app.getButton(/^Farah Sheikh/).click();
      await app.getButton('Try again').waitFor();
    },
  },
  {
    name: 'team-member-not-found',
    async open({ app }) {
      await app.signIn('manager');
      await app.openScreen('/team/unknown');
      await app.getText('Not in your team').waitFor();
    },
  },
  {
    name: 'team-member-targets',
    open: ({ app, server }) => openMemberTargets(app, server),
  },
  {
    name: 'team-member-distributor',
    isPrimary: true,
    async open({ app, page, server }) {
      await openMemberTargets(app, server);
      await page.getByTestId('target-row').first().click();
      await app.getText('By brand category').waitFor();
    },
  },
];
