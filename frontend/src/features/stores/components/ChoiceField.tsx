import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { ChipGroup } from '../../../components/ChipGroup';
import { Field } from '../../../components/Field';
import { TextField } from '../../../components/TextField';
import { storeText } from '../../../locales/stores';
import type { StoreFormValues, ValidStoreValues } from '../lib/storeForm';

const text = storeText.form;

interface ChoiceFieldProps {
  control: Control<StoreFormValues, unknown, ValidStoreValues>;
  name: 'ownerLabel' | 'channel';
  label: string;
  choices: readonly string[];
}

/** Optional free text, with the usual answers as chips. "Other" shows a text field. */
export function ChoiceField({
  control,
  name,
  label,
  choices,
}: ChoiceFieldProps): ReactElement {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const [isOtherPressed, setIsOtherPressed] = useState(false);
  const isOther = isOtherPressed || (value !== '' && !choices.includes(value));

  function selectChoice(choice: string): void {
    setIsOtherPressed(choice === text.other);
    if (choice !== text.other) {
      // Pressing the selected chip clears the field.
      onChange(choice === value ? '' : choice);
    } else if (!isOther) {
      onChange('');
    }
  }

  return (
    <>
      <Field label={label} detail={text.optional}>
        <ChipGroup
          label={label}
          options={[...new Set([...choices, text.other])].map((choice) => ({
            value: choice,
            label: choice,
          }))}
          value={isOther ? text.other : value}
          onChange={selectChoice}
        />
      </Field>
      {isOther && (
        <TextField
          label={text.otherLabel(label)}
          value={value}
          error={fieldState.error?.message}
          autoCapitalize="words"
          onFocus={() => setIsOtherPressed(true)}
          onChangeText={onChange}
        />
      )}
    </>
  );
}
