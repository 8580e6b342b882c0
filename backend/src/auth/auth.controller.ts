import {
  Body,
  Controller,
  HttpCode,
  HttpStatus,
  Ip,
  Post,
  Put,
} from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { AnySession, CurrentUser, Public } from './auth.decorators.js';
import { AuthService } from './auth.service.js';
import type { AuthenticatedUser } from './authenticated-user.js';
import { ChangePasswordDto } from './dto/change-password.dto.js';
import { SessionDto } from './dto/session.dto.js';
import { SignInDto } from './dto/sign-in.dto.js';
import { SessionsService } from './sessions.service.js';

@ApiTags('auth')
@Controller('auth')
export class AuthController {
  constructor(
    private readonly authService: AuthService,
    private readonly sessionsService: SessionsService,
  ) {}

  /** Start a session of 30 days. */
  @Public()
  @Post('login')
  @HttpCode(HttpStatus.OK)
  signIn(@Body() body: SignInDto, @Ip() address: string): Promise<SessionDto> {
    return this.authService.signIn(body, address);
  }

  /** Issue a new 30-day token for this session. Earlier tokens stay valid. */
  @AnySession()
  @Post('refresh')
  @HttpCode(HttpStatus.OK)
  refreshSession(@CurrentUser() user: AuthenticatedUser): Promise<SessionDto> {
    return this.authService.refreshSession(user);
  }

  /** Revoke every token of this session. */
  @AnySession()
  @Post('logout')
  @HttpCode(HttpStatus.NO_CONTENT)
  signOut(@CurrentUser() user: AuthenticatedUser): Promise<void> {
    return this.sessionsService.endSession(user);
  }

  /** Change the password and end the user's other sessions. */
  @AnySession()
  @Put('password')
  changePassword(
    @CurrentUser() user: AuthenticatedUser,
    @Body() body: ChangePasswordDto,
    @Ip() address: string,
  ): Promise<SessionDto> {
    return this.authService.changePassword(user, body, address);
  }
}
