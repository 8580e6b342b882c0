import { createHash } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { DataSource } from 'typeorm';
import { RateLimitException } from '../common/errors/api.exception.js';
import { SignInAttempt } from './sign-in-attempt.entity.js';

const WINDOW_SECONDS = 15 * 60;
const MAX_ATTEMPTS_PER_ACCOUNT_AND_ADDRESS = 10;
const MAX_ATTEMPTS_PER_ACCOUNT = 50;

/** Hashed, because users sometimes type a password into the email field. */
function createKey(...parts: string[]): string {
  return createHash('sha256').update(JSON.stringify(parts)).digest('hex');
}

/**
 * Limits consecutive wrong passwords. No limit applies to an address alone,
 * because a mobile carrier puts many users behind one.
 */
@Injectable()
export class PasswordAttemptLimiter {
  private readonly addressLimiter: RateLimiterPostgres;
  private readonly accountLimiter: RateLimiterPostgres;

  constructor(dataSource: DataSource) {
    const options = {
      storeClient: dataSource,
      storeType: 'typeorm',
      tableName: dataSource.getMetadata(SignInAttempt).tableName,
      tableCreated: true,
      duration: WINDOW_SECONDS,
    };
    this.addressLimiter = new RateLimiterPostgres({
      ...options,
      keyPrefix: 'address',
      points: MAX_ATTEMPTS_PER_ACCOUNT_AND_ADDRESS,
    });
    this.accountLimiter = new RateLimiterPostgres({
      ...options,
      keyPrefix: 'account',
      points: MAX_ATTEMPTS_PER_ACCOUNT,
    });
  }

  /** Call before checking the password, so that concurrent guesses are counted too. */
  async countAttempt(email: string, address: string): Promise<void> {
    try {
      // In this order, a blocked address cannot use up the account's attempts.
      await this.addressLimiter.consume(createKey(email, address));
      await this.accountLimiter.consume(createKey(email));
    } catch (error) {
      throw error instanceof RateLimiterRes
        ? new RateLimitException(Math.ceil(error.msBeforeNext / 1000))
        : error;
    }
  }

  async resetAttempts(email: string, address: string): Promise<void> {
    await this.addressLimiter.delete(createKey(email, address));
    await this.accountLimiter.delete(createKey(email));
  }
}
