import { SessionManager } from '../domain/session/SessionManager';
import type { SessionDependencies } from '../domain/session/sessionDependencies';
import { createAppStore, type AppStore } from './createAppStore';

export interface DataLayer {
  store: AppStore;
  sessionManager: SessionManager;
}

export function createDataLayer(
  dependencies: Omit<SessionDependencies, 'store'>,
): DataLayer {
  const store = createAppStore({
    getUserServices: () => sessionManager.findUserServices(),
  });
  const sessionManager: SessionManager = new SessionManager({
    ...dependencies,
    store,
  });
  return { store, sessionManager };
}
