import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useDraft } from '../../../domain/drafts/useDraft';
import { selectRecord } from '../../../domain/records/recordSelectors';
import { useAppSelector } from '../../../domain/useAppStore';
import { StoreForm } from '../components/StoreForm';
import {
  createEmptyStoreValues,
  hasUserInput,
  storeDraftSchema,
} from '../lib/storeForm';

export function AddStoreScreen(): ReactElement | null {
  const { isLoaded, draft, saveDraft, clearDraft } = useDraft(
    'store/new',
    storeDraftSchema,
  );
  const [initialValues] = useState(createEmptyStoreValues);
  // The app can be killed after storing the record and before clearing its draft.
  const isDraftSaved = useAppSelector(
    (state) =>
      draft !== null && selectRecord(state, 'store', draft.id) !== undefined,
  );

  if (!isLoaded) {
    return null;
  }
  return (
    <StoreForm
      initialValues={initialValues}
      draft={draft && hasUserInput(draft) && !isDraftSaved ? draft : null}
      saveDraft={saveDraft}
      clearDraft={clearDraft}
      onSaved={() => router.dismissTo('/stores')}
    />
  );
}
