import { Logger } from '@nestjs/common';
import pg from 'pg';
import type { DataSourceOptions } from 'typeorm';
import { ENTITIES } from './entities.js';
import { MIGRATIONS } from './migrations.js';
import { SnakeCaseNamingStrategy } from './snake-case-naming.strategy.js';

const CONNECT_TIMEOUT_MS = 10_000;

// By default pg parses a date as local midnight, which can shift it by a day.
pg.types.setTypeParser(pg.types.builtins.DATE, (value) => value);
// By default numeric arrives as a string. Money is summed in SQL, so a number only carries the result.
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

const logger = new Logger('Database');

export function createDataSourceOptions(
  databaseUrl: string,
  poolSize?: number,
): DataSourceOptions {
  return {
    type: 'postgres',
    driver: pg,
    url: databaseUrl,
    poolSize,
    connectTimeoutMS: CONNECT_TIMEOUT_MS,
    applicationName: 'beatbook',
    // On large tables PostgreSQL's JIT compiles the KPI queries for ten times as long as they run.
    extra: { onConnect: (client: pg.Client) => client.query('SET jit = off') },
    // Selects gen_random_uuid(), which is built into PostgreSQL 13 and later.
    uuidExtension: 'pgcrypto',
    installExtensions: false,
    entities: ENTITIES,
    migrations: MIGRATIONS,
    namingStrategy: new SnakeCaseNamingStrategy(),
    poolErrorHandler: (error: Error) =>
      logger.warn(`Idle connection lost: ${error.message}`),
  };
}
