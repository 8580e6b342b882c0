import { getMonth, getToday } from '../../frontend/src/utils/dates';
import { TEST_LOGINS } from '../../dev/testLogins';
import { expect, test } from '../support/fixtures';

const RED = 'rgb(198, 32, 22)';

test('acceptance check 3: 650 achieved of 1000 shows 65.0% in red and a gap of 350', async ({
  app,
  server,
}) => {
  const key = {
    distributorCode: 'D-9001',
    month: getMonth(getToday()),
    category: 'Foods',
  };
  await server.importRows('distributors', [
    {
      code: 'D-9001',
      name: 'Godavari Agencies',
      type: 'DD',
      supervisorEmail: TEST_LOGINS.supervisor.email,
    },
  ]);
  await server.importRows('targets', [{ ...key, targetValue: 1000 }]);
  await server.importRows('achievements', [{ ...key, achievedValue: 650 }]);
  await app.signIn('supervisor');

  await app.getButton(/^Targets/).click();

  const row = app.getButton(/^Godavari Agencies/);
  await expect(row.getByText('65.0%')).toHaveCSS('color', RED);
  await expect(row).toContainText('Gap₹350');
});

test('acceptance check 4: a zero target shows a dash for its percentage and its gap', async ({
  app,
  page,
}) => {
  await app.signIn('supervisor');

  await app.getButton(/^Targets/).click();
  await page.getByRole('radio', { name: 'SD' }).click();

  const row = app.getButton(/^Vaigai Enterprises/);
  await expect(row).toContainText('Target₹0');
  await expect(row.getByText('—')).toHaveCount(2);
});

test('shows an imported achievement on the open Targets screen', async ({
  app,
  server,
}) => {
  await app.signIn('supervisor');
  await app.getButton(/^Targets/).click();
  const row = app.getButton(/^Kaveri Agencies/);
  await expect(row).toContainText('52.0%');

  await server.importRows('achievements', [
    {
      distributorCode: 'D-1042',
      month: getMonth(getToday()),
      category: 'Hair oil',
      achievedValue: 425000,
    },
  ]);

  await expect(row).toContainText('62.0%');
});

test("opens the inactive salesman from a distributor's blockers", async ({
  app,
}) => {
  await app.signIn('supervisor');
  await app.getButton(/^Targets/).click();
  await app.getButton(/^Kaveri Agencies/).click();

  await app.getButton(/^1 salesman inactive/).click();

  await expect(app.getText('Suresh Pandian')).toBeVisible();
  await expect(app.getText('Karthik Raja')).toBeHidden();
});
