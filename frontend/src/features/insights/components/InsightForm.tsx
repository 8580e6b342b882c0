import { useState, type ReactElement, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { FormBody } from '../../../components/FormBody';
import { PhotoField } from '../../../components/PhotoField';
import { Screen } from '../../../components/Screen';
import { SelectField } from '../../../components/SelectField';
import { useLocationState } from '../../../domain/location/useCurrentLocation';
import { PartyPicker } from '../../../domain/territory/PartyPicker';
import { insightText } from '../../../locales/insights';
import { MAX_INSIGHT_PHOTOS } from '../../../services/api/inputLimits';
import { findDistanceKm, formatDistance } from '../../../utils/geo';
import {
  useInsightForm,
  type InsightFormOptions,
} from '../hooks/useInsightForm';
import { InsightTextField } from './InsightTextField';
import { InsightTypeFields } from './InsightTypeFields';

interface InsightFormProps extends InsightFormOptions {
  title: string;
  locationStatus: ReactNode;
}

export function InsightForm({
  title,
  locationStatus,
  ...options
}: InsightFormProps): ReactElement {
  const text = insightText.form;
  const { form, retailer, retailerName, draftNotice, submitForm } =
    useInsightForm(options);
  const { fix } = useLocationState();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isAddingPhoto, setIsAddingPhoto] = useState(false);
  const distanceKm = retailer && findDistanceKm(fix, retailer);

  return (
    <Screen
      title={title}
      bottomBar={
        <Button
          label={text.save}
          isDisabled={isAddingPhoto}
          onPress={submitForm}
        />
      }
    >
      <FormBody submitCount={form.formState.submitCount}>
        {draftNotice}
        <InsightTypeFields control={form.control} />
        <SelectField
          label={text.retailer}
          placeholder={text.retailerPlaceholder}
          value={retailerName}
          detail={distanceKm === null ? undefined : formatDistance(distanceKm)}
          onPress={() => setIsPickerOpen(true)}
          onClear={() => form.setValue('retailer', null)}
        />
        <InsightTextField control={form.control} />
        <Controller
          control={form.control}
          name="photos"
          render={({ field }) => (
            <PhotoField
              value={field.value}
              maxCount={MAX_INSIGHT_PHOTOS}
              onChange={field.onChange}
              onBeforeCamera={() => options.saveDraft(form.getValues())}
              onBusyChange={setIsAddingPhoto}
            />
          )}
        />
        {locationStatus}
      </FormBody>
      <PartyPicker
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={({ id, name }) => form.setValue('retailer', { id, name })}
      />
    </Screen>
  );
}
