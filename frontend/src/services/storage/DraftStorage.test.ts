import { MemoryStorage } from '../../../../dev/fakes/MemoryStorage';
import { DraftStorage } from './DraftStorage';

let storage: MemoryStorage;
let draftStorage: DraftStorage;

beforeEach(() => {
  storage = new MemoryStorage();
  draftStorage = new DraftStorage(storage, 'user-1');
});

it('stores only the last of several rapid writes', async () => {
  const setItem = jest.spyOn(storage, 'setItem');

  await Promise.all(
    ['a', 'ab', 'abc'].map((text) => draftStorage.writeDraft('insight', text)),
  );

  expect(setItem.mock.calls).toEqual([
    ['beatbook/users/user-1/drafts/insight', '"abc"'],
  ]);
});

it('does not let a queued write restore a removed draft', async () => {
  await Promise.all([
    draftStorage.writeDraft('insight', 'text'),
    draftStorage.removeDraft('insight'),
  ]);

  expect(await draftStorage.readDraft('insight')).toBeUndefined();
});

it('hides a draft from another user', async () => {
  await draftStorage.writeDraft('insight', 'text');

  expect(
    await new DraftStorage(storage, 'user-2').readDraft('insight'),
  ).toBeUndefined();
});
