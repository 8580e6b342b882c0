import { useState, type ReactElement } from 'react';

import { useToday } from '../domain/clock/useToday';
import { datePickerText } from '../locales/datePicker';
import { formatRelativeDate } from '../utils/dateFormat';
import type { BusinessDate } from '../utils/dates';
import { DatePicker, type PickerOptions } from './DatePicker';
import { SelectField } from './SelectField';
import { Sheet } from './Sheet';

interface DateFieldProps extends PickerOptions {
  label: string;
  value: BusinessDate;
  onChange: (date: BusinessDate) => void;
  hint?: string;
  error?: string;
}

/** A form field that opens a DatePicker in a sheet. */
export function DateField({
  label,
  value,
  onChange,
  hint,
  error,
  ...options
}: DateFieldProps): ReactElement {
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SelectField
        label={label}
        icon="calendar-outline"
        value={formatRelativeDate(value, today, 'weekdayDayMonth')}
        placeholder={datePickerText.chooseDate}
        hint={hint}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={datePickerText.chooseDate}
      >
        <DatePicker
          {...options}
          value={value}
          onChange={(date) => {
            setIsOpen(false);
            onChange(date);
          }}
        />
      </Sheet>
    </>
  );
}
