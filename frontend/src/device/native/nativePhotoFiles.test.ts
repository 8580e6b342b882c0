import { TestPhone } from '../../../test/TestPhone';
import { nativePhotoFiles } from './nativePhotoFiles';

const mockDisk = { documentUri: '', fileUris: new Set<string>() };

jest.mock('expo-file-system', () => {
  class Entry {
    readonly uri: string;

    constructor(...parts: (string | Entry)[]) {
      this.uri = parts
        .map((part) => (typeof part === 'string' ? part : part.uri))
        .join('/');
    }

    get name() {
      return this.uri.split('/').pop();
    }

    get exists() {
      return this.list().length > 0;
    }

    create = jest.fn();

    list() {
      return [...mockDisk.fileUris]
        .filter((uri) => uri.startsWith(this.uri))
        .map((uri) => new Entry(uri));
    }

    delete() {
      if (!mockDisk.fileUris.delete(this.uri)) {
        throw new Error(`${this.uri} does not exist`);
      }
    }

    async move(destination: Entry) {
      this.delete();
      mockDisk.fileUris.add(destination.uri);
    }
  }
  return {
    Directory: Entry,
    File: Entry,
    Paths: {
      get document() {
        return mockDisk.documentUri;
      },
    },
  };
});

beforeEach(async () => {
  mockDisk.documentUri = 'file:///container-1/documents';
  mockDisk.fileUris = new Set(['file:///cache/capture.jpg']);
  await nativePhotoFiles.savePhoto('photo-1', 'file:///cache/capture.jpg');
});

it('moves a saved photo out of the purgeable cache directory', () => {
  expect([...mockDisk.fileUris]).toEqual([
    'file:///container-1/documents/photos/photo-1.jpg',
  ]);
});

it('lists the ids of the stored photos', () => {
  expect(nativePhotoFiles.listPhotoIds()).toEqual(['photo-1']);
});

it('tolerates deleting a photo twice', () => {
  nativePhotoFiles.deletePhoto('photo-1');
  nativePhotoFiles.deletePhoto('photo-1');

  expect(nativePhotoFiles.hasPhoto('photo-1')).toBe(false);
});

describe('a queued photo', () => {
  let phone: TestPhone;

  beforeEach(async () => {
    phone = new TestPhone(undefined, nativePhotoFiles);
    await phone.signIn();
    await phone.setOnline(false);
    await phone.saveRecord('insight', { photoIds: ['photo-1'] });
  });

  afterEach(() => phone.sessionManager.stop());

  /** Restarts the app online, and resolves to the file parts of its upload. */
  async function uploadAfterRestart() {
    const append = jest.spyOn(FormData.prototype, 'append');
    await phone.killAndRestart();
    await phone.setOnline(true);
    const parts = append.mock.calls
      .filter(([name]) => name === 'photos')
      .map(([, part]): unknown => part);
    append.mockRestore();
    return parts;
  }

  it('uploads after the cache directory is purged', async () => {
    mockDisk.fileUris = new Set(
      [...mockDisk.fileUris].filter((uri) => !uri.startsWith('file:///cache/')),
    );

    expect(await uploadAfterRestart()).toEqual([
      {
        uri: 'file:///container-1/documents/photos/photo-1.jpg',
        name: 'photo-1.jpg',
        type: 'image/jpeg',
      },
    ]);
  });

  it('uploads from the new path after the container path changes', async () => {
    mockDisk.documentUri = 'file:///container-2/documents';
    mockDisk.fileUris = new Set([
      'file:///container-2/documents/photos/photo-1.jpg',
    ]);

    expect(await uploadAfterRestart()).toMatchObject([
      { uri: 'file:///container-2/documents/photos/photo-1.jpg' },
    ]);
  });
});
