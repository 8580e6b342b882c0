import { randomBytes } from 'node:crypto';
import { Client, escapeIdentifier, type QueryResultRow } from 'pg';
import { LOCAL_POSTGRES_URL } from './serverEnvironment';

const CONNECTION_TIMEOUT_MS = 10_000;

export async function queryDatabase<Row extends QueryResultRow>(
  databaseUrl: string,
  sql: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return (await client.query<Row>(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

function replaceDatabaseName(
  databaseUrl: string,
  databaseName: string,
): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getQuotedName(databaseUrl: string): string {
  return escapeIdentifier(
    decodeURIComponent(new URL(databaseUrl).pathname.slice(1)),
  );
}

export async function createDatabase(databaseUrl: string): Promise<void> {
  await queryDatabase(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `CREATE DATABASE ${getQuotedName(databaseUrl)}`,
  );
}

const TEST_DATABASE_URL =
  process.env.TEST_DATABASE_URL ?? `${LOCAL_POSTGRES_URL}/postgres`;

/** Creates a uniquely named database, empty or cloned from `templateUrl`, and returns its URL. */
export async function createTemporaryDatabase(
  templateUrl?: string,
): Promise<string> {
  const databaseName = `beatbook_temporary_${randomBytes(6).toString('hex')}`;
  const templateName = templateUrl ? getQuotedName(templateUrl) : 'template0';
  await queryDatabase(
    TEST_DATABASE_URL,
    `CREATE DATABASE ${databaseName} TEMPLATE ${templateName}`,
  );
  return replaceDatabaseName(TEST_DATABASE_URL, databaseName);
}

export async function dropTemporaryDatabase(
  databaseUrl: string,
): Promise<void> {
  // Not DROP … WITH (FORCE): a role without superuser rights may not terminate an autovacuum worker.
  await queryDatabase(
    databaseUrl,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`,
  );
  await queryDatabase(
    TEST_DATABASE_URL,
    `DROP DATABASE ${getQuotedName(databaseUrl)}`,
  );
}
