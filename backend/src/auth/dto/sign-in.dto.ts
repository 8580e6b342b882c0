import { IsString, MaxLength } from 'class-validator';
import { TextField } from '../../common/validation/field.decorators.js';

export class SignInDto {
  /** Matched without case or surrounding spaces. */
  @TextField({ minLength: 1, maxLength: 254 })
  email: string;

  @MaxLength(1024)
  @IsString()
  password: string;
}
