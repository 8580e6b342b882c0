import { ApiProperty } from '@nestjs/swagger';
import { type User, UserRole } from '../user.entity.js';

export class UserDto {
  id: string;
  email: string;
  name: string;

  @ApiProperty({ enum: UserRole, enumName: 'UserRole' })
  role: UserRole;

  managerId: string | null;
  region: string;
  joinDate: string | null;

  /** While true, only the auth operations are allowed. */
  mustChangePassword: boolean;
}

export function toUserDto(user: User): UserDto {
  return {
    id: user.id,
    email: user.email,
    name: user.name,
    role: user.role,
    managerId: user.managerId,
    region: user.region,
    joinDate: user.joinDate,
    mustChangePassword: user.mustChangePassword,
  };
}
