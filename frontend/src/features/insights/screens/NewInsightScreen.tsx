import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { LocationNotice } from '../../../components/LocationNotice';
import { useNewRecordDraft } from '../../../domain/drafts/useNewRecordDraft';
import { toFixFields } from '../../../domain/location/toFixFields';
import { useCurrentLocation } from '../../../domain/location/useCurrentLocation';
import { insightText } from '../../../locales/insights';
import { InsightForm } from '../components/InsightForm';
import { LocationCaption } from '../components/LocationCaption';
import {
  createEmptyValues,
  hasUserInput,
  insightDraftSchema,
} from '../lib/insightForm';

export function NewInsightScreen(): ReactElement | null {
  const { retailerId } = useLocalSearchParams<{ retailerId?: string }>();
  const { isLoaded, draft, saveDraft, clearDraft } = useNewRecordDraft({
    type: 'insight',
    name: `insight/new/${retailerId ?? ''}`,
    schema: insightDraftSchema,
    hasUserInput,
  });
  const { fix, isLocating } = useCurrentLocation({ shouldAsk: true });
  const [initialValues] = useState(() => createEmptyValues(retailerId));

  if (!isLoaded) {
    return null;
  }
  return (
    <InsightForm
      title={insightText.form.newTitle}
      initialValues={initialValues}
      draft={draft}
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
