import { MemoryPhotoFiles } from '../../dev/fakes/MemoryPhotoFiles';
import { MemoryStorage } from '../../dev/fakes/MemoryStorage';
import { ApiRequestError } from '../../frontend/src/services/api/apiError';
import { HttpClient } from '../../frontend/src/services/api/HttpClient';
import { deleteOrphanPhotos } from '../../frontend/src/services/storage/deleteOrphanPhotos';
import type { RecordType } from '../../frontend/src/services/sync/recordTypes';
import {
  loadUserServices,
  type UserServices,
} from '../../frontend/src/services/userServices';
import type { SimulatedNetwork } from './SimulatedNetwork';
import type { Account, SimulationServer } from './SimulationServer';

interface AppProcess {
  account: Account;
  token: string;
  isTokenRejected: boolean;
  storage: MemoryStorage;
  timers: Set<() => void>;
}

/** Runs the app's real sync services on in-memory storage, with timers that the simulation fires. */
export class SimulatedPhone {
  isOnline = true;
  readonly photoFiles = new MemoryPhotoFiles();
  /** Errors that the app would send to crash reporting and that no injected fault explains. */
  readonly unexpectedErrors: unknown[] = [];
  private readonly storedValues = new Map<string, string>();
  private running: { process: AppProcess; services: UserServices } | null =
    null;

  constructor(
    private readonly server: SimulationServer,
    private readonly network: SimulatedNetwork,
  ) {}

  get services(): UserServices {
    return this.getRunningApp().services;
  }

  get process(): AppProcess {
    return this.getRunningApp().process;
  }

  async signIn(account: Account): Promise<void> {
    await this.running?.services.syncEngine.stop();
    await this.startApp(account, await this.server.requestToken(account));
  }

  /** The old process gets no shutdown: it loses its storage, and its requests stay in flight. */
  async killAndRestart(): Promise<void> {
    const { account, token, storage } = this.process;
    storage.isWriteFailing = () => true;
    await deleteOrphanPhotos(
      new MemoryStorage(this.storedValues),
      this.photoFiles,
    );
    await this.startApp(account, token);
  }

  fireTimers(): void {
    const { timers } = this.process;
    const callbacks = [...timers];
    timers.clear();
    callbacks.forEach((callback) => callback());
  }

  startDownload(type: RecordType): void {
    const { downloader, reportError } = this.services;
    downloader.downloadRecentRecords(type).catch((error: unknown) => {
      if (!(error instanceof ApiRequestError)) {
        reportError(error);
      }
    });
  }

  private getRunningApp(): { process: AppProcess; services: UserServices } {
    if (!this.running) {
      throw new Error('signIn was not called');
    }
    return this.running;
  }

  private async startApp(account: Account, token: string): Promise<void> {
    const storage = new MemoryStorage(this.storedValues);
    const process: AppProcess = {
      account,
      token,
      isTokenRejected: false,
      storage,
      timers: new Set(),
    };
    const isAlive = (): boolean => this.running?.process === process;
    const isOnline = (): boolean => this.isOnline && isAlive();

    const services = await loadUserServices({
      userId: account.userId,
      storage,
      photoFiles: this.photoFiles,
      isOnline,
      httpClient: new HttpClient({
        apiUrl: this.server.apiUrl,
        adapter: this.network.adapter,
        isOnline,
        getToken: () => token,
        onUnauthorized: () => {
          process.isTokenRejected = true;
        },
      }),
      clock: {
        getNow: () => new Date(),
        getRandomValue: () => 0.5,
        startTimer(callback) {
          process.timers.add(callback);
          return () => process.timers.delete(callback);
        },
      },
      onEntriesChanged: () => undefined,
      onDownloadChanged: () => undefined,
      reportError: (error) => {
        if (isAlive() && !String(error).includes('Injected')) {
          this.unexpectedErrors.push(error);
        }
      },
    });
    this.running = { process, services };
    await services.syncEngine.resumeUploads();
  }
}
