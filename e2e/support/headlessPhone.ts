import axios, { getAdapter } from 'axios';
import { MemoryPhotoFiles } from '../../dev/fakes/MemoryPhotoFiles';
import { MemoryStorage } from '../../dev/fakes/MemoryStorage';
import { TEST_LOGINS } from '../../dev/testLogins';
import type { SessionDto } from '../../frontend/src/services/api/generatedApi';
import { HttpClient } from '../../frontend/src/services/api/HttpClient';
import type { RecordWrite } from '../../frontend/src/services/sync/recordTypes';
import { systemClock } from '../../frontend/src/services/sync/syncClock';
import { loadUserServices } from '../../frontend/src/services/userServices';
import type { TestServer } from './TestServer';

interface HeadlessPhone {
  /** Stores `writes` offline, in order, then reconnects and waits for one upload pass. */
  syncVisitWrites: (writes: RecordWrite<'visit'>[]) => Promise<void>;
  getUnsyncedCount: () => number;
  getRequestCount: () => number;
}

/** The app's sync engine in Node, signed in to `server` as the seeded supervisor. */
export async function createHeadlessPhone({
  apiUrl,
}: TestServer): Promise<HeadlessPhone> {
  const { data: session } = await axios.post<SessionDto>(
    `${apiUrl}/auth/login`,
    TEST_LOGINS.supervisor,
  );
  let isOnline = true;
  let requestCount = 0;
  const { syncEngine, recordStore } = await loadUserServices({
    userId: session.user.id,
    httpClient: new HttpClient({
      apiUrl,
      adapter: (config) => {
        requestCount += 1;
        return getAdapter('http')(config);
      },
      isOnline: () => isOnline,
      getToken: () => session.token,
    }),
    storage: new MemoryStorage(),
    photoFiles: new MemoryPhotoFiles(),
    clock: systemClock,
    isOnline: () => isOnline,
    onEntriesChanged: () => undefined,
    onDownloadChanged: () => undefined,
    reportError: console.error,
  });

  return {
    async syncVisitWrites(writes) {
      isOnline = false;
      for (const write of writes) {
        await syncEngine.writeRecords('visit', write);
      }
      isOnline = true;
      await syncEngine.uploadPending();
    },
    getUnsyncedCount: () => recordStore.listUnsyncedEntries().length,
    getRequestCount: () => requestCount,
  };
}
