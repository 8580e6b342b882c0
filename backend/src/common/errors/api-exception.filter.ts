import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  HttpStatus,
  Logger,
} from '@nestjs/common';
import type { Response } from 'express';
import { getRequestId } from '../../logging/request-logging.middleware.js';
import { ApiException, RateLimitException } from './api.exception.js';
import { ErrorCode, getGenericErrorCode } from './error-code.js';
import type { ErrorDto } from './error.dto.js';

/** Gives every failure the ErrorDto shape. */
@Catch()
export class ApiExceptionFilter implements ExceptionFilter {
  private readonly logger = new Logger(ApiExceptionFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    // An upload that the client aborted is not a server error, and its socket takes no response.
    if (response.req.destroyed && !response.req.complete) {
      return;
    }

    const { status, body } = this.describeError(error, getRequestId(response));
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (error instanceof RateLimitException) {
      response.setHeader('Retry-After', error.retryAfterSeconds);
    }
    response.status(status).json(body);
  }

  private describeError(
    error: unknown,
    requestId: string,
  ): { status: number; body: ErrorDto } {
    if (error instanceof ApiException) {
      return { status: error.getStatus(), body: error.body };
    }
    if (error instanceof HttpException) {
      const status = error.getStatus();
      return {
        status,
        body: { code: getGenericErrorCode(status), message: error.message },
      };
    }

    // Log the stack only: a query error's properties hold its parameters, which include coordinates.
    this.logger.error('Unhandled error', {
      requestId,
      errorStack: error instanceof Error ? error.stack : String(error),
    });
    return {
      status: HttpStatus.INTERNAL_SERVER_ERROR,
      body: {
        code: ErrorCode.InternalError,
        message: `Internal error in request ${requestId}`,
      },
    };
  }
}
