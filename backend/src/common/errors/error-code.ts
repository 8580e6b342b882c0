import { HttpStatus } from '@nestjs/common';

export enum ErrorCode {
  BadRequest = 'BAD_REQUEST',
  Unauthenticated = 'UNAUTHENTICATED',
  InvalidCredentials = 'INVALID_CREDENTIALS',
  Forbidden = 'FORBIDDEN',
  PasswordChangeRequired = 'PASSWORD_CHANGE_REQUIRED',
  NotFound = 'NOT_FOUND',
  RevisionConflict = 'REVISION_CONFLICT',
  PayloadTooLarge = 'PAYLOAD_TOO_LARGE',
  TooManyRequests = 'TOO_MANY_REQUESTS',
  InternalError = 'INTERNAL_ERROR',
  ServiceUnavailable = 'SERVICE_UNAVAILABLE',

  ValidationFailed = 'VALIDATION_FAILED',
  IncorrectPassword = 'INCORRECT_PASSWORD',
  PasswordUnchanged = 'PASSWORD_UNCHANGED',
  AttendanceFinal = 'ATTENDANCE_FINAL',
  AttendanceDateMismatch = 'ATTENDANCE_DATE_MISMATCH',
  AttendanceDateNotStarted = 'ATTENDANCE_DATE_NOT_STARTED',
  AttendanceDateOutOfRange = 'ATTENDANCE_DATE_OUT_OF_RANGE',
  DayFull = 'DAY_FULL',
  DuplicateVisit = 'DUPLICATE_VISIT',
  FutureVisitDone = 'FUTURE_VISIT_DONE',
  PartyNotFound = 'PARTY_NOT_FOUND',
  PhotoInvalid = 'PHOTO_INVALID',
  PhotoNotFound = 'PHOTO_NOT_FOUND',
  TooManyPhotos = 'TOO_MANY_PHOTOS',
  RouteNotFound = 'ROUTE_NOT_FOUND',
  StoreHandedOver = 'STORE_HANDED_OVER',
  ImportFileInvalid = 'IMPORT_FILE_INVALID',
  ImportRowsInvalid = 'IMPORT_ROWS_INVALID',
}

const STATUS_BY_CODE: Partial<Record<ErrorCode, HttpStatus>> = {
  [ErrorCode.BadRequest]: HttpStatus.BAD_REQUEST,
  [ErrorCode.Unauthenticated]: HttpStatus.UNAUTHORIZED,
  [ErrorCode.InvalidCredentials]: HttpStatus.UNAUTHORIZED,
  [ErrorCode.Forbidden]: HttpStatus.FORBIDDEN,
  [ErrorCode.PasswordChangeRequired]: HttpStatus.FORBIDDEN,
  [ErrorCode.NotFound]: HttpStatus.NOT_FOUND,
  [ErrorCode.RevisionConflict]: HttpStatus.CONFLICT,
  [ErrorCode.PayloadTooLarge]: HttpStatus.PAYLOAD_TOO_LARGE,
  [ErrorCode.TooManyRequests]: HttpStatus.TOO_MANY_REQUESTS,
  [ErrorCode.InternalError]: HttpStatus.INTERNAL_SERVER_ERROR,
  [ErrorCode.ServiceUnavailable]: HttpStatus.SERVICE_UNAVAILABLE,
};

/** Invalid input and every business rule refusal are 422. */
export function getHttpStatus(code: ErrorCode): HttpStatus {
  return STATUS_BY_CODE[code] ?? HttpStatus.UNPROCESSABLE_ENTITY;
}

/** The generic code of a status is the first one declared with it. */
export function getGenericErrorCode(status: HttpStatus): ErrorCode {
  return (
    Object.values(ErrorCode).find((code) => getHttpStatus(code) === status) ??
    ErrorCode.BadRequest
  );
}
