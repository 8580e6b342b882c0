import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFileAdapter } from '../photoFiles';

const PHOTO_EXTENSION = '.jpg';

function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'photos');
}

function getPhotoFile(photoId: string): File {
  return new File(getPhotoDirectory(), photoId + PHOTO_EXTENSION);
}

export const nativePhotoFiles: PhotoFileAdapter = {
  async savePhoto(photoId, temporaryUri) {
    getPhotoDirectory().create({ idempotent: true });
    await new File(temporaryUri).move(getPhotoFile(photoId));
  },

  hasPhoto: (photoId) => getPhotoFile(photoId).exists,

  getPhotoUri: (photoId) => getPhotoFile(photoId).uri,

  deletePhoto(photoId) {
    const file = getPhotoFile(photoId);
    if (file.exists) {
      file.delete();
    }
  },

  listPhotoIds() {
    const directory = getPhotoDirectory();
    return directory.exists
      ? directory.list().map((file) => file.name.replace(PHOTO_EXTENSION, ''))
      : [];
  },

  appendPhoto(formData, fieldName, photoId) {
    const { uri, name } = getPhotoFile(photoId);
    // React Native's FormData streams a `{ uri, name, type }` part; the DOM typings only know Blob.
    formData.append(fieldName, {
      uri,
      name,
      type: 'image/jpeg',
    } as unknown as Blob);
  },
};
