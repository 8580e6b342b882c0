import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { LocationNotice } from '../../../components/LocationNotice';
import { useDraft } from '../../../domain/drafts/useDraft';
import { toFixFields } from '../../../domain/location/toFixFields';
import { useCurrentLocation } from '../../../domain/location/useCurrentLocation';
import { selectRecord } from '../../../domain/records/recordSelectors';
import { useAppSelector } from '../../../domain/useAppStore';
import { insightText } from '../../../locales/insights';
import { InsightForm } from '../components/InsightForm';
import { LocationCaption } from '../components/LocationCaption';
import {
  createEmptyValues,
  hasContent,
  insightDraftSchema,
} from '../lib/insightForm';

export function NewInsightScreen(): ReactElement | null {
  const { retailerId } = useLocalSearchParams<{ retailerId?: string }>();
  const { isLoaded, draft, saveDraft, clearDraft } = useDraft(
    `insight/new/${retailerId ?? ''}`,
    insightDraftSchema,
  );
  const { fix, isLocating } = useCurrentLocation({ shouldAsk: true });
  const [initialValues] = useState(() => createEmptyValues(retailerId));
  // The app can be killed after storing the record and before clearing its draft.
  const isDraftSaved = useAppSelector(
    (state) =>
      draft !== null && selectRecord(state, 'insight', draft.id) !== undefined,
  );

  if (!isLoaded) {
    return null;
  }
  return (
    <InsightForm
      title={insightText.form.newTitle}
      initialValues={initialValues}
      draft={draft && hasContent(draft) && !isDraftSaved ? draft : null}
      saveDraft={saveDraft}
      clearDraft={clearDraft}
      fixFields={toFixFields(fix)}
      locationStatus={
        <>
          <LocationCaption
            fixFields={toFixFields(fix)}
            isLocating={isLocating}
          />
          <LocationNotice reason={insightText.location.reason} />
        </>
      }
    />
  );
}
