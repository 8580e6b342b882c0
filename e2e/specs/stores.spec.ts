import { FAKE_DMS_REJECT_REASON } from '../../dev/fakes/dmsServer';
import type { StoreDto } from '../../frontend/src/services/api/generatedApi';
import { expect, test } from '../support/fixtures';
import {
  fillStoreForm,
  POSITION_BESIDE_RETAILER,
  saveStore,
  STORE_NAME,
} from '../support/storeForm';
import type { TestServer } from '../support/TestServer';

async function findSavedStore(server: TestServer) {
  const client = await server.createClient('supervisor');
  const { data: stores } = await client.get<StoreDto[]>('/stores');
  return stores.find(({ name }) => name === STORE_NAME);
}

test('acceptance check 10: a pending store becomes Synced and shows its DMS code', async ({
  app,
  page,
  server,
}) => {
  server.dms.setMode('stall');
  await app.signIn('supervisor');
  await saveStore(app);
  const row = page.getByTestId('store-row').filter({ hasText: STORE_NAME });
  await expect(row).toContainText(/Waiting for the DMS.*Pending/);

  server.dms.setMode('accept');

  await expect(row).toContainText('Synced');
  const store = await findSavedStore(server);
  await expect(row).toContainText(`Code ${store?.dmsCode}`);
});

test('a synced store is on its route and can be planned', async ({
  app,
  page,
}) => {
  await app.signIn('supervisor');
  await saveStore(app);
  await app.getButton(new RegExp(`${STORE_NAME}.*Synced`)).waitFor();

  await app.openScreen('/routes');
  await app.getText('Adyar Market').click();
  await page.getByTestId('retailer-row').getByText(STORE_NAME).click();
  await app.getButton('Plan visit').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Save visit' })
    .click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(app.getText(STORE_NAME)).toBeVisible();
});

test('a rejected store is accepted after a correction', async ({
  app,
  page,
  server,
}) => {
  server.dms.setMode('reject');
  await app.signIn('supervisor');
  await saveStore(app);
  await app.getText(STORE_NAME).click();
  await expect(app.getText(FAKE_DMS_REJECT_REASON)).toBeVisible();

  server.dms.setMode('accept');
  await app.getButton('Correct').click();
  await page.getByLabel('Address').fill('18/2 Second Main Road, Adyar');
  await app.getButton('Resubmit store').click();

  await expect(app.getText('Accepted by the DMS')).toBeVisible();
});

test('dragging the map down moves the pin north', async ({
  app,
  page,
  server,
}) => {
  await app.signIn('supervisor');
  await fillStoreForm(app);
  await app.getButton('Move pin').click();
  await page.getByTestId('map').waitFor();

  await page.mouse.move(120, 300);
  await page.mouse.down();
  await page.mouse.move(120, 400, { steps: 5 });
  await page.mouse.up();
  await app.getText('60 m from where you are').waitFor();
  await app.getButton('Use this spot').click();
  await app.getButton('Save store').click();

  await expect
    .poll(() => findSavedStore(server))
    .toMatchObject({
      lat: expect.closeTo(13.00724, 5),
      lng: 80.257,
      accuracyMeters: null,
    });
});

test('the form keeps its input while the user views a possible duplicate', async ({
  app,
  page,
}) => {
  await app.setDeviceState({ position: POSITION_BESIDE_RETAILER });
  await app.signIn('supervisor');
  await saveStore(app, 'Sri Laxmi Stores');

  await app.getButton('View').click();
  await expect(page.getByTestId('shop-card')).toContainText(
    'Lakshmi Provisions',
  );
  await app.getButton('Back').click();

  await expect(page.getByLabel('Store name')).toHaveValue('Sri Laxmi Stores');
});
