import getPort from 'get-port';
import { SetupError } from './SetupError';

export interface DevPorts {
  api: number;
  preview: number;
  phone: number;
}

async function getFreePort(
  variableName: string,
  defaultPort: number,
): Promise<number> {
  const port = Number(process.env[variableName] ?? defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new SetupError(
      `${variableName} is not a port number: set it to a value from 1 to 65535.`,
    );
  }
  if ((await getPort({ port })) !== port) {
    throw new SetupError(
      `Port ${port} is in use: stop the program that holds it, or set ${variableName} to a free port.`,
    );
  }
  return port;
}

export async function getFreePorts(): Promise<DevPorts> {
  return {
    api: await getFreePort('PORT', 3000),
    preview: await getFreePort('PREVIEW_PORT', 8081),
    phone: await getFreePort('PHONE_PORT', 8082),
  };
}
