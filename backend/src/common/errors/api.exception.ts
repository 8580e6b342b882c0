import { HttpException } from '@nestjs/common';
import { ErrorCode, getHttpStatus } from './error-code.js';
import type { ErrorDto, FieldErrorDto } from './error.dto.js';

/** An error response. The status follows from `code`; `details` are merged into the body. */
export class ApiException extends HttpException {
  readonly body: ErrorDto;

  constructor(
    readonly code: ErrorCode,
    message: string,
    details: object = {},
  ) {
    const body = { code, message, ...details };
    super(body, getHttpStatus(code));
    this.body = body;
  }
}

export class ValidationException extends ApiException {
  constructor(fieldErrors: FieldErrorDto[]) {
    super(
      ErrorCode.ValidationFailed,
      fieldErrors.map(({ message }) => message).join('; '),
      { fieldErrors },
    );
  }
}

export class RateLimitException extends ApiException {
  constructor(readonly retryAfterSeconds: number) {
    super(
      ErrorCode.TooManyRequests,
      `Too many attempts; retry after ${retryAfterSeconds} seconds`,
    );
  }
}

/** For a catch clause that handles refusals: any other error is thrown again. */
export function requireApiException(error: unknown): ApiException {
  if (error instanceof ApiException) {
    return error;
  }
  throw error;
}
