import { del, entries, set } from 'idb-keyval';
import type { PhotoFileAdapter } from '../../frontend/src/device/photoFiles';

/** Keeps photos in IndexedDB, mirrored in memory because the adapter's reads are synchronous. */
export async function loadBrowserPhotoFiles(): Promise<PhotoFileAdapter> {
  const photos = new Map<string, { blob: Blob; uri: string }>();

  function addPhoto(photoId: string, blob: Blob): void {
    photos.set(photoId, { blob, uri: URL.createObjectURL(blob) });
  }

  for (const [photoId, blob] of await entries<string, Blob>()) {
    addPhoto(photoId, blob);
  }

  return {
    async savePhoto(photoId, temporaryUri) {
      const blob = await (await fetch(temporaryUri)).blob();
      await set(photoId, blob);
      addPhoto(photoId, blob);
    },
    hasPhoto: (photoId) => photos.has(photoId),
    getPhotoUri: (photoId) => photos.get(photoId)?.uri ?? '',
    deletePhoto(photoId) {
      photos.delete(photoId);
      void del(photoId);
    },
    listPhotoIds: () => [...photos.keys()],
    appendPhoto(formData, fieldName, photoId) {
      const photo = photos.get(photoId);
      if (!photo) {
        throw new Error(`No file is stored for photoId ${photoId}`);
      }
      formData.append(fieldName, photo.blob, `${photoId}.jpg`);
    },
  };
}
