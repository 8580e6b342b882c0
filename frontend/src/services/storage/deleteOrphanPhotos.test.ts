import { MemoryPhotoFiles } from '../../../../dev/fakes/MemoryPhotoFiles';
import { MemoryStorage } from '../../../../dev/fakes/MemoryStorage';
import { deleteOrphanPhotos } from './deleteOrphanPhotos';

let photoFiles: MemoryPhotoFiles;

beforeEach(async () => {
  photoFiles = new MemoryPhotoFiles();
  await photoFiles.savePhoto('referenced-photo', 'file:///cache/1.jpg');
  await photoFiles.savePhoto('orphan-photo', 'file:///cache/2.jpg');
});

it.each([
  'beatbook/users/user-1/records/insight/insight-1',
  'beatbook/users/user-2/records/store/store-1',
  'beatbook/users/user-1/corruptRecords/insight/insight-1',
  'beatbook/users/user-1/drafts/new',
])('keeps only the photo that %s references', async (key) => {
  const storage = new MemoryStorage(
    new Map([[key, '{"photoIds":["referenced-photo"]}']]),
  );

  await deleteOrphanPhotos(storage, photoFiles);

  expect(photoFiles.listPhotoIds()).toEqual(['referenced-photo']);
});

it('deletes nothing when a record cannot be read', async () => {
  const storage = new MemoryStorage(
    new Map([['beatbook/users/user-1/records/insight/insight-1', '{}']]),
  );
  storage.isReadFailing = () => true;

  await expect(deleteOrphanPhotos(storage, photoFiles)).rejects.toThrow();
  expect(photoFiles.listPhotoIds()).toHaveLength(2);
});
