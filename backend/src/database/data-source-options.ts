import { Logger } from '@nestjs/common';
import pg from 'pg';
import type { DataSourceOptions } from 'typeorm';
import { ENTITIES } from './entities.js';
import { MIGRATIONS } from './migrations.js';
import { SnakeCaseNamingStrategy } from './snake-case-naming.strategy.js';

const CONNECT_TIMEOUT_MS = 10_000;
// On large tables PostgreSQL's JIT compiles the KPI queries for ten times as long as they run.
const SETTINGS_SQL = `SET jit = off; SET timezone = 'UTC'; SET datestyle = 'ISO'`;

// By default pg parses a date as local midnight, which can shift it by a day.
pg.types.setTypeParser(pg.types.builtins.DATE, (value) => value);
// A third of the default parser's cost. Connections use UTC, so the text always ends in +00.
pg.types.setTypeParser(
  pg.types.builtins.TIMESTAMPTZ,
  (value) => new Date(value),
);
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
    extra: { onConnect: (client: pg.Client) => client.query(SETTINGS_SQL) },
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
