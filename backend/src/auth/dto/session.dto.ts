import { ApiProperty } from '@nestjs/swagger';
import { Weekday } from '../../config/app-config.js';
import { UserDto } from '../../users/dto/user.dto.js';

export class CompanyDto {
  timeZone: string;
  currency: string;
  locale: string;

  @ApiProperty({ enum: Weekday, enumName: 'Weekday' })
  weeklyOffDay: Weekday;
}

export class SessionDto {
  token: string;
  expiresAt: Date;
  user: UserDto;
  company: CompanyDto;
}
