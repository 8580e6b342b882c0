import { TEST_LOGINS } from '../../dev/testLogins';
import { expect, test } from '../support/fixtures';
import { openRetailer } from '../support/territoryScreens';

test('acceptance check 7: a route at 2 km is listed before a route at 5 km', async ({
  app,
  page,
  server,
}) => {
  const supervisorEmail = TEST_LOGINS.supervisor.email;
  await server.importRows('routes', [
    { code: 'FAR', name: 'Airport Road', supervisorEmail },
    { code: 'NEAR', name: 'Temple Street', supervisorEmail },
  ]);
  await server.importRows('retailers', [
    {
      code: 'FAR-1',
      name: 'Anand Mart',
      routeCode: 'FAR',
      lat: 12.045,
      lng: 79,
    },
    {
      code: 'NEAR-1',
      name: 'Velan Stores',
      routeCode: 'NEAR',
      lat: 12.018,
      lng: 79,
    },
  ]);
  await app.setDeviceState({ position: { lat: 12, lng: 79 } });
  await app.signIn('supervisor');

  await app.getButton(/^Routes/).click();

  const rows = page.getByTestId('route-row');
  await expect(rows.nth(0)).toContainText(/Temple Street.*2\.0\skm/);
  await expect(rows.nth(1)).toContainText(/Airport Road.*5\.0\skm/);
});

test('Navigate opens the shop chosen among those at one coordinate', async ({
  app,
  page,
}) => {
  await app.signIn('supervisor');
  await openRetailer(app, 'Kumar Tea Stall');
  await app.getButton('Show on map').click();

  await page.getByTestId('map').getByRole('button', { pressed: true }).click();
  await page.getByRole('dialog').getByText('Hilltop Mart').click();
  await app.getButton('Navigate to Hilltop Mart').click();

  expect(await app.getDeviceState()).toMatchObject({
    lastDestination: { name: 'Hilltop Mart' },
  });
});
