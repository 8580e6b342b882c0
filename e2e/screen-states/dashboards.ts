import type { AppDriver } from '../support/AppDriver';
import { createLongValueState } from '../support/longValues';
import { createReadStates } from '../support/readStates';
import type { ScreenState } from '../support/screenStates';
import { openRetailer } from '../support/territoryScreens';

const TABS = ['salesmen', 'stockists', 'retailers'];

async function openDashboards(
  app: AppDriver,
  queryString: string,
): Promise<void> {
  await app.signIn('supervisor');
  await app.openScreen(`/dashboards?${queryString}`);
  await app.page.getByTestId(/-row$/).first().waitFor();
}

const tabStates = TABS.map((tab): ScreenState => ({
  name: `dashboards-${tab}`,
  isPrimary: true,
  open: ({ app }) => openDashboards(app, `tab=${tab}`),
}));

export const screenStates: ScreenState[] = [
  ...tabStates,
  ...tabStates.map(createLongValueState),
  ...TABS.flatMap((tab) =>
    createReadStates({
      name: `dashboards-${tab}`,
      role: 'supervisor',
      url: `/dashboards?tab=${tab}`,
      apiPath: `/${tab}`,
      empty: { body: [], title: `No ${tab} yet` },
    }),
  ),
  {
    name: 'dashboards-salesmen-sort',
    async open({ app, page }) {
      await openDashboards(app, 'filter=inactive');
      await app.getButton(/^Sort by/).click();
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'dashboards-retailers-not-billed',
    async open({ app, server }) {
      const [distributor] = await server.runQuery<{ id: string }>(
        "SELECT id FROM distributors WHERE code = 'D-1042'",
      );
      await openDashboards(
        app,
        `tab=retailers&filter=notBilled&distributorId=${distributor?.id}`,
      );
    },
  },
  {
    name: 'dashboards-retailers-location-denied',
    async open({ app }) {
      await app.setDeviceState({ locationAccess: 'denied' });
      await openDashboards(app, 'tab=retailers');
    },
  },
  {
    name: 'dashboards-retailers-no-matches',
    async open({ app, page }) {
      await openDashboards(app, 'tab=retailers');
      await app.getButton('Search').click();
      await page.getByPlaceholder(/^Search by name/).fill('Godavari');
      await app.getText('No matches').waitFor();
    },
  },
  {
    name: 'dashboards-route-picker',
    async open({ app, page }) {
      await openDashboards(app, 'tab=retailers');
      await app.getButton('All routes').click();
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'dashboards-retailer-detail',
    isPrimary: true,
    async open({ app }) {
      await app.signIn('supervisor');
      await openRetailer(app, 'Selvi General Stores');
    },
  },
  {
    name: 'dashboards-retailer-detail-offline',
    async open({ app }) {
      await app.signIn('supervisor');
      await app.setDeviceState({ isOnline: false });
      await openRetailer(app, 'Sri Raja Rajeswari');
    },
  },
  {
    name: 'dashboards-retailer-detail-empty',
    async open({ app, server }) {
      await server.importRows('retailers', [
        { code: 'R-1', name: 'குமரன் பல்பொருள் அங்காடி', routeCode: 'RT-101' },
      ]);
      await app.signIn('supervisor');
      await openRetailer(app, 'குமரன்');
    },
  },
  {
    name: 'dashboards-retailer-not-found',
    async open({ app }) {
      await app.signIn('supervisor');
      await app.openScreen('/retailers/unknown');
      await app.getText('Retailer not found').waitFor();
    },
  },
];
