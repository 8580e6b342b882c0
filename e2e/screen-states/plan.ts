import { buildRetailer } from '../../dev/fakes/api/builders';
import {
  addDaysToDate,
  addMonthsToMonth,
  getFirstDateOfMonth,
  getMonth,
  getToday,
} from '../../frontend/src/utils/dates';
import type { AppDriver } from '../support/AppDriver';
import { createLongValueState } from '../support/longValues';
import {
  createServerVisits,
  getVisitRow,
  signInAndOpen,
  pickParty,
  runVisitAction,
  selectOption,
} from '../support/plan';
import { createReadStates } from '../support/readStates';
import { waitForTransitions, type ScreenState } from '../support/screenStates';
import type { TestServer } from '../support/TestServer';
import { moveTouch } from '../support/touch';

function getDayUrl(dayOffset: number): string {
  return `/plan?date=${addDaysToDate(getToday(), dayOffset)}`;
}

async function runMenuAction(
  app: AppDriver,
  actionName: RegExp,
): Promise<void> {
  await app.getButton('More actions').click();
  await app.getButton(actionName).click();
}

async function fillWeeklyVisit(app: AppDriver): Promise<void> {
  await signInAndOpen(app, getDayUrl(1));
  await app.getButton('Add visit').click();
  await app.getButton(/^Retailer or stockist/).click();
  await pickParty(app, 'Lakshmi Provisions');
  await selectOption(app, 'Weekly');
}

async function openEndingSeries(
  app: AppDriver,
  server: TestServer,
): Promise<void> {
  await server.runQuery(
    `UPDATE visits SET recurrence = 'weekly', series_id = id, series_start_date = date WHERE date = $1`,
    [getToday()],
  );
  await signInAndOpen(app, '/plan?view=month');
}

async function openSuggestions(
  app: AppDriver,
  date = getToday(),
): Promise<void> {
  await signInAndOpen(app, `/plan/suggest?view=week&date=${date}`);
  await app.getText(/^Untick/).waitFor();
}

async function selectWholeRoute(app: AppDriver): Promise<void> {
  await signInAndOpen(app, '/plan/add-many');
  await app.page.getByRole('dialog').getByText('Adyar Market').click();
  await app.getButton('Tick all').click();
}

const dayState: ScreenState = {
  name: 'plan-day',
  isPrimary: true,
  open: ({ app }) => signInAndOpen(app, '/plan'),
};

const suggestState: ScreenState = {
  name: 'plan-suggest',
  isPrimary: true,
  open: ({ app }) => openSuggestions(app),
};

export const screenStates: ScreenState[] = [
  dayState,
  createLongValueState(dayState),
  ...createReadStates({
    name: 'plan-day',
    role: 'supervisor',
    url: '/plan',
    apiPath: '/visits',
    empty: { body: [], title: /^(No visits planned|Week-off)$/ },
  }),
  {
    name: 'plan-day-in-progress',
    async open({ app }) {
      await signInAndOpen(app, '/plan');
      await app.getButton('Done: Anand Super Mart').click();
      await app.getButton('Done: Velan Stockists').click();
      await runVisitAction(app, 'New Star Bakery', 'Skip');
      await selectOption(app, 'Shop closed');
      await app.getButton('Skip visit').click();
      await app.page.getByRole('dialog').waitFor({ state: 'detached' });
      await moveTouch(getVisitRow(app, 'Green Cross Chemist'), {
        deltaX: -170,
      });
    },
  },
  {
    name: 'plan-day-unsynced',
    async open({ app, page }) {
      await signInAndOpen(app, '/plan');
      await page.route('**/visits{,/*}', (route) =>
        route.fulfill({
          status: 422,
          json: { code: 'PARTY_NOT_FOUND', message: 'Unknown partyId' },
        }),
      );
      await app.getButton('Done: Anand Super Mart').click();
      await app.getButton('Retry').waitFor();
      await app.setDeviceState({ isOnline: false });
      await app.getButton('Use nearest order').click();
    },
  },
  {
    name: 'plan-day-missed',
    async open({ app, server }) {
      await server.runQuery('UPDATE visits SET date = date - 1');
      await signInAndOpen(app, getDayUrl(-1));
    },
  },
  {
    name: 'plan-day-location-denied',
    async open({ app }) {
      await app.setDeviceState({ locationAccess: 'denied' });
      await signInAndOpen(app, '/plan');
    },
  },
  {
    name: 'plan-week',
    isPrimary: true,
    open: ({ app }) => signInAndOpen(app, '/plan?view=week'),
  },
  {
    name: 'plan-month',
    isPrimary: true,
    open: ({ app, server }) => openEndingSeries(app, server),
  },
  {
    name: 'plan-extend-series',
    async open({ app, server }) {
      await openEndingSeries(app, server);
      await app.getButton('Extend').click();
    },
  },
  {
    name: 'plan-menu',
    async open({ app }) {
      await signInAndOpen(app, '/plan');
      await app.getButton('More actions').click();
    },
  },
  {
    name: 'plan-visit-actions',
    isPrimary: true,
    async open({ app }) {
      await signInAndOpen(app, '/plan');
      await getVisitRow(app, 'Lakshmi Provisions').click();
    },
  },
  {
    name: 'plan-add-visit',
    isPrimary: true,
    async open({ app, server }) {
      await createServerVisits(server, addDaysToDate(getToday(), 8), 30);
      await fillWeeklyVisit(app);
    },
  },
  {
    name: 'plan-add-visit-invalid',
    async open({ app, server }) {
      await createServerVisits(server, addDaysToDate(getToday(), 1), 30);
      await signInAndOpen(app, getDayUrl(1));
      await app.getButton('Add visit').click();
      await app.getButton('Save visit').click();
    },
  },
  {
    name: 'plan-date-picker',
    async open({ app }) {
      await signInAndOpen(app, '/plan');
      await app.getButton('Add visit').click();
      await app.getButton('Date: Today').click();
    },
  },
  {
    name: 'plan-visited-now',
    async open({ app }) {
      await signInAndOpen(app, '/plan');
      await runMenuAction(app, /^Visited now/);
    },
  },
  ...['Edit', 'Delete'].map((actionName): ScreenState => ({
    name: `plan-${actionName.toLowerCase()}-series`,
    async open({ app }) {
      await fillWeeklyVisit(app);
      await app.getButton('Save visit').click();
      await runVisitAction(app, 'Lakshmi Provisions', actionName);
    },
  })),
  {
    name: 'plan-skip-invalid',
    isPrimary: true,
    async open({ app }) {
      await signInAndOpen(app, '/plan');
      await runVisitAction(app, 'Green Cross Chemist', 'Skip');
      await waitForTransitions(app.page);
      await app.getButton('Skip visit').click();
    },
  },
  {
    name: 'plan-reschedule',
    isPrimary: true,
    async open({ app }) {
      await signInAndOpen(app, '/plan');
      await runVisitAction(app, 'Green Cross Chemist', 'Reschedule');
    },
  },
  {
    name: 'plan-move-remaining',
    async open({ app, server }) {
      await createServerVisits(server, addDaysToDate(getToday(), 1), 27);
      await signInAndOpen(app, '/plan');
      await runMenuAction(app, /^Move remaining visits/);
    },
  },
  {
    name: 'plan-add-many',
    isPrimary: true,
    open: ({ app }) => selectWholeRoute(app),
  },
  {
    name: 'plan-add-many-omissions',
    async open({ app, page }) {
      await selectWholeRoute(app);
      await selectOption(app, 'Weekly');
      await page.getByRole('checkbox', { name: /^Continue on/ }).click();
    },
  },
  {
    name: 'plan-add-many-no-route',
    async open({ app }) {
      await signInAndOpen(app, '/plan/add-many');
      await app.getButton('Close').click();
    },
  },
  suggestState,
  createLongValueState(suggestState),
  {
    name: 'plan-suggest-drafting',
    async open({ app, page }) {
      const nextMonth = addMonthsToMonth(getMonth(getToday()), 1);
      // The week of the 7th starts within the month, so the month has enough days left to draft.
      await openSuggestions(
        app,
        addDaysToDate(getFirstDateOfMonth(nextMonth), 6),
      );
      // Drafting advances through timers without a delay. Dropping one keeps the progress on screen.
      await page.evaluate(() => {
        const setRealTimeout = window.setTimeout.bind(window);
        let remainingStepCount = 12;
        Object.assign(window, {
          setTimeout: (handler: () => void, delayMs?: number) =>
            delayMs === 0 && remainingStepCount-- === 0
              ? 0
              : setRealTimeout(handler, delayMs),
        });
      });
      await selectOption(app, 'Month');
    },
  },
  {
    name: 'plan-suggest-none-due',
    async open({ app, page }) {
      await page.route('**/retailers', (route) =>
        route.fulfill({
          json: [buildRetailer({ lastVisitedAt: new Date().toISOString() })],
        }),
      );
      await signInAndOpen(app, '/plan/suggest');
      await app.getText('No stores are due').waitFor();
    },
  },
  {
    name: 'plan-suggest-no-free-days',
    async open({ app, server }) {
      await server.runQuery('DELETE FROM visits');
      // On the weekly off day the draft starts tomorrow.
      await createServerVisits(server, getToday(), 11);
      await createServerVisits(server, addDaysToDate(getToday(), 1), 11);
      await signInAndOpen(app, '/plan/suggest');
      await app.getButton('Decrease Visits a day').click();
      await app.getText('No free days').waitFor();
    },
  },
  {
    name: 'plan-map',
    isPrimary: true,
    open: ({ app }) => signInAndOpen(app, '/plan/map'),
  },
  {
    name: 'plan-map-empty',
    open: ({ app }) =>
      signInAndOpen(app, `/plan/map?date=${addDaysToDate(getToday(), 1)}`),
  },
];
