import { randomBytes } from 'node:crypto';
import pg from 'pg';

const SERVER_URL =
  process.env.TEST_DATABASE_URL ??
  'postgres://postgres:postgres@127.0.0.1:5432/postgres';

async function runStatement(sql: string): Promise<void> {
  const client = new pg.Client(SERVER_URL);
  await client.connect();
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}

function getDatabaseName(databaseUrl: string): string {
  return new URL(databaseUrl).pathname.slice(1);
}

/** Creates a uniquely named database, empty or cloned from `templateUrl`, and returns its URL. */
export async function createDatabase(templateUrl?: string): Promise<string> {
  const url = new URL(SERVER_URL);
  url.pathname = `beatbook_test_${randomBytes(6).toString('hex')}`;
  const templateName = templateUrl ? getDatabaseName(templateUrl) : 'template0';
  await runStatement(
    `CREATE DATABASE ${getDatabaseName(url.href)} TEMPLATE ${templateName}`,
  );
  return url.href;
}

/** No FORCE: a role that is not a superuser is refused it while autovacuum is in the database. */
export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runStatement(`DROP DATABASE ${getDatabaseName(databaseUrl)}`);
}
