import { afterEach, beforeEach, expect, inject, it } from 'vitest';
import { DatabaseProxy } from './support/database-proxy.js';
import {
  createEnvironment,
  destroyEnvironment,
  type Environment,
} from './support/environment.js';
import { captureLogs } from './support/logs.js';
import { putAttendance } from './support/record-requests.js';
import { startTestServer, type TestServer } from './support/test-server.js';
import { lockUsers } from './support/locks.js';
import { createSupervisor } from './support/users.js';

let environment: Environment;
let proxy: DatabaseProxy;
let server: TestServer;

beforeEach(async () => {
  captureLogs();
  environment = await createEnvironment(inject('templateDatabaseUrl'));
  proxy = new DatabaseProxy(environment.DATABASE_URL);
  await proxy.start();
  server = await startTestServer({ ...environment, DATABASE_URL: proxy.url });
});

afterEach(async () => {
  await server.app.close();
  await proxy.stop();
  await destroyEnvironment(environment);
});

it('answers GET /health with 503 while the database is down', async () => {
  await proxy.stop();

  const response = await server.http.get('/health');

  expect(response).toMatchObject({
    status: 503,
    body: { code: 'SERVICE_UNAVAILABLE' },
  });
});

it('answers HEAD /ping while the database is down', async () => {
  await proxy.stop();

  const response = await server.http.head('/ping');

  expect(response.status).toBe(204);
});

it('answers a data call with 500, not 401, while the database is down', async () => {
  const user = await createSupervisor(server);
  await proxy.stop();

  const response = await user.http.get('/insights');

  expect(response).toMatchObject({
    status: 500,
    body: { code: 'INTERNAL_ERROR' },
  });
});

it('is healthy again after the database restarts', async () => {
  await proxy.stop();
  await server.http.get('/health').expect(503);
  await proxy.start();

  const response = await server.http.get('/health');

  expect(response.status).toBe(200);
});

it('accepts the retry of a write that the restart interrupted', async () => {
  const user = await createSupervisor(server);
  const lock = await lockUsers(environment.DATABASE_URL);
  await Promise.all([
    putAttendance(user, '2025-03-10').expect(500),
    lock.waitUntilRequestBlocks().then(() => proxy.stop()),
  ]);
  await lock.release();
  await proxy.start();

  const response = await putAttendance(user, '2025-03-10');

  expect(response).toMatchObject({ status: 200, body: { revision: 1 } });
});
