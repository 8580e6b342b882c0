import type { Type } from '@nestjs/common';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { Test } from '@nestjs/testing';
import supertest, { type Agent } from 'supertest';
import { DataSource, type EntityManager } from 'typeorm';
import { afterAll, beforeAll, inject } from 'vitest';
import { AppHttpAdapter } from '../../src/app-http-adapter.js';
import { AppModule } from '../../src/app.module.js';
import { AppConfig } from '../../src/config/app-config.js';
import { loadAppConfig } from '../../src/config/load-app-config.js';
import { configureApp } from '../../src/configure-app.js';
import {
  createEnvironment,
  destroyEnvironment,
  type Environment,
} from './environment.js';

export interface TestServer {
  app: NestExpressApplication;
  url: string;
  /** Sends requests without a token. */
  http: Agent;
  database: EntityManager;
  environment: Environment;
}

/** Starts the whole application on a free loopback port. The caller closes `app`. */
export async function startTestServer(
  environment: Environment,
  extraControllers: Type[] = [],
): Promise<TestServer> {
  const module = await Test.createTestingModule({
    imports: [AppModule],
    controllers: extraControllers,
  })
    .overrideProvider(AppConfig)
    .useValue(loadAppConfig(environment))
    .compile();
  const app = module.createNestApplication<NestExpressApplication>(
    new AppHttpAdapter(),
    {
      bodyParser: false,
    },
  );
  configureApp(app);
  await app.listen(0, '127.0.0.1');

  const url = await app.getUrl();
  return {
    app,
    url,
    http: supertest.agent(url),
    database: app.get(DataSource).manager,
    environment,
  };
}

/**
 * Runs one server, on its own clone of the migrated template, for the enclosing
 * file or suite. The returned object is populated before the first test.
 */
export function useTestServer(overrides: Environment = {}): TestServer {
  const server = {} as TestServer;
  let environment: Environment;

  beforeAll(async () => {
    environment = await createEnvironment(inject('templateDatabaseUrl'));
    Object.assign(
      server,
      await startTestServer({ ...environment, ...overrides }),
    );
  });
  afterAll(async () => {
    await server.app?.close();
    await destroyEnvironment(environment);
  });
  return server;
}
