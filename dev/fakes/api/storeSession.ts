import type { TokenStorageAdapter } from '../../../frontend/src/device/tokenStorage';
import type { KeyValueStorage } from '../../../frontend/src/services/storage/keyValueStorage';
import { SessionStorage } from '../../../frontend/src/services/storage/SessionStorage';
import type { FakeApiServer } from './FakeApiServer';

/** Stores a session of `server.user`, so that the app starts signed in. */
export function storeSession(
  server: FakeApiServer,
  storage: KeyValueStorage,
  tokenStorage: TokenStorageAdapter,
): Promise<void> {
  const { token, user, company } = server.createSession();
  return new SessionStorage(storage, tokenStorage).replaceSession({
    token,
    user,
    company,
    tokenIssuedAtMs: Date.now(),
  });
}
