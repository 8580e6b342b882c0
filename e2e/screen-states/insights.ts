import type { AppDriver } from '../support/AppDriver';
import {
  fillStockInsight,
  INSIGHT_TEXT,
  saveInsightOffline,
} from '../support/insightForm';
import { createLongValueState } from '../support/longValues';
import { createReadStates } from '../support/readStates';
import type { ScreenState } from '../support/screenStates';

async function openInsights(app: AppDriver): Promise<void> {
  await app.signIn('supervisor');
  await app.openScreen('/insights');
  await app.getText('Synced').first().waitFor();
}

async function openSyncedInsight(app: AppDriver): Promise<void> {
  await openInsights(app);
  await app
    .getButton(/\d photo/)
    .first()
    .click();
  await app.getButton('Open photo 1').waitFor();
}

export const screenStates: ScreenState[] = [
  {
    name: 'insights-list',
    isPrimary: true,
    open: ({ app }) => openInsights(app),
  },
  {
    name: 'insights-list-pending',
    open: ({ app }) => saveInsightOffline(app, 1),
  },
  {
    name: 'insights-list-failed',
    async open({ app, page }) {
      await saveInsightOffline(app, 1);
      await page.route(/\d\/insights$/, (route) =>
        route.fulfill({
          status: 422,
          json: { code: 'PHOTO_INVALID', message: 'photos[0] is not an image' },
        }),
      );
      await app.setDeviceState({ isOnline: true });
      await app.getText('Failed').waitFor();
    },
  },
  ...createReadStates({
    name: 'insights-list',
    role: 'supervisor',
    url: '/insights',
    apiPath: '/insights',
    empty: { body: { items: [], nextCursor: null }, title: 'No insights yet' },
  }),
  {
    name: 'insights-list-no-matches',
    async open({ app, page, server }) {
      await server.runQuery(
        "UPDATE insights SET type = 'other' WHERE type = 'feedback'",
      );
      await openInsights(app);
      await page.getByRole('radio', { name: 'Feedback' }).click();
      await app.getText('No matches').waitFor();
    },
  },
  createLongValueState({
    name: 'insights-list',
    open: ({ app }) => openInsights(app),
  }),
  {
    name: 'insights-new',
    isPrimary: true,
    async open({ app }) {
      await app.signIn('supervisor');
      await fillStockInsight(app, 1);
      await app.getButton(/^Retailer/).click();
      await app
        .getButton(/Class [ABC]/)
        .first()
        .click();
      await app.getButton(/^Clear Retailer/).waitFor();
    },
  },
  {
    name: 'insights-new-retailer-picker',
    async open({ app }) {
      await app.signIn('supervisor');
      await app.openScreen('/insights/new');
      await app.getButton(/^Retailer/).click();
      await app
        .getButton(/Class [ABC]/)
        .first()
        .waitFor();
    },
  },
  {
    name: 'insights-new-invalid',
    async open({ app, page }) {
      await app.signIn('supervisor');
      await app.openScreen('/insights/new');
      await page.getByRole('radio', { name: 'Stock status' }).click();
      await app.getButton('Save insight').click();
      await app.getText('Choose a stock level').waitFor();
    },
  },
  {
    name: 'insights-new-permissions-denied',
    async open({ app }) {
      await app.setDeviceState({
        cameraPermission: 'denied',
        locationAccess: 'denied',
      });
      await app.signIn('supervisor');
      await app.openScreen('/insights/new');
      await app.getText('Camera is not allowed').waitFor();
    },
  },
  {
    name: 'insights-new-draft',
    async open({ app }) {
      await app.signIn('supervisor');
      await fillStockInsight(app, 3);
      await app.getButton('Back').click();
      await app.getButton('New insight').click();
      await app.getText('Your unsaved draft is back').waitFor();
    },
  },
  {
    name: 'insights-detail-pending',
    isPrimary: true,
    async open({ app }) {
      await saveInsightOffline(app, 2);
      await app.getText(INSIGHT_TEXT).click();
      await app.getButton('Edit').waitFor();
    },
  },
  {
    name: 'insights-detail-synced',
    open: ({ app }) => openSyncedInsight(app),
  },
  createLongValueState({
    name: 'insights-detail',
    open: ({ app }) => openSyncedInsight(app),
  }),
  {
    name: 'insights-detail-not-found',
    async open({ app }) {
      await app.signIn('supervisor');
      await app.openScreen('/insights/unknown');
      await app.getText('Insight not found').waitFor();
    },
  },
  {
    name: 'insights-edit',
    async open({ app }) {
      await saveInsightOffline(app, 2);
      await app.getText(INSIGHT_TEXT).click();
      await app.getButton('Edit').click();
      await app.getText('Edit Insight').waitFor();
    },
  },
  {
    name: 'insights-photo-viewer',
    async open({ app }) {
      await saveInsightOffline(app, 2);
      await app.getText(INSIGHT_TEXT).click();
      await app.getButton('Open photo 1').click();
      await app.getText('Photo 1 of 2').waitFor();
    },
  },
];
