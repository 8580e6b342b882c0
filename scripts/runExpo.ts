import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../dev/paths';

export const FRONTEND_DIRECTORY = path.join(ROOT_DIRECTORY, 'frontend');

/** Runs the Expo CLI on the production app and returns its standard output. */
export function runExpo(args: string[]): string {
  return execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...args],
    {
      cwd: FRONTEND_DIRECTORY,
      encoding: 'utf8',
      env: {
        // The output of these checks is never installed, so a reserved address is sufficient.
        EXPO_PUBLIC_API_URL: 'https://api.example.com',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        ...process.env,
      },
    },
  );
}
