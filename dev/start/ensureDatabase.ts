import { DatabaseError } from 'pg';
import { createDatabase, queryDatabase } from '../server/databases';
import { SetupError } from './SetupError';

const DATABASE_ABSENT_CODE = '3D000';
const URL_EXAMPLE = 'postgres://USER:PASSWORD@HOST:PORT/beatbook_dev';

async function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  try {
    await queryDatabase(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (
      !(error instanceof DatabaseError) ||
      error.code !== DATABASE_ABSENT_CODE
    ) {
      throw error;
    }
    await createDatabase(databaseUrl);
  }
}

export async function ensureDatabase(databaseUrl: string): Promise<void> {
  if (!URL.canParse(databaseUrl)) {
    throw new SetupError(
      `DATABASE_URL is not a URL: set it to ${URL_EXAMPLE}.`,
    );
  }
  try {
    await createDatabaseIfAbsent(databaseUrl);
  } catch (error) {
    const { host } = new URL(databaseUrl);
    const { code, message } = error as NodeJS.ErrnoException;
    throw new SetupError(
      error instanceof DatabaseError
        ? `PostgreSQL at ${host} refused the request (${message}): set DATABASE_URL=${URL_EXAMPLE}.`
        : `Cannot connect to PostgreSQL at ${host} (${code ?? message}): start it, or set DATABASE_URL=${URL_EXAMPLE}.`,
    );
  }
}
