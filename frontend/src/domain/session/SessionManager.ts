import { Mutex } from 'async-mutex';
import {
  createClientError,
  SIGNED_OUT_ERROR,
  type ApiError,
} from '../../services/api/apiError';
import { baseApi } from '../../services/api/baseApi';
import { requestSession } from '../../services/api/requestSession';
import { deleteOrphanPhotos } from '../../services/storage/deleteOrphanPhotos';
import { migrateStorage } from '../../services/storage/migrateStorage';
import {
  SessionStorage,
  type Session,
} from '../../services/storage/SessionStorage';
import {
  loadUserServices,
  type UserServices,
} from '../../services/userServices';
import {
  foregroundChanged,
  onlineChanged,
} from '../connectivity/connectivitySlice';
import {
  downloadChanged,
  entriesChanged,
  recordsCleared,
} from '../records/recordsSlice';
import { Credentials } from './Credentials';
import {
  createErrorReporter,
  createHttpClient,
  type SessionDependencies,
} from './sessionDependencies';
import { profileLoaded, sessionLoadFailed, signedOut } from './sessionSlice';
import { SyncCoordinator } from './SyncCoordinator';

interface ActiveSession {
  credentials: Credentials;
  services: UserServices;
  coordinator: SyncCoordinator;
}

/** Opens and closes sessions. No transition removes a user's records. */
export class SessionManager {
  private readonly sessionStorage: SessionStorage;
  private readonly reportError: (error: unknown) => void;
  private readonly transitionMutex = new Mutex();
  private activeSession: ActiveSession | null = null;

  constructor(private readonly dependencies: SessionDependencies) {
    this.sessionStorage = new SessionStorage(
      dependencies.storage,
      dependencies.adapters.tokenStorage,
    );
    this.reportError = createErrorReporter(dependencies);
  }

  async start(): Promise<void> {
    const { storage, adapters } = this.dependencies;
    await Promise.all([
      this.checkConnection(),
      this.restoreSession(),
      deleteOrphanPhotos(storage, adapters.photoFiles).catch(this.reportError),
    ]);
  }

  stop(): Promise<void> {
    return this.transitionMutex.runExclusive(() => this.closeSession());
  }

  findUserServices(): UserServices | null {
    return this.activeSession?.services ?? null;
  }

  getUserServices(): UserServices {
    if (!this.activeSession) {
      throw new Error('No user is signed in');
    }
    return this.activeSession.services;
  }

  getToken(): string | null {
    return this.activeSession?.credentials.getToken() ?? null;
  }

  setOnline(isOnline: boolean): void {
    this.dependencies.store.dispatch(onlineChanged(isOnline));
    this.activeSession?.coordinator.updateActivity();
  }

  async setForeground(isForeground: boolean): Promise<void> {
    this.dependencies.store.dispatch(foregroundChanged(isForeground));
    if (isForeground) {
      // iOS does not report a change of connection that happened in the background.
      await this.checkConnection();
    }
    this.activeSession?.coordinator.updateActivity();
  }

  /** Opens the stored session without a request. A storage error never signs the user out. */
  restoreSession(): Promise<void> {
    const { storage, store } = this.dependencies;
    return this.transitionMutex.runExclusive(async () => {
      try {
        await migrateStorage(storage);
        const session = await this.sessionStorage.readSession();
        if (session && 'token' in session) {
          await this.openSession(session);
        } else {
          store.dispatch(
            signedOut({ expiredEmail: session?.user.email ?? null }),
          );
        }
      } catch (error) {
        this.reportError(error);
        store.dispatch(sessionLoadFailed());
      }
    });
  }

  /** For a stored session that stays unreadable. Removes nothing, so the next start reads it again. */
  openSignIn(): void {
    this.dependencies.store.dispatch(signedOut({ expiredEmail: null }));
  }

  async signIn(email: string, password: string): Promise<ApiError | null> {
    const result = await requestSession(
      createHttpClient(this.dependencies),
      { method: 'POST', url: '/auth/login', body: { email, password } },
      this.dependencies.clock.getNow(),
    );
    if (result.error) {
      return result.error;
    }
    return this.transitionMutex.runExclusive(async () => {
      try {
        // After `openSignIn`, the migration at start may have failed.
        await migrateStorage(this.dependencies.storage);
        await this.sessionStorage.replaceSession(result.session);
        await this.openSession(result.session);
        return null;
      } catch (error) {
        this.reportError(error);
        return createClientError('STORAGE_FAILED', String(error));
      }
    });
  }

  /** Works offline: it does not wait for the server to revoke the token. */
  signOut(): Promise<void> {
    return this.transitionMutex.runExclusive(async () => {
      void this.activeSession?.services.httpClient.sendRequest({
        method: 'POST',
        url: '/auth/logout',
      });
      await this.sessionStorage.removeSession().catch(this.reportError);
      this.dependencies.store.dispatch(signedOut({ expiredEmail: null }));
      await this.closeSession();
    });
  }

  async changePassword(
    currentPassword: string,
    newPassword: string,
  ): Promise<ApiError | null> {
    return this.activeSession
      ? this.activeSession.credentials.changePassword(
          currentPassword,
          newPassword,
        )
      : SIGNED_OUT_ERROR;
  }

  private async checkConnection(): Promise<void> {
    try {
      this.setOnline(
        await this.dependencies.adapters.connectivity.checkIsOnline(),
      );
    } catch (error) {
      this.reportError(error);
    }
  }

  private async openSession(session: Session): Promise<void> {
    const { adapters, storage, clock, store } = this.dependencies;
    const { user, company } = session;
    await this.closeSession();

    const credentials: Credentials = new Credentials(
      this.dependencies,
      session,
      {
        onRenewed: (renewedSession) =>
          this.runIfActive(credentials, () =>
            this.storeRenewal(renewedSession),
          ),
        onExpired: () =>
          void this.runIfActive(credentials, () =>
            this.expireSession(user.email),
          ),
      },
    );
    const services = await loadUserServices({
      userId: user.id,
      httpClient: credentials.httpClient,
      photoFiles: adapters.photoFiles,
      storage,
      clock,
      isOnline: () => store.getState().connectivity.isOnline,
      onEntriesChanged: (changes) => store.dispatch(entriesChanged(changes)),
      onDownloadChanged: (type, download) =>
        store.dispatch(downloadChanged({ type, download })),
      reportError: this.reportError,
    });
    const coordinator = new SyncCoordinator(
      this.dependencies,
      services,
      credentials,
    );
    this.activeSession = { credentials, services, coordinator };
    store.dispatch(profileLoaded({ user, company }));
    coordinator.updateActivity();
  }

  private async closeSession(): Promise<void> {
    const { store } = this.dependencies;
    const closedSession = this.activeSession;
    this.activeSession = null;
    closedSession?.coordinator.stop();
    await closedSession?.services.syncEngine.stop();
    store.dispatch(baseApi.util.resetApiState());
    store.dispatch(recordsCleared());
  }

  /** Ignores the late response of a session that has since been closed. */
  private runIfActive(
    credentials: Credentials,
    transition: () => Promise<void>,
  ): Promise<void> {
    return this.transitionMutex.runExclusive(async () => {
      if (this.activeSession?.credentials === credentials) {
        await transition();
      }
    });
  }

  private async storeRenewal(session: Session): Promise<void> {
    await this.sessionStorage.updateSession(session).catch(this.reportError);
    this.dependencies.store.dispatch(
      profileLoaded({ user: session.user, company: session.company }),
    );
    this.activeSession?.coordinator.updateActivity();
    // A 401 for the previous token may have paused the queue.
    void this.activeSession?.services.syncEngine.uploadPending();
  }

  private async expireSession(email: string): Promise<void> {
    this.dependencies.store.dispatch(signedOut({ expiredEmail: email }));
    await this.closeSession();
    await this.sessionStorage.expireSession().catch(this.reportError);
  }
}
