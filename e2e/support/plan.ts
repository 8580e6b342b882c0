import { randomUUID } from 'node:crypto';
import type { Locator } from '@playwright/test';
import { TEST_LOGINS } from '../../dev/testLogins';
import type {
  RetailerDto,
  VisitDto,
} from '../../frontend/src/services/api/generatedApi';
import { formatDate } from '../../frontend/src/utils/dateFormat';
import type { BusinessDate } from '../../frontend/src/utils/dates';
import type { AppDriver } from './AppDriver';
import type { TestServer } from './TestServer';

type ServerVisit = Pick<
  VisitDto,
  'partyName' | 'slot' | 'status' | 'reason' | 'lat' | 'lng'
>;

export async function signInAndOpen(
  app: AppDriver,
  url: string,
): Promise<void> {
  await app.signIn('supervisor');
  await app.openScreen(url);
  await app.getButton('Back').waitFor();
}

export function getVisitRow(app: AppDriver, partyName: string): Locator {
  return app.page.getByTestId('visit-row').filter({ hasText: partyName });
}

export async function runVisitAction(
  app: AppDriver,
  partyName: string,
  actionName: string,
): Promise<void> {
  await getVisitRow(app, partyName).getByText(partyName).click();
  await app.getButton(actionName).click();
}

export function getSheet(app: AppDriver, title: string): Locator {
  return app.page.getByRole('dialog', { name: title, exact: true });
}

export async function selectOption(
  app: AppDriver,
  name: string,
): Promise<void> {
  await app.page.getByRole('radio', { name, exact: true }).click();
}

/** Chooses a party in the open picker. */
export async function pickParty(
  app: AppDriver,
  partyName: string,
): Promise<void> {
  const picker = getSheet(app, 'Who will you visit?');
  await picker.getByPlaceholder(/^Search/).fill(partyName);
  await picker.getByText(partyName, { exact: true }).first().click();
  await picker.waitFor({ state: 'detached' });
}

/** Presses `date` in the month grid of `sheet`. It must be in the visible month or the next. */
export async function pickDate(
  sheet: Locator,
  date: BusinessDate,
): Promise<void> {
  const nextMonthButton = sheet.getByRole('button', { name: 'Next month' });
  const dayButton = sheet.getByRole('button', {
    name: formatDate(date, 'weekdayDayLongMonth'),
  });
  await nextMonthButton.waitFor();
  if ((await dayButton.count()) === 0) {
    await nextMonthButton.click();
  }
  await dayButton.click();
}

/** The supervisor's visits on the server, in date and slot order. */
export async function listServerVisits(
  server: TestServer,
  from: BusinessDate,
  to = from,
): Promise<ServerVisit[]> {
  return server.runQuery<ServerVisit>(
    `SELECT party_name AS "partyName", slot, status, reason, lat, lng FROM visits
     WHERE user_id = (SELECT id FROM users WHERE email = $1) AND date BETWEEN $2 AND $3 AND deleted_at IS NULL
     ORDER BY date, slot`,
    [TEST_LOGINS.supervisor.email, from, to],
  );
}

/** Plans visits on `date`, which must be empty, to the first `visitCount` retailers by name. */
export async function createServerVisits(
  server: TestServer,
  date: BusinessDate,
  visitCount: number,
): Promise<void> {
  const client = await server.createClient('supervisor');
  const { data: retailers } = await client.get<RetailerDto[]>('/retailers');
  const visits = retailers.slice(0, visitCount).map((retailer, index) => ({
    id: randomUUID(),
    baseRevision: 0,
    partyType: 'retailer',
    partyId: retailer.id,
    date,
    slot: index + 1,
    status: 'planned',
  }));
  await client.put('/visits', { visits });
}
