import { createInterface } from 'node:readline';
import type { Command } from 'commander';
import { AdminPasswordsService } from '../users/admin-passwords.service.js';
import type { CliProcess } from './cli-process.js';
import { runWithService } from './run-with-service.js';

/** Reads one line. With no output stream, a terminal does not echo it. */
async function readPassword({ stdin, stderr }: CliProcess): Promise<string> {
  if (stdin.isTTY) {
    stderr.write('Type the new password and press Enter.\n');
  }
  const lines = createInterface({ input: stdin, terminal: stdin.isTTY });
  try {
    for await (const line of lines) {
      return line;
    }
    return '';
  } finally {
    lines.close();
  }
}

export function addSetPasswordCommand(program: Command, cli: CliProcess): void {
  program
    .command('set-password')
    .description(
      "set a user's password from standard input, and end their sign-ins",
    )
    .argument('<email>')
    .action(async (email: string) => {
      const password = await readPassword(cli);
      await runWithService(cli, AdminPasswordsService, (service) =>
        service.setPassword(email, password),
      );
      cli.stdout.write(`Set the password of ${email}.\n`);
    });
}
