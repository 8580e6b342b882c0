import type { KeyValueStorage } from './keyValueStorage';
import { SCHEMA_VERSION_KEY } from './storageKeys';

/** Must be idempotent: it runs again when the app is killed before the version is stored. */
export type StorageMigration = (storage: KeyValueStorage) => Promise<void>;

/** The migration at index 0 converts schemaVersion 1 to 2, and so on. Append only. */
const STORAGE_MIGRATIONS: readonly StorageMigration[] = [];

/** Rejects, without writing, when a later app version wrote the stored data. */
export async function migrateStorage(
  storage: KeyValueStorage,
  migrations = STORAGE_MIGRATIONS,
): Promise<void> {
  const latestVersion = migrations.length + 1;
  const storedValue = await storage.getItem(SCHEMA_VERSION_KEY);
  if (storedValue === null) {
    await storage.setItem(SCHEMA_VERSION_KEY, String(latestVersion));
    return;
  }

  // A corrupt value counts as version 1, which is safe because migrations are idempotent.
  let schemaVersion = Math.max(Number.parseInt(storedValue, 10) || 1, 1);
  if (schemaVersion > latestVersion) {
    throw new Error(`Unsupported storage schemaVersion ${schemaVersion}`);
  }
  for (const runMigration of migrations.slice(schemaVersion - 1)) {
    await runMigration(storage);
    schemaVersion += 1;
    await storage.setItem(SCHEMA_VERSION_KEY, String(schemaVersion));
  }
}
