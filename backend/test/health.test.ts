import { expect, it } from 'vitest';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

it('answers GET /health with 200 while the database is reachable', async () => {
  const response = await server.http.get('/health');

  expect(response).toMatchObject({ status: 200, body: { status: 'ok' } });
});

it('answers HEAD /ping with 204', async () => {
  const response = await server.http.head('/ping');

  expect(response.status).toBe(204);
});
