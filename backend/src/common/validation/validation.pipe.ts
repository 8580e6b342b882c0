import {
  type ArgumentMetadata,
  type Type,
  type ValidationError,
  ValidationPipe,
} from '@nestjs/common';
import { ValidationException } from '../errors/api.exception.js';
import type { FieldErrorDto } from '../errors/error.dto.js';

const MAX_INPUT_DEPTH = 16;

function collectFieldErrors(
  errors: ValidationError[],
  pathPrefix = '',
): FieldErrorDto[] {
  return errors.flatMap(({ property, constraints = {}, children = [] }) => {
    const field = pathPrefix + property;
    return [
      ...Object.values(constraints).map((message) => ({ field, message })),
      ...collectFieldErrors(children, `${field}.`),
    ];
  });
}

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) {
    return false;
  }
  return (
    maxDepth === 0 ||
    Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1))
  );
}

/** class-transformer recurses without a limit, so deeply nested input would overflow the stack. */
class DepthLimitedValidationPipe extends ValidationPipe {
  override async transform(
    value: unknown,
    metadata: ArgumentMetadata,
  ): Promise<unknown> {
    if (exceedsDepth(value, MAX_INPUT_DEPTH)) {
      const field = metadata.type;
      throw new ValidationException([
        {
          field,
          message: `${field} must be nested at most ${MAX_INPUT_DEPTH} levels deep`,
        },
      ]);
    }
    return super.transform(value, metadata);
  }
}

/** Unknown fields are dropped, not refused, so that a newer app can sync with an older server. */
export const validationPipe = new DepthLimitedValidationPipe({
  transform: true,
  whitelist: true,
  stopAtFirstError: true,
  exceptionFactory: (errors): ValidationException =>
    new ValidationException(collectFieldErrors(errors)),
});

/** Validates `value` the way a request body is validated. */
export function validateDto<Dto>(
  dtoClass: Type<Dto>,
  value: unknown,
): Promise<Dto> {
  return validationPipe.transform(value, {
    type: 'body',
    metatype: dtoClass,
  }) as Promise<Dto>;
}
