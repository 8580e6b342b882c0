import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { ChipGroup } from '../../../../components/ChipGroup';
import { FormTextField } from '../../../../components/FormTextField';
import { Sheet } from '../../../../components/Sheet';
import { PlanFormButtons } from '../../../../domain/visits/PlanFormButtons';
import { usePlanWriter } from '../../../../domain/visits/usePlanWriter';
import { planText } from '../../../../locales/plan';
import type { VisitFields } from '../../../../services/sync/recordTypes';
import { toTimestamp } from '../../../../utils/dates';
import { skipFormSchema } from '../../lib/visitForms';

const text = planText.skip;

const PRESET_OPTIONS = text.presets.map((reason) => ({
  value: reason,
  label: reason,
}));

interface SkipFormProps {
  visit: VisitFields;
  onClose: () => void;
}

export function SkipSheet({
  subtitle,
  ...formProps
}: SkipFormProps & { subtitle: string }): ReactElement {
  return (
    <Sheet
      isOpen
      onClose={formProps.onClose}
      title={text.title}
      subtitle={subtitle}
    >
      <SkipForm {...formProps} />
    </Sheet>
  );
}

function SkipForm({ visit, onClose }: SkipFormProps): ReactElement {
  const saveWithUndo = usePlanWriter('visit');
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(skipFormSchema),
    defaultValues: { reason: '' },
  });
  const enteredReason = useWatch({ control, name: 'reason' });

  const submitForm = handleSubmit(({ reason }) => {
    const changes = {
      status: 'skipped' as const,
      reason,
      statusChangedAt: toTimestamp(new Date()),
    };
    return saveWithUndo(
      { update: [{ key: visit.id, changes }] },
      text.saved(visit.partyName),
      onClose,
    );
  });

  return (
    <>
      <ChipGroup
        label={text.presetsLabel}
        options={PRESET_OPTIONS}
        value={enteredReason}
        onChange={(reason) =>
          setValue('reason', reason, { shouldValidate: true })
        }
      />
      <FormTextField
        control={control}
        name="reason"
        label={text.reason}
        placeholder={text.placeholder}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <PlanFormButtons
        label={text.submit}
        isLoading={formState.isSubmitting}
        onPress={submitForm}
        onCancel={onClose}
      />
    </>
  );
}
