import type { InsightDto } from '../../frontend/src/services/api/generatedApi';
import { expect, test } from '../support/fixtures';
import {
  fillStockInsight,
  INSIGHT_TEXT,
  saveInsightOffline,
} from '../support/insightForm';
import type { TestServer } from '../support/TestServer';

async function listSavedInsights(server: TestServer) {
  const client = await server.createClient('supervisor');
  const { data } = await client.get<{ items: InsightDto[] }>('/insights');
  return data.items.filter(({ text }) => text === INSIGHT_TEXT);
}

test('acceptance check 8: an offline stock insight with a photo syncs on reconnect', async ({
  app,
  page,
  server,
}) => {
  await saveInsightOffline(app, 1);
  const row = page.getByRole('button', { name: INSIGHT_TEXT });
  await expect(row).toContainText('Pending');

  await app.setDeviceState({ isOnline: true });

  await expect(row).toContainText('Synced');
  expect(await listSavedInsights(server)).toMatchObject([
    {
      type: 'stock',
      stockLevel: 'low',
      lat: 13.0067,
      lng: 80.257,
      photoUrls: [expect.any(String)],
    },
  ]);
});

test('acceptance check 9: a stock insight without a level shows a validation error', async ({
  app,
  page,
}) => {
  await app.signIn('supervisor');
  await app.openScreen('/insights/new');
  await page.getByRole('radio', { name: 'Stock status' }).click();
  await page.getByLabel('What did you see?').fill(INSIGHT_TEXT);

  await app.getButton('Save insight').click();

  await expect(app.getText('Choose a stock level')).toBeVisible();
});

test('an insight saved before a restart arrives once with its photos', async ({
  app,
  page,
  server,
}) => {
  await saveInsightOffline(app, 3);

  await page.reload();
  await app.getText('Pending').waitFor();
  await app.setDeviceState({ isOnline: true });

  await expect
    .poll(async () =>
      (await listSavedInsights(server)).map(
        ({ photoUrls }) => photoUrls.length,
      ),
    )
    .toEqual([3]);
});

test('a draft with a photo survives a restart', async ({ app, page }) => {
  await app.signIn('supervisor');
  await fillStockInsight(app, 1);

  await page.reload();

  await expect(page.getByLabel('What did you see?')).toHaveValue(INSIGHT_TEXT);
  await expect(app.getButton('Open photo 1')).toBeVisible();
});

test('a stock insight from a retailer takes 4 taps plus the text', async ({
  app,
  page,
  server,
}) => {
  const [retailer] = (
    await (
      await server.createClient('supervisor')
    ).get<{ id: string }[]>('/retailers')
  ).data;
  await app.signIn('supervisor');
  await app.openScreen(`/retailers/${retailer?.id}`);

  await app.getButton('New insight').tap();
  await page.getByRole('radio', { name: 'Stock status' }).tap();
  await page.getByRole('radio', { name: 'Out', exact: true }).tap();
  await page.getByLabel('What did you see?').fill(INSIGHT_TEXT);
  await app.getButton('Save insight').tap();

  await expect
    .poll(() => listSavedInsights(server))
    .toMatchObject([{ retailerId: retailer?.id, stockLevel: 'out' }]);
});
