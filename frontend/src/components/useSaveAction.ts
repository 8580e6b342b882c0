import { useCallback } from 'react';

import { errorText } from '../locales/errors';
import { useToast } from './ToastProvider';

/** Returns a function that runs a local write and shows a toast if it fails. It never rejects. */
export function useSaveAction(): (
  save: () => Promise<unknown>,
) => Promise<void> {
  const showToast = useToast();
  return useCallback(
    async (save) => {
      try {
        await save();
      } catch {
        showToast({ message: errorText.STORAGE_FAILED, tone: 'danger' });
      }
    },
    [showToast],
  );
}
