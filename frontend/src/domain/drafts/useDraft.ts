import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import type { ZodType } from 'zod/v3';
import { useSessionManager } from '../session/useSessionManager';

export interface Draft<Values> {
  isLoaded: boolean;
  /** The values stored at mount; null when there are none or they do not match the schema. */
  draft: Values | null;
  /** Never rejects: a draft that cannot be stored must not interrupt typing. */
  saveDraft: (values: Values) => Promise<void>;
  clearDraft: () => Promise<void>;
}

/** Keeps a form's input for the signed-in user across Back and a kill of the app. */
export function useDraft<Values>(
  name: string,
  schema: ZodType<Values>,
): Draft<Values> {
  const sessionManager = useSessionManager();
  // Captured at mount, so that the last input is still stored when the session expires.
  const [{ draftStorage, reportError }] = useState(() =>
    sessionManager.getUserServices(),
  );
  const [loaded, setLoaded] = useState<{
    name: string;
    draft: Values | null;
  } | null>(null);
  const parseDraft = useEffectEvent(
    (value: unknown) => schema.safeParse(value).data ?? null,
  );

  useEffect(() => {
    void draftStorage
      .readDraft(name)
      .catch(reportError)
      .then((value) => setLoaded({ name, draft: parseDraft(value) }));
  }, [draftStorage, name, reportError]);

  const saveDraft = useCallback(
    (values: Values) =>
      draftStorage.writeDraft(name, values).catch(reportError),
    [draftStorage, name, reportError],
  );
  const clearDraft = useCallback(
    () => draftStorage.removeDraft(name).catch(reportError),
    [draftStorage, name, reportError],
  );

  const isLoaded = loaded?.name === name;
  return {
    isLoaded,
    draft: isLoaded ? loaded.draft : null,
    saveDraft,
    clearDraft,
  };
}
