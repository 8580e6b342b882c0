import type { ReactElement } from 'react';

import { commonText } from '../locales/common';
import { StepControl } from './StepControl';

interface StepperProps {
  /** Completes the buttons' accessible names. */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  min,
  max,
  onChange,
}: StepperProps): ReactElement {
  return (
    <StepControl
      valueLabel={String(value)}
      previous={{
        icon: 'remove-outline',
        label: commonText.input.decrease(label),
        isDisabled: value <= min,
        onPress: () => onChange(value - 1),
      }}
      next={{
        icon: 'add-outline',
        label: commonText.input.increase(label),
        isDisabled: value >= max,
        onPress: () => onChange(value + 1),
      }}
    />
  );
}
