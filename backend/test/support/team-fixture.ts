import { randomUUID } from 'node:crypto';
import { createJpeg } from './photos.js';
import {
  buildVisit,
  type FormFields,
  postInsight,
  putAttendance,
  putVisit,
  type VisitBody,
} from './record-requests.js';
import {
  createDistributor,
  createRetailer,
  createRoute,
  createSalesman,
  createStockist,
  createTarget,
} from './territory.js';
import type { TestServer } from './test-server.js';
import { createManager, createSupervisor, type TestUser } from './users.js';

/** Every name and text of the fixture, so that a leak shows in any response. */
export const PRIVATE_TEXT = 'Private to the team';
export const TEAM_MONTH = '2025-03';
export const TEAM_DATE = '2025-03-10';

export interface TeamFixture {
  manager: TestUser;
  supervisor: TestUser;
  retailerId: string;
  distributorId: string;
  photoId: string;
  /** The visit, insight and store are valid request bodies that save the stored record again. */
  visit: VisitBody;
  insight: FormFields;
  store: FormFields;
}

/** A manager and a supervisor with one of every kind of record. */
export async function createTeamFixture(
  server: TestServer,
): Promise<TeamFixture> {
  const name = PRIVATE_TEXT;
  const manager = await createManager(server, { name });
  const supervisor = await createSupervisor(server, {
    name,
    managerId: manager.id,
    joinDate: '2025-01-01',
  });
  const userId = supervisor.id;

  const route = await createRoute(server, { userId, name });
  const retailer = await createRetailer(server, { routeId: route.id, name });
  const distributor = await createDistributor(server, { userId, name });
  await createStockist(server, { userId, name });
  await createSalesman(server, { distributorId: distributor.id, name });
  await createTarget(server, distributor, {
    month: TEAM_MONTH,
    targetValue: 1000,
  });

  const createdAt = `${TEAM_DATE}T11:00:00+05:30`;
  const fix = { lat: 13.0827, lng: 80.2707 };
  const visit = buildVisit(retailer.id, {
    date: TEAM_DATE,
    status: 'done',
    ...fix,
  });
  const insight = {
    id: randomUUID(),
    type: 'feedback',
    text: PRIVATE_TEXT,
    retailerId: retailer.id,
    createdAt,
    ...fix,
  };
  const store = {
    id: randomUUID(),
    name,
    routeId: route.id,
    createdAt,
    ...fix,
  };

  await putAttendance(supervisor, TEAM_DATE, { status: 'leave' }).expect(200);
  await putVisit(supervisor, visit).expect(200);
  await supervisor.http
    .post('/stores')
    .field({ ...store, baseRevision: 0 })
    .expect(200);
  const response = await postInsight(supervisor, insight, [
    await createJpeg(),
  ]).expect(200);

  return {
    manager,
    supervisor,
    retailerId: retailer.id,
    distributorId: distributor.id,
    photoId: (response.body as { photoIds: string[] }).photoIds[0],
    visit: { ...visit, baseRevision: 1 },
    insight: { ...insight, baseRevision: 1 },
    store: { ...store, baseRevision: 1 },
  };
}
