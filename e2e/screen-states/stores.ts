import type { AppDriver } from '../support/AppDriver';
import { createLongValueState } from '../support/longValues';
import { createReadStates } from '../support/readStates';
import type { ScreenState } from '../support/screenStates';
import {
  fillStoreForm,
  POSITION_BESIDE_RETAILER,
  saveStore,
  STORE_NAME,
} from '../support/storeForm';

async function openStores(app: AppDriver): Promise<void> {
  await app.signIn('supervisor');
  await app.openScreen('/stores');
  await app.getText('Synced').waitFor();
}

async function openStoreRow(app: AppDriver, name: string): Promise<void> {
  await app.page.getByTestId('store-row').getByText(name).click();
  await app.getText('Progress').waitFor();
}

async function openAddStore(app: AppDriver): Promise<void> {
  await app.signIn('supervisor');
  await app.openScreen('/stores/new');
  await app.getButton('Save store').waitFor();
}

async function saveStoreOffline(app: AppDriver): Promise<void> {
  await app.signIn('supervisor');
  await app.setDeviceState({ isOnline: false });
  await saveStore(app);
  await app.getText('Pending').waitFor();
}

const listState: ScreenState = {
  name: 'stores-list',
  isPrimary: true,
  open: ({ app }) => openStores(app),
};

export const screenStates: ScreenState[] = [
  listState,
  createLongValueState(listState),
  ...createReadStates({
    name: 'stores-list',
    role: 'supervisor',
    url: '/stores',
    apiPath: '/stores',
    empty: { body: [], title: 'No stores added yet' },
  }),
  { name: 'stores-list-pending', open: ({ app }) => saveStoreOffline(app) },
  {
    name: 'stores-list-failed',
    async open({ app, page }) {
      await page.route(/\d\/stores$/, (route, request) =>
        request.method() === 'POST'
          ? route.fulfill({
              status: 422,
              json: { code: 'PHOTO_INVALID', message: 'photo is not an image' },
            })
          : route.continue(),
      );
      await app.signIn('supervisor');
      await saveStore(app);
      await app.getText('Failed').waitFor();
    },
  },
  { name: 'stores-new', isPrimary: true, open: ({ app }) => openAddStore(app) },
  {
    name: 'stores-new-filled',
    async open({ app }) {
      await app.signIn('supervisor');
      await fillStoreForm(app);
    },
  },
  {
    name: 'stores-new-weak-fix',
    async open({ app }) {
      await app.setDeviceState({ accuracyMeters: 140 });
      await openAddStore(app);
    },
  },
  {
    name: 'stores-new-restored-draft',
    async open({ app, page }) {
      await app.signIn('supervisor');
      await fillStoreForm(app);
      await app.getButton('Back').click();
      await app.setDeviceState({ position: { lat: 13.02, lng: 80.257 } });
      await page.reload();
      await app.getButton(/^Add Store/).click();
      await app.getText(/^The pin is/).waitFor();
    },
  },
  {
    name: 'stores-new-location-denied-invalid',
    async open({ app }) {
      await app.setDeviceState({ locationAccess: 'denied' });
      await openAddStore(app);
      await app.getButton('Save store').click();
      await app.getText('Set the GPS pin before saving').waitFor();
    },
  },
  {
    name: 'stores-pin-editor',
    async open({ app }) {
      await openAddStore(app);
      await app.getButton('Move pin').click();
      await app.getButton('Use this spot').waitFor();
    },
  },
  {
    name: 'stores-duplicate-warning',
    async open({ app }) {
      await app.setDeviceState({ position: POSITION_BESIDE_RETAILER });
      await app.signIn('supervisor');
      await saveStore(app, 'Sri Laxmi Stores');
      await app.getButton('Save anyway').waitFor();
    },
  },
  {
    name: 'stores-detail-synced',
    isPrimary: true,
    async open({ app }) {
      await openStores(app);
      await openStoreRow(app, 'Seaview Daily Needs');
    },
  },
  {
    name: 'stores-detail-pending',
    async open({ app }) {
      await saveStoreOffline(app);
      await openStoreRow(app, STORE_NAME);
    },
  },
  {
    name: 'stores-detail-handed-over',
    async open({ app, server }) {
      server.dms.setMode('stall');
      await app.signIn('supervisor');
      await saveStore(app);
      await openStoreRow(app, STORE_NAME);
      await app.getText('This store can no longer be changed').waitFor();
    },
  },
  {
    name: 'stores-detail-rejected',
    async open({ app }) {
      await openStores(app);
      await openStoreRow(app, 'Gowri Fancy Corner');
    },
  },
  {
    name: 'stores-delete-dialog',
    async open({ app }) {
      await openStores(app);
      await openStoreRow(app, 'Gowri Fancy Corner');
      await app.getButton('Delete').click();
      await app.getText('Delete this store?').waitFor();
    },
  },
  {
    name: 'stores-not-found',
    async open({ app }) {
      await app.signIn('supervisor');
      await app.openScreen('/stores/unknown');
      await app.getText('Store not found').waitFor();
    },
  },
  {
    name: 'stores-edit-rejected',
    async open({ app }) {
      await openStores(app);
      await openStoreRow(app, 'Gowri Fancy Corner');
      await app.getButton('Correct').click();
      await app.getButton('Resubmit store').waitFor();
    },
  },
];
