import { beforeAll, beforeEach, expect, it, vi } from 'vitest';
import { setClock } from './support/clock.js';
import { buildVisit, putVisit } from './support/record-requests.js';
import { insertAttendance, insertInsight } from './support/stored-records.js';
import {
  createDistributor,
  createRetailer,
  createRoute,
  createSalesman,
  createStockist,
  createTarget,
} from './support/territory.js';
import { useTestServer } from './support/test-server.js';
import {
  createManager,
  createSupervisor,
  type TestUser,
} from './support/users.js';

const server = useTestServer();
let manager: TestUser;
let supervisor: TestUser;

beforeEach(() => setClock('2026-06-10T15:00:00+05:30'));

/** Requests `path`, runs `between`, and returns the status of a conditional request for the same path. */
async function fetchRevalidationStatus(
  user: TestUser,
  path: string,
  between: () => unknown,
): Promise<number> {
  const { headers } = await user.http.get(path).expect(200);
  await between();
  const { status } = await user.http
    .get(path)
    .set('If-None-Match', headers.etag);
  return status;
}

function advanceClock(): void {
  vi.setSystemTime(Date.now() + 120_000);
}

beforeAll(async () => {
  manager = await createManager(server);
  supervisor = await createSupervisor(server, { managerId: manager.id });
  const userId = supervisor.id;
  const route = await createRoute(server, { userId });
  const distributor = await createDistributor(server, { userId });
  await createRetailer(server, { routeId: route.id });
  await createStockist(server, { userId });
  await createSalesman(server, { distributorId: distributor.id });
  await createTarget(server, distributor, { month: '2026-06' });
  await insertAttendance(server, { userId, date: '2026-06-10' });
  await insertInsight(server, { userId, date: '2026-06-10' });
});

it.each([
  '/attendance',
  '/visits',
  '/insights',
  '/routes',
  '/retailers',
  '/stockists',
  '/salesmen',
  '/distributors',
  '/targets',
  '/overview',
])("returns 304 for a supervisor's unchanged %s", async (path) => {
  expect(await fetchRevalidationStatus(supervisor, path, advanceClock)).toBe(
    304,
  );
});

it.each(['/team', '/team/attendance', '/team-feed', '/overview'])(
  "returns 304 for a manager's unchanged %s",
  async (path) => {
    expect(await fetchRevalidationStatus(manager, path, advanceClock)).toBe(
      304,
    );
  },
);

it('returns 200 after the data has changed', async () => {
  const status = await fetchRevalidationStatus(supervisor, '/stockists', () =>
    createStockist(server, { userId: supervisor.id }),
  );

  expect(status).toBe(200);
});

it.each([
  ['is edited', { slot: 2 }],
  ['moves out of the range', { date: '2026-07-01' }],
])('returns 200 for /visits after a visit %s', async (_name, fields) => {
  const route = await createRoute(server, { userId: supervisor.id });
  const retailer = await createRetailer(server, { routeId: route.id });
  const visit = buildVisit(retailer.id, { date: '2026-06-11' });
  await putVisit(supervisor, visit).expect(200);

  const status = await fetchRevalidationStatus(
    supervisor,
    '/visits?from=2026-06-01&to=2026-06-30',
    () =>
      putVisit(supervisor, visit, { baseRevision: 1, ...fields }).expect(200),
  );

  expect(status).toBe(200);
});
