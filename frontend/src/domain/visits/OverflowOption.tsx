import type { ReactElement } from 'react';

import { CheckboxRow } from '../../components/CheckboxRow';
import { RowGroup } from '../../components/RowGroup';
import { visitText } from '../../locales/visits';

interface OverflowOptionProps {
  /** The number of visits beyond the day's capacity. */
  excessCount: number;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function OverflowOption({
  excessCount,
  ...checkboxProps
}: OverflowOptionProps): ReactElement {
  return (
    <RowGroup>
      <CheckboxRow
        title={visitText.overflow.label}
        subtitle={
          excessCount > 0
            ? visitText.overflow.description(excessCount)
            : visitText.overflow.hint
        }
        {...checkboxProps}
      />
    </RowGroup>
  );
}
