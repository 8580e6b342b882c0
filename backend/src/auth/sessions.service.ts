import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { DataSource, type EntityManager, LessThan, Not } from 'typeorm';
import { ApiException } from '../common/errors/api.exception.js';
import { ErrorCode } from '../common/errors/error-code.js';
import { defineQuery, selectProperties } from '../database/define-query.js';
import { publishRevocation } from '../events/publish-event.js';
import { User } from '../users/user.entity.js';
import type { AuthenticatedUser } from './authenticated-user.js';
import { Session } from './session.entity.js';

const TOKEN_LIFETIME_SECONDS = 30 * 24 * 60 * 60;
const LAST_SEEN_RESOLUTION_MS = 60_000;
const BEARER_PATTERN = /^Bearer (\S+)$/i;

/** Every request carries the token, so it holds no more than this. */
interface TokenPayload {
  sid: string;
  exp: number;
}

export interface IssuedToken {
  token: string;
  expiresAt: Date;
}

const findSessionUser = defineQuery<
  AuthenticatedUser & Pick<User, 'lastSeenAt'>,
  [sessionId: string]
>((manager) =>
  selectProperties(manager, User, 'user', [
    'id',
    'role',
    'region',
    'managerId',
    'mustChangePassword',
    'lastSeenAt',
  ])
    .addSelect('session.id', 'sessionId')
    .innerJoin(Session, 'session', 'session.userId = user.id')
    .where('session.id = $1 AND user.isActive'),
);

function calculateExpiry(): Date {
  return new Date(
    (Math.floor(Date.now() / 1000) + TOKEN_LIFETIME_SECONDS) * 1000,
  );
}

function createRevokedError(): ApiException {
  return new ApiException(
    ErrorCode.Unauthenticated,
    'The session has been revoked',
  );
}

@Injectable()
export class SessionsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly jwtService: JwtService,
  ) {}

  /** Reads the session on every call, so that a revocation takes effect at once on every instance. */
  async authenticate(authorizationHeader = ''): Promise<AuthenticatedUser> {
    const { manager } = this.dataSource;
    const [user] = await findSessionUser(
      manager,
      this.verifyToken(authorizationHeader).sid,
    );
    if (!user) {
      throw createRevokedError();
    }
    if (
      !user.lastSeenAt ||
      Date.now() - user.lastSeenAt.getTime() >= LAST_SEEN_RESOLUTION_MS
    ) {
      await this.updateLastSeen(user.id);
    }
    return user;
  }

  async startSession(
    manager: EntityManager,
    userId: string,
  ): Promise<IssuedToken> {
    await manager.delete(Session, { userId, expiresAt: LessThan(new Date()) });
    const { id, expiresAt } = await manager.save(Session, {
      userId,
      expiresAt: calculateExpiry(),
    });
    return this.issueToken(id, expiresAt);
  }

  /** Earlier tokens stay valid until their own expiry, so a lost response does not end the session. */
  async extendSession({ sessionId }: AuthenticatedUser): Promise<IssuedToken> {
    const expiresAt = calculateExpiry();
    const { affected } = await this.dataSource.manager.update(
      Session,
      sessionId,
      { expiresAt },
    );
    if (affected === 0) {
      throw createRevokedError();
    }
    return this.issueToken(sessionId, expiresAt);
  }

  async endSession({ id, sessionId }: AuthenticatedUser): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      await manager.delete(Session, sessionId);
      await publishRevocation(manager, [id]);
    });
  }

  async endOtherSessions(
    manager: EntityManager,
    { id, sessionId }: AuthenticatedUser,
  ): Promise<void> {
    await manager.delete(Session, { userId: id, id: Not(sessionId) });
    await publishRevocation(manager, [id]);
  }

  /** Skips a locked row, so that a read never waits for the user's upload or for an import. */
  private async updateLastSeen(userId: string): Promise<void> {
    await this.dataSource
      .createQueryBuilder()
      .update(User)
      .set({ lastSeenAt: new Date() })
      .where(
        'id = (SELECT id FROM users WHERE id = :userId FOR NO KEY UPDATE SKIP LOCKED)',
        { userId },
      )
      .execute();
  }

  private issueToken(sessionId: string, expiresAt: Date): IssuedToken {
    const payload: TokenPayload = {
      sid: sessionId,
      exp: expiresAt.getTime() / 1000,
    };
    return { token: this.jwtService.sign(payload), expiresAt };
  }

  private verifyToken(authorizationHeader: string): TokenPayload {
    try {
      return this.jwtService.verify<TokenPayload>(
        BEARER_PATTERN.exec(authorizationHeader)?.[1] ?? '',
      );
    } catch {
      throw new ApiException(
        ErrorCode.Unauthenticated,
        'The bearer token is missing, invalid or expired',
      );
    }
  }
}
