import { useRef, useState } from 'react';
import { useToast } from '../../../components/ToastProvider';
import { useRecordActions } from '../../../domain/records/useRecordActions';
import { useRecords } from '../../../domain/records/useRecords';
import {
  findDuplicate,
  type Duplicate,
} from '../../../domain/stores/findDuplicate';
import { useRetailers } from '../../../domain/territory/useTerritory';
import { errorText } from '../../../locales/errors';
import { storeText } from '../../../locales/stores';
import { toTimestamp, type Timestamp } from '../../../utils/dates';
import { listExistingShops, type ExistingShop } from '../lib/existingShops';
import { toStoreFields, type ValidStoreValues } from '../lib/storeForm';

export interface DuplicateWarning extends Duplicate<ExistingShop> {
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

interface StoreSubmitOptions {
  /** The capture time of an edited store. A new one is captured when it is saved. */
  createdAt?: Timestamp;
  clearDraft: () => Promise<void>;
  onSaved: () => void;
}

interface StoreSubmit {
  /** Saves the store, or sets `duplicateWarning` instead. */
  submitStore: (values: ValidStoreValues) => Promise<void>;
  duplicateWarning: DuplicateWarning | null;
}

export function useStoreSubmit({
  createdAt,
  clearDraft,
  onSaved,
}: StoreSubmitOptions): StoreSubmit {
  const { saveRecord } = useRecordActions();
  const showToast = useToast();
  const { data: retailers = [] } = useRetailers();
  const { data: stores = [] } = useRecords('store');
  const [duplicateWarning, setDuplicateWarning] =
    useState<DuplicateWarning | null>(null);
  const hasSaveStartedRef = useRef(false);

  async function saveStore(values: ValidStoreValues): Promise<void> {
    setDuplicateWarning(null);
    // A second save would be an edit, which the server refuses once the DMS has the store.
    if (hasSaveStartedRef.current) {
      return;
    }
    hasSaveStartedRef.current = true;
    try {
      await saveRecord(
        'store',
        toStoreFields(values, createdAt ?? toTimestamp(new Date())),
      );
    } catch {
      hasSaveStartedRef.current = false;
      showToast({ message: errorText.STORAGE_FAILED, tone: 'danger' });
      return;
    }
    await clearDraft();
    showToast({ message: storeText.form.saved });
    onSaved();
  }

  async function submitStore(values: ValidStoreValues): Promise<void> {
    const duplicate = findDuplicate(
      { ...values.pin, name: values.name },
      listExistingShops(values.id, retailers, stores),
    );
    if (duplicate) {
      setDuplicateWarning({
        ...duplicate,
        onConfirm: () => saveStore(values),
        onClose: () => setDuplicateWarning(null),
      });
    } else {
      await saveStore(values);
    }
  }

  return { submitStore, duplicateWarning };
}
