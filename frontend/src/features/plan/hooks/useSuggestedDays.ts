import { useEffect, useState } from 'react';

import { useLocationTracker } from '../../../domain/location/useLocationTracker';
import {
  suggestVisits,
  type SuggestedDay,
  type SuggestionRequest,
} from '../lib/suggest/suggestVisits';

type DraftRequest = Omit<SuggestionRequest, 'origin'>;

interface Draft {
  /** Null while drafting. */
  days: SuggestedDay[] | null;
  progressPercent: number;
}

/** Drafts again whenever the identity of `request` changes. A new fix alone does not replace the draft. */
export function useSuggestedDays(request: DraftRequest): Draft {
  const tracker = useLocationTracker();
  const [draft, setDraft] = useState<
    (Draft & { request: DraftRequest }) | null
  >(null);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const updateDraft = (
      days: SuggestedDay[] | null,
      progressPercent: number,
    ): void => {
      if (!signal.aborted) {
        setDraft({ request, days, progressPercent });
      }
    };
    void suggestVisits(
      { ...request, origin: tracker.getState().fix },
      { signal, onProgress: (percent) => updateDraft(null, percent) },
    ).then((days) => updateDraft(days, 100));
    return () => controller.abort();
  }, [request, tracker]);

  return draft?.request === request
    ? draft
    : { days: null, progressPercent: 0 };
}
