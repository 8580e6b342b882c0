import { useState, type ReactElement } from 'react';
import { Controller, useController } from 'react-hook-form';

import { ChipGroup } from '../../../../components/ChipGroup';
import { SelectField } from '../../../../components/SelectField';
import { Sheet } from '../../../../components/Sheet';
import { PartyPicker } from '../../../../domain/territory/PartyPicker';
import { toVisitParty } from '../../../../domain/visits/createPlannedVisit';
import { OmissionNotice } from '../../../../domain/visits/OmissionNotice';
import { PlanFormButtons } from '../../../../domain/visits/PlanFormButtons';
import { planText } from '../../../../locales/plan';
import { useVisitForm, type VisitFormOptions } from '../../hooks/useVisitForm';
import { visitFormSchema } from '../../lib/visitForms';
import { PlanDateField } from '../PlanDateField';
import { RecurrenceField } from '../RecurrenceField';
import { StepperRow } from '../StepperRow';

const text = planText.form;

const SCOPE_OPTIONS = visitFormSchema.shape.scope.options.map((value) => ({
  value,
  label: planText.series.scope[value],
}));

interface VisitFormProps extends VisitFormOptions {
  onClose: () => void;
}

export function VisitFormSheet(props: VisitFormProps): ReactElement {
  return (
    <Sheet
      isOpen
      onClose={props.onClose}
      title={props.editedVisit ? text.editTitle : planText.addVisit}
    >
      <VisitForm {...props} />
    </Sheet>
  );
}

function VisitForm({ onClose, ...options }: VisitFormProps): ReactElement {
  const form = useVisitForm(options);
  const { control, position } = form;
  const party = useController({ control, name: 'party' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      {Boolean(options.editedVisit?.seriesId) && (
        <Controller
          control={control}
          name="scope"
          render={({ field }) => (
            <ChipGroup
              label={planText.series.scopeLabel}
              options={SCOPE_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <SelectField
        label={text.party}
        icon="storefront-outline"
        value={party.field.value?.partyName ?? null}
        placeholder={text.partyPlaceholder}
        error={party.fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      <Controller
        control={control}
        name="date"
        render={({ field }) => (
          <PlanDateField
            plan={options.plan}
            label={text.date}
            value={field.value}
            onChange={field.onChange}
            error={form.refusal}
          />
        )}
      />
      <Controller
        control={control}
        name="slot"
        render={({ field }) => (
          <StepperRow
            label={text.slot}
            hint={
              position.previousStop
                ? text.afterStop(position.previousStop.partyName)
                : text.firstSlot
            }
            value={position.slot}
            min={1}
            max={position.maxSlot}
            onChange={field.onChange}
          />
        )}
      />
      {form.canChangeRecurrence && (
        <Controller
          control={control}
          name="recurrence"
          render={({ field }) => (
            <RecurrenceField
              value={field.value}
              onChange={field.onChange}
              preview={form.seriesPreview}
            />
          )}
        />
      )}
      <OmissionNotice omissions={form.omissions} />
      <PlanFormButtons
        label={text.submit}
        isLoading={form.isSaving}
        onPress={form.submitForm}
        onCancel={onClose}
      />
      <PartyPicker
        title={text.partyPickerTitle}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        hasStockists
        onSelect={(selectedParty) =>
          party.field.onChange(toVisitParty(selectedParty))
        }
      />
    </>
  );
}
