import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import type { NextFunction, Request, Response } from 'express';
import helmet from 'helmet';
import { ApiExceptionFilter } from './common/errors/api-exception.filter.js';
import { validationPipe } from './common/validation/validation.pipe.js';
import { AppConfig } from './config/app-config.js';
import { hasValidApiKey } from './imports/api-key.guard.js';
import { MAX_FILE_BYTES } from './imports/import-limits.js';
import {
  logRequest,
  REQUEST_ID_HEADER,
} from './logging/request-logging.middleware.js';

const MAX_JSON_BODY_SIZE = '1mb';
// A smaller body fits in TCP's initial window, so compressing it costs CPU and saves no round trip.
const COMPRESSION_THRESHOLD = '8kb';
const CORS_MAX_AGE_SECONDS = 7200;
// The API serves no page, so its policy allows nothing. Helmet's default, made for pages, is 200 bytes longer.
const CONTENT_SECURITY_POLICY = {
  useDefaults: false,
  directives: { defaultSrc: "'none'", frameAncestors: "'none'" },
};

/** The app revalidates its own cache by ETag; the phone's HTTP cache must not keep a second copy. */
function disableHttpCaching(
  _request: Request,
  response: Response,
  next: NextFunction,
): void {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

/** The HTTP pipeline, shared by the production entry point and the tests. */
export function configureApp(app: NestExpressApplication): void {
  const config = app.get(AppConfig);

  app.set('trust proxy', config.trustedProxyCount);
  app.use(logRequest);
  app.use(helmet({ contentSecurityPolicy: CONTENT_SECURITY_POLICY }));
  app.use(disableHttpCaching);
  if (config.corsOrigins.length > 0) {
    app.enableCors({
      origin: config.corsOrigins,
      exposedHeaders: ['ETag', 'Date', 'Retry-After', REQUEST_ID_HEADER],
      maxAge: CORS_MAX_AGE_SECONDS,
    });
  }
  app.use(compression({ threshold: COMPRESSION_THRESHOLD }));
  // Only a caller with the integration key may send a JSON body of import size.
  app.useBodyParser('json', {
    limit: MAX_FILE_BYTES,
    type: (request) =>
      hasValidApiKey(request, config) &&
      Boolean((request as Request).is('json')),
  });
  app.useBodyParser('json', { limit: MAX_JSON_BODY_SIZE });
  app.useGlobalPipes(validationPipe);
  app.useGlobalFilters(new ApiExceptionFilter());
}
