import { randomUUID } from 'node:crypto';
import type { Test } from 'supertest';
import type { StoreDto } from '../../src/stores/dto/store.dto.js';
import { fetchJson } from './reads.js';
import { type FormFields, postStore } from './record-requests.js';
import { createRoute } from './territory.js';
import type { TestServer } from './test-server.js';
import { createSupervisor, type TestUser } from './users.js';

/** One supervisor's requests for one store, which does not exist until it is posted. */
export interface StoreClient {
  user: TestUser;
  id: string;
  routeId: string;
  postStore: (fields?: FormFields) => Test;
  /** A post that must succeed. */
  saveStore: (fields?: FormFields) => Promise<StoreDto>;
  fetchStore: () => Promise<StoreDto>;
  deleteStore: (baseRevision: number) => Test;
}

export async function createStoreClient(
  server: TestServer,
): Promise<StoreClient> {
  const user = await createSupervisor(server);
  const { id: routeId } = await createRoute(server, { userId: user.id });
  const id = randomUUID();

  const sendStore = (fields: FormFields = {}): Test =>
    postStore(user, { id, routeId, ...fields });

  return {
    user,
    id,
    routeId,
    postStore: sendStore,
    saveStore: async (fields) =>
      (await sendStore(fields).expect(200)).body as StoreDto,
    fetchStore: () => fetchJson(user, `/stores/${id}`),
    deleteStore: (baseRevision) =>
      user.http.delete(`/stores/${id}`).query({ baseRevision }),
  };
}

export async function countForwardingJobs(
  server: TestServer,
  submissionId: string,
): Promise<number> {
  const jobs = await server.database.query<unknown[]>(
    'SELECT id FROM graphile_worker.jobs WHERE key = $1',
    [submissionId],
  );
  return jobs.length;
}
