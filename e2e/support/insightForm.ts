import type { AppDriver } from './AppDriver';

export const INSIGHT_TEXT =
  'Only two 500 ml bottles left. Wants a delivery before Friday.';

/** Opens New Insight from the list and fills in a Low stock report. */
export async function fillStockInsight(
  app: AppDriver,
  photoCount: number,
): Promise<void> {
  await app.openScreen('/insights');
  await app.getButton('New insight').click();
  await app.page.getByRole('radio', { name: 'Stock status' }).click();
  await app.page.getByRole('radio', { name: 'Low' }).click();
  await app.page.getByLabel('What did you see?').fill(INSIGHT_TEXT);
  for (let position = 1; position <= photoCount; position += 1) {
    await app.getButton('Take photo').click();
    await app.getButton(`Remove photo ${position}`).waitFor();
  }
}

/** Signs in as the supervisor, goes offline and saves a Low stock report. Ends on the list. */
export async function saveInsightOffline(
  app: AppDriver,
  photoCount: number,
): Promise<void> {
  await app.signIn('supervisor');
  await app.setDeviceState({ isOnline: false });
  await fillStockInsight(app, photoCount);
  await app.getButton('Save insight').click();
  await app.getText('Pending').waitFor();
}
