import type { Test } from 'supertest';
import { describe, expect, it } from 'vitest';
import { runAdminCommand, useBackOffice } from './support/back-office.js';
import { createSupervisor, TEST_PASSWORD } from './support/users.js';

const { server, company } = useBackOffice();

const EMAIL = 'meera@example.com';

function signIn(password: string): Test {
  return server.http.post('/auth/login').send({ email: EMAIL, password });
}

describe('set-password', () => {
  it.each(['new password', 'new password\n', 'new password\r\n'])(
    'sets a permanent password from the input %j',
    async (input) => {
      await runAdminCommand(
        server.environment,
        ['set-password', 'Meera@Example.com'],
        input,
      );

      const { body } = await signIn('new password').expect(200);
      expect(body.user.mustChangePassword).toBe(false);
    },
  );

  it.each([
    ['a short password', EMAIL, 'short', 'at least 8 characters'],
    [
      'an unknown email',
      'nobody@example.com',
      'new password',
      'No user has the email nobody@example.com',
    ],
  ])('refuses %s', async (_name, email, input, message) => {
    const result = await runAdminCommand(
      server.environment,
      ['set-password', email],
      input,
    );

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining(message),
    });
  });
});

describe('reset-passwords', () => {
  it('prints a temporary password that must be changed', async () => {
    const { stdout } = await runAdminCommand(server.environment, [
      'reset-passwords',
      EMAIL,
    ]);
    const password = stdout.trim().split(',').at(-1) ?? '';

    const { body } = await signIn(password).expect(200);
    expect(body.user.mustChangePassword).toBe(true);
  });

  it('defaults to the active users without a password', async () => {
    await createSupervisor(server, {
      email: 'ravi@example.com',
      name: 'Ravi',
      passwordHash: null,
    });
    await createSupervisor(server, { passwordHash: null, isActive: false });

    const { stdout } = await runAdminCommand(server.environment, [
      'reset-passwords',
    ]);

    expect(stdout).toMatch(
      /^email,name,temporaryPassword\nravi@example\.com,Ravi,\w{4}-\w{4}-\w{4}\n$/,
    );
  });

  it('changes no password when one email is unknown', async () => {
    await runAdminCommand(server.environment, [
      'reset-passwords',
      EMAIL,
      'nobody@example.com',
    ]);

    expect((await signIn(TEST_PASSWORD)).status).toBe(200);
  });
});

it.each(['set-password', 'reset-passwords'])(
  "%s ends the user's sign-ins",
  async (command) => {
    await runAdminCommand(server.environment, [command, EMAIL], 'new password');

    expect((await company.supervisor.http.get('/routes')).status).toBe(401);
  },
);
