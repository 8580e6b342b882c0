import { ApiProperty } from '@nestjs/swagger';
import { ErrorCode } from './error-code.js';

export class FieldErrorDto {
  field: string;
  message: string;
}

export class ErrorDto {
  @ApiProperty({ enum: ErrorCode, enumName: 'ErrorCode' })
  code: ErrorCode;

  /** Technical description. Clients derive the user's text from `code`. */
  message: string;

  fieldErrors?: FieldErrorDto[];
}
