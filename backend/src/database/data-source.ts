import { DataSource } from 'typeorm';
import { createDataSourceOptions } from './data-source-options.js';

/** For the TypeORM CLI, which scripts/generate-migration.ts runs. */
export const dataSource = new DataSource(
  createDataSourceOptions(process.env.DATABASE_URL ?? ''),
);
