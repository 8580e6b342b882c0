import type { PhotoFields } from '../../services/sync/recordTypes';

/** A file on this phone, or a photo on the server. */
export type RecordPhoto = { photoId: string } | { photoUrl: string };

export function listRecordPhotos({
  keptPhotoIds,
  photoIds,
}: PhotoFields): RecordPhoto[] {
  return [
    ...keptPhotoIds.map((photoId) => ({ photoUrl: `/photos/${photoId}` })),
    ...photoIds.map((photoId) => ({ photoId })),
  ];
}

/** `removedIndex` is an index into the result of `listRecordPhotos`. */
export function removeRecordPhoto(
  { keptPhotoIds, photoIds }: PhotoFields,
  removedIndex: number,
): PhotoFields {
  const removedId = [...keptPhotoIds, ...photoIds][removedIndex];
  return {
    keptPhotoIds: keptPhotoIds.filter((photoId) => photoId !== removedId),
    photoIds: photoIds.filter((photoId) => photoId !== removedId),
  };
}

export function getPhotoKey(photo: RecordPhoto): string {
  return 'photoId' in photo ? photo.photoId : photo.photoUrl;
}
