import type { AppDriver } from '../support/AppDriver';
import { INSIGHT_TEXT, saveInsightOffline } from '../support/insightForm';
import type { ScreenState } from '../support/screenStates';

async function openPendingRecords(app: AppDriver): Promise<void> {
  await saveInsightOffline(app, 2);
  await app.openScreen('/plan');
  await app.getButton('Done: Anand Super Mart').click();
  await app.getButton('Done: Velan Stockists').click();
  await app.openScreen('/attendance');
  await app.getButton('Mark present').last().click();
  await app.getButton(/Unsynced: 4/).click();
  await app.getText('4 records waiting for signal').waitFor();
}

async function openFailedRecord(app: AppDriver): Promise<void> {
  await openPendingRecords(app);
  await app.page.route(/\d\/visits$/, (route) =>
    route.fulfill({ status: 503 }),
  );
  await app.page.route(/\d\/insights$/, (route) =>
    route.fulfill({
      status: 422,
      json: { code: 'PHOTO_INVALID', message: 'photos[0] is not an image' },
    }),
  );
  await app.setDeviceState({ isOnline: true });
  await app.getText('1 record could not be sent').waitFor();
}

async function openRecordActions(app: AppDriver): Promise<void> {
  await openFailedRecord(app);
  await app.getText(INSIGHT_TEXT).click();
  await app.getButton('Discard').waitFor();
}

export const screenStates: ScreenState[] = [
  { name: 'unsynced-pending', open: ({ app }) => openPendingRecords(app) },
  {
    name: 'unsynced-failed',
    isPrimary: true,
    open: ({ app }) => openFailedRecord(app),
  },
  { name: 'unsynced-actions', open: ({ app }) => openRecordActions(app) },
  {
    name: 'unsynced-discard',
    async open({ app }) {
      await openRecordActions(app);
      await app.getButton('Discard').click();
      await app.getText('Discard this record?').waitFor();
    },
  },
  {
    name: 'unsynced-empty',
    async open({ app }) {
      await app.signIn('supervisor');
      await app.openScreen('/unsynced');
      await app.getText('Everything is synced').waitFor();
    },
  },
];
