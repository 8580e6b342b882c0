import { buildLocalRecord } from '../../dev/fakes/api/builders';
import { FakeApiServer } from '../../dev/fakes/api/FakeApiServer';
import { FakePushService } from '../../dev/fakes/FakePushService';
import { MemoryPhotoFiles } from '../../dev/fakes/MemoryPhotoFiles';
import { MemoryStorage } from '../../dev/fakes/MemoryStorage';
import { MemoryTokenStorage } from '../../dev/fakes/MemoryTokenStorage';
import { createDataLayer } from '../src/bootstrap/createDataLayer';
import type { PhotoFileAdapter } from '../src/device/photoFiles';
import {
  selectRecords,
  selectUnsyncedEntries,
} from '../src/domain/records/recordSelectors';
import { recordsApi } from '../src/services/api/recordsApi';
import type {
  LocalRecord,
  RecordFields,
  RecordType,
  RecordWrite,
} from '../src/services/sync/recordTypes';
import { systemClock } from '../src/services/sync/syncClock';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Sets the clock to Thursday 21 January 2027, 11:20 in the local time zone. */
export function installFakeClock() {
  jest.useFakeTimers({ now: new Date(2027, 0, 21, 11, 20) });
}

export function advanceClock(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** The app's data layer without its screens, on fakes. Retry delays have no jitter. */
export class TestPhone {
  storage = new MemoryStorage();
  pushService = new FakePushService();
  readonly tokenStorage = new MemoryTokenStorage();
  readonly reportedErrors: Error[] = [];
  private isOnline = true;
  private dataLayer;

  constructor(
    readonly server = new FakeApiServer(),
    readonly photoFiles: PhotoFileAdapter = new MemoryPhotoFiles(),
  ) {
    this.dataLayer = this.createDataLayer();
  }

  get store() {
    return this.dataLayer.store;
  }

  get sessionManager() {
    return this.dataLayer.sessionManager;
  }

  get syncEngine() {
    return this.sessionManager.getUserServices().syncEngine;
  }

  async signIn(email = this.server.user.email) {
    const error = await this.sessionManager.signIn(email, this.server.password);
    await advanceClock();
    return error;
  }

  /** The old process gets no shutdown: it loses its storage and its connection. */
  async killAndRestart(storage = new MemoryStorage(this.storage.values)) {
    this.storage.isWriteFailing = () => true;
    this.sessionManager.setOnline(false);
    this.storage = storage;
    this.pushService = new FakePushService();
    this.dataLayer = this.createDataLayer();
    await this.sessionManager.start();
    await advanceClock();
  }

  async setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.sessionManager.setOnline(isOnline);
    await advanceClock();
  }

  async returnToForeground(backgroundDurationMs = 0) {
    await this.sessionManager.setForeground(false);
    await advanceClock(backgroundDurationMs);
    await this.sessionManager.setForeground(true);
    await advanceClock();
  }

  async writeRecords<Type extends RecordType>(
    type: Type,
    write: RecordWrite<Type>,
  ) {
    const inverse = await this.syncEngine.writeRecords(type, write);
    await advanceClock();
    return inverse;
  }

  saveRecord<Type extends RecordType>(
    type: Type,
    fields?: Partial<LocalRecord<Type>>,
  ) {
    return this.writeRecords(type, { save: [buildLocalRecord(type, fields)] });
  }

  updateRecord<Type extends RecordType>(
    type: Type,
    key: string,
    changes: Partial<RecordFields<Type>>,
  ) {
    return this.writeRecords(type, { update: [{ key, changes }] });
  }

  deleteRecord<Type extends RecordType>(type: Type, key: string) {
    return this.writeRecords(type, { delete: [key] });
  }

  async takePhoto(photoId: string) {
    await this.photoFiles.savePhoto(photoId, `file:///cache/${photoId}.jpg`);
    return photoId;
  }

  /** Does not wait for a delayed response. */
  async startRefresh(type: RecordType) {
    void this.store.dispatch(
      recordsApi.endpoints.downloadRecentRecords.initiate(type, {
        subscribe: false,
        forceRefetch: true,
      }),
    );
    await advanceClock();
  }

  getRecords<Type extends RecordType>(type: Type) {
    return selectRecords(this.store.getState(), type);
  }

  getUnsyncedChanges() {
    return selectUnsyncedEntries(this.store.getState()).map(
      ({ change }) => change,
    );
  }

  getSession() {
    return this.store.getState().session;
  }

  /** Each request is "METHOD /path". */
  listUploads() {
    return this.server.requests
      .filter(
        ({ method, path }) => method !== 'GET' && !path.startsWith('/auth'),
      )
      .map(({ method, path }) => `${method} ${path}`);
  }

  private createDataLayer() {
    const { pushService } = this;
    return createDataLayer({
      storage: this.storage,
      clock: { ...systemClock, getRandomValue: () => 0.5 },
      adapters: {
        apiUrl: 'https://api.example.com',
        httpAdapter: this.server.adapter,
        connectivity: {
          checkIsOnline: async () => this.isOnline,
          subscribe: () => () => undefined,
        },
        crashReporter: {
          reportError: (error) => this.reportedErrors.push(error),
        },
        createPushService: () => pushService,
        photoFiles: this.photoFiles,
        tokenStorage: this.tokenStorage,
      },
    });
  }
}

export async function createSignedInPhone(server = new FakeApiServer()) {
  const phone = new TestPhone(server);
  await phone.sessionManager.start();
  await phone.signIn();
  return phone;
}

export async function createOfflinePhone(server = new FakeApiServer()) {
  const phone = await createSignedInPhone(server);
  await phone.setOnline(false);
  return phone;
}
