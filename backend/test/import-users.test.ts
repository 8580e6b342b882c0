import { describe, expect, it } from 'vitest';
import { User } from '../src/users/user.entity.js';
import { useBackOffice } from './support/back-office.js';
import { openEventStream } from './support/event-stream.js';
import { createSupervisor } from './support/users.js';

const { server, company, importRows } = useBackOffice();

function buildUser(name: string, values: object = {}): object {
  return {
    email: `${name}@example.com`,
    name,
    role: 'supervisor',
    region: 'Chennai',
    ...values,
  };
}

function getUser(name: string): Promise<User> {
  return server.database.findOneByOrFail(User, {
    email: `${name}@example.com`,
  });
}

describe('users import', () => {
  it.each(['supervisor', 'manager'])(
    'links a %s to a manager in a later row',
    async (role) => {
      await importRows('users', [
        buildUser('ravi', { role, managerEmail: 'Priya@example.com' }),
        buildUser('priya', { role: 'Manager' }),
      ]).expect(200);

      expect((await getUser('ravi')).managerId).toBe(
        (await getUser('priya')).id,
      );
    },
  );

  it('uses the stored spelling of a region', async () => {
    await importRows('users', [
      buildUser('ravi', { region: 'CHENNAI' }),
    ]).expect(200);

    expect((await getUser('ravi')).region).toBe('Chennai');
  });

  it('ends the sign-ins of a user whose role changes', async () => {
    const user = await createSupervisor(server, { email: 'ravi@example.com' });

    await importRows('users', [buildUser('ravi', { role: 'manager' })]).expect(
      200,
    );

    expect((await user.http.get('/team')).status).toBe(401);
  });

  it('keeps the sign-ins of an updated user', async () => {
    await importRows('users', [buildUser('meera', { name: 'Meera K' })]).expect(
      200,
    );

    expect((await company.supervisor.http.get('/routes')).status).toBe(200);
  });

  it.each([
    [
      'an unknown manager',
      buildUser('ravi', { managerEmail: 'nobody@example.com' }),
      'managerEmail',
    ],
    [
      'a supervisor as the manager',
      buildUser('ravi', { managerEmail: 'meera@example.com' }),
      'managerEmail',
    ],
    [
      'a user as their own manager',
      buildUser('ravi', { role: 'manager', managerEmail: 'ravi@example.com' }),
      'managerEmail',
    ],
    [
      'a new role for a supervisor with a territory',
      buildUser('meera', { role: 'manager' }),
      'role',
    ],
    ['a new role for a manager with a team', buildUser('arjun'), 'role'],
  ])('refuses %s', async (_name, row, column) => {
    const { body } = await importRows('users', [row]).expect(422);

    expect(body.rowErrors).toMatchObject([{ row: 1, column }]);
  });

  it("skips a supervisor whose manager's row is skipped", async () => {
    const { body } = await importRows(
      'users',
      [
        buildUser('ravi', { managerEmail: 'priya@example.com' }),
        buildUser('priya', {
          role: 'manager',
          managerEmail: 'nobody@example.com',
        }),
        buildUser('farah'),
      ],
      { skipInvalidRows: true },
    );

    expect(body).toMatchObject({ createdCount: 1, skippedCount: 2 });
  });
});

describe('deactivation by import', () => {
  const deactivateSupervisor = () =>
    importRows('users', [buildUser('meera', { isActive: 'no' })]).expect(200);
  const reactivateSupervisor = () =>
    importRows('users', [buildUser('meera', { isActive: 'yes' })]).expect(200);

  it("closes the user's event streams", async () => {
    const stream = await openEventStream(server, company.supervisor.token);

    await deactivateSupervisor();

    await expect.poll(() => stream.isClosed).toBe(true);
  });

  it('keeps the sessions revoked after a reactivation', async () => {
    await deactivateSupervisor();
    await reactivateSupervisor();

    expect((await company.supervisor.http.get('/routes')).status).toBe(401);
  });

  it('keeps the first deactivation time on a repeated import', async () => {
    await deactivateSupervisor();
    const { deactivatedAt } = await getUser('meera');

    await deactivateSupervisor();

    expect(deactivatedAt).toBeInstanceOf(Date);
    expect((await getUser('meera')).deactivatedAt).toEqual(deactivatedAt);
  });

  it('clears the deactivation time on reactivation', async () => {
    await deactivateSupervisor();

    await reactivateSupervisor();

    expect(await getUser('meera')).toMatchObject({
      isActive: true,
      deactivatedAt: null,
    });
  });
});
