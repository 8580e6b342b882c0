/**
 * Each decorator declares one input field once: its conversion from query or
 * multipart text, its validation and its OpenAPI schema.
 */
import { applyDecorators } from '@nestjs/common';
import { ApiProperty, type ApiPropertyOptions } from '@nestjs/swagger';
import { Transform } from 'class-transformer';
import {
  IsBoolean,
  isDefined,
  IsEnum,
  Matches,
  ValidateBy,
  ValidateIf,
} from 'class-validator';
import { isBusinessDate, isCaptureTime } from '../dates.js';
import { isUuid } from './is-uuid.js';

export interface FieldOptions {
  /** The field may be omitted. */
  optional?: boolean;
  /** The field may be omitted or null. */
  nullable?: boolean;
  /** Requires an optional or nullable field, depending on the DTO's other fields. */
  requiredWhen?: (dto: never) => boolean;
}

const MONTH_PATTERN = /^(19|20)\d\d-(0[1-9]|1[0-2])$/;
const NUMBER_PATTERN = /^-?\d+(\.\d+)?(e[+-]?\d+)?$/i;
const LONE_SURROGATE_PATTERN = /\p{Surrogate}/gu;

export function Satisfies<Dto extends object>(
  isValid: (value: unknown, dto: Dto) => boolean,
  requirement: string,
): PropertyDecorator {
  return ValidateBy({
    name: requirement,
    validator: {
      validate: (value, context) => isValid(value, context?.object as Dto),
      defaultMessage: () => `$property ${requirement}`,
    },
  });
}

function ConvertText(convert: (text: string) => unknown): PropertyDecorator {
  return Transform(({ value }: { value: unknown }) =>
    typeof value === 'string' ? convert(value) : value,
  );
}

function Field(
  { optional = false, nullable = false, requiredWhen }: FieldOptions,
  schema: ApiPropertyOptions,
  ...decorators: PropertyDecorator[]
): PropertyDecorator {
  const required = !optional && !nullable;
  return applyDecorators(
    ApiProperty({
      ...schema,
      required,
      ...(nullable && { nullable }),
    } as ApiPropertyOptions),
    ValidateIf(
      (dto: unknown, value) =>
        required || isDefined(value) || (requiredWhen?.(dto as never) ?? false),
    ),
    ...decorators,
  );
}

/** Lowercased, so that it compares equal to the id that PostgreSQL returns. */
export function UuidField(options: FieldOptions = {}): PropertyDecorator {
  return Field(
    options,
    { type: String, format: 'uuid' },
    ConvertText((text) => text.toLowerCase()),
    Satisfies(isUuid, 'must be a UUID'),
  );
}

/** A list sent as a repeated multipart field. */
export function UuidListField(
  options: FieldOptions & { maxItems: number },
): PropertyDecorator {
  const { maxItems } = options;
  return Field(
    options,
    { type: 'array', items: { type: 'string', format: 'uuid' }, maxItems },
    ConvertText((text) => [text]),
    Satisfies(
      (value) =>
        Array.isArray(value) &&
        value.length <= maxItems &&
        value.every(isUuid) &&
        new Set(value).size === value.length,
      `must be at most ${maxItems} distinct UUIDs`,
    ),
  );
}

export function BusinessDateField(
  options: FieldOptions = {},
): PropertyDecorator {
  return Field(
    options,
    { type: String, format: 'date' },
    Satisfies(isBusinessDate, 'must be an existing date as YYYY-MM-DD'),
  );
}

export function MonthField(options: FieldOptions = {}): PropertyDecorator {
  return Field(
    options,
    { type: String, pattern: MONTH_PATTERN.source },
    Matches(MONTH_PATTERN, { message: '$property must be a month as YYYY-MM' }),
  );
}

export function CaptureTimeField(
  options: FieldOptions = {},
): PropertyDecorator {
  return Field(
    options,
    { type: String, format: 'date-time' },
    Satisfies(isCaptureTime, 'must be an ISO 8601 time with a UTC offset'),
  );
}

/**
 * Trimmed, then counted in code points. Multipart encoders turn LF into CRLF, which is
 * undone first. PostgreSQL can store neither NUL nor a lone surrogate.
 */
export function TextField(
  options: FieldOptions & { minLength?: number; maxLength: number },
): PropertyDecorator {
  const { minLength = 0, maxLength } = options;
  return Field(
    options,
    { type: String, minLength, maxLength },
    ConvertText((text) =>
      text
        .trim()
        .replaceAll('\r\n', '\n')
        .replace(LONE_SURROGATE_PATTERN, '\uFFFD'),
    ),
    Satisfies((value) => {
      const length = typeof value === 'string' ? [...value].length : -1;
      return length >= minLength && length <= maxLength;
    }, `must be text of ${minLength} to ${maxLength} characters`),
    Satisfies(
      (value) => typeof value !== 'string' || !value.includes('\0'),
      'must not contain NUL characters',
    ),
  );
}

export function NumberField(
  options: FieldOptions & {
    minimum: number;
    maximum: number;
    integer?: boolean;
  },
): PropertyDecorator {
  const { minimum, maximum, integer = false } = options;
  return Field(
    options,
    { type: integer ? 'integer' : 'number', minimum, maximum },
    ConvertText((text) => (NUMBER_PATTERN.test(text) ? Number(text) : text)),
    Satisfies(
      (value) =>
        typeof value === 'number' &&
        value >= minimum &&
        value <= maximum &&
        (!integer || Number.isInteger(value)),
      `must be ${integer ? 'an integer' : 'a number'} from ${minimum} to ${maximum}`,
    ),
  );
}

export function LatitudeField(options: FieldOptions = {}): PropertyDecorator {
  return NumberField({ ...options, minimum: -90, maximum: 90 });
}

export function LongitudeField(options: FieldOptions = {}): PropertyDecorator {
  return NumberField({ ...options, minimum: -180, maximum: 180 });
}

export function BooleanField(options: FieldOptions = {}): PropertyDecorator {
  return Field(
    options,
    { type: Boolean },
    ConvertText((text) =>
      ['true', 'false'].includes(text) ? text === 'true' : text,
    ),
    IsBoolean(),
  );
}

export function EnumField(
  values: Record<string, string>,
  enumName: string,
  options: FieldOptions = {},
): PropertyDecorator {
  return Field(options, { enum: values, enumName }, IsEnum(values));
}
