import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { FormTextField } from '../../../components/FormTextField';
import { insightText } from '../../../locales/insights';
import { INPUT_LIMITS } from '../../../services/api/inputLimits';
import { countCharacters } from '../../../utils/text';
import type { InsightFormValues } from '../lib/insightForm';

/** A component of its own, so that a keystroke does not render the whole form. */
export function InsightTextField({
  control,
}: {
  control: Control<InsightFormValues>;
}): ReactElement {
  const [type, text] = useWatch({ control, name: ['type', 'text'] });
  return (
    <FormTextField
      control={control}
      name="text"
      label={insightText.form.text}
      placeholder={insightText.form.textPlaceholders[type]}
      counter={`${countCharacters(text)} / ${INPUT_LIMITS.insightText.maxLength}`}
      multiline
    />
  );
}
