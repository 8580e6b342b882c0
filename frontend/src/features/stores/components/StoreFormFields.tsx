import { useMemo, type ReactElement } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import { FormTextField } from '../../../components/FormTextField';
import { PhotoField } from '../../../components/PhotoField';
import { useRetailers } from '../../../domain/territory/useTerritory';
import { storeText } from '../../../locales/stores';
import type { StoreFormValues, ValidStoreValues } from '../lib/storeForm';
import { suggestChannels } from '../lib/suggestChannels';
import { ChoiceField } from './ChoiceField';
import { PinField } from './PinField';
import { RouteField } from './RouteField';

const text = storeText.form;

interface StoreFormFieldsProps {
  form: UseFormReturn<StoreFormValues, unknown, ValidStoreValues>;
  isNewStore: boolean;
  onOpenPinEditor: (() => void) | null;
  onBeforeCamera: () => Promise<void>;
  onCameraBusyChange: (isBusy: boolean) => void;
}

export function StoreFormFields({
  form,
  isNewStore,
  onOpenPinEditor,
  onBeforeCamera,
  onCameraBusyChange,
}: StoreFormFieldsProps): ReactElement {
  const { control } = form;
  const { data: retailers } = useRetailers();
  const channels = useMemo(() => suggestChannels(retailers ?? []), [retailers]);
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={text.name}
        placeholder={text.namePlaceholder}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <PinField
        control={control}
        isNewStore={isNewStore}
        onOpenEditor={onOpenPinEditor}
      />
      <RouteField form={form} />
      <ChoiceField
        control={control}
        name="channel"
        label={text.channel}
        choices={channels}
      />
      <ChoiceField
        control={control}
        name="ownerLabel"
        label={text.ownerLabel}
        choices={text.ownerLabels}
      />
      <FormTextField
        control={control}
        name="address"
        label={text.address}
        counter={text.optional}
        placeholder={text.addressPlaceholder}
        autoCapitalize="words"
        multiline
      />
      <Controller
        control={control}
        name="photos"
        render={({ field }) => (
          <PhotoField
            value={field.value}
            maxCount={1}
            onChange={field.onChange}
            onBeforeCamera={onBeforeCamera}
            onBusyChange={onCameraBusyChange}
          />
        )}
      />
    </>
  );
}
