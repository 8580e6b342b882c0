import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDatabase, dropDatabase } from './databases.js';

export type Environment = Record<string, string>;

export const INTEGRATION_API_KEY = 'test-integration-key';

/** A complete server configuration with a new database and photo directory. */
export async function createEnvironment(
  templateDatabaseUrl?: string,
): Promise<Environment> {
  return {
    DATABASE_URL: await createDatabase(templateDatabaseUrl),
    PHOTO_DIRECTORY: await mkdtemp(join(tmpdir(), 'beatbook-photos-')),
    JWT_SECRET: 'test-secret-with-at-least-32-characters',
    COMPANY_TIME_ZONE: 'Asia/Kolkata',
    COMPANY_CURRENCY: 'INR',
    COMPANY_LOCALE: 'en-IN',
    COMPANY_WEEKLY_OFF_DAY: 'sunday',
    INTEGRATION_API_KEY,
  };
}

export async function destroyEnvironment(
  environment: Environment,
): Promise<void> {
  await dropDatabase(environment.DATABASE_URL);
  await rm(environment.PHOTO_DIRECTORY, { recursive: true, force: true });
}
