import { Mutex } from 'async-mutex';
import type { ApiError } from '../../services/api/apiError';
import type { HttpClient, HttpRequest } from '../../services/api/HttpClient';
import { requestSession } from '../../services/api/requestSession';
import type { Session } from '../../services/storage/SessionStorage';
import {
  createHttpClient,
  type SessionDependencies,
} from './sessionDependencies';

const TOKEN_REFRESH_INTERVAL_MS = 12 * 60 * 60 * 1000;

interface SessionListener {
  onRenewed: (session: Session) => Promise<void>;
  onExpired: () => void;
}

/** Holds and renews the token of one sign-in. */
export class Credentials {
  readonly httpClient: HttpClient;
  private readonly renewalMutex = new Mutex();

  constructor(
    private readonly dependencies: SessionDependencies,
    private session: Session,
    private readonly listener: SessionListener,
  ) {
    this.httpClient = createHttpClient(dependencies, {
      getToken: () => this.getToken(),
      onUnauthorized: (rejectedToken) =>
        void this.handleRejectedToken(rejectedToken),
    });
  }

  getToken(): string {
    return this.session.token;
  }

  async refreshTokenIfDue(): Promise<void> {
    // The age is negative after the user sets the clock back.
    const ageMs = Math.abs(
      this.dependencies.clock.getNow().getTime() - this.session.tokenIssuedAtMs,
    );
    if (ageMs >= TOKEN_REFRESH_INTERVAL_MS && !this.renewalMutex.isLocked()) {
      await this.renewSession({ method: 'POST', url: '/auth/refresh' });
    }
  }

  changePassword(
    currentPassword: string,
    newPassword: string,
  ): Promise<ApiError | null> {
    return this.renewSession({
      method: 'PUT',
      url: '/auth/password',
      body: { currentPassword, newPassword },
    });
  }

  async handleRejectedToken(rejectedToken: string): Promise<void> {
    // A password change revokes the old token before the new one arrives.
    await this.renewalMutex.waitForUnlock();
    if (rejectedToken === this.session.token) {
      this.listener.onExpired();
    }
  }

  private renewSession(request: HttpRequest): Promise<ApiError | null> {
    return this.renewalMutex.runExclusive(async () => {
      const result = await requestSession(
        this.httpClient,
        request,
        this.dependencies.clock.getNow(),
      );
      if (result.error) {
        return result.error;
      }
      this.session = result.session;
      await this.listener.onRenewed(result.session);
      return null;
    });
  }
}
