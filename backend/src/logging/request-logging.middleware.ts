import { randomUUID } from 'node:crypto';
import { Logger } from '@nestjs/common';
import type { NextFunction, Request, Response } from 'express';
import type { AuthenticatedUser } from '../auth/authenticated-user.js';

export const REQUEST_ID_HEADER = 'X-Request-Id';
const REQUEST_ID_PATTERN = /^[\w-]{8,64}$/;

const logger = new Logger('Http');

export function getRequestId(response: Response): string {
  return String(response.getHeader(REQUEST_ID_HEADER));
}

/**
 * Assigns a request id, keeping one from a proxy, and logs one entry per request.
 * Headers, query and body are left out: they hold tokens, passwords and coordinates.
 */
export function logRequest(
  request: Request & { user?: AuthenticatedUser },
  response: Response,
  next: NextFunction,
): void {
  const startTime = performance.now();
  const { method, path } = request;
  const forwardedId = request.get(REQUEST_ID_HEADER) ?? '';
  const requestId = REQUEST_ID_PATTERN.test(forwardedId)
    ? forwardedId
    : randomUUID();
  response.setHeader(REQUEST_ID_HEADER, requestId);
  response.on('close', () => {
    logger.log(
      response.writableFinished ? 'Request completed' : 'Connection closed',
      {
        requestId,
        method,
        path,
        status: response.headersSent ? response.statusCode : null,
        durationMs: Math.round(performance.now() - startTime),
        userId: request.user?.id,
      },
    );
  });
  next();
}
