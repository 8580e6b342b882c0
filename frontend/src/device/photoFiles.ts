/**
 * Durable photo storage. Records hold only `photoId`, never a URI, because the
 * iOS container path changes across app updates.
 */
export interface PhotoFileAdapter {
  /** Moves the file at `temporaryUri` out of the purgeable cache directory. */
  savePhoto: (photoId: string, temporaryUri: string) => Promise<void>;
  hasPhoto: (photoId: string) => boolean;
  getPhotoUri: (photoId: string) => string;
  /** Succeeds when the file is already absent. */
  deletePhoto: (photoId: string) => void;
  listPhotoIds: () => string[];
  /** Appends the file as an `image/jpeg` part named `<photoId>.jpg`. */
  appendPhoto: (formData: FormData, fieldName: string, photoId: string) => void;
}
