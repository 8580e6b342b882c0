import type { Test } from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';
import { setClock } from './support/clock.js';
import { startTestServer, useTestServer } from './support/test-server.js';
import {
  createAgent,
  createManager,
  createSupervisor,
  TEST_PASSWORD,
} from './support/users.js';

const server = useTestServer({ TRUSTED_PROXY_COUNT: '1' });

function signIn(email: string, password: string, address = '192.0.2.1'): Test {
  return server.http
    .post('/auth/login')
    .set('X-Forwarded-For', address)
    .send({ email, password });
}

async function failSignIn(
  email: string,
  attemptCount: number,
  address?: string,
): Promise<number[]> {
  const responses = await Promise.all(
    Array.from({ length: attemptCount }, () =>
      signIn(email, 'wrong-password', address),
    ),
  );
  return responses.map(({ status }) => status);
}

describe('POST /auth/login', () => {
  it('returns a 30-day token, the user and the company settings', async () => {
    setClock('2025-03-01T00:00:00Z');
    const manager = await createManager(server);
    const user = await createSupervisor(server, {
      managerId: manager.id,
      joinDate: '2024-06-01',
    });

    const response = await signIn(user.email, TEST_PASSWORD).expect(200);

    expect(response.body).toEqual({
      token: expect.any(String),
      expiresAt: '2025-03-31T00:00:00.000Z',
      user: {
        id: user.id,
        email: user.email,
        name: 'Test Supervisor',
        role: 'supervisor',
        managerId: manager.id,
        region: 'Chennai',
        joinDate: '2024-06-01',
        mustChangePassword: false,
      },
      company: {
        timeZone: 'Asia/Kolkata',
        currency: 'INR',
        locale: 'en-IN',
        weeklyOffDay: 'sunday',
      },
    });
  });

  it('issues a token that authorises data calls', async () => {
    const user = await createSupervisor(server);
    const { body } = await signIn(user.email, TEST_PASSWORD);

    const response = await createAgent(server, body.token as string).get(
      '/insights',
    );

    expect(response.status).toBe(200);
  });

  it('matches the email without case or surrounding spaces', async () => {
    await createSupervisor(server, { email: 'priya@example.com' });

    const response = await signIn('  Priya@Example.COM ', TEST_PASSWORD);

    expect(response.status).toBe(200);
  });

  it.each([
    { cause: 'a wrong password', password: 'wrong-password' },
    { cause: 'an unknown email', email: 'unknown@example.com' },
    { cause: 'a deactivated user', values: { isActive: false } },
    {
      cause: 'a user without a password',
      values: { passwordHash: null },
      password: '',
    },
  ])('gives the same 401 for $cause', async ({ values, email, password }) => {
    const user = await createSupervisor(server, values);

    const response = await signIn(
      email ?? user.email,
      password ?? TEST_PASSWORD,
    ).expect(401);

    expect(response.body).toEqual({
      code: 'INVALID_CREDENTIALS',
      message: 'email or password is incorrect',
    });
  });
});

describe('sign-in limits', () => {
  it('returns 429 with Retry-After after 10 failures, even for the right password', async () => {
    setClock('2025-03-01T00:00:00Z');
    const user = await createSupervisor(server);
    await failSignIn(user.email, 10);

    const response = await signIn(user.email, TEST_PASSWORD);

    expect(response).toMatchObject({
      status: 429,
      headers: { 'retry-after': '900' },
      body: { code: 'TOO_MANY_REQUESTS' },
    });
  });

  it('checks only 10 of 30 concurrent guesses, also for an unknown email', async () => {
    const statuses = await failSignIn('nobody@example.com', 30);

    expect(statuses.filter((status) => status !== 429)).toHaveLength(10);
  });

  it('lifts the limit after 15 minutes', async () => {
    setClock('2025-03-01T00:00:00Z');
    const user = await createSupervisor(server);
    await failSignIn(user.email, 11);
    setClock('2025-03-01T00:15:00Z');

    const response = await signIn(user.email, TEST_PASSWORD);

    expect(response.status).toBe(200);
  });

  it('does not lock out another user behind the same address', async () => {
    const user = await createSupervisor(server);
    await failSignIn('neighbour@example.com', 60);

    const response = await signIn(user.email, TEST_PASSWORD);

    expect(response.status).toBe(200);
  });

  it('does not let one address lock the account for other addresses', async () => {
    const user = await createSupervisor(server);
    await failSignIn(user.email, 60, '192.0.2.2');

    const response = await signIn(user.email, TEST_PASSWORD);

    expect(response.status).toBe(200);
  });

  it('limits an account after 50 failures across addresses', async () => {
    const user = await createSupervisor(server);
    for (const host of [11, 12, 13, 14, 15]) {
      await failSignIn(user.email, 10, `192.0.2.${host}`);
    }

    const response = await signIn(user.email, TEST_PASSWORD);

    expect(response.status).toBe(429);
  });

  it('resets the count on a successful sign-in', async () => {
    const user = await createSupervisor(server);
    await failSignIn(user.email, 9);
    await signIn(user.email, TEST_PASSWORD).expect(200);

    const statuses = await failSignIn(user.email, 2);

    expect(statuses).toEqual([401, 401]);
  });

  it('shares the count between server instances', async () => {
    const otherServer = await startTestServer(server.environment);
    onTestFinished(() => otherServer.app.close());
    const { email } = await createSupervisor(server);
    await failSignIn(email, 10, '127.0.0.1');

    const response = await otherServer.http
      .post('/auth/login')
      .send({ email, password: TEST_PASSWORD });

    expect(response.status).toBe(429);
  });
});
