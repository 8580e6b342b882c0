import { startApiServer } from '../server/apiServer';
import { queryDatabase } from '../server/databases';
import type { ServerEnvironment } from '../server/serverEnvironment';
import { seedCompany } from './seedCompany';

/** Exists from the start of a seed until its end. */
const MARKER_TABLE = 'unfinished_seed';

async function needsSeed(databaseUrl: string): Promise<boolean> {
  const users = await queryDatabase(
    databaseUrl,
    'SELECT 1 FROM users WHERE to_regclass($1) IS NULL LIMIT 1',
    [MARKER_TABLE],
  );
  return users.length === 0;
}

/**
 * Seeds a migrated database through a temporary server. A database that has
 * users is left unchanged, unless they come from an interrupted seed.
 */
export async function seedEmptyDatabase(
  environment: ServerEnvironment,
): Promise<void> {
  const databaseUrl = environment.DATABASE_URL;
  if (!(await needsSeed(databaseUrl))) {
    return;
  }
  await queryDatabase(
    databaseUrl,
    `CREATE TABLE IF NOT EXISTS ${MARKER_TABLE} (); TRUNCATE users CASCADE`,
  );
  const server = await startApiServer(environment);
  try {
    await seedCompany({ apiUrl: server.apiUrl, environment });
  } finally {
    await server.stop();
  }
  await queryDatabase(databaseUrl, `DROP TABLE ${MARKER_TABLE}`);
}
