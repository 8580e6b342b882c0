import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import axios, { type AxiosInstance } from 'axios';
import type { QueryResultRow } from 'pg';
import {
  startFakeDmsServer,
  type FakeDmsServer,
} from '../../dev/fakes/dmsServer';
import { startApiServer, type ApiServer } from '../../dev/server/apiServer';
import {
  createTemporaryDatabase,
  dropTemporaryDatabase,
  queryDatabase,
} from '../../dev/server/databases';
import {
  DEVELOPMENT_SETTINGS,
  FAKE_DMS_API_KEY,
  type ServerEnvironment,
} from '../../dev/server/serverEnvironment';
import { runAdminCommand } from '../../dev/server/adminCommand';
import { TEST_LOGINS, type TestRole } from '../../dev/testLogins';

export interface ServerData {
  databaseUrl: string;
  photoDirectory: string;
}

export async function deleteServerData({
  databaseUrl,
  photoDirectory,
}: ServerData): Promise<void> {
  await dropTemporaryDatabase(databaseUrl);
  await rm(photoDirectory, { recursive: true });
}

/** The built server with a database, a photo directory and a fake DMS of its own. */
export class TestServer {
  private constructor(
    readonly data: ServerData,
    readonly environment: ServerEnvironment,
    readonly dms: FakeDmsServer,
    private readonly apiServer: ApiServer,
  ) {}

  /** Starts on a copy of `template`, or on an empty, migrated database. */
  static async start({
    template,
    appUrl,
  }: {
    template?: ServerData;
    appUrl: string;
  }): Promise<TestServer> {
    const data = {
      databaseUrl: await createTemporaryDatabase(template?.databaseUrl),
      photoDirectory: await mkdtemp(path.join(tmpdir(), 'beatbook-photos-')),
    };
    const dms = await startFakeDmsServer({ apiKey: FAKE_DMS_API_KEY });
    const environment = {
      ...DEVELOPMENT_SETTINGS,
      DATABASE_URL: data.databaseUrl,
      PHOTO_DIRECTORY: data.photoDirectory,
      CORS_ORIGINS: appUrl,
      DMS_BASE_URL: dms.url,
      DMS_API_KEY: FAKE_DMS_API_KEY,
    };
    if (template) {
      await cp(template.photoDirectory, data.photoDirectory, {
        recursive: true,
      });
    } else {
      await runAdminCommand(['migrate'], environment);
    }
    return new TestServer(
      data,
      environment,
      dms,
      await startApiServer(environment),
    );
  }

  get apiUrl(): string {
    return this.apiServer.apiUrl;
  }

  /** Imports through the integration endpoint; `options` are its query parameters. */
  async importRows(
    type: string,
    rows: object[],
    options?: object,
  ): Promise<void> {
    const response = await axios.post<unknown>(
      `${this.apiUrl}/integration/imports/${type}`,
      { rows },
      {
        params: options,
        headers: { 'X-API-Key': this.environment.INTEGRATION_API_KEY },
        validateStatus: null,
      },
    );
    if (response.status >= 300) {
      throw new Error(
        `Import of ${type} returned ${response.status}: ${JSON.stringify(response.data)}`,
      );
    }
  }

  /** Returns an HTTP client that is signed in as the seeded user of `role`. */
  async createClient(role: TestRole): Promise<AxiosInstance> {
    const { data } = await axios.post<{ token: string }>(
      `${this.apiUrl}/auth/login`,
      TEST_LOGINS[role],
    );
    return axios.create({
      baseURL: this.apiUrl,
      headers: { Authorization: `Bearer ${data.token}` },
    });
  }

  runQuery<Row extends QueryResultRow>(
    sql: string,
    parameters?: unknown[],
  ): Promise<Row[]> {
    return queryDatabase<Row>(this.data.databaseUrl, sql, parameters);
  }

  /** True when no request has used the database in the last 200 ms. The ping first waits for any that occupies the event loop. */
  async isIdle(): Promise<boolean> {
    await axios.head(`${this.apiUrl}/ping`);
    const busyConnections = await this.runQuery(
      `SELECT pid FROM pg_stat_activity
       WHERE datname = current_database() AND application_name = 'beatbook'
         AND (state <> 'idle' OR state_change > now() - interval '200 ms')`,
    );
    return busyConnections.length === 0;
  }

  async stop(): Promise<void> {
    await this.dms.close();
    await this.apiServer.stop();
  }
}
