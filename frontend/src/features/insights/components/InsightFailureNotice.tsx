import type { ReactElement } from 'react';
import { SyncFailureNotice } from '../../../components/SyncFailureNotice';
import { useSaveAction } from '../../../components/useSaveAction';
import { useRecordActions } from '../../../domain/records/useRecordActions';
import { getErrorMessage } from '../../../locales/errors';
import type { LocalInsight } from '../../../services/sync/recordTypes';

export function InsightFailureNotice({
  insight,
}: {
  insight: LocalInsight;
}): ReactElement | null {
  const { retryRecord } = useRecordActions();
  const runSave = useSaveAction();
  return (
    insight.failure && (
      <SyncFailureNotice
        reason={getErrorMessage(insight.failure)}
        onRetry={() => runSave(() => retryRecord('insight', insight.id))}
      />
    )
  );
}
