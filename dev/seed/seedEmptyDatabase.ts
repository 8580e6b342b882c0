import { startApiServer } from '../server/apiServer';
import { queryDatabase } from '../server/databases';
import type { ServerEnvironment } from '../server/serverEnvironment';
import { seedCompany } from './seedCompany';

/** Seeds a migrated database through a temporary server. A database that has users is left unchanged. */
export async function seedEmptyDatabase(
  environment: ServerEnvironment,
): Promise<void> {
  const users = await queryDatabase(
    environment.DATABASE_URL,
    'SELECT 1 FROM users LIMIT 1',
  );
  if (users.length > 0) {
    return;
  }
  const server = await startApiServer(environment);
  try {
    await seedCompany({ apiUrl: server.apiUrl, environment });
  } finally {
    await server.stop();
  }
}
