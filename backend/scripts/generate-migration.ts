/**
 * Runs `typeorm migration:generate` against a temporary database that has every migration.
 * Arguments: the migration's name, then TypeORM options such as --check.
 */
import { spawnSync } from 'node:child_process';
import { createDatabase, dropDatabase } from '../test/support/databases.js';

function runTypeorm(
  databaseUrl: string,
  args: string[],
  stdout: 'inherit' | 'ignore',
): number {
  const { status } = spawnSync(
    'typeorm',
    [...args, '--dataSource', 'dist/database/data-source.js'],
    {
      env: { ...process.env, DATABASE_URL: databaseUrl },
      stdio: ['ignore', stdout, 'inherit'],
    },
  );
  return status ?? 1;
}

const [name, ...options] = process.argv.slice(2);
if (!name) {
  throw new Error('Usage: npm run generate:migration -- <Name>');
}

const databaseUrl = await createDatabase();
try {
  process.exitCode =
    runTypeorm(databaseUrl, ['migration:run'], 'ignore') ||
    runTypeorm(
      databaseUrl,
      [
        'migration:generate',
        `src/database/migrations/${name}`,
        '--pretty',
        ...options,
      ],
      'inherit',
    );
} finally {
  await dropDatabase(databaseUrl);
}
