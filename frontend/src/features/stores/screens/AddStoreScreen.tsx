import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useNewRecordDraft } from '../../../domain/drafts/useNewRecordDraft';
import { StoreForm } from '../components/StoreForm';
import {
  createEmptyStoreValues,
  hasUserInput,
  storeDraftSchema,
} from '../lib/storeForm';

export function AddStoreScreen(): ReactElement | null {
  const { isLoaded, draft, saveDraft, clearDraft } = useNewRecordDraft({
    type: 'store',
    name: 'store/new',
    schema: storeDraftSchema,
    hasUserInput,
  });
  const [initialValues] = useState(createEmptyStoreValues);

  if (!isLoaded) {
    return null;
  }
  return (
    <StoreForm
      initialValues={initialValues}
      draft={draft}
      saveDraft={saveDraft}
      clearDraft={clearDraft}
      onSaved={() => router.dismissTo('/stores')}
    />
  );
}
