import { useCallback } from 'react';
import { useAdapters } from '../../device/adapters';
import { useSessionManager } from './useSessionManager';

export type PhotoSize = 'thumbnail' | 'full';

export interface PhotoSource {
  uri: string;
  headers: Record<string, string>;
}

/** Returns the function that turns a record's `photoUrl` into an authenticated image source. */
export function usePhotoSource(): (
  photoUrl: string,
  size: PhotoSize,
) => PhotoSource {
  const { apiUrl } = useAdapters();
  const sessionManager = useSessionManager();
  return useCallback(
    (photoUrl, size) => ({
      uri: `${apiUrl}${photoUrl}${size === 'thumbnail' ? '?size=thumbnail' : ''}`,
      headers: { Authorization: `Bearer ${sessionManager.getToken() ?? ''}` },
    }),
    [apiUrl, sessionManager],
  );
}
