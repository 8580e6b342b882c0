import type { AppDriver } from './AppDriver';

export const STORE_NAME = 'Thendral Daily Needs';

/** 11 m from the seeded retailer "Lakshmi Provisions". */
export const POSITION_BESIDE_RETAILER = { lat: 13.0033, lng: 80.2562 };

export async function fillStoreForm(
  app: AppDriver,
  name = STORE_NAME,
): Promise<void> {
  await app.openScreen('/stores/new');
  await app.page.getByLabel('Store name').fill(name);
  await app.page
    .getByRole('radiogroup', { name: 'Channel' })
    .getByRole('radio')
    .first()
    .click();
  await app.page.getByRole('radio', { name: 'Partner' }).click();
  await app.page
    .getByLabel('Address')
    .fill('18 Second Main Road, Gandhi Nagar');
  await app.getButton('Take photo').click();
  await app.getButton('Open photo 1').waitFor();
}

export async function saveStore(
  app: AppDriver,
  name = STORE_NAME,
): Promise<void> {
  await fillStoreForm(app, name);
  await app.getButton('Save store').click();
}
