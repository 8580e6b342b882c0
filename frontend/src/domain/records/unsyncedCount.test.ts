import {
  createOfflinePhone,
  installFakeClock,
  type TestPhone,
} from '../../../test/TestPhone';
import { selectUnsyncedCount } from './recordSelectors';

let phone: TestPhone;

function getUnsyncedCount() {
  return selectUnsyncedCount(phone.store.getState());
}

beforeEach(async () => {
  installFakeClock();
  phone = await createOfflinePhone();
  await phone.saveRecord('visit', { id: 'visit-1', date: '2027-01-21' });
});

describe('selectUnsyncedCount', () => {
  it('counts records of every type', async () => {
    await phone.saveRecord('attendance');

    expect(getUnsyncedCount()).toBe(2);
  });

  it.each([{ slot: 2 }, { date: '2027-01-22' }])(
    'counts a record once after the change %j',
    async (changes) => {
      await phone.updateRecord('visit', 'visit-1', changes);

      expect(getUnsyncedCount()).toBe(1);
    },
  );

  it('is 0 after the upload', async () => {
    await phone.setOnline(true);

    expect(getUnsyncedCount()).toBe(0);
  });

  it('is 0 after the deletion of a record that was never sent', async () => {
    await phone.deleteRecord('visit', 'visit-1');

    expect(getUnsyncedCount()).toBe(0);
  });

  it('counts the deletion of a synced record', async () => {
    await phone.setOnline(true);
    await phone.setOnline(false);

    await phone.deleteRecord('visit', 'visit-1');

    expect(getUnsyncedCount()).toBe(1);
  });

  it('is restored after a restart', async () => {
    await phone.killAndRestart();

    expect(getUnsyncedCount()).toBe(1);
  });
});
