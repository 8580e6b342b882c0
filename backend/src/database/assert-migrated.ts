import { type DataSource, MigrationExecutor } from 'typeorm';

/** Without this check a server would pass /health and fail its data calls. */
export async function assertMigrated(dataSource: DataSource): Promise<void> {
  const pendingMigrations = await new MigrationExecutor(
    dataSource,
  ).getPendingMigrations();
  if (pendingMigrations.length > 0) {
    throw new Error(
      'The database has pending migrations. Run the migrate command first',
    );
  }
}
