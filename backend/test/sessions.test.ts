import { JwtService } from '@nestjs/jwt';
import type { Agent, Test } from 'supertest';
import { describe, expect, it } from 'vitest';
import { setUserPassword } from '../src/auth/credentials.js';
import { User } from '../src/users/user.entity.js';
import { setClock } from './support/clock.js';
import { useTestServer } from './support/test-server.js';
import {
  createAgent,
  createSupervisor,
  TEST_PASSWORD,
  type TestUser,
} from './support/users.js';

const server = useTestServer();

async function signInOnSecondPhone({ email }: TestUser): Promise<Agent> {
  const { body } = await server.http
    .post('/auth/login')
    .send({ email, password: TEST_PASSWORD })
    .expect(200);
  return createAgent(server, body.token as string);
}

async function getDataCallStatus(agent: Agent): Promise<number> {
  const { status } = await agent.get('/insights');
  return status;
}

function changePassword(user: TestUser, fields: object = {}): Test {
  return user.http.put('/auth/password').send({
    currentPassword: TEST_PASSWORD,
    newPassword: 'new-password',
    ...fields,
  });
}

describe('token', () => {
  it.each([
    ['2025-03-30T23:59:59Z', 200],
    ['2025-03-31T00:00:00Z', 401],
  ])(
    'issued on 1 March and used at %s gets %i',
    async (time, expectedStatus) => {
      setClock('2025-03-01T00:00:00Z');
      const user = await createSupervisor(server);
      setClock(time);

      expect(await getDataCallStatus(user.http)).toBe(expectedStatus);
    },
  );

  it('is refused when signed with another secret', async () => {
    const user = await createSupervisor(server);
    const jwtService = new JwtService({ secret: 'another-secret' });
    const token = jwtService.sign(jwtService.decode<object>(user.token));

    expect(await getDataCallStatus(createAgent(server, token))).toBe(401);
  });

  it('is refused as soon as the user is deactivated', async () => {
    const user = await createSupervisor(server);
    await user.http.get('/insights').expect(200);

    await server.database.update(User, user.id, { isActive: false });

    expect(await getDataCallStatus(user.http)).toBe(401);
  });

  it('is refused as soon as an admin sets the password', async () => {
    const user = await createSupervisor(server);

    await setUserPassword(server.database, user.id, 'new-password', {
      isTemporary: false,
    });

    expect(await getDataCallStatus(user.http)).toBe(401);
  });

  it('records when the phone last reached the server', async () => {
    setClock('2025-03-01T08:00:00Z');
    const user = await createSupervisor(server, {
      lastSeenAt: new Date('2025-03-01T07:59:00Z'),
    });

    await user.http.get('/insights');

    const { lastSeenAt } = await server.database.findOneByOrFail(User, {
      id: user.id,
    });
    expect(lastSeenAt).toEqual(new Date('2025-03-01T08:00:00Z'));
  });
});

describe('POST /auth/refresh', () => {
  it('issues a token that outlives the first one', async () => {
    setClock('2025-03-01T00:00:00Z');
    const user = await createSupervisor(server);
    setClock('2025-03-21T00:00:00Z');

    const { body } = await user.http.post('/auth/refresh').expect(200);

    setClock('2025-04-19T00:00:00Z');
    expect(
      await getDataCallStatus(createAgent(server, body.token as string)),
    ).toBe(200);
  });

  it('keeps the old token valid, for a phone that lost the response', async () => {
    const user = await createSupervisor(server);

    await user.http.post('/auth/refresh').expect(200);

    expect(await getDataCallStatus(user.http)).toBe(200);
  });
});

describe('POST /auth/logout', () => {
  it('revokes every token of the session', async () => {
    setClock('2025-03-01T00:00:00Z');
    const user = await createSupervisor(server);
    setClock('2025-03-02T00:00:00Z');
    const { body } = await user.http.post('/auth/refresh');

    await createAgent(server, body.token as string)
      .post('/auth/logout')
      .expect(204);

    expect(await getDataCallStatus(user.http)).toBe(401);
  });

  it('keeps the session of a second phone', async () => {
    const user = await createSupervisor(server);
    const secondPhone = await signInOnSecondPhone(user);

    await user.http.post('/auth/logout').expect(204);

    expect(await getDataCallStatus(secondPhone)).toBe(200);
  });
});

describe('PUT /auth/password', () => {
  it.each([
    ['new-password', 200],
    [TEST_PASSWORD, 401],
  ])('makes a sign-in with %s return %i', async (password, expectedStatus) => {
    const user = await createSupervisor(server);
    await changePassword(user).expect(200);

    const response = await server.http
      .post('/auth/login')
      .send({ email: user.email, password });

    expect(response.status).toBe(expectedStatus);
  });

  it('keeps the calling session', async () => {
    const user = await createSupervisor(server);

    await changePassword(user).expect(200);

    expect(await getDataCallStatus(user.http)).toBe(200);
  });

  it('ends the other sessions', async () => {
    const user = await createSupervisor(server);
    const secondPhone = await signInOnSecondPhone(user);

    await changePassword(user).expect(200);

    expect(await getDataCallStatus(secondPhone)).toBe(401);
  });

  it.each([
    [{ currentPassword: 'wrong-password' }, 'INCORRECT_PASSWORD'],
    [{ newPassword: TEST_PASSWORD }, 'PASSWORD_UNCHANGED'],
    [{ newPassword: '1234567' }, 'VALIDATION_FAILED'],
    [{ newPassword: 'க'.repeat(25) }, 'VALIDATION_FAILED'],
  ])('refuses %j with 422 %s', async (fields, code) => {
    const user = await createSupervisor(server);

    const response = await changePassword(user, fields);

    expect(response).toMatchObject({ status: 422, body: { code } });
  });
});

describe('temporary password', () => {
  it('blocks data calls', async () => {
    const user = await createSupervisor(server, { mustChangePassword: true });

    const response = await user.http.get('/insights');

    expect(response).toMatchObject({
      status: 403,
      body: { code: 'PASSWORD_CHANGE_REQUIRED' },
    });
  });

  it('clears mustChangePassword once it is changed', async () => {
    const user = await createSupervisor(server, { mustChangePassword: true });

    const { body } = await changePassword(user);

    expect(body.user.mustChangePassword).toBe(false);
  });

  it('allows data calls once it is changed', async () => {
    const user = await createSupervisor(server, { mustChangePassword: true });

    await changePassword(user).expect(200);

    expect(await getDataCallStatus(user.http)).toBe(200);
  });
});
