import { type DataSource, MigrationExecutor } from 'typeorm';

/** Stops a server that would otherwise pass /health and fail its data calls. */
export async function assertMigrated(dataSource: DataSource): Promise<void> {
  const pendingMigrations = await new MigrationExecutor(
    dataSource,
  ).getPendingMigrations();
  if (pendingMigrations.length > 0) {
    throw new Error(
      'The database has pending migrations; run "node dist/cli.js migrate"',
    );
  }
}
