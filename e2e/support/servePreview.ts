import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';
import sirv from 'sirv';
import { ROOT_DIRECTORY } from '../../dev/paths';

const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/browser');

export interface PreviewServer {
  appUrl: string;
  close: () => void;
}

/** Builds the browser preview in production mode and serves it on a free port. */
export async function servePreview(): Promise<PreviewServer> {
  await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--platform', 'web'],
    {
      cwd: PREVIEW_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  const server = createServer(
    sirv(path.join(PREVIEW_DIRECTORY, 'dist'), { single: true }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    appUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close(),
  };
}
