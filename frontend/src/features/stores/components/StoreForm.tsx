import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { FormBody } from '../../../components/FormBody';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import {
  useFormDraft,
  type FormDraftOptions,
} from '../../../domain/drafts/useFormDraft';
import { storeText } from '../../../locales/stores';
import type { LocalStore } from '../../../services/sync/recordTypes';
import { usePinEditor } from '../hooks/usePinEditor';
import { useStoreSubmit } from '../hooks/useStoreSubmit';
import { storeFormSchema, type StoreFormValues } from '../lib/storeForm';
import { DuplicateSheet } from './DuplicateSheet';
import { PinEditor } from './PinEditor';
import { RejectionNotice } from './RejectionNotice';
import { StoreFormFields } from './StoreFormFields';

const text = storeText.form;

interface StoreFormProps extends FormDraftOptions<StoreFormValues> {
  /** Absent for a new store. */
  editedStore?: LocalStore;
  onSaved: () => void;
}

export function StoreForm({
  editedStore,
  onSaved,
  ...draftOptions
}: StoreFormProps): ReactElement {
  const { initialValues, draft, saveDraft, clearDraft } = draftOptions;
  const form = useForm({
    defaultValues: draft ?? initialValues,
    resolver: zodResolver(storeFormSchema),
  });
  const draftNotice = useFormDraft(form, draftOptions);
  const pinEditor = usePinEditor(form);
  const { submitStore, duplicateWarning } = useStoreSubmit({
    createdAt: editedStore?.createdAt,
    clearDraft,
    onSaved,
  });
  const [isAddingPhoto, setIsAddingPhoto] = useState(false);
  const isResubmission = editedStore?.serverCopy?.state === 'rejected';

  if (pinEditor.initialPositions) {
    return (
      <PinEditor
        initialPositions={pinEditor.initialPositions}
        onConfirm={pinEditor.confirmPosition}
        onClose={pinEditor.closeEditor}
      />
    );
  }
  return (
    <Screen
      title={editedStore ? text.editTitle : text.addTitle}
      actions={
        !editedStore && (
          <IconButton
            icon="list-outline"
            label={storeText.listTitle}
            onPress={() => router.dismissTo('/stores')}
          />
        )
      }
      bottomBar={
        <Button
          label={isResubmission ? text.resubmit : text.save}
          isDisabled={isAddingPhoto}
          onPress={() => form.handleSubmit(submitStore)()}
        />
      }
    >
      <FormBody submitCount={form.formState.submitCount}>
        {draftNotice}
        {editedStore && <RejectionNotice store={editedStore} />}
        <StoreFormFields
          form={form}
          isNewStore={!editedStore}
          onOpenPinEditor={pinEditor.openEditor}
          onBeforeCamera={() => saveDraft(form.getValues())}
          onCameraBusyChange={setIsAddingPhoto}
        />
      </FormBody>
      {duplicateWarning && <DuplicateSheet {...duplicateWarning} />}
    </Screen>
  );
}
