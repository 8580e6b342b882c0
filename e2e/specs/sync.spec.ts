import { randomUUID } from 'node:crypto';
import type { Page, Response } from '@playwright/test';
import { buildLocalRecord } from '../../dev/fakes/api/builders';
import type { RetailerDto } from '../../frontend/src/services/api/generatedApi';
import type {
  RecordWrite,
  VisitFields,
} from '../../frontend/src/services/sync/recordTypes';
import { addDaysToDate, getToday } from '../../frontend/src/utils/dates';
import { expect, test } from '../support/fixtures';
import { createHeadlessPhone } from '../support/headlessPhone';
import { INSIGHT_TEXT, saveInsightOffline } from '../support/insightForm';
import { listServerVisits } from '../support/plan';
import type { TestServer } from '../support/TestServer';

function recordApiResponses(page: Page, server: TestServer): Response[] {
  const responses: Response[] = [];
  page.on('response', (response) => {
    if (response.url().startsWith(server.apiUrl)) {
      responses.push(response);
    }
  });
  return responses;
}

async function listRetailerIds(server: TestServer): Promise<string[]> {
  const client = await server.createClient('supervisor');
  const { data: retailers } = await client.get<RetailerDto[]>('/retailers');
  return retailers.map(({ id }) => id);
}

function buildVisits(date: string, partyIds: string[]): VisitFields[] {
  return partyIds.map((partyId) =>
    buildLocalRecord('visit', { id: randomUUID(), date, partyId }),
  );
}

test('signs in with at most 16 requests', async ({ app, page, server }) => {
  const responses = recordApiResponses(page, server);

  await app.signIn('supervisor');

  expect(responses.map((response) => response.url())).toContain(
    `${server.apiUrl}/retailers`,
  );
  expect(responses.length).toBeLessThanOrEqual(16);
});

test('receives only 304 at a restart when nothing has changed', async ({
  app,
  page,
  server,
}) => {
  await app.signIn('supervisor');
  const responses = recordApiResponses(page, server);

  await Promise.all([page.waitForResponse('**/retailers'), page.reload()]);
  await app.waitUntilIdle();

  const dataResponses = responses.filter(
    (response) => !response.url().endsWith('/events'),
  );
  expect(new Set(dataResponses.map((response) => response.status()))).toEqual(
    new Set([304]),
  );
});

test('opens Sign-in when the token was revoked, and syncs the queued insight afterwards', async ({
  app,
  server,
}) => {
  await saveInsightOffline(app, 1);
  await server.runQuery('DELETE FROM sessions');

  await app.setDeviceState({ isOnline: true });
  await app.signIn('supervisor');

  await expect
    .poll(() =>
      server.runQuery(
        'SELECT cardinality(photo_ids) AS "photoCount" FROM insights WHERE text = $1',
        [INSIGHT_TEXT],
      ),
    )
    .toEqual([{ photoCount: 1 }]);
});

const CAPACITY_RELEASES: Record<
  string,
  (visitId: string) => RecordWrite<'visit'>
> = {
  deletion: (visitId) => ({ delete: [visitId] }),
  reschedule: (visitId) => ({
    update: [{ key: visitId, changes: { status: 'rescheduled' } }],
  }),
};

for (const [name, createRelease] of Object.entries(CAPACITY_RELEASES)) {
  test(`syncs an addition to a full day that was stored before the ${name} that frees capacity`, async ({
    server,
  }) => {
    const date = addDaysToDate(getToday(), 1);
    const retailerIds = await listRetailerIds(server);
    const releasedVisit = buildLocalRecord('visit', {
      id: randomUUID(),
      date,
      partyId: retailerIds[0],
    });
    const phone = await createHeadlessPhone(server);
    await phone.syncVisitWrites([
      { save: [releasedVisit, ...buildVisits(date, retailerIds.slice(1, 30))] },
    ]);

    await phone.syncVisitWrites([
      { save: buildVisits(date, retailerIds.slice(30, 31)) },
      createRelease(releasedVisit.id),
    ]);

    const visits = await listServerVisits(server, date);
    expect(visits.filter(({ status }) => status === 'planned')).toHaveLength(
      30,
    );
    expect(phone.getUnsyncedCount()).toBe(0);
  });
}

test('syncs a month of 600 visits in 3 requests', async ({ server }) => {
  const retailerIds = (await listRetailerIds(server)).slice(0, 30);
  const firstDate = addDaysToDate(getToday(), 20);
  const visits = Array.from({ length: 20 }, (_, dayIndex) =>
    buildVisits(addDaysToDate(firstDate, dayIndex), retailerIds),
  ).flat();
  const phone = await createHeadlessPhone(server);

  await phone.syncVisitWrites([{ save: visits }]);

  expect(
    await listServerVisits(server, firstDate, addDaysToDate(firstDate, 19)),
  ).toHaveLength(600);
  expect(phone.getRequestCount()).toBe(3);
});
