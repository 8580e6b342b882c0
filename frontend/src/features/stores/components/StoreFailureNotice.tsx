import type { ReactElement } from 'react';
import { useConfirm } from '../../../components/ConfirmProvider';
import { Notice } from '../../../components/Notice';
import { SyncFailureNotice } from '../../../components/SyncFailureNotice';
import { useSaveAction } from '../../../components/useSaveAction';
import { useRecordActions } from '../../../domain/records/useRecordActions';
import { getErrorMessage } from '../../../locales/errors';
import { storeText } from '../../../locales/stores';
import type { ApiError } from '../../../services/api/apiError';

interface StoreFailureNoticeProps {
  storeId: string;
  failure: ApiError;
}

export function StoreFailureNotice({
  storeId,
  failure,
}: StoreFailureNoticeProps): ReactElement {
  const { retryRecord, discardRecord } = useRecordActions();
  const confirmAction = useConfirm();
  const runSave = useSaveAction();
  const reason = getErrorMessage(failure);

  async function discardChanges(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: storeText.discardTitle,
      message: storeText.discardMessage,
      confirmLabel: storeText.discard,
      isDestructive: true,
    });
    if (isConfirmed) {
      await runSave(() => discardRecord('store', storeId));
    }
  }

  // Once the DMS has the store, no retry of the change can succeed.
  if (failure.code === 'STORE_HANDED_OVER') {
    return (
      <Notice
        tone="danger"
        message={reason}
        action={{ label: storeText.discard, onPress: discardChanges }}
      />
    );
  }
  return (
    <SyncFailureNotice
      reason={reason}
      onRetry={() => runSave(() => retryRecord('store', storeId))}
    />
  );
}
