import type { AppDriver } from '../support/AppDriver';
import { createLongValueState } from '../support/longValues';
import { createReadStates } from '../support/readStates';
import type { ScreenState } from '../support/screenStates';
import { enterSearch, openRetailer } from '../support/territoryScreens';

async function openRoutes(app: AppDriver): Promise<void> {
  await app.signIn('supervisor');
  await app.openScreen('/routes');
  await app.page.getByTestId('route-row').first().waitFor();
}

async function openFirstRoute(app: AppDriver): Promise<void> {
  await openRoutes(app);
  await app.page.getByTestId('route-row').first().click();
  await app.page.getByTestId('retailer-row').first().waitFor();
}

async function showOnMap(app: AppDriver, retailerName: string): Promise<void> {
  await app.signIn('supervisor');
  await openRetailer(app, retailerName);
  await app.getButton('Show on map').click();
  await app.page.getByTestId('map').waitFor();
}

const listState: ScreenState = {
  name: 'routes-list',
  isPrimary: true,
  open: ({ app }) => openRoutes(app),
};

const mapState: ScreenState = {
  name: 'routes-map',
  isPrimary: true,
  open: ({ app }) => openFirstRoute(app),
};

export const screenStates: ScreenState[] = [
  listState,
  mapState,
  createLongValueState(listState),
  createLongValueState(mapState),
  ...createReadStates({
    name: 'routes-list',
    role: 'supervisor',
    url: '/routes',
    apiPath: '/routes',
    empty: { body: [], title: 'No routes yet' },
  }),
  ...createReadStates({
    name: 'routes-map',
    role: 'supervisor',
    url: '/routes/unknown',
    apiPath: '/routes',
  }).filter(({ name }) => name === 'routes-map-loading'),
  {
    name: 'routes-map-offline',
    async open({ app }) {
      await openFirstRoute(app);
      await app.setDeviceState({ isOnline: false });
    },
  },
  {
    name: 'routes-map-empty',
    async open({ app, page }) {
      await page.route('**/retailers', (route) => route.fulfill({ json: [] }));
      await openRoutes(app);
      await page.getByTestId('route-row').first().click();
      await app.getText('No retailers on this route').waitFor();
    },
  },
  {
    name: 'routes-list-location-denied',
    async open({ app }) {
      await app.setDeviceState({ locationAccess: 'denied' });
      await openRoutes(app);
    },
  },
  {
    name: 'routes-map-location-denied',
    async open({ app }) {
      await app.setDeviceState({ locationAccess: 'denied' });
      await openFirstRoute(app);
    },
  },
  {
    name: 'routes-map-no-coordinates',
    async open({ app, server }) {
      await server.runQuery('UPDATE retailers SET lat = NULL, lng = NULL');
      await openFirstRoute(app);
    },
  },
  {
    name: 'routes-map-no-matches',
    async open({ app }) {
      await openFirstRoute(app);
      await enterSearch(app, 'hardware');
      await app.getText('No matches').waitFor();
    },
  },
  {
    name: 'routes-map-selected-pin',
    open: ({ app }) => showOnMap(app, 'Selvi General Stores'),
  },
  {
    name: 'routes-map-shared-position',
    async open({ app, page }) {
      await showOnMap(app, 'Kumar Tea Stall');
      await page
        .getByTestId('map')
        .getByRole('button', { pressed: true })
        .click();
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'routes-not-found',
    async open({ app }) {
      await app.signIn('supervisor');
      await app.openScreen('/routes/unknown');
      await app.getText('Route not found').waitFor();
    },
  },
];
