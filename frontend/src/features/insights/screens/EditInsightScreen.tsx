import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useDraft } from '../../../domain/drafts/useDraft';
import { insightText } from '../../../locales/insights';
import type { LocalInsight } from '../../../services/sync/recordTypes';
import { InsightForm } from '../components/InsightForm';
import { InsightNotFound } from '../components/InsightNotFound';
import { LocationCaption } from '../components/LocationCaption';
import { useInsightFromUrl } from '../hooks/useInsightFromUrl';
import { insightDraftSchema, toFormValues } from '../lib/insightForm';

function InsightEditor({
  insight,
}: {
  insight: LocalInsight;
}): ReactElement | null {
  const { isLoaded, draft, saveDraft, clearDraft } = useDraft(
    `insight/edit/${insight.id}`,
    insightDraftSchema,
  );
  // An edit that began before the upload finished can still be saved, so that its input is not lost.
  const [wasSyncedAtOpen] = useState(insight.syncState === 'synced');

  if (!isLoaded) {
    return null;
  }
  if (wasSyncedAtOpen && !draft) {
    return <Redirect href={`/insights/${insight.id}`} />;
  }
  return (
    <InsightForm
      title={insightText.form.editTitle}
      initialValues={toFormValues(insight)}
      draft={draft}
      saveDraft={saveDraft}
      clearDraft={clearDraft}
      fixFields={insight}
      createdAt={insight.createdAt}
      locationStatus={<LocationCaption fixFields={insight} />}
    />
  );
}

export function EditInsightScreen(): ReactElement {
  const insight = useInsightFromUrl();
  return insight ? <InsightEditor insight={insight} /> : <InsightNotFound />;
}
