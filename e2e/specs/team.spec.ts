import { randomUUID } from 'node:crypto';
import { getToday, toTimestamp } from '../../frontend/src/utils/dates';
import { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import { fillStockInsight, INSIGHT_TEXT } from '../support/insightForm';

test("acceptance check 12: the manager's Team Feed lists the supervisor's synced insight", async ({
  app,
  browser,
  server,
}) => {
  await app.signIn('supervisor');
  await fillStockInsight(app, 1);
  const upload = app.page.waitForResponse(
    (response) =>
      response.request().method() === 'POST' &&
      response.url().endsWith('/insights'),
  );
  await app.getButton('Save insight').click();
  await upload;
  const managerApp = await AppDriver.start(
    await browser.newPage(),
    server.apiUrl,
  );
  await managerApp.signIn('manager');

  await managerApp.getButton(/^Team Feed/).click();

  const card = managerApp.page
    .getByTestId('feed-insight')
    .filter({ hasText: INSIGHT_TEXT });
  await expect(card).toContainText('Meera Krishnan');
  await expect(
    card.getByRole('button', { name: 'Open photo 1' }),
  ).toBeVisible();
  await managerApp.page.close();
});

test('shows a new insight on the open Team Feed', async ({
  app,
  page,
  server,
}) => {
  const supervisor = await server.createClient('supervisor');
  await app.signIn('manager');
  await app.getButton(/^Team Feed/).click();
  await page.getByTestId('feed-insight').first().waitFor();

  await supervisor.postForm('/insights', {
    id: randomUUID(),
    baseRevision: 0,
    type: 'competitor',
    text: 'A rival is giving away steel tumblers',
    createdAt: toTimestamp(new Date()),
  });

  await expect(
    app.getText('A rival is giving away steel tumblers'),
  ).toBeInViewport();
});

test("shows new attendance on the manager's open Home", async ({
  app,
  server,
}) => {
  const supervisor = await server.createClient('supervisor');
  await app.signIn('manager');
  const row = app.getButton(/^Meera Krishnan/);
  await expect(row).not.toContainText('Present');

  await supervisor.put(`/attendance/${getToday()}`, {
    baseRevision: 0,
    status: 'present',
    markedAt: toTimestamp(new Date()),
  });

  await expect(row).toContainText(/Present \d{1,2}:\d{2}\s[ap]m/);
});
