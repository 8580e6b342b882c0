import { beforeEach, describe, expect, it, vi } from 'vitest';
import { setClock } from './support/clock.js';
import {
  buildVisit,
  createRetailerIds,
  putVisit,
} from './support/record-requests.js';
import {
  insertAttendance,
  insertInsight,
  insertVisit,
  parseCompanyTime,
} from './support/stored-records.js';
import { useTestServer } from './support/test-server.js';
import { createSupervisor, type TestUser } from './support/users.js';

const server = useTestServer();
let supervisor: TestUser;

beforeEach(async () => {
  setClock('2026-06-10T15:00:00+05:30');
  supervisor = await createSupervisor(server);
});

async function fetchEtag(path: string): Promise<string> {
  const { headers } = await supervisor.http.get(path).expect(200);
  return headers.etag;
}

async function fetchDates(
  path: string,
  etag: string,
  query = { changesOnly: true },
): Promise<string[]> {
  const { body } = await supervisor.http
    .get(path)
    .query(query)
    .set('If-None-Match', etag)
    .expect(200);
  const records: { date: string }[] = body.items ?? body;
  return records.map(({ date }) => date).sort();
}

describe.each([
  ['/attendance', insertAttendance],
  ['/visits', insertVisit],
  ['/insights', insertInsight],
])('GET %s with an outdated ETag', (path, insertRecord) => {
  let etag: string;

  function addRecord(date: string, receivedAt = `${date}T12:00`) {
    return insertRecord(server, {
      userId: supervisor.id,
      date,
      receivedAt: parseCompanyTime(receivedAt),
    });
  }

  beforeEach(async () => {
    await addRecord('2026-06-01');
    await addRecord('2026-06-02');
    etag = await fetchEtag(path);
  });

  it('lists the last known change and the later ones', async () => {
    await addRecord('2026-06-03');

    expect(await fetchDates(path, etag)).toEqual(['2026-06-02', '2026-06-03']);
  });

  it('lists a record of an earlier date that arrived later', async () => {
    await addRecord('2026-05-20', '2026-06-03T12:00');

    expect(await fetchDates(path, etag)).toContain('2026-05-20');
  });

  it('lists a later change from an instance whose clock is 9 minutes behind', async () => {
    await addRecord('2026-06-03', '2026-06-02T11:51');

    expect(await fetchDates(path, etag)).toContain('2026-06-03');
  });

  it('lists a change that follows one with a future time', async () => {
    await addRecord('2026-06-03', '2099-01-01T12:00');
    const laterEtag = await fetchEtag(path);
    await addRecord('2026-06-04', '2098-01-01T12:00');

    expect(await fetchDates(path, laterEtag)).toContain('2026-06-04');
  });

  it('lists the tombstone of an older record', async () => {
    await insertRecord(server, {
      userId: supervisor.id,
      date: '2026-05-20',
      receivedAt: parseCompanyTime('2026-05-20T12:00'),
      deletedAt: parseCompanyTime('2026-06-03T12:00'),
    });

    expect(await fetchDates(path, etag)).toContain('2026-05-20');
  });

  it('lists every record without changesOnly', async () => {
    await addRecord('2026-06-03');

    expect(await fetchDates(path, etag, { changesOnly: false })).toHaveLength(
      3,
    );
  });

  it('lists every record when the ETag has another format version', async () => {
    const olderEtag = etag.replace('"1:', '"0:');

    expect(await fetchDates(path, olderEtag)).toHaveLength(2);
  });
});

it('lists a visit whose deletion was undone', async () => {
  const [retailerId] = await createRetailerIds(server, supervisor.id, 1);
  const visit = buildVisit(retailerId, { date: '2026-06-11' });
  await putVisit(supervisor, visit).expect(200);
  vi.setSystemTime('2026-06-10T16:00:00+05:30');
  await supervisor.http.delete(`/visits/${visit.id}?baseRevision=1`);
  const etag = await fetchEtag('/visits');

  await putVisit(supervisor, visit, { baseRevision: 2 }).expect(200);

  expect(await fetchDates('/visits', etag)).toEqual(['2026-06-11']);
});
