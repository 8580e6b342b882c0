import 'reflect-metadata';
import type { TestProject } from 'vitest/node';
import { migrateDatabase } from '../../src/database/migrate-database.js';
import { createDatabase, dropDatabase } from './databases.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Migrates one template database per run; each test file works on its own clone. */
export async function setup(
  project: TestProject,
): Promise<() => Promise<void>> {
  const templateUrl = await createDatabase();
  try {
    await migrateDatabase(templateUrl);
  } catch (error) {
    await dropDatabase(templateUrl);
    throw error;
  }
  project.provide('templateDatabaseUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
