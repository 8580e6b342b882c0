import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import axios from 'axios';
import { Pool } from 'pg';
import { runAdminCommand } from '../../dev/server/adminCommand';
import { startApiServer, type ApiServer } from '../../dev/server/apiServer';
import {
  createTemporaryDatabase,
  dropTemporaryDatabase,
} from '../../dev/server/databases';
import {
  DEVELOPMENT_SETTINGS,
  type ServerEnvironment,
} from '../../dev/server/serverEnvironment';

const PASSWORD = 'simulation-password';
/** The bcrypt hash of PASSWORD at the minimum cost, because every seed signs in several times. */
const PASSWORD_HASH =
  '$2b$04$zSNXGgmTDeVRRpmBSl.jlu7p/gU0QLpB2vgD1xGeFjJzdAfPPwZa6';
const RETAILER_CODES = ['R1', 'R2', 'R3'];

export interface Account {
  userId: string;
  email: string;
  routeId: string;
  retailerIds: string[];
}

/** The built server on an empty database. It has no DMS, so stores stay editable. */
export class SimulationServer {
  readonly pool: Pool;

  private constructor(
    private readonly environment: ServerEnvironment,
    private readonly apiServer: ApiServer,
  ) {
    this.pool = new Pool({
      connectionString: environment.DATABASE_URL,
      max: 2,
    });
  }

  static async start(): Promise<SimulationServer> {
    const environment = {
      ...DEVELOPMENT_SETTINGS,
      DATABASE_URL: await createTemporaryDatabase(),
      PHOTO_DIRECTORY: await mkdtemp(
        path.join(tmpdir(), 'beatbook-simulation-'),
      ),
    };
    try {
      await runAdminCommand(['migrate'], environment);
      return new SimulationServer(
        environment,
        await startApiServer(environment),
      );
    } catch (error) {
      await removeServerData(environment);
      throw error;
    }
  }

  get apiUrl(): string {
    return this.apiServer.apiUrl;
  }

  /** Each account is a supervisor with one route of a few retailers. */
  async createAccounts(accountCount: number): Promise<Account[]> {
    const names = Array.from(
      { length: accountCount },
      (_, index) => `supervisor${index}`,
    );
    await this.importRows(
      'users',
      names.map((name) => ({
        email: `${name}@example.com`,
        name,
        role: 'supervisor',
        region: 'South',
      })),
    );
    await this.importRows(
      'routes',
      names.map((name) => ({
        code: name,
        name,
        supervisorEmail: `${name}@example.com`,
      })),
    );
    await this.importRows(
      'retailers',
      names.flatMap((name) =>
        RETAILER_CODES.map((code) => ({
          code: `${name}-${code}`,
          name: `Shop ${code}`,
          routeCode: name,
        })),
      ),
    );
    await this.pool.query(
      'UPDATE users SET password_hash = $1, must_change_password = false',
      [PASSWORD_HASH],
    );
    const { rows } = await this.pool.query<Account>(
      `SELECT users.id AS "userId", users.email, routes.id AS "routeId",
              ARRAY(SELECT id::text FROM retailers WHERE route_id = routes.id ORDER BY code) AS "retailerIds"
       FROM users JOIN routes ON routes.user_id = users.id`,
    );
    return rows;
  }

  async requestToken({ email }: Account): Promise<string> {
    const { data } = await axios.post<{ token: string }>(
      `${this.apiUrl}/auth/login`,
      { email, password: PASSWORD },
    );
    return data.token;
  }

  async revokeTokens({ userId }: Account): Promise<void> {
    await this.pool.query('DELETE FROM sessions WHERE user_id = $1', [userId]);
  }

  /** Counts the files without a photo row, and the rows that lack one of their two files. */
  async countMismatchedPhotoFiles(): Promise<number> {
    const entries = await readdir(this.environment.PHOTO_DIRECTORY, {
      recursive: true,
      withFileTypes: true,
    });
    const fileNames = new Set(
      entries.filter((entry) => entry.isFile()).map(({ name }) => name),
    );
    const { rows } = await this.pool.query<{ id: string }>(
      'SELECT id FROM photos',
    );
    const expectedNames = rows.flatMap(({ id }) => [
      `${id}.full.jpg`,
      `${id}.thumbnail.jpg`,
    ]);
    const matchCount = expectedNames.filter((name) =>
      fileNames.has(name),
    ).length;
    return fileNames.size + expectedNames.length - 2 * matchCount;
  }

  async stop(): Promise<void> {
    await this.pool.end();
    await this.apiServer.stop();
    await removeServerData(this.environment);
  }

  private async importRows(type: string, rows: object[]): Promise<void> {
    await axios.post(
      `${this.apiUrl}/integration/imports/${type}`,
      { rows },
      { headers: { 'X-API-Key': this.environment.INTEGRATION_API_KEY } },
    );
  }
}

async function removeServerData(environment: ServerEnvironment): Promise<void> {
  await dropTemporaryDatabase(environment.DATABASE_URL);
  await rm(environment.PHOTO_DIRECTORY, { recursive: true });
}
