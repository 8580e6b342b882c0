import {
  buildLocalRecord,
  buildVisit,
} from '../../../../dev/fakes/api/builders';
import {
  FakeApiServer,
  type Fault,
} from '../../../../dev/fakes/api/FakeApiServer';
import type { FakeRequest } from '../../../../dev/fakes/api/fakeHttp';
import {
  advanceClock,
  createSignedInPhone,
  HOUR_MS,
  installFakeClock,
  type TestPhone,
} from '../../../test/TestPhone';
import type { SaveVisitsDto } from '../api/generatedApi';
import type { RecordType } from './recordTypes';

let server: FakeApiServer;
let phone: TestPhone;

beforeEach(async () => {
  installFakeClock();
  server = new FakeApiServer();
  phone = await createSignedInPhone(server);
});

function saveMany(type: RecordType, count: number) {
  return phone.writeRecords(type, {
    save: Array.from({ length: count }, () => buildLocalRecord(type)),
  });
}

function listVisitIds({ method, path, body }: FakeRequest) {
  return method === 'PUT' && path === '/visits'
    ? (body as SaveVisitsDto).visits.map(({ id }) => id)
    : [];
}

describe('a transient failure', () => {
  it.each<[string, Fault]>([
    ['status 500', { status: 500 }],
    ['status 408', { status: 408 }],
    ['status 429', { status: 429 }],
    ['no response', { drop: 'request' }],
    [
      'status 200 with HTML',
      { status: 200, body: '<html>Sign in to Wi-Fi</html>' },
    ],
    [
      'status 200 with another record',
      { status: 200, body: { id: 'insight-2', revision: 1, deletedAt: null } },
    ],
  ])('counts one attempt for %s', async (_name, fault) => {
    server.addFault({ path: '/insights', ...fault });

    await phone.saveRecord('insight', { id: 'insight-1' });

    expect(phone.getUnsyncedChanges()).toMatchObject([
      { syncState: 'pending', attemptCount: 1 },
    ]);
  });

  it.each([
    [1_999, 1],
    [2_000, 2],
    [11_999, 2],
    [12_000, 3],
    [72_000, 4],
    [371_999, 4],
    [372_000, 5],
    [HOUR_MS, 5],
  ])('has after %i ms led to %i requests', async (elapsedMs, expectedCount) => {
    server.addFault({ path: '/insights', status: 500 });
    await phone.saveRecord('insight');

    await advanceClock(elapsedMs);

    expect(phone.listUploads()).toHaveLength(expectedCount);
  });

  it.each([
    [29_999, 'pending'],
    [30_000, 'synced'],
  ])('with Retry-After 30 is after %i ms %s', async (elapsedMs, syncState) => {
    server.addFault({
      path: '/insights',
      status: 429,
      headers: { 'retry-after': '30' },
      count: 1,
    });
    await phone.saveRecord('insight');

    await advanceClock(elapsedMs);

    expect(phone.getRecords('insight')).toMatchObject([{ syncState }]);
  });
});

describe('after the fifth attempt', () => {
  beforeEach(async () => {
    server.addFault({ path: '/insights', status: 500, count: 5 });
    await phone.saveRecord('insight', { id: 'insight-1' });
    await advanceClock(HOUR_MS);
  });

  it('marks the record failed with the last error', () => {
    expect(phone.getRecords('insight')).toMatchObject([
      { syncState: 'failed', failure: { code: 'INTERNAL_ERROR' } },
    ]);
  });

  it.each([
    ['Retry', () => phone.syncEngine.retryRecord('insight', 'insight-1')],
    ['a return to the foreground', () => phone.returnToForeground()],
    [
      'a reconnect',
      () => phone.setOnline(false).then(() => phone.setOnline(true)),
    ],
    ['a restart', () => phone.killAndRestart()],
  ])('syncs on %s', async (_name, triggerRetry) => {
    await triggerRetry();
    await advanceClock();

    expect(phone.getRecords('insight')).toMatchObject([
      { syncState: 'synced' },
    ]);
  });
});

describe('a refusal', () => {
  beforeEach(async () => {
    await phone.saveRecord('visit', { id: 'visit-1', date: '2027-01-21' });
    server.addFault({
      path: '/visits',
      status: 422,
      code: 'DAY_FULL',
      count: 1,
    });
    await phone.updateRecord('visit', 'visit-1', { date: '2027-01-22' });
  });

  it("fails the record at once with the server's reason", () => {
    expect(phone.getRecords('visit')).toMatchObject([
      { syncState: 'failed', failure: { code: 'DAY_FULL' } },
    ]);
  });

  it('is not retried on a return to the foreground', async () => {
    await phone.returnToForeground(HOUR_MS);

    expect(phone.getRecords('visit')).toMatchObject([{ syncState: 'failed' }]);
  });

  it('is replaced by the last server copy on Discard', async () => {
    await phone.syncEngine.discardRecord('visit', 'visit-1');

    expect(phone.getRecords('visit')).toMatchObject([
      { date: '2027-01-21', syncState: 'synced' },
    ]);
  });
});

describe('one record that always fails', () => {
  it('fails alone, while other records and reads continue', async () => {
    server.addFault({ path: '/attendance', method: 'PUT', status: 500 });
    server.addRecords('visit', [buildVisit({ id: 'visit-1' })]);

    await phone.saveRecord('attendance');
    await phone.saveRecord('insight');
    await phone.startRefresh('visit');
    await advanceClock(HOUR_MS);

    expect(phone.getRecords('attendance')).toMatchObject([
      { syncState: 'failed' },
    ]);
    expect(phone.getRecords('insight')).toMatchObject([
      { syncState: 'synced' },
    ]);
    expect(phone.getRecords('visit')).toMatchObject([{ id: 'visit-1' }]);
  });

  it('does not block the other visits of its batch', async () => {
    server.addFault({
      isMatch: (request) => listVisitIds(request).includes('failing-visit'),
      status: 500,
    });
    await phone.setOnline(false);
    await phone.saveRecord('visit', { id: 'failing-visit' });
    await saveMany('visit', 20);

    await phone.setOnline(true);

    expect(phone.getUnsyncedChanges()).toMatchObject([
      { fields: { id: 'failing-visit' }, attemptCount: 1 },
    ]);
  });
});

it('uses no attempt during eight hours in airplane mode', async () => {
  await phone.setOnline(false);
  await phone.saveRecord('insight');

  await phone.returnToForeground(8 * HOUR_MS);

  expect(phone.getUnsyncedChanges()).toMatchObject([
    { syncState: 'pending', attemptCount: 0 },
  ]);
  expect(phone.listUploads()).toEqual([]);
});

it('uses no attempt when the connection drops during the request', async () => {
  server.addFault({ drop: 'request', delayMs: 1_000 });
  await phone.saveRecord('insight');

  await phone.setOnline(false);
  await advanceClock(1_000);

  expect(phone.getUnsyncedChanges()).toMatchObject([{ attemptCount: 0 }]);
});

describe.each(['visit', 'insight'] as const)(
  'when the server is down with 200 of type %s queued',
  (type) => {
    beforeEach(async () => {
      server.addFault({ drop: 'request' });
      await saveMany(type, 200);
    });

    it('stops at the first request and counts one attempt in total', () => {
      expect(phone.listUploads()).toHaveLength(1);
      expect(
        phone
          .getUnsyncedChanges()
          .filter(({ attemptCount }) => attemptCount > 0),
      ).toHaveLength(1);
    });

    it('syncs all of them once the server is back', async () => {
      server.clearFaults();

      await advanceClock(2_000);

      expect(server.getRecords(type)).toHaveLength(200);
    });
  },
);

describe('upload order', () => {
  it('syncs 600 visits in 3 requests', async () => {
    await saveMany('visit', 600);

    expect(phone.listUploads()).toEqual([
      'PUT /visits',
      'PUT /visits',
      'PUT /visits',
    ]);
    expect(server.getRecords('visit')).toHaveLength(600);
  });

  it('sends small records before photos', async () => {
    await phone.setOnline(false);
    await phone.saveRecord('insight', {
      photoIds: [await phone.takePhoto('photo-1')],
    });
    await phone.saveRecord('store');
    await phone.saveRecord('visit');
    await phone.saveRecord('attendance');

    await phone.setOnline(true);

    expect(phone.listUploads()).toEqual([
      'PUT /attendance/2027-01-21',
      'PUT /visits',
      'POST /stores',
      'POST /insights',
    ]);
  });

  it.each([
    ['a deletion', () => phone.deleteRecord('visit', 'visit-1')],
    [
      'a reschedule',
      () => phone.updateRecord('visit', 'visit-1', { status: 'rescheduled' }),
    ],
    [
      'a move',
      () => phone.updateRecord('visit', 'visit-1', { date: '2027-01-25' }),
    ],
  ])(
    'sends %s that frees capacity before earlier additions',
    async (_name, freeCapacity) => {
      await phone.saveRecord('visit', { id: 'visit-1' });
      await phone.setOnline(false);
      await saveMany('visit', 250);
      await freeCapacity();
      server.requests.length = 0;

      await phone.setOnline(true);

      expect(server.requests.flatMap(listVisitIds)[0]).toBe('visit-1');
    },
  );

  it('retries DAY_FULL while the deletion that frees the day awaits its own retry', async () => {
    await phone.saveRecord('visit', { id: 'visit-1' });
    server.addFault({ path: '/visits', status: 503, count: 1 });
    server.addFault({
      path: '/visits',
      status: 422,
      code: 'DAY_FULL',
      count: 1,
    });
    await phone.deleteRecord('visit', 'visit-1');
    await phone.saveRecord('visit', { id: 'visit-2' });

    await advanceClock(2_000);

    expect(server.getRecords('visit')).toMatchObject([{ id: 'visit-2' }]);
  });

  it('sends nothing for a record that was deleted before its first request', async () => {
    await phone.setOnline(false);
    await phone.saveRecord('insight', { id: 'insight-1' });
    await phone.deleteRecord('insight', 'insight-1');

    await phone.setOnline(true);

    expect(phone.listUploads()).toEqual([]);
  });
});
