import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Repository } from 'typeorm';
import { ApiException } from '../common/errors/api.exception.js';
import { ErrorCode } from '../common/errors/error-code.js';
import { AppConfig } from '../config/app-config.js';
import { toUserDto } from '../users/dto/user.dto.js';
import { normalizeEmail } from '../users/normalize-email.js';
import { User } from '../users/user.entity.js';
import type { AuthenticatedUser } from './authenticated-user.js';
import type { ChangePasswordDto } from './dto/change-password.dto.js';
import type { SessionDto } from './dto/session.dto.js';
import type { SignInDto } from './dto/sign-in.dto.js';
import { PasswordAttemptLimiter } from './password-attempt-limiter.js';
import { hashPassword, verifyPassword } from './password.js';
import { type IssuedToken, SessionsService } from './sessions.service.js';

function createCredentialsError(): ApiException {
  return new ApiException(
    ErrorCode.InvalidCredentials,
    'email or password is incorrect',
  );
}

function createIncorrectPasswordError(): ApiException {
  return new ApiException(
    ErrorCode.IncorrectPassword,
    'currentPassword is incorrect',
  );
}

@Injectable()
export class AuthService {
  constructor(
    @InjectRepository(User) private readonly users: Repository<User>,
    private readonly sessionsService: SessionsService,
    private readonly attemptLimiter: PasswordAttemptLimiter,
    private readonly config: AppConfig,
  ) {}

  async signIn(dto: SignInDto, address: string): Promise<SessionDto> {
    const user = await this.findByCredentials(
      normalizeEmail(dto.email),
      dto.password,
      address,
    );
    if (!user) {
      throw createCredentialsError();
    }

    return this.users.manager.transaction(async (manager) => {
      // Match passwordHash again: an admin may have reset it while bcrypt was running.
      const { affected } = await manager.update(
        User,
        { id: user.id, passwordHash: user.passwordHash, isActive: true },
        { lastSeenAt: new Date() },
      );
      if (affected === 0) {
        throw createCredentialsError();
      }
      return this.toSessionDto(
        user,
        await this.sessionsService.startSession(manager, user.id),
      );
    });
  }

  async refreshSession(currentUser: AuthenticatedUser): Promise<SessionDto> {
    const user = await this.users.findOneByOrFail({ id: currentUser.id });
    return this.toSessionDto(
      user,
      await this.sessionsService.extendSession(currentUser),
    );
  }

  /** Keeps the calling session, so that a lost response does not sign the user out. */
  async changePassword(
    currentUser: AuthenticatedUser,
    dto: ChangePasswordDto,
    address: string,
  ): Promise<SessionDto> {
    const { email } = await this.users.findOneByOrFail({ id: currentUser.id });
    const user = await this.findByCredentials(
      email,
      dto.currentPassword,
      address,
    );
    if (!user) {
      throw createIncorrectPasswordError();
    }
    if (dto.newPassword === dto.currentPassword) {
      throw new ApiException(
        ErrorCode.PasswordUnchanged,
        'newPassword must differ from currentPassword',
      );
    }

    const passwordHash = await hashPassword(dto.newPassword);
    await this.users.manager.transaction(async (manager) => {
      const { affected } = await manager.update(
        User,
        { id: user.id, passwordHash: user.passwordHash },
        { passwordHash, mustChangePassword: false },
      );
      if (affected === 0) {
        throw createIncorrectPasswordError();
      }
      await this.sessionsService.endOtherSessions(manager, currentUser);
    });
    return this.refreshSession(currentUser);
  }

  private async findByCredentials(
    email: string,
    password: string,
    address: string,
  ): Promise<User | null> {
    await this.attemptLimiter.countAttempt(email, address);
    const user = await this.users.findOneBy({ email, isActive: true });
    if (!(await verifyPassword(password, user?.passwordHash ?? null))) {
      return null;
    }
    await this.attemptLimiter.resetAttempts(email, address);
    return user;
  }

  private toSessionDto(user: User, issuedToken: IssuedToken): SessionDto {
    return {
      ...issuedToken,
      user: toUserDto(user),
      company: this.config.company,
    };
  }
}
