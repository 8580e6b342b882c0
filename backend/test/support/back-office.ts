import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import type { Test } from 'supertest';
import { beforeEach, onTestFinished } from 'vitest';
import { runCli } from '../../src/cli/run-cli.js';
import { Distributor } from '../../src/distributors/distributor.entity.js';
import type { ImportOptionsDto } from '../../src/imports/dto/import-options.dto.js';
import type { ImportType } from '../../src/imports/import-type.js';
import type { Route } from '../../src/routes/route.entity.js';
import { type Environment, INTEGRATION_API_KEY } from './environment.js';
import { createDistributor, createRoute } from './territory.js';
import { type TestServer, useTestServer } from './test-server.js';
import { createManager, createSupervisor, type TestUser } from './users.js';

/** A manager, and a supervisor with the distributors D-1042 and D-1057 and the route CHN-01. */
export interface TestCompany {
  manager: TestUser;
  supervisor: TestUser;
  distributor: Distributor;
  route: Route;
}

export interface BackOffice {
  server: TestServer;
  company: TestCompany;
  importFile: (
    type: `${ImportType}`,
    content: string | Buffer,
    options?: ImportOptionsDto,
  ) => Test;
  importRows: (
    type: `${ImportType}`,
    rows: unknown,
    options?: ImportOptionsDto,
  ) => Test;
  /** The outstanding balances of D-1042 and D-1057. */
  getBalances: () => Promise<number[]>;
}

/** Much faster than TRUNCATE. In one statement, foreign keys are checked only at its end. */
async function deleteAllRows({ database }: TestServer): Promise<void> {
  const deletions = database.dataSource.entityMetadatas.map(
    ({ tableName }) => `deleted_${tableName} AS (DELETE FROM ${tableName})`,
  );
  await database.query(`WITH ${deletions.join(', ')} SELECT`);
}

async function createCompany(server: TestServer): Promise<TestCompany> {
  const manager = await createManager(server, { email: 'arjun@example.com' });
  const supervisor = await createSupervisor(server, {
    email: 'meera@example.com',
    name: 'Meera Krishnan',
    managerId: manager.id,
  });
  const userId = supervisor.id;
  const distributor = await createDistributor(server, {
    userId,
    code: 'D-1042',
  });
  await createDistributor(server, { userId, code: 'D-1057' });
  const route = await createRoute(server, { userId, code: 'CHN-01' });
  return { manager, supervisor, distributor, route };
}

/** Runs a server whose database holds only a TestCompany at the start of each test. */
export function useBackOffice(): BackOffice {
  const server = useTestServer();
  const company = {} as TestCompany;
  beforeEach(async () => {
    await deleteAllRows(server);
    Object.assign(company, await createCompany(server));
  });

  const postImport = (type: string, options: ImportOptionsDto = {}): Test =>
    server.http
      .post(`/integration/imports/${type}`)
      .set('X-API-Key', INTEGRATION_API_KEY)
      .query(options);

  return {
    server,
    company,
    importFile: (type, content, options) =>
      postImport(type, options).attach('file', Buffer.from(content), 'upload'),
    importRows: (type, rows, options) =>
      postImport(type, options).send({ rows }),
    getBalances: async () => {
      const distributors = await server.database.find(Distributor, {
        order: { code: 'ASC' },
      });
      return distributors.map(({ outstanding }) => outstanding);
    },
  };
}

export interface CommandResult {
  exitCode: number;
  stdout: string;
  stderr: string;
}

export async function runAdminCommand(
  environment: Environment,
  args: string[],
  input = '',
): Promise<CommandResult> {
  const output = { stdout: '', stderr: '' };
  const exitCode = await runCli(args, {
    env: environment,
    stdin: Readable.from([input]),
    stdout: { write: (text) => (output.stdout += text) },
    stderr: { write: (text) => (output.stderr += text) },
  });
  return { exitCode, ...output };
}

/** A path in a new directory that is removed when the test ends. */
export async function createTemporaryPath(fileName: string): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'beatbook-admin-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return join(directory, fileName);
}
