import type { ReactElement } from 'react';

import { CheckboxRow } from '../../components/CheckboxRow';
import { RowGroup } from '../../components/RowGroup';
import { visitText } from '../../locales/visits';

interface OverflowOptionProps {
  /** The number of visits beyond the day's capacity. Nothing is shown unless it is positive. */
  excessCount: number;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function OverflowOption({
  excessCount,
  ...checkboxProps
}: OverflowOptionProps): ReactElement | null {
  if (excessCount <= 0) {
    return null;
  }
  return (
    <RowGroup>
      <CheckboxRow
        title={visitText.overflow.label}
        subtitle={visitText.overflow.description(excessCount)}
        {...checkboxProps}
      />
    </RowGroup>
  );
}
