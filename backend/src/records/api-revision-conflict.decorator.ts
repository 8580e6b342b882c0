import type { Type } from '@nestjs/common';
import { ApiConflictResponse, getSchemaPath } from '@nestjs/swagger';
import { ErrorDto } from '../common/errors/error.dto.js';

/** Declares the 409 response, which carries the stored record. */
export function ApiRevisionConflict(recordDto: Type): MethodDecorator {
  return ApiConflictResponse({
    description: 'baseRevision is not the stored revision',
    schema: {
      allOf: [
        { $ref: getSchemaPath(ErrorDto) },
        {
          type: 'object',
          required: ['record'],
          properties: { record: { $ref: getSchemaPath(recordDto) } },
        },
      ],
    },
  });
}
