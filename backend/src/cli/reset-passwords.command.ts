import type { Command } from 'commander';
import { formatCsvRows } from '../spreadsheets/write-spreadsheet.js';
import { AdminPasswordsService } from '../users/admin-passwords.service.js';
import type { CliProcess } from './cli-process.js';
import { runWithService } from './run-with-service.js';

export function addResetPasswordsCommand(
  program: Command,
  cli: CliProcess,
): void {
  program
    .command('reset-passwords')
    .description('issue temporary passwords and print them as CSV')
    .argument('[emails...]', 'default: every active user without a password')
    .action(async (emails: string[]) => {
      const passwords = await runWithService(
        cli,
        AdminPasswordsService,
        (service) => service.resetPasswords(emails),
      );
      if (passwords.length === 0) {
        cli.stderr.write(
          'No active user lacks a password. To replace one, give its email.\n',
        );
        return;
      }
      const rows = passwords.map(({ user, password }) => [
        user.email,
        user.name,
        password,
      ]);
      cli.stdout.write(
        formatCsvRows([['email', 'name', 'temporaryPassword'], ...rows], '\n'),
      );
    });
}
