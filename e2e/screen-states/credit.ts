import { getToday } from '../../frontend/src/utils/dates';
import type { AppDriver } from '../support/AppDriver';
import { createLongValueState } from '../support/longValues';
import { createReadStates } from '../support/readStates';
import type { ScreenState } from '../support/screenStates';

async function openCredit(app: AppDriver): Promise<void> {
  await app.signIn('supervisor');
  await app.openScreen('/credit');
  await app.getText('Available credit').first().waitFor();
}

const listState: ScreenState = {
  name: 'credit-list',
  isPrimary: true,
  open: ({ app }) => openCredit(app),
};

export const screenStates: ScreenState[] = [
  listState,
  createLongValueState(listState),
  ...createReadStates({
    name: 'credit-list',
    role: 'supervisor',
    url: '/credit',
    apiPath: '/distributors',
    empty: { body: [], title: 'No distributors yet' },
  }),
  {
    name: 'credit-no-matches',
    async open({ app, page }) {
      await openCredit(app);
      await app.getButton('Search').click();
      await page
        .getByPlaceholder('Distributor, code or order number')
        .fill('Godavari');
      await app.getText('No matches').waitFor();
    },
  },
  {
    name: 'credit-open-orders',
    isPrimary: true,
    async open({ app, page, server }) {
      await server.importRows(
        'orders',
        [1, 2, 3, 4].map((position) => ({
          number: `SO-2100${position}`,
          distributorCode: 'D-1042',
          value: 12500 * position,
          status: 'open',
          date: getToday(),
        })),
      );
      await openCredit(app);
      await app.getButton(/^All 6 open orders/).click();
      await page.getByRole('dialog', { name: 'Open orders' }).waitFor();
    },
  },
];
