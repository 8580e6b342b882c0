import { execFile, type PromiseWithChild } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { BACKEND_DIRECTORY } from '../paths';
import type { ServerEnvironment } from './serverEnvironment';

export const CLI_PATH = path.join(BACKEND_DIRECTORY, 'dist/cli.js');

export function startAdminCommand(
  args: string[],
  environment: ServerEnvironment,
): PromiseWithChild<{ stdout: string }> {
  return promisify(execFile)(process.execPath, [CLI_PATH, ...args], {
    env: { ...process.env, ...environment },
  });
}

/** Runs the built admin CLI and returns its standard output. Rejects on a non-zero exit code. */
export async function runAdminCommand(
  args: string[],
  environment: ServerEnvironment,
  input?: string,
): Promise<string> {
  const command = startAdminCommand(args, environment);
  command.child.stdin?.end(input);
  return (await command).stdout;
}
