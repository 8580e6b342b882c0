import { randomUUID } from 'node:crypto';
import bcrypt from 'bcrypt';
import supertest, { type Agent } from 'supertest';
import { SessionsService } from '../../src/auth/sessions.service.js';
import { User, UserRole } from '../../src/users/user.entity.js';
import type { TestServer } from './test-server.js';

export const TEST_PASSWORD = 'test-password';
// The lowest cost keeps sign-in tests fast.
const TEST_PASSWORD_HASH = bcrypt.hashSync(TEST_PASSWORD, 4);

export interface TestUser extends User {
  token: string;
  /** Sends requests with this user's token. */
  http: Agent;
}

export function createAgent(server: TestServer, token: string): Agent {
  return supertest.agent(server.url).set('Authorization', `Bearer ${token}`);
}

async function createUser(
  server: TestServer,
  values: Partial<User>,
): Promise<TestUser> {
  const user = await server.database.save(User, {
    email: `${randomUUID()}@example.com`,
    region: 'Chennai',
    passwordHash: TEST_PASSWORD_HASH,
    ...values,
  });
  const { token } = await server.app
    .get(SessionsService)
    .startSession(server.database, user.id);
  return { ...user, token, http: createAgent(server, token) };
}

/** Creates a signed-in supervisor. */
export function createSupervisor(
  server: TestServer,
  overrides: Partial<User> = {},
): Promise<TestUser> {
  return createUser(server, {
    name: 'Test Supervisor',
    role: UserRole.Supervisor,
    ...overrides,
  });
}

/** Creates a signed-in manager. */
export function createManager(
  server: TestServer,
  overrides: Partial<User> = {},
): Promise<TestUser> {
  return createUser(server, {
    name: 'Test Manager',
    role: UserRole.Manager,
    ...overrides,
  });
}
