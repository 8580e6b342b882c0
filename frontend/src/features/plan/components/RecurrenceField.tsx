import type { ReactElement } from 'react';

import { Field } from '../../../components/Field';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { planText } from '../../../locales/plan';
import type { Recurrence } from '../lib/recurrence';
import { visitFormSchema } from '../lib/visitForms';

const OPTIONS = visitFormSchema.shape.recurrence.options.map((value) => ({
  value,
  label: planText.series.recurrence[value],
}));

interface RecurrenceFieldProps {
  value: Recurrence;
  onChange: (recurrence: Recurrence) => void;
  preview: string | undefined;
}

export function RecurrenceField({
  preview,
  ...controlProps
}: RecurrenceFieldProps): ReactElement {
  return (
    <Field label={planText.series.label} hint={preview}>
      <SegmentedControl
        label={planText.series.label}
        options={OPTIONS}
        {...controlProps}
      />
    </Field>
  );
}
