import { ConsoleLogger } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { DataSource } from 'typeorm';
import { AppHttpAdapter } from './app-http-adapter.js';
import { AppModule } from './app.module.js';
import { loadAppConfig } from './config/load-app-config.js';
import { configureApp } from './configure-app.js';
import { assertMigrated } from './database/assert-migrated.js';

// Longer than the usual 60 seconds of a proxy, which would otherwise reuse a closing connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

const logger = new ConsoleLogger({ json: true, flattenParams: true });

async function startServer(): Promise<void> {
  const { port } = loadAppConfig(process.env);
  const app = await NestFactory.create<NestExpressApplication>(
    AppModule,
    new AppHttpAdapter(),
    {
      logger,
      bodyParser: false,
      abortOnError: false,
    },
  );
  await assertMigrated(app.get(DataSource));
  configureApp(app);
  app.getHttpServer().keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  app.enableShutdownHooks(['SIGTERM', 'SIGINT'], { useProcessExit: true });
  await app.listen(port);
  logger.log('Server listening', { url: await app.getUrl() });
}

try {
  await startServer();
} catch (error) {
  logger.fatal(error instanceof Error ? error.message : error);
  process.exit(1);
}
