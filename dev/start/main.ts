import {
  execFileSync,
  spawn,
  type ChildProcess,
  type SpawnOptions,
} from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { startFakeDmsServer } from '../fakes/dmsServer';
import { BACKEND_DIRECTORY, ROOT_DIRECTORY } from '../paths';
import { seedEmptyDatabase } from '../seed/seedEmptyDatabase';
import { runAdminCommand } from '../server/adminCommand';
import { stopProcess, waitUntilServing } from '../server/apiServer';
import {
  DEVELOPMENT_ENVIRONMENT,
  FAKE_DMS_API_KEY,
  type ServerEnvironment,
} from '../server/serverEnvironment';
import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins';
import { ensureDatabase } from './ensureDatabase';
import { forwardServerOutput } from './forwardServerOutput';
import { getFreePorts } from './getFreePorts';
import { SetupError } from './SetupError';

const NEST_CLI_PATH = path.join(
  BACKEND_DIRECTORY,
  'node_modules/@nestjs/cli/bin/nest.js',
);
const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

const children: ChildProcess[] = [];
let isStopping = false;

async function stopAll(exitCode: number): Promise<void> {
  if (isStopping) {
    return;
  }
  isStopping = true;
  await Promise.all(children.map(stopProcess));
  process.exit(exitCode);
}

/** When any process exits, the others stop too. */
function startProcess(args: string[], options: SpawnOptions): ChildProcess {
  const child = spawn(process.execPath, args, {
    cwd: ROOT_DIRECTORY,
    ...options,
  });
  child.on('exit', (exitCode) => void stopAll(exitCode ?? 0));
  children.push(child);
  return child;
}

async function startDevelopment(): Promise<void> {
  if (!existsSync(NEST_CLI_PATH)) {
    throw new SetupError(
      'The server packages are missing: run `npm ci --prefix backend`.',
    );
  }
  const ports = await getFreePorts();
  const dms = await startFakeDmsServer({ apiKey: FAKE_DMS_API_KEY });
  const environment: ServerEnvironment = {
    ...DEVELOPMENT_ENVIRONMENT,
    CORS_ORIGINS: `http://localhost:${ports.preview},http://127.0.0.1:${ports.preview}`,
    DMS_BASE_URL: dms.url,
    DMS_API_KEY: FAKE_DMS_API_KEY,
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
    EXPO_PUBLIC_API_PORT: String(ports.api),
    ...process.env,
  };
  const env = { ...process.env, ...environment };

  await ensureDatabase(environment.DATABASE_URL);
  console.log('Building the server and preparing the database…');
  execFileSync(process.execPath, [NEST_CLI_PATH, 'build'], {
    cwd: BACKEND_DIRECTORY,
    stdio: 'inherit',
  });
  await runAdminCommand(['migrate'], environment);
  await seedEmptyDatabase(environment);

  const api = startProcess(
    [NEST_CLI_PATH, 'start', '--watch', '--preserveWatchOutput'],
    {
      cwd: BACKEND_DIRECTORY,
      env,
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  forwardServerOutput(api);
  const preview = startProcess(
    [EXPO_CLI_PATH, 'start', 'dev/browser', '--port', String(ports.preview)],
    {
      env,
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  await waitUntilServing(`http://127.0.0.1:${ports.api}/health`, api);
  await waitUntilServing(`http://localhost:${ports.preview}/status`, preview);

  console.log(`
Beatbook is running. Ctrl-C stops it.

  Browser preview  http://localhost:${ports.preview}
  Phone            port ${ports.phone}; scan the QR code below
  API              http://localhost:${ports.api}
  Fake DMS         ${dms.url}
  Test logins      ${TEST_LOGINS.supervisor.email}, ${TEST_LOGINS.manager.email}
  Password         ${TEST_PASSWORD}
`);

  // This process owns the terminal, because Expo prints its QR code only when interactive.
  startProcess(
    [EXPO_CLI_PATH, 'start', 'dev/phone', '--port', String(ports.phone)],
    { env, stdio: 'inherit' },
  );
}

process.on('SIGINT', () => void stopAll(0));
process.on('SIGTERM', () => void stopAll(0));

startDevelopment().catch((error: unknown) => {
  if (!isStopping) {
    console.error(error instanceof SetupError ? error.message : error);
  }
  return stopAll(1);
});
