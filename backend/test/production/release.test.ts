import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import supertest, { type Agent } from 'supertest';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { startFakeDmsServer } from '../../../dev/fakes/dmsServer.js';
import { DatabaseProxy } from '../support/database-proxy.js';
import {
  createEnvironment,
  destroyEnvironment,
  type Environment,
} from '../support/environment.js';
import { createJpeg } from '../support/photos.js';
import {
  postInsight,
  postStore,
  putAttendance,
} from '../support/record-requests.js';
import { lockUsers } from '../support/locks.js';
import { installRelease, runAdminCommand, ServerProcess } from './release.js';

const CREDENTIALS = {
  email: 'priya@example.com',
  password: 'release-password',
};

let directory: string;
let environment: Environment;

beforeAll(async () => {
  environment = await createEnvironment();
  directory = await installRelease();
  await writeFile(
    join(directory, 'users.csv'),
    `email,name,role,region\n${CREDENTIALS.email},Priya,supervisor,Chennai\n`,
  );
  await writeFile(
    join(directory, 'routes.csv'),
    `code,name,supervisorEmail\nR1,Adyar,${CREDENTIALS.email}\n`,
  );
  runAdminCommand(directory, environment, ['migrate']);
  runAdminCommand(directory, environment, ['import', 'users', 'users.csv']);
  runAdminCommand(directory, environment, ['import', 'routes', 'routes.csv']);
  runAdminCommand(
    directory,
    environment,
    ['set-password', CREDENTIALS.email],
    CREDENTIALS.password,
  );
});

afterAll(async () => {
  await destroyEnvironment(environment);
  await rm(directory, { recursive: true });
});

async function signIn(
  url: string,
): Promise<{ http: Agent; headers: Record<string, string> }> {
  const { body } = await supertest(url)
    .post('/auth/login')
    .send(CREDENTIALS)
    .expect(200);
  const headers = { Authorization: `Bearer ${body.token}` };
  return { http: supertest.agent(url).set(headers), headers };
}

it('stores and serves a photo with production dependencies only', async () => {
  const user = await signIn(
    await new ServerProcess(directory, environment).waitUntilListening(),
  );
  const { body } = await postInsight(user, {}, [await createJpeg()]);

  const response = await user.http.get(body.photoUrls[0] as string);

  expect(response).toMatchObject({ status: 200, type: 'image/jpeg' });
});

it('logs only JSON lines, with request ids', async () => {
  const server = new ServerProcess(directory, environment);

  const { headers } = await supertest(await server.waitUntilListening()).get(
    '/health',
  );

  await expect
    .poll(() => server.parseLogEntries())
    .toContainEqual(
      expect.objectContaining({
        requestId: headers['x-request-id'],
        path: '/health',
        status: 200,
      }),
    );
});

it('finishes a request in flight on SIGTERM, then exits with 0', async () => {
  const server = new ServerProcess(directory, environment);
  const user = await signIn(await server.waitUntilListening());
  const lock = await lockUsers(environment.DATABASE_URL);
  const status = putAttendance(user, '2025-03-10').then(
    (response) => response.status,
  );
  await lock.waitUntilRequestBlocks();

  server.sendSignal('SIGTERM');
  await expect
    .poll(() => user.http.head('/ping').catch(() => 'refused'))
    .toBe('refused');
  await lock.release();

  expect(await status).toBe(200);
  expect(await server.waitUntilExit()).toBe(0);
});

it('exits on SIGTERM while an event stream is open', async () => {
  const server = new ServerProcess(directory, environment);
  const url = await server.waitUntilListening();
  const { headers } = await signIn(url);
  const stream = await fetch(`${url}/events`, { headers });

  server.sendSignal('SIGTERM');
  await stream.text();

  expect(stream.status).toBe(200);
  expect(await server.waitUntilExit()).toBe(0);
});

it('accepts and forwards a store after a database restart', async () => {
  const proxy = new DatabaseProxy(environment.DATABASE_URL);
  await proxy.start();
  onTestFinished(() => proxy.stop());
  const dms = await startFakeDmsServer();
  onTestFinished(() => dms.close());
  const server = new ServerProcess(directory, {
    ...environment,
    DATABASE_URL: proxy.url,
    DMS_BASE_URL: dms.url,
  });
  const { http } = await signIn(await server.waitUntilListening());
  await proxy.stop();
  await expect
    .poll(() => server.outputLines.join('\n'))
    .toContain('LISTEN failed');
  await proxy.start();

  const { body: store } = await postStore({ http }, {}).expect(200);

  await expect
    .poll(() => http.get(`/stores/${store.id}`))
    .toMatchObject({ body: { state: 'synced' } });
  const { body } = await http.get(`/stores/${store.id}`);
  expect([...dms.records.values()]).toEqual([{ dmsCode: body.dmsCode }]);
});

it('exits with 1 and names every invalid variable', async () => {
  const server = new ServerProcess(directory, {
    ...environment,
    JWT_SECRET: 'short',
    PHOTO_DIRECTORY: '',
  });

  expect(await server.waitUntilExit()).toBe(1);
  expect(server.parseLogEntries()).toMatchObject([
    {
      message:
        'Invalid configuration: JWT_SECRET must have at least 32 characters; PHOTO_DIRECTORY is required',
    },
  ]);
});

it('exits with 1 when the database has pending migrations', async () => {
  const emptyEnvironment = await createEnvironment();
  onTestFinished(() => destroyEnvironment(emptyEnvironment));

  const server = new ServerProcess(directory, emptyEnvironment);

  expect(await server.waitUntilExit()).toBe(1);
  expect(server.parseLogEntries().at(-1)).toMatchObject({
    message:
      'The database has pending migrations. Run the migrate command first',
  });
});
