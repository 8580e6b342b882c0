import {
  fillStockInsight,
  INSIGHT_TEXT,
  saveInsightOffline,
} from '../support/insightForm';
import type { ScreenState } from '../support/screenStates';

const INSIGHT_REQUESTS = /\d\/insights(\?|$)/;

export const screenStates: ScreenState[] = [
  {
    name: 'insights-list',
    isPrimary: true,
    async open({ app }) {
      await app.signIn('supervisor');
      await app.openScreen('/insights');
      await app.getText('Synced').first().waitFor();
    },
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
  {
    name: 'insights-list-empty',
    async open({ app, page }) {
      await page.route(INSIGHT_REQUESTS, (route) =>
        route.fulfill({ json: { items: [], nextCursor: null } }),
      );
      await app.signIn('supervisor');
      await app.openScreen('/insights');
      await app.getText('No insights yet').waitFor();
    },
  },
  {
    name: 'insights-list-error',
    async open({ app, page }) {
      await page.route(INSIGHT_REQUESTS, (route) =>
        route.fulfill({ status: 500 }),
      );
      await app.signIn('supervisor');
      await app.openScreen('/insights');
      await app.getButton('Try again').waitFor();
    },
  },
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
    async open({ app }) {
      await app.signIn('supervisor');
      await app.openScreen('/insights');
      await app
        .getButton(/\d photo/)
        .first()
        .click();
      await app.getButton('Open photo 1').waitFor();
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
