import type { TestRole } from '../../dev/testLogins';
import type { AppDriver } from '../support/AppDriver';
import { createLongValueState } from '../support/longValues';
import { createReadStates } from '../support/readStates';
import type { ScreenState } from '../support/screenStates';

async function openOverview(app: AppDriver, role: TestRole): Promise<void> {
  await app.signIn(role);
  await app.openScreen('/overview');
  await app.getText('Productive calls').waitFor();
}

const regionState: ScreenState = {
  name: 'overview-region',
  isPrimary: true,
  open: ({ app }) => openOverview(app, 'supervisor'),
};

const supervisorsState: ScreenState = {
  name: 'overview-supervisors',
  async open({ app, page }) {
    await openOverview(app, 'manager');
    await page.getByTestId('supervisor-kpis').first().scrollIntoViewIfNeeded();
  },
};

export const screenStates: ScreenState[] = [
  regionState,
  createLongValueState(regionState),
  supervisorsState,
  createLongValueState(supervisorsState),
  ...createReadStates({
    name: 'overview',
    role: 'supervisor',
    url: '/overview',
    apiPath: '/overview',
  }),
  {
    name: 'overview-supervisor-sheet',
    isPrimary: true,
    async open({ app }) {
      await openOverview(app, 'manager');
      await app.getButton(/^Joseph Thomas/).click();
      await app.getButton('See their day and targets').waitFor();
    },
  },
];
