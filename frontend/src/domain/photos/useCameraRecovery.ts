import { router } from 'expo-router';
import { useEffect } from 'react';
import { z } from 'zod/v3';
import { useDraft } from '../drafts/useDraft';

const formHrefSchema = z.object({
  pathname: z.string(),
  params: z.record(z.string(), z.string()),
});

/** Holds the route of the form that opened the camera, for as long as the camera is open. */
export function useCameraFormHref(): ReturnType<
  typeof useDraft<z.infer<typeof formHrefSchema>>
> {
  return useDraft('camera', formHrefSchema);
}

/** Reopens the form that was behind the camera when Android killed the app. */
export function useCameraRecovery(): void {
  const { draft: formHref, clearDraft } = useCameraFormHref();

  useEffect(() => {
    if (formHref) {
      void clearDraft();
      router.navigate(formHref);
    }
  }, [formHref, clearDraft]);
}
