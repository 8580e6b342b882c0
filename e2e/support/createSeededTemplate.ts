import { seedCompany } from '../../dev/seed/seedCompany';
import { TestServer, type ServerData } from './TestServer';

/** Seeds the company once; each test then starts on a copy. */
export async function createSeededTemplate(
  appUrl: string,
): Promise<ServerData> {
  const server = await TestServer.start({ appUrl });
  try {
    await seedCompany({
      apiUrl: server.apiUrl,
      environment: server.environment,
    });
  } finally {
    await server.stop();
  }
  return server.data;
}
