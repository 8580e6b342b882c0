import type { FakeDevice } from '../fakes/FakeDevice';

/** localStorage keys of the preview. End-to-end tests preset them. */
export const PREVIEW_STORAGE_KEYS = {
  apiUrl: 'preview.apiUrl',
  deviceState: 'preview.deviceState',
  token: 'preview.token',
} as const;

declare global {
  interface Window {
    /** Lets end-to-end tests control the running preview. */
    preview?: { device: FakeDevice; navigate: (url: string) => void };
  }
}
