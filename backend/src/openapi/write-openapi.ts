/** Writes openapi.json. Runs from dist, because the Swagger plugin adds its metadata during `nest build`. */
import { writeFile } from 'node:fs/promises';
import { NestFactory } from '@nestjs/core';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { AppModule } from '../app.module.js';
import { ErrorDto } from '../common/errors/error.dto.js';
import { API_KEY_SECURITY_SCHEME } from '../imports/api-key.guard.js';

const OUTPUT_URL = new URL('../../openapi.json', import.meta.url);

const baseDocument = new DocumentBuilder()
  .setTitle('Beatbook API')
  .setDescription('The server of the Beatbook field sales app.')
  .setVersion('1.0.0')
  .addBearerAuth()
  .addApiKey(
    { type: 'apiKey', in: 'header', name: 'X-API-Key' },
    API_KEY_SECURITY_SCHEME,
  )
  .addGlobalResponse({
    status: 'default',
    description: 'Error',
    type: ErrorDto,
  })
  .build();

// Preview mode instantiates no provider, so it needs no configuration or database.
const app = await NestFactory.create(AppModule, {
  preview: true,
  logger: ['error'],
});
const document = SwaggerModule.createDocument(app, baseDocument, {
  operationIdFactory: (_controllerName, handlerName) => handlerName,
  extraModels: [ErrorDto],
});
await writeFile(OUTPUT_URL, `${JSON.stringify(document, null, 2)}\n`);
await app.close();
