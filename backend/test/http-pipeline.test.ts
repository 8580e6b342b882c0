import { once } from 'node:events';
import { request } from 'node:http';
import { beforeEach, describe, expect, it } from 'vitest';
import { User } from '../src/users/user.entity.js';
import { captureLogs } from './support/logs.js';
import { postInsight } from './support/record-requests.js';
import { useTestServer } from './support/test-server.js';
import {
  createSupervisor,
  TEST_PASSWORD,
  type TestUser,
} from './support/users.js';

const ALLOWED_ORIGIN = 'http://localhost:8081';

const server = useTestServer({ CORS_ORIGINS: ALLOWED_ORIGIN });
let user: TestUser;

beforeEach(async () => {
  user = await createSupervisor(server);
});

describe('responses', () => {
  it('are 304 without a body while the ETag matches', async () => {
    const { headers } = await user.http.get('/insights');

    const response = await user.http
      .get('/insights')
      .set('If-None-Match', headers.etag);

    expect(response).toMatchObject({ status: 304, text: '' });
  });

  it('are 200 once the data has changed', async () => {
    const { headers } = await user.http.get('/insights');
    await postInsight(user);

    const response = await user.http
      .get('/insights')
      .set('If-None-Match', headers.etag);

    expect(response.status).toBe(200);
  });

  it('are compressed above 8 kB', async () => {
    await Promise.all(
      Array.from({ length: 8 }, () =>
        postInsight(user, { text: 'x'.repeat(1000) }),
      ),
    );

    const response = await user.http
      .get('/insights')
      .set('Accept-Encoding', 'gzip');

    expect(response.headers['content-encoding']).toBe('gzip');
  });

  it('carry security headers and forbid HTTP caching', async () => {
    const response = await user.http.get('/insights');

    expect(response.headers).toMatchObject({
      'content-security-policy': "default-src 'none';frame-ancestors 'none'",
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    });
  });
});

describe('CORS', () => {
  it('exposes the headers that the app reads to a listed origin', async () => {
    const response = await user.http
      .get('/insights')
      .set('Origin', ALLOWED_ORIGIN);

    expect(response.headers).toMatchObject({
      'access-control-allow-origin': ALLOWED_ORIGIN,
      'access-control-expose-headers': 'ETag,Date,Retry-After,X-Request-Id',
    });
  });

  it('does not allow another origin', async () => {
    const response = await user.http
      .get('/insights')
      .set('Origin', 'https://example.com');

    expect(response.headers).not.toHaveProperty('access-control-allow-origin');
  });
});

describe('logs', () => {
  it('have one entry per request, with the id of the response header', async () => {
    const entries = captureLogs();

    const { headers } = await user.http.get('/insights?limit=5');

    await expect
      .poll(() => entries)
      .toEqual([
        [
          'Request completed',
          {
            requestId: headers['x-request-id'],
            method: 'GET',
            path: '/insights',
            status: 200,
            durationMs: expect.any(Number),
            userId: user.id,
          },
        ],
      ]);
  });

  it('keep the request id of a proxy', async () => {
    const response = await server.http
      .head('/ping')
      .set('X-Request-Id', 'proxy-request-1');

    expect(response.headers['x-request-id']).toBe('proxy-request-1');
  });

  it('report an interrupted upload as a closed connection, not as an error', async () => {
    const entries = captureLogs();
    const upload = request(`${server.url}/insights`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${user.token}`,
        'Content-Type': 'multipart/form-data; boundary=x',
      },
    });
    upload.write('--x\r\n');
    // The guard sets lastSeenAt just before the body is read.
    await expect
      .poll(() => server.database.findOneBy(User, { id: user.id }))
      .toMatchObject({ lastSeenAt: expect.any(Date) });

    await once(upload.destroy(), 'error');
    await server.http.get('/health');

    await expect
      .poll(() => entries.map(([message]) => message))
      .toEqual(['Connection closed', 'Request completed']);
  });

  it('contain no password or token', async () => {
    const entries = captureLogs();

    await user.http
      .post('/auth/login')
      .send({ email: user.email, password: TEST_PASSWORD });

    await expect.poll(() => entries).toHaveLength(1);
    expect(JSON.stringify(entries)).not.toMatch(
      new RegExp(`${TEST_PASSWORD}|eyJ`),
    );
  });

  it('contain the cause but no coordinates when a query fails', async () => {
    const entries = captureLogs();
    await server.database.query(
      'ALTER TABLE insights ADD CHECK (lat <> 13.0827)',
    );

    await postInsight(user, { lat: 13.0827, lng: 80.2707 }).expect(500);

    expect(JSON.stringify(entries)).toContain('violates check constraint');
    expect(JSON.stringify(entries)).not.toMatch(/13\.0827|80\.2707/);
  });
});
