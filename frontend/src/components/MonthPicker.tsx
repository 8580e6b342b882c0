import type { ReactElement } from 'react';

import { commonText } from '../locales/common';
import { formatDate } from '../utils/dateFormat';
import { addMonthsToMonth, type Month } from '../utils/dates';
import { StepControl } from './StepControl';

interface MonthPickerProps {
  month: Month;
  onChange: (month: Month) => void;
  minMonth?: Month;
  maxMonth?: Month;
}

export function MonthPicker({
  month,
  onChange,
  minMonth,
  maxMonth,
}: MonthPickerProps): ReactElement {
  return (
    <StepControl
      valueLabel={formatDate(month, 'monthYear')}
      previous={{
        icon: 'chevron-back-outline',
        label: commonText.input.previousMonth,
        isDisabled: minMonth !== undefined && month <= minMonth,
        onPress: () => onChange(addMonthsToMonth(month, -1)),
      }}
      next={{
        icon: 'chevron-forward-outline',
        label: commonText.input.nextMonth,
        isDisabled: maxMonth !== undefined && month >= maxMonth,
        onPress: () => onChange(addMonthsToMonth(month, 1)),
      }}
    />
  );
}
