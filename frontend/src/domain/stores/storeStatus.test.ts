import { buildStore } from '../../../../dev/fakes/api/builders';
import { getStoreStatus } from './storeStatus';

describe('getStoreStatus', () => {
  it.each([
    ['pending', null, 'pending'],
    ['failed', null, 'failed'],
    ['synced', 'pending', 'pending'],
    ['synced', 'synced', 'synced'],
    ['synced', 'rejected', 'rejected'],
    ['pending', 'rejected', 'pending'],
  ] as const)(
    'maps syncState %s and DMS state %s to %s',
    (syncState, state, expectedStatus) => {
      expect(
        getStoreStatus({
          syncState,
          serverCopy: state && buildStore({ state }),
        }),
      ).toBe(expectedStatus);
    },
  );
});
