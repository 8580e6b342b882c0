import {
  type Type,
  type ValidationError,
  ValidationPipe,
} from '@nestjs/common';
import { ValidationException } from '../errors/api.exception.js';
import type { FieldErrorDto } from '../errors/error.dto.js';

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

/** Unknown fields are dropped, not refused, so that a newer app can sync with an older server. */
export const validationPipe = new ValidationPipe({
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
