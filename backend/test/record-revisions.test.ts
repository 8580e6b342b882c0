import { randomUUID } from 'node:crypto';
import type { Test } from 'supertest';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  buildVisit,
  createRetailerIds,
  postInsight,
  postStore,
  putAttendance,
  putVisit,
} from './support/record-requests.js';
import { createRoute } from './support/territory.js';
import { useTestServer } from './support/test-server.js';
import { createSupervisor, type TestUser } from './support/users.js';

type Content = Record<string, string | number>;

/** One record of one type, not yet saved, with two different valid contents. */
interface TestRecord {
  original: Content;
  edited: Content;
  path: string;
  listPath: string;
  save: (baseRevision: number, content: Content) => Test;
}

const DATE_RANGE = 'from=2025-03-01&to=2025-03-31';

const server = useTestServer();

const RECORD_FACTORIES: Record<
  string,
  (user: TestUser, id: string) => TestRecord | Promise<TestRecord>
> = {
  attendance: (user) => ({
    original: { status: 'leave' },
    edited: { status: 'weekoff' },
    path: '/attendance/2025-03-12',
    listPath: `/attendance?${DATE_RANGE}`,
    save: (baseRevision, content) =>
      putAttendance(user, '2025-03-12', { baseRevision, ...content }),
  }),
  visit: async (user, id) => {
    const [retailerId] = await createRetailerIds(server, user.id, 1);
    return {
      original: { slot: 1 },
      edited: { slot: 2 },
      path: `/visits/${id}`,
      listPath: `/visits?${DATE_RANGE}`,
      save: (baseRevision, content) =>
        putVisit(
          user,
          buildVisit(retailerId, { id, baseRevision, ...content }),
        ),
    };
  },
  insight: (user, id) => ({
    original: { text: 'Original text' },
    edited: { text: 'Edited text' },
    path: `/insights/${id}`,
    listPath: '/insights',
    save: (baseRevision, content) =>
      postInsight(user, { id, baseRevision, ...content }),
  }),
  store: async (user, id) => {
    const route = await createRoute(server, { userId: user.id });
    return {
      original: { name: 'Original name' },
      edited: { name: 'Edited name' },
      path: `/stores/${id}`,
      listPath: '/stores',
      save: (baseRevision, content) =>
        postStore(user, { id, routeId: route.id, baseRevision, ...content }),
    };
  },
};

describe.each(Object.keys(RECORD_FACTORIES))('%s revisions', (recordType) => {
  let user: TestUser;
  let record: TestRecord;

  beforeEach(async () => {
    user = await createSupervisor(server);
    record = await RECORD_FACTORIES[recordType](user, randomUUID());
  });

  function deleteRecord(baseRevision: number): Test {
    return user.http.delete(record.path).query({ baseRevision });
  }

  async function listRecords(): Promise<unknown> {
    const { body } = await user.http.get(record.listPath);
    return body.items ?? body;
  }

  it('applies an edit on the current revision', async () => {
    await record.save(0, record.original);

    await record.save(1, record.edited).expect(200);

    expect(await listRecords()).toMatchObject([
      { ...record.edited, revision: 2 },
    ]);
  });

  it('answers a replay with the first response', async () => {
    const firstResponse = await record.save(0, record.original);

    const replayResponse = await record.save(0, record.original).expect(200);

    expect(replayResponse.body).toEqual(firstResponse.body);
  });

  it('stores one row for five concurrent copies of a request', async () => {
    await Promise.all(
      Array.from({ length: 5 }, () =>
        record.save(0, record.original).expect(200),
      ),
    );

    expect(await listRecords()).toMatchObject([{ revision: 1 }]);
  });

  it('answers other content on a stale revision with 409 and the stored record', async () => {
    const { body: stored } = await record.save(0, record.original);

    const response = await record.save(0, record.edited).expect(409);

    expect(response.body).toEqual({
      code: 'REVISION_CONFLICT',
      message: expect.any(String),
      record: stored,
    });
  });

  it('refuses a delayed edit that the user has since reverted', async () => {
    await record.save(0, record.original);
    await record.save(1, record.original);

    const delayedResponse = await record.save(1, record.edited);

    expect(delayedResponse.status).toBe(409);
  });

  it('accepts a record that the server lost in a restore from backup', async () => {
    const response = await record.save(4, record.edited);

    expect(response.body).toMatchObject({ ...record.edited, revision: 5 });
  });

  it('lists a deleted record as a tombstone with its own revision', async () => {
    await record.save(0, record.original);

    await deleteRecord(1).expect(200);

    expect(await listRecords()).toMatchObject([
      { revision: 2, deletedAt: expect.any(String) },
    ]);
  });

  it('answers a repeated deletion with the same tombstone', async () => {
    await record.save(0, record.original);
    const firstResponse = await deleteRecord(1);

    const replayResponse = await deleteRecord(1).expect(200);

    expect(replayResponse.body).toEqual(firstResponse.body);
  });

  it('answers a deletion on a stale revision with 409 and the stored record', async () => {
    await record.save(0, record.original);

    const response = await deleteRecord(0).expect(409);

    expect(response.body.record).toMatchObject({
      revision: 1,
      deletedAt: null,
    });
  });

  it('does not let a delayed request restore a deleted record', async () => {
    await record.save(0, record.original);
    await deleteRecord(1);

    const response = await record.save(0, record.original).expect(409);

    expect(response.body.record).toMatchObject({
      revision: 2,
      deletedAt: expect.any(String),
    });
  });

  it("restores a record by a write on the tombstone's revision", async () => {
    await record.save(0, record.original);
    await deleteRecord(1);

    await record.save(2, record.original);

    expect(await listRecords()).toMatchObject([
      { revision: 3, deletedAt: null },
    ]);
  });

  it('refuses a creation that arrives after its deletion', async () => {
    const { body: tombstone } = await deleteRecord(0).expect(200);

    const response = await record.save(0, record.original).expect(409);

    expect(response.body.record).toMatchObject({
      revision: 1,
      deletedAt: tombstone.deletedAt,
    });
    expect(await listRecords()).toEqual([]);
  });

  it('undoes a deletion whose creation never arrived', async () => {
    await deleteRecord(0);

    await record.save(1, record.original);

    expect(await listRecords()).toMatchObject([
      { ...record.original, revision: 2, deletedAt: null },
    ]);
  });
});
