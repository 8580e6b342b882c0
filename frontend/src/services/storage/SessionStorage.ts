import type { TokenStorageAdapter } from '../../device/tokenStorage';
import { isObject, parseJson } from '../../utils/json';
import type { SessionDto } from '../api/generatedApi';
import type { KeyValueStorage } from './keyValueStorage';
import { SESSION_KEY } from './storageKeys';

export interface SessionProfile extends Pick<SessionDto, 'user' | 'company'> {
  /** By the phone's clock. */
  tokenIssuedAtMs: number;
}

export interface Session extends SessionProfile {
  token: string;
}

function isSessionProfile(value: unknown): value is SessionProfile {
  return isObject(value) && isObject(value.user) && isObject(value.company);
}

/** Keeps the token in secure storage, and the profile, which is too large for it, in ordinary storage. */
export class SessionStorage {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly tokenStorage: TokenStorageAdapter,
  ) {}

  /** A profile without a token is an expired session. */
  async readSession(): Promise<Session | SessionProfile | null> {
    const profile = parseJson(await this.storage.getItem(SESSION_KEY));
    if (!isSessionProfile(profile)) {
      // The iOS keychain outlives an uninstall.
      await this.tokenStorage.deleteToken();
      return null;
    }
    const token = await this.tokenStorage.getToken();
    return token ? { ...profile, token } : profile;
  }

  /** Removes the old profile first, so a kill never pairs one user's profile with another's token. */
  async replaceSession(session: Session): Promise<void> {
    await this.storage.removeItem(SESSION_KEY);
    await this.updateSession(session);
  }

  /** `session` must belong to the user who is already stored. */
  async updateSession({ token, ...profile }: Session): Promise<void> {
    await this.tokenStorage.setToken(token);
    await this.storage.setItem(SESSION_KEY, JSON.stringify(profile));
  }

  expireSession(): Promise<void> {
    return this.tokenStorage.deleteToken();
  }

  /** Either removal alone is enough to keep the user signed out. */
  async removeSession(): Promise<void> {
    await Promise.all([
      this.storage.removeItem(SESSION_KEY),
      this.tokenStorage.deleteToken(),
    ]);
  }
}
