import { spawnSync } from 'node:child_process';
import { CLI_PATH } from './server/adminCommand';
import {
  DEVELOPMENT_DATABASE_NAME,
  DEVELOPMENT_ENVIRONMENT,
} from './server/serverEnvironment';

const environment = { ...DEVELOPMENT_ENVIRONMENT, ...process.env };

// Any other database may be a real company's, which must not inherit the development time zone or currency.
const isDevelopmentDatabase = environment.DATABASE_URL.endsWith(
  `/${DEVELOPMENT_DATABASE_NAME}`,
);

const { status } = spawnSync(
  process.execPath,
  [CLI_PATH, ...process.argv.slice(2)],
  {
    env: isDevelopmentDatabase ? environment : process.env,
    stdio: 'inherit',
  },
);
process.exitCode = status ?? 1;
