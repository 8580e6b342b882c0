import { ConsoleLogger } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { AppModule } from './app.module.js';
import { loadAppConfig } from './config/load-app-config.js';
import { configureApp } from './configure-app.js';

const logger = new ConsoleLogger({ json: true, flattenParams: true });

async function startServer(): Promise<void> {
  const { port } = loadAppConfig(process.env);
  const app = await NestFactory.create<NestExpressApplication>(AppModule, {
    logger,
    bodyParser: false,
    abortOnError: false,
  });
  configureApp(app);
  app.enableShutdownHooks();
  await app.listen(port);
  logger.log('Server listening', { url: await app.getUrl() });
}

try {
  await startServer();
} catch (error) {
  logger.fatal(error instanceof Error ? error.message : error);
  process.exit(1);
}
