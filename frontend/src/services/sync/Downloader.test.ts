import {
  buildAttendance,
  buildInsight,
  buildLocalRecord,
  buildStore,
  buildVisit,
} from '../../../../dev/fakes/api/builders';
import { FakeApiServer } from '../../../../dev/fakes/api/FakeApiServer';
import {
  advanceClock,
  createSignedInPhone,
  DAY_MS,
  installFakeClock,
} from '../../../test/TestPhone';

let server: FakeApiServer;

beforeEach(() => {
  installFakeClock();
  server = new FakeApiServer();
});

function addInsights(count: number, createdAt: string) {
  server.addRecords(
    'insight',
    Array.from({ length: count }, () => buildInsight({ createdAt })),
  );
}

it('downloads attendance, the plan, insights and stores to a new phone at sign-in', async () => {
  server.addRecords('attendance', [
    buildAttendance({ date: '2026-10-23' }),
    buildAttendance({ date: '2027-03-22' }),
  ]);
  server.addRecords(
    'visit',
    ['2026-10-23', '2027-01-21', '2027-03-31'].map((date) =>
      buildVisit({ date }),
    ),
  );
  server.addRecords('insight', [buildInsight()]);
  server.addRecords('store', [buildStore()]);

  const phone = await createSignedInPhone(server);

  expect(phone.getRecords('attendance')).toHaveLength(2);
  expect(phone.getRecords('visit')).toHaveLength(3);
  expect(phone.getRecords('insight')).toHaveLength(1);
  expect(phone.getRecords('store')).toHaveLength(1);
});

it('downloads insight pages until one reaches past 90 days', async () => {
  addInsights(250, '2027-01-10T10:00:00+05:30');
  addInsights(250, '2026-06-10T10:00:00+05:30');

  const phone = await createSignedInPhone(server);

  expect(phone.getRecords('insight')).toHaveLength(400);
});

it('removes a record that was deleted on another phone', async () => {
  server.addRecords('visit', [buildVisit({ id: 'visit-1' })]);
  const phone = await createSignedInPhone(server);
  const otherPhone = await createSignedInPhone(server);
  await otherPhone.deleteRecord('visit', 'visit-1');

  await phone.startRefresh('visit');

  expect(phone.getRecords('visit')).toEqual([]);
});

it('keeps the identity of the records that a refresh leaves unchanged', async () => {
  server.addRecords('visit', [buildVisit()]);
  const phone = await createSignedInPhone(server);
  const [visit] = phone.getRecords('visit');
  server.addRecords('visit', [buildVisit()]);

  await phone.startRefresh('visit');

  expect(phone.getRecords('visit')).toHaveLength(2);
  expect(phone.getRecords('visit')[0]).toBe(visit);
});

describe('a refresh', () => {
  it('asks only for the changes since the last download', async () => {
    const phone = await createSignedInPhone(server);

    await phone.startRefresh('visit');

    expect(server.requests.at(-1)).toMatchObject({
      params: { changesOnly: 'true' },
      etag: expect.any(String),
    });
  });

  it('keeps the records that the server omits', async () => {
    server.addRecords('visit', [buildVisit({ id: 'visit-1' })]);
    const phone = await createSignedInPhone(server);
    server.addFault({ path: '/visits', status: 200, body: [] });

    await phone.startRefresh('visit');

    expect(phone.getRecords('visit')).toMatchObject([{ id: 'visit-1' }]);
  });

  it('keeps the cursor of older insights when the changes fit on one page', async () => {
    addInsights(250, '2026-06-10T10:00:00+05:30');
    const phone = await createSignedInPhone(server);
    const body = { items: [buildInsight()], nextCursor: null };
    server.addFault({ path: '/insights', status: 200, body });

    await phone.startRefresh('insight');

    expect(phone.store.getState().records.downloads.insight).toMatchObject({
      startDate: '2026-06-10',
      nextCursor: expect.any(String),
    });
  });

  it('asks for the whole list once the date range has moved', async () => {
    const phone = await createSignedInPhone(server);
    jest.setSystemTime(Date.now() + 14 * DAY_MS);

    await phone.startRefresh('visit');

    expect(server.requests.at(-1)).toMatchObject({
      path: '/visits',
      etag: null,
    });
  });
});

it('evicts an old synced record and keeps an old unsynced one', async () => {
  const phone = await createSignedInPhone(server);
  await phone.saveRecord('visit', { id: 'synced-visit', date: '2026-06-01' });
  server.addFault({ method: 'PUT', status: 422 });
  await phone.saveRecord('visit', { id: 'failed-visit', date: '2026-06-01' });

  await phone.killAndRestart();

  expect(phone.getRecords('visit')).toMatchObject([{ id: 'failed-visit' }]);
});

it('keeps the total size of storage stable over a year of use', async () => {
  const phone = await createSignedInPhone(server);
  const weeklySizes: number[] = [];

  for (let weekIndex = 0; weekIndex < 52; weekIndex += 1) {
    await phone.saveRecord('attendance');
    await phone.writeRecords('visit', {
      save: Array.from({ length: 20 }, () => buildLocalRecord('visit')),
    });
    await phone.writeRecords('insight', {
      save: Array.from({ length: 10 }, () => buildLocalRecord('insight')),
    });
    await advanceClock(7 * DAY_MS);
    await phone.killAndRestart();
    weeklySizes.push([...phone.storage.values].join().length);
  }

  const secondQuarterPeak = Math.max(...weeklySizes.slice(13, 26));
  const fourthQuarterPeak = Math.max(...weeklySizes.slice(39));
  expect(fourthQuarterPeak / secondQuarterPeak).toBeLessThan(1.1);
});
