import type { ErrorCode, FieldErrorDto } from './generatedApi';

/** Failures that the phone detects itself. */
type ClientErrorCode =
  | 'OFFLINE'
  | 'UNREACHABLE'
  | 'UNEXPECTED_RESPONSE'
  | 'PHOTO_FILE_MISSING'
  | 'STORAGE_FAILED';

export type ApiErrorCode = ErrorCode | ClientErrorCode;

/** A plain object, so that it can be kept in Redux and in storage. */
export interface ApiError {
  code: ApiErrorCode;
  /** The HTTP error status, or null without one. */
  status: number | null;
  /** Technical. `getErrorMessage` returns the user's words. */
  message: string;
  fieldErrors?: FieldErrorDto[];
}

export class ApiRequestError extends Error {
  constructor(readonly apiError: ApiError) {
    super(`${apiError.code}: ${apiError.message}`);
  }
}

export function createClientError(
  code: ApiErrorCode,
  message: string,
): ApiError {
  return { code, status: null, message };
}

export const OFFLINE_ERROR = createClientError(
  'OFFLINE',
  'The device reports no connection',
);

export const SIGNED_OUT_ERROR = createClientError(
  'UNAUTHENTICATED',
  'No user is signed in',
);

/** True when the server did not answer, including when a captive portal answered instead. */
export function isConnectionError({ code, status }: ApiError): boolean {
  return (
    code === 'OFFLINE' ||
    code === 'UNREACHABLE' ||
    (code === 'UNEXPECTED_RESPONSE' && status === null)
  );
}

/** True when the same request may succeed later. */
export function isTransientError(error: ApiError): boolean {
  const status = error.status ?? 0;
  return (
    isConnectionError(error) ||
    status >= 500 ||
    status === 408 ||
    status === 429
  );
}
