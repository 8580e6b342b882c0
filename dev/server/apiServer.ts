import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import getPort from 'get-port';
import { BACKEND_DIRECTORY } from '../paths';
import type { ServerEnvironment } from './serverEnvironment';

const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 50;

export interface ApiServer {
  apiUrl: string;
  process: ChildProcess;
  stop: () => Promise<void>;
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (isRunning(child)) {
    child.kill();
    await once(child, 'exit');
  }
}

/** Polls `url` until it answers 2xx. Rejects when `child` exits first or on timeout. */
export async function waitUntilServing(
  url: string,
  child: ChildProcess,
): Promise<void> {
  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (isRunning(child) && Date.now() < deadlineMs) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) {
      return;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  await stopProcess(child);
  throw new Error(
    `"${child.spawnargs.join(' ')}" did not start serving ${url}`,
  );
}

/** Starts the built server on a free port. Its request log is discarded. */
export async function startApiServer(
  environment: ServerEnvironment,
): Promise<ApiServer> {
  const port = await getPort();
  const apiUrl = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, ['dist/main.js'], {
    cwd: BACKEND_DIRECTORY,
    env: { ...process.env, ...environment, PORT: String(port) },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  await waitUntilServing(`${apiUrl}/health`, child);
  return { apiUrl, process: child, stop: () => stopProcess(child) };
}
