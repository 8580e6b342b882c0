import { Command, CommanderError } from 'commander';
import type { CliProcess } from './cli-process.js';
import { addExportCommand } from './export.command.js';
import { addGenerateTemplateCommand } from './generate-template.command.js';
import { addImportCommand } from './import.command.js';
import { addMigrateCommand } from './migrate.command.js';
import { addResetPasswordsCommand } from './reset-passwords.command.js';
import { addSetPasswordCommand } from './set-password.command.js';

function describeError(error: unknown): string {
  // A refused connection to a host with several addresses has no message of its own.
  if (error instanceof AggregateError) {
    return error.errors.map(describeError).join('; ');
  }
  return error instanceof Error ? error.message : String(error);
}

/** Runs one admin command and returns the exit code. */
export async function runCli(args: string[], cli: CliProcess): Promise<number> {
  const program = new Command('admin')
    .description('Back-office commands of the Beatbook server')
    .exitOverride()
    .configureOutput({
      writeOut: (text) => cli.stdout.write(text),
      writeErr: (text) => cli.stderr.write(text),
    });
  addMigrateCommand(program, cli);
  addImportCommand(program, cli);
  addGenerateTemplateCommand(program, cli);
  addExportCommand(program, cli);
  addSetPasswordCommand(program, cli);
  addResetPasswordsCommand(program, cli);

  try {
    await program.parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    // Commander has already printed its usage error or help.
    if (error instanceof CommanderError) {
      return error.exitCode;
    }
    cli.stderr.write(`error: ${describeError(error)}\n`);
    return 1;
  }
}
