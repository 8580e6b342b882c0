import type { Command } from 'commander';
import { loadAppConfig } from '../config/load-app-config.js';
import type { CliProcess } from './cli-process.js';

export function addMigrateCommand(program: Command, cli: CliProcess): void {
  program
    .command('migrate')
    .description('apply the pending database migrations')
    .action(async () => {
      const { databaseUrl } = loadAppConfig(cli.env);
      // Loaded on demand, so that other commands start without the job queue library.
      const { migrateDatabase } =
        await import('../database/migrate-database.js');
      for (const name of await migrateDatabase(databaseUrl)) {
        cli.stdout.write(`Applied ${name}\n`);
      }
      cli.stdout.write('The database is up to date.\n');
    });
}
