import {
  buildLocalRecord,
  buildVisit,
} from '../../../../dev/fakes/api/builders';
import { FakeApiServer } from '../../../../dev/fakes/api/FakeApiServer';
import { MemoryStorage } from '../../../../dev/fakes/MemoryStorage';
import {
  advanceClock,
  createOfflinePhone,
  installFakeClock,
  MINUTE_MS,
  type TestPhone,
} from '../../../test/TestPhone';

const VISIT_KEY = 'beatbook/users/user-1/records/visit/visit-1';

let server: FakeApiServer;
let phone: TestPhone;

beforeEach(async () => {
  installFakeClock();
  server = new FakeApiServer();
  server.addRecords('visit', [
    buildVisit({ id: 'visit-1', date: '2027-01-21' }),
  ]);
  phone = await createOfflinePhone(server);
});

describe('a queued insight with a photo', () => {
  beforeEach(async () => {
    await phone.saveRecord('insight', {
      photoIds: [await phone.takePhoto('photo-1')],
    });
  });

  it('arrives once when the app is killed after Save', async () => {
    await phone.killAndRestart();
    await phone.setOnline(true);

    expect(server.getRecords('insight')).toMatchObject([
      { revision: 1, photoIds: ['PHOTO-1'] },
    ]);
  });

  it('arrives once when the app is killed during the upload', async () => {
    server.addFault({ method: 'POST', delayMs: MINUTE_MS, count: 1 });
    await phone.setOnline(true);

    await phone.killAndRestart();

    expect(server.getRecords('insight')).toMatchObject([
      { revision: 1, photoIds: ['PHOTO-1'] },
    ]);
    expect(phone.getRecords('insight')).toMatchObject([
      { syncState: 'synced' },
    ]);
  });

  it('fails with a reason when the photo file is missing', async () => {
    phone.photoFiles.deletePhoto('photo-1');

    await phone.setOnline(true);

    expect(phone.getRecords('insight')).toMatchObject([
      { syncState: 'failed', failure: { code: 'PHOTO_FILE_MISSING' } },
    ]);
  });

  it('has its photo file deleted at the first start after it has synced', async () => {
    await phone.setOnline(true);

    await phone.killAndRestart();

    expect(phone.photoFiles.listPhotoIds()).toEqual([]);
  });
});

describe('when a storage write fails', () => {
  it('rejects the save and shows no record', async () => {
    phone.storage.isWriteFailing = () => true;

    await expect(phone.saveRecord('insight')).rejects.toThrow(
      'Injected write failure',
    );
    expect(phone.getRecords('insight')).toEqual([]);
  });

  it('replays an upload whose confirmation could not be stored', async () => {
    server.addFault({ method: 'POST', delayMs: 1_000, count: 1 });
    await phone.saveRecord('insight');
    await phone.setOnline(true);
    phone.storage.isWriteFailing = () => true;
    await advanceClock(1_000);
    phone.storage.isWriteFailing = () => false;

    await advanceClock(MINUTE_MS);

    expect(phone.getRecords('insight')).toMatchObject([
      { syncState: 'synced', serverCopy: { revision: 1 } },
    ]);
  });
});

it('loses no visit when the app is killed between the two writes of a reschedule', async () => {
  let writeCount = 0;
  phone.storage.isWriteFailing = () => (writeCount += 1) > 1;
  const reschedule = phone.writeRecords('visit', {
    update: [{ key: 'visit-1', changes: { status: 'rescheduled' } }],
    save: [buildLocalRecord('visit', { date: '2027-01-25' })],
  });
  await expect(reschedule).rejects.toThrow();

  await phone.killAndRestart();

  expect(phone.getRecords('visit')).toMatchObject([
    { date: '2027-01-21', status: 'planned' },
    { date: '2027-01-25', status: 'planned' },
  ]);
});

it('writes one key for a save, however many records are stored', async () => {
  await phone.writeRecords('visit', {
    save: Array.from({ length: 100 }, () => buildLocalRecord('visit')),
  });
  const multiSet = jest.spyOn(phone.storage, 'multiSet');

  await phone.updateRecord('visit', 'visit-1', { status: 'done' });

  expect(
    multiSet.mock.calls.flatMap(([pairs]) => pairs.map(([key]) => key)),
  ).toEqual([VISIT_KEY]);
});

describe('when the read of one record fails at start', () => {
  beforeEach(async () => {
    await phone.updateRecord('visit', 'visit-1', { status: 'done' });
    await phone.saveRecord('visit', { id: 'visit-2' });
    const storage = new MemoryStorage(phone.storage.values);
    storage.isReadFailing = (key) => key === VISIT_KEY;
    await phone.killAndRestart(storage);
  });

  it('loads the other records', () => {
    expect(phone.getRecords('visit')).toMatchObject([{ id: 'visit-2' }]);
  });

  it('does not overwrite it with a download', async () => {
    await phone.setOnline(true);

    expect(phone.storage.values.get(VISIT_KEY)).toContain('"status":"done"');
  });

  it('does not overwrite it with a save', async () => {
    await expect(phone.saveRecord('visit', { id: 'visit-1' })).rejects.toThrow(
      'Cannot overwrite unreadable entry',
    );
  });

  it('asks for the whole list again after a download that skipped it', async () => {
    await phone.setOnline(true);

    await phone.startRefresh('visit');

    expect(server.requests.at(-1)).toMatchObject({
      path: '/visits',
      etag: null,
    });
  });

  it('syncs it once it can be read again', async () => {
    phone.storage.isReadFailing = () => false;

    await phone.setOnline(true);

    expect(server.getRecords('visit')[0]).toMatchObject({
      id: 'visit-1',
      status: 'done',
    });
  });
});

describe('when one stored record is corrupt', () => {
  beforeEach(async () => {
    await phone.saveRecord('insight');
    phone.storage.values.set(VISIT_KEY, '{"type":"vis');
    await phone.killAndRestart();
  });

  it('loads the other records', () => {
    expect(phone.getRecords('insight')).toHaveLength(1);
  });

  it('preserves the corrupt value under another key', async () => {
    await phone.setOnline(true);

    expect(
      phone.storage.values.get(
        'beatbook/users/user-1/corruptRecords/visit/visit-1',
      ),
    ).toBe('{"type":"vis');
  });

  it('downloads the record again although the list is unchanged', async () => {
    await phone.setOnline(true);

    expect(phone.getRecords('visit')).toMatchObject([{ id: 'visit-1' }]);
  });
});
