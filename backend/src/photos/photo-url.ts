/** Relative to the API address. */
export function getPhotoUrl(photoId: string): string {
  return `/photos/${photoId}`;
}
