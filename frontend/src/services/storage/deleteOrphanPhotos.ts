import type { PhotoFileAdapter } from '../../device/photoFiles';
import type { KeyValueStorage } from './keyValueStorage';
import { isInNamespace } from './storageKeys';

const PHOTO_RECORD_KEY_PATTERN = /\/(insight|store)\//;

function canReferencePhoto(key: string): boolean {
  return isInNamespace(key, 'drafts') || PHOTO_RECORD_KEY_PATTERN.test(key);
}

/**
 * Deletes the photo files that no record or draft of any user references.
 * Call it only at start: later, an open form or an Undo may hold the only reference.
 */
export async function deleteOrphanPhotos(
  storage: KeyValueStorage,
  photoFiles: PhotoFileAdapter,
): Promise<void> {
  const photoIds = photoFiles.listPhotoIds();
  if (photoIds.length === 0) {
    return;
  }
  const keys = await storage.getAllKeys();
  const pairs = await storage.multiGet(keys.filter(canReferencePhoto));
  // A text search also covers drafts, whose shape is unknown here, and corrupt values.
  const storedText = pairs.map(([, value]) => value).join();
  for (const photoId of photoIds) {
    if (!storedText.includes(photoId)) {
      photoFiles.deletePhoto(photoId);
    }
  }
}
