import { getToday } from '../../frontend/src/utils/dates';
import { expect, test } from '../support/fixtures';

const RED = 'rgb(198, 32, 22)';

test('acceptance check 11: limit 50000 and outstanding 60000 shows −10000 available in red', async ({
  app,
  page,
}) => {
  await app.signIn('supervisor');

  await app.getButton(/^Credit/).click();

  const card = page.getByTestId('distributor-credit').first();
  await expect(card).toContainText('Credit limit₹50,000Outstanding₹60,000');
  await expect(card.getByText('−₹10,000')).toHaveCSS('color', RED);
});

test('shows imported credit on the open Credit screen', async ({
  app,
  server,
}) => {
  await app.signIn('supervisor');
  await app.getButton(/^Credit/).click();
  await app.getText('−₹10,000').waitFor();

  await server.importRows('credit', [
    { distributorCode: 'D-1042', outstanding: 75000 },
  ]);

  await expect(app.getText('−₹25,000')).toBeVisible();
});

test('shows an imported order on the open Credit screen', async ({
  app,
  server,
}) => {
  await app.signIn('supervisor');
  await app.getButton(/^Credit/).click();
  await app.getText('SO-20931').waitFor();

  await server.importRows('orders', [
    {
      number: 'SO-30001',
      distributorCode: 'D-1042',
      value: 4200,
      status: 'open',
      date: getToday(),
    },
  ]);

  await expect(app.getText('SO-30001')).toBeVisible();
});
