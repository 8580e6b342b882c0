import type { PhotoFileAdapter } from '../device/photoFiles';
import type { HttpClient } from './api/HttpClient';
import { DraftStorage } from './storage/DraftStorage';
import type { KeyValueStorage } from './storage/keyValueStorage';
import { ResponseCache } from './storage/ResponseCache';
import { Downloader } from './sync/Downloader';
import { DownloadLog, type Download } from './sync/DownloadLog';
import type { EntryChange } from './sync/recordEntry';
import { RecordStore } from './sync/RecordStore';
import type { RecordType } from './sync/recordTypes';
import type { SyncClock } from './sync/syncClock';
import { SyncEngine } from './sync/SyncEngine';

export interface UserServiceOptions {
  userId: string;
  /** Carries this user's token only. */
  httpClient: HttpClient;
  storage: KeyValueStorage;
  photoFiles: PhotoFileAdapter;
  clock: SyncClock;
  isOnline: () => boolean;
  onEntriesChanged: (changes: EntryChange[]) => void;
  onDownloadChanged: (type: RecordType, download: Download) => void;
  reportError: (error: unknown) => void;
}

/** Created for each sign-in and bound to one user's keys and token, so accounts cannot mix. */
export interface UserServices {
  httpClient: HttpClient;
  recordStore: RecordStore;
  syncEngine: SyncEngine;
  downloader: Downloader;
  responseCache: ResponseCache;
  draftStorage: DraftStorage;
  clock: SyncClock;
  reportError: (error: unknown) => void;
}

/** Loads the user's records from storage. Sends no request. */
export async function loadUserServices(
  options: UserServiceOptions,
): Promise<UserServices> {
  const { userId, storage, httpClient, clock, reportError } = options;
  const downloadLog = new DownloadLog(
    storage,
    userId,
    options.onDownloadChanged,
  );
  const recordStore = new RecordStore({
    ...options,
    onEntryCorrupt: () => downloadLog.clearEtags(),
  });
  const downloader = new Downloader({ ...options, recordStore, downloadLog });

  await downloadLog.loadDownloads().catch(reportError);
  await recordStore.loadEntries();
  await downloader.evictOldRecords().catch(reportError);

  return {
    httpClient,
    recordStore,
    syncEngine: new SyncEngine({ ...options, recordStore }),
    downloader,
    responseCache: new ResponseCache(storage, userId),
    draftStorage: new DraftStorage(storage, userId),
    clock,
    reportError,
  };
}
