import {
  applyDecorators,
  type CallHandler,
  type ExecutionContext,
  HttpException,
  type NestInterceptor,
  UseInterceptors,
} from '@nestjs/common';
import { FilesInterceptor } from '@nestjs/platform-express';
import { ApiConsumes } from '@nestjs/swagger';
import { catchError, type Observable } from 'rxjs';
import { ApiException } from '../common/errors/api.exception.js';
import { ErrorCode } from '../common/errors/error-code.js';

const MAX_PHOTO_BYTES = 5 * 1024 * 1024;
const MAX_FIELD_COUNT = 50;
const MAX_FIELD_BYTES = 16 * 1024;

export const PHOTO_FILE_SCHEMA = {
  type: 'string',
  format: 'binary',
  maxLength: MAX_PHOTO_BYTES,
} as const;

function isFileCountError(error: unknown): boolean {
  const cause = error instanceof HttpException ? error.cause : null;
  return (
    cause instanceof Error &&
    'code' in cause &&
    cause.code === 'LIMIT_FILE_COUNT'
  );
}

/** Gives multer's file count error a code that the app can explain. */
class PhotoCountInterceptor implements NestInterceptor {
  constructor(private readonly maxCount: number) {}

  intercept(
    _context: ExecutionContext,
    next: CallHandler,
  ): Observable<unknown> {
    return next.handle().pipe(
      catchError((error: unknown) => {
        throw isFileCountError(error)
          ? createPhotoCountError(this.maxCount)
          : error;
      }),
    );
  }
}

export function createPhotoCountError(maxCount: number): ApiException {
  return new ApiException(
    ErrorCode.TooManyPhotos,
    `The photo count exceeds ${maxCount}`,
  );
}

/** Parses a multipart body into memory. The handler reads the files with `@UploadedFiles()`. */
export function AcceptPhotos(
  fieldName: string,
  maxCount: number,
): MethodDecorator {
  return applyDecorators(
    ApiConsumes('multipart/form-data'),
    UseInterceptors(
      new PhotoCountInterceptor(maxCount),
      FilesInterceptor(fieldName, undefined, {
        limits: {
          files: maxCount,
          fileSize: MAX_PHOTO_BYTES,
          fields: MAX_FIELD_COUNT,
          fieldSize: MAX_FIELD_BYTES,
        },
      }),
    ),
  );
}
