import type { EntityManager } from 'typeorm';

/**
 * Serialises the writers of imported tables, across instances and the CLI, until the
 * transaction ends. An import decides between insert and update by what is stored.
 */
export async function lockImportedData(manager: EntityManager): Promise<void> {
  await manager.query(`SELECT pg_advisory_xact_lock(hashtext('imports'))`);
}
