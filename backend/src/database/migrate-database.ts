import { Logger as WorkerLogger, runMigrations } from 'graphile-worker';
import { DataSource } from 'typeorm';
import { createDataSourceOptions } from './data-source-options.js';

/** Applies the pending migrations of the application and of the job queue. Returns the names of the former. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  const dataSource = await new DataSource(
    createDataSourceOptions(databaseUrl),
  ).initialize();
  try {
    const migrations = await dataSource.runMigrations();
    // runMigrations rejects on failure, so its log would add nothing.
    await runMigrations({
      connectionString: databaseUrl,
      logger: new WorkerLogger(() => () => {}),
    });
    return migrations.map(({ name }) => name);
  } finally {
    await dataSource.destroy();
  }
}
