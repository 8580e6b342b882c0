import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/ConfirmProvider';
import { navigateBack } from '../../../components/navigateBack';
import { useToast } from '../../../components/ToastProvider';
import { useSaveAction } from '../../../components/useSaveAction';
import { useRecordActions } from '../../../domain/records/useRecordActions';
import { getStoreStatus } from '../../../domain/stores/storeStatus';
import { commonText } from '../../../locales/common';
import { storeText } from '../../../locales/stores';
import { territoryText } from '../../../locales/territory';
import type { LocalStore } from '../../../services/sync/recordTypes';

export function EditableStoreActions({
  store,
}: {
  store: LocalStore;
}): ReactElement {
  const { deleteRecord } = useRecordActions();
  const confirmAction = useConfirm();
  const runSave = useSaveAction();
  const showToast = useToast();

  async function deleteStore(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: storeText.deleteTitle,
      message: storeText.deleteMessage(store.name),
      confirmLabel: commonText.delete,
      isDestructive: true,
    });
    if (isConfirmed) {
      // Navigates first, or the closing screen would render its not-found state.
      navigateBack();
      await deleteRecord('store', store.id);
      showToast({ message: storeText.deleted });
    }
  }

  return (
    <>
      <Button
        label={commonText.delete}
        icon="trash-outline"
        variant="secondary"
        onPress={() => runSave(deleteStore)}
      />
      <Button
        label={
          getStoreStatus(store) === 'rejected'
            ? storeText.correct
            : commonText.edit
        }
        icon="create-outline"
        onPress={() => router.navigate(`/stores/${store.id}/edit`)}
      />
    </>
  );
}

export function AcceptedStoreActions({
  retailerId,
}: {
  retailerId: string;
}): ReactElement {
  return (
    <>
      <Button
        label={storeText.openRetailer}
        variant="secondary"
        onPress={() => router.navigate(`/retailers/${retailerId}`)}
      />
      <Button
        label={territoryText.planVisit}
        icon="calendar-outline"
        onPress={() =>
          router.navigate(`/plan?partyType=retailer&partyId=${retailerId}`)
        }
      />
    </>
  );
}
