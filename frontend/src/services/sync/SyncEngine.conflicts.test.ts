import {
  buildAttendance,
  buildVisit,
} from '../../../../dev/fakes/api/builders';
import { FakeApiServer } from '../../../../dev/fakes/api/FakeApiServer';
import {
  advanceClock,
  createOfflinePhone,
  createSignedInPhone,
  installFakeClock,
  type TestPhone,
} from '../../../test/TestPhone';

let server: FakeApiServer;
let phone: TestPhone;

beforeEach(async () => {
  installFakeClock();
  server = new FakeApiServer();
  server.addRecords('visit', [buildVisit({ id: 'visit-1', slot: 1 })]);
  phone = await createSignedInPhone(server);
});

describe('when the server commits and the response is lost', () => {
  beforeEach(async () => {
    server.addFault({ path: '/insights', drop: 'response', count: 1 });
    await phone.saveRecord('insight', {
      id: 'insight-1',
      photoIds: [await phone.takePhoto('photo-1')],
    });
  });

  it('stores one row and one set of photos after the retry', async () => {
    await advanceClock(2_000);

    expect(server.getRecords('insight')).toMatchObject([
      { revision: 1, photoIds: ['PHOTO-1'] },
    ]);
    expect(phone.getRecords('insight')).toMatchObject([
      { syncState: 'synced' },
    ]);
  });

  it('delivers a later edit', async () => {
    await phone.updateRecord('insight', 'insight-1', { text: 'Edited text' });

    expect(server.getRecords('insight')).toMatchObject([
      { text: 'Edited text', photoIds: ['PHOTO-1'] },
    ]);
    expect(phone.getUnsyncedChanges()).toEqual([]);
  });

  it('delivers a later deletion', async () => {
    await phone.deleteRecord('insight', 'insight-1');

    expect(server.getRecords('insight')).toEqual([]);
    expect(phone.getUnsyncedChanges()).toEqual([]);
  });

  it('deletes the record on the server when it is discarded', async () => {
    await phone.syncEngine.discardRecord('insight', 'insight-1');
    await advanceClock();

    expect(server.getRecords('insight')).toEqual([]);
  });
});

it('delivers an edit that restores the previous value after a lost response', async () => {
  server.addFault({ path: '/visits', drop: 'response', count: 1 });
  await phone.updateRecord('visit', 'visit-1', { status: 'done' });

  await phone.updateRecord('visit', 'visit-1', { status: 'planned' });

  expect(server.getRecords('visit')).toMatchObject([
    { status: 'planned', revision: 3 },
  ]);
});

it('delivers a deletion that follows an undone Done whose response was lost', async () => {
  server.addFault({ path: '/visits', drop: 'response', count: 1 });
  await phone.updateRecord('visit', 'visit-1', { status: 'done' });
  await phone.setOnline(false);
  await phone.updateRecord('visit', 'visit-1', { status: 'planned' });
  await phone.deleteRecord('visit', 'visit-1');

  await phone.setOnline(true);

  expect(server.getRecords('visit')).toEqual([]);
});

describe('while a request is in flight', () => {
  beforeEach(async () => {
    server.addFault({ path: '/insights', delayMs: 1_000 });
    await phone.saveRecord('insight', { id: 'insight-1' });
  });

  it('keeps an edited record pending when the first response arrives', async () => {
    await phone.updateRecord('insight', 'insight-1', { text: 'Edited text' });
    await advanceClock(1_000);

    expect(phone.getRecords('insight')).toMatchObject([
      { text: 'Edited text', syncState: 'pending' },
    ]);
  });

  it('delivers the last edit', async () => {
    await phone.updateRecord('insight', 'insight-1', { text: 'First edit' });
    await phone.updateRecord('insight', 'insight-1', { text: 'Last edit' });
    await advanceClock(2_000);

    expect(server.getRecords('insight')).toMatchObject([{ text: 'Last edit' }]);
    expect(phone.getUnsyncedChanges()).toEqual([]);
  });

  it('delivers a deletion', async () => {
    await phone.deleteRecord('insight', 'insight-1');
    await advanceClock(2_000);

    expect(server.getRecords('insight')).toEqual([]);
    expect(phone.getRecords('insight')).toEqual([]);
  });
});

describe('a slow refresh with older data', () => {
  beforeEach(async () => {
    server.addRecords('visit', [buildVisit({ id: 'visit-2' })]);
    server.addFault({ path: '/visits', method: 'GET', delayMs: 1_000 });
    await phone.startRefresh('visit');
  });

  it('keeps a change that is still pending', async () => {
    server.addFault({ path: '/visits', method: 'PUT', status: 503 });
    await phone.updateRecord('visit', 'visit-1', { status: 'done' });
    await advanceClock(1_000);

    expect(phone.getRecords('visit')).toMatchObject([
      { status: 'done', syncState: 'pending' },
      { id: 'visit-2' },
    ]);
  });

  it('keeps a change that has synced meanwhile', async () => {
    await phone.updateRecord('visit', 'visit-1', { status: 'done' });
    await advanceClock(1_000);

    expect(phone.getRecords('visit')).toMatchObject([
      { status: 'done', syncState: 'synced' },
      { id: 'visit-2' },
    ]);
  });

  it('does not restore a record that was deleted meanwhile', async () => {
    await phone.deleteRecord('visit', 'visit-1');
    await advanceClock(1_000);

    expect(phone.getRecords('visit')).toMatchObject([{ id: 'visit-2' }]);
  });
});

describe('with a second phone', () => {
  let offlinePhone: TestPhone;

  beforeEach(async () => {
    offlinePhone = await createOfflinePhone(server);
  });

  it('ends done and in the new order when one reorders offline and the other marks done', async () => {
    await offlinePhone.updateRecord('visit', 'visit-1', { slot: 5 });
    await phone.updateRecord('visit', 'visit-1', { status: 'done' });

    await offlinePhone.setOnline(true);

    expect(server.getRecords('visit')).toMatchObject([
      { status: 'done', slot: 5 },
    ]);
    expect(offlinePhone.getRecords('visit')).toMatchObject([
      { status: 'done', slot: 5, syncState: 'synced' },
    ]);
  });

  it('does not restore a deleted visit for a reorder', async () => {
    await offlinePhone.updateRecord('visit', 'visit-1', { slot: 5 });
    await phone.deleteRecord('visit', 'visit-1');

    await offlinePhone.setOnline(true);

    expect(server.getRecords('visit')).toEqual([]);
    expect(offlinePhone.getRecords('visit')).toEqual([]);
  });

  it('restores a deleted visit that was marked done offline', async () => {
    await offlinePhone.updateRecord('visit', 'visit-1', { status: 'done' });
    await phone.deleteRecord('visit', 'visit-1');

    await offlinePhone.setOnline(true);

    expect(server.getRecords('visit')).toMatchObject([{ status: 'done' }]);
  });

  it('keeps a done visit that was deleted offline while still planned', async () => {
    await offlinePhone.deleteRecord('visit', 'visit-1');
    await phone.updateRecord('visit', 'visit-1', { status: 'done' });

    await offlinePhone.setOnline(true);

    expect(server.getRecords('visit')).toMatchObject([{ status: 'done' }]);
    expect(offlinePhone.getRecords('visit')).toMatchObject([
      { status: 'done', syncState: 'synced' },
    ]);
  });

  it('keeps a done visit that was skipped, restored and deleted offline', async () => {
    await offlinePhone.updateRecord('visit', 'visit-1', { status: 'skipped' });
    await offlinePhone.updateRecord('visit', 'visit-1', { status: 'planned' });
    await offlinePhone.deleteRecord('visit', 'visit-1');
    await phone.updateRecord('visit', 'visit-1', { status: 'done' });

    await offlinePhone.setOnline(true);

    expect(server.getRecords('visit')).toMatchObject([{ status: 'done' }]);
  });

  it("does not combine one phone's status with the other's skip reason", async () => {
    await offlinePhone.updateRecord('visit', 'visit-1', { status: 'done' });
    await phone.updateRecord('visit', 'visit-1', {
      status: 'skipped',
      reason: 'Shop closed',
    });

    await offlinePhone.setOnline(true);

    expect(server.getRecords('visit')).toMatchObject([
      { status: 'done', reason: null },
    ]);
  });

  it('keeps the first Present when both mark it', async () => {
    await offlinePhone.saveRecord('attendance', {
      markedAt: '2027-01-21T09:30:00+05:30',
    });
    await phone.saveRecord('attendance', {
      markedAt: '2027-01-21T09:00:00+05:30',
    });

    await offlinePhone.setOnline(true);

    expect(offlinePhone.getRecords('attendance')).toMatchObject([
      { markedAt: '2027-01-21T09:00:00+05:30', syncState: 'synced' },
    ]);
  });
});

it("ends Present on both sides when today's Leave is cancelled and Present is marked offline", async () => {
  server.addRecords('attendance', [
    buildAttendance({ date: '2027-01-21', status: 'leave' }),
  ]);
  const offlinePhone = await createOfflinePhone(server);
  await offlinePhone.deleteRecord('attendance', '2027-01-21');
  await offlinePhone.saveRecord('attendance', {
    date: '2027-01-21',
    status: 'present',
  });

  await offlinePhone.setOnline(true);

  expect(server.getRecords('attendance')).toMatchObject([
    { status: 'present' },
  ]);
  expect(offlinePhone.getRecords('attendance')).toMatchObject([
    { status: 'present', syncState: 'synced' },
  ]);
});

describe('undo after the change has synced', () => {
  it('reverts an update and keeps later changes to other fields', async () => {
    const inverse = await phone.updateRecord('visit', 'visit-1', {
      status: 'done',
    });
    await phone.updateRecord('visit', 'visit-1', { slot: 4 });

    await phone.writeRecords('visit', inverse);

    expect(server.getRecords('visit')).toMatchObject([
      { status: 'planned', slot: 4 },
    ]);
  });

  it('restores a deleted record', async () => {
    const inverse = await phone.deleteRecord('visit', 'visit-1');

    await phone.writeRecords('visit', inverse);

    expect(server.getRecords('visit')).toMatchObject([
      { id: 'visit-1', revision: 3 },
    ]);
  });

  it('deletes a created record', async () => {
    const inverse = await phone.saveRecord('visit', { id: 'visit-2' });

    await phone.writeRecords('visit', inverse);

    expect(server.getRecords('visit')).toMatchObject([{ id: 'visit-1' }]);
  });
});
