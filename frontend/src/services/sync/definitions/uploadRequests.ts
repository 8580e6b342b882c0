import { createClientError } from '../../api/apiError';
import type { UnsyncedEntry } from '../recordEntry';
import type { UploadContext, UploadResult } from './recordDefinition';

const FORM_TIMEOUT_MS = 30_000;
/** Lets a 400 kB photo through at 5 kB/s. */
const TIMEOUT_PER_PHOTO_MS = 90_000;

type FormValue = string | number | boolean | string[] | null | undefined;

interface FormRequest {
  url: string;
  values: Record<string, FormValue>;
  photoFieldName: string;
  photoIds: string[];
}

export function sendDeletion(
  collectionUrl: string,
  { key, change }: UnsyncedEntry,
  { httpClient }: UploadContext,
): Promise<UploadResult> {
  return httpClient.sendRequest({
    method: 'DELETE',
    url: `${collectionUrl}/${key}`,
    params: { baseRevision: change.baseRevision },
  });
}

/** Null values are omitted, and an array repeats its field. */
export async function sendForm(
  { url, values, photoFieldName, photoIds }: FormRequest,
  { httpClient, photoFiles }: UploadContext,
): Promise<UploadResult> {
  // Android reports a missing file as a network error, which would be retried indefinitely.
  const missingPhotoId = photoIds.find(
    (photoId) => !photoFiles.hasPhoto(photoId),
  );
  if (missingPhotoId) {
    return {
      error: createClientError(
        'PHOTO_FILE_MISSING',
        `Photo ${missingPhotoId} has no file`,
      ),
    };
  }

  const formData = new FormData();
  for (const [name, value] of Object.entries(values)) {
    for (const item of [value ?? []].flat()) {
      formData.append(name, String(item));
    }
  }
  for (const photoId of photoIds) {
    photoFiles.appendPhoto(formData, photoFieldName, photoId);
  }
  return httpClient.sendRequest({
    method: 'POST',
    url,
    body: formData,
    timeoutMs: FORM_TIMEOUT_MS + photoIds.length * TIMEOUT_PER_PHOTO_MS,
  });
}
