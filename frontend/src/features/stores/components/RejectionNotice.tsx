import type { ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { getStoreStatus } from '../../../domain/stores/storeStatus';
import { storeText } from '../../../locales/stores';
import type { LocalStore } from '../../../services/sync/recordTypes';
import { describeStoreStatus } from '../lib/storeAppearance';

export function RejectionNotice({
  store,
}: {
  store: LocalStore;
}): ReactElement | null {
  if (getStoreStatus(store) !== 'rejected') {
    return null;
  }
  return (
    <Notice
      tone="danger"
      title={storeText.rejectReason}
      message={describeStoreStatus(store)}
    />
  );
}
