import { ApiProperty } from '@nestjs/swagger';
import { IsString, MaxLength } from 'class-validator';
import { Satisfies } from '../../common/validation/field.decorators.js';
import {
  isAcceptablePassword,
  MAX_PASSWORD_BYTES,
  MIN_PASSWORD_LENGTH,
  PASSWORD_REQUIREMENT,
} from '../password.js';

export class ChangePasswordDto {
  @MaxLength(1024)
  @IsString()
  currentPassword: string;

  @ApiProperty({
    minLength: MIN_PASSWORD_LENGTH,
    maxLength: MAX_PASSWORD_BYTES,
  })
  @Satisfies(isAcceptablePassword, PASSWORD_REQUIREMENT)
  newPassword: string;
}
