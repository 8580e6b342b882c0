import type { IconName } from '../../../components/Icon';
import {
  getStoreStatus,
  isAwaitingDms,
  type StoreStatus,
} from '../../../domain/stores/storeStatus';
import { storeText } from '../../../locales/stores';
import type { LocalStore } from '../../../services/sync/recordTypes';
import type { Tone } from '../../../theme/themes';

export const STORE_APPEARANCE: Record<
  StoreStatus,
  { label: string; tone: Tone; icon: IconName }
> = {
  pending: {
    label: storeText.status.pending,
    tone: 'warning',
    icon: 'time-outline',
  },
  synced: {
    label: storeText.status.synced,
    tone: 'success',
    icon: 'checkmark-circle',
  },
  rejected: {
    label: storeText.status.rejected,
    tone: 'danger',
    icon: 'close-circle',
  },
  failed: {
    label: storeText.status.failed,
    tone: 'danger',
    icon: 'alert-circle',
  },
};

/** The DMS code, the reason for a rejection, or what the store is waiting for. */
export function describeStoreStatus(store: LocalStore): string {
  const text = storeText.progress;
  switch (getStoreStatus(store)) {
    case 'synced':
      return text.dmsCode(store.serverCopy?.dmsCode ?? '');
    case 'rejected':
      return store.serverCopy?.rejectReason ?? text.rejected;
    case 'failed':
      return text.uploadFailed;
    case 'pending':
      return isAwaitingDms(store) ? text.awaitingDms : text.awaitingUpload;
  }
}
