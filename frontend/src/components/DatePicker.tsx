import { useState, type ReactElement } from 'react';

import { useToday } from '../domain/clock/useToday';
import { getMonth, type BusinessDate, type DateRange } from '../utils/dates';
import { MonthGrid } from './MonthGrid';
import type { DayAppearance } from './MonthGridCell';

export interface PickerOptions {
  minDate?: BusinessDate;
  maxDate?: BusinessDate;
  getDayAppearance?: (date: BusinessDate) => DayAppearance;
}

interface PickerProps<Value> extends PickerOptions {
  value: Value | null;
  onChange: (value: Value) => void;
}

interface PickerGridProps extends PickerOptions {
  selection: DateRange | null;
  onDayPress: (date: BusinessDate) => void;
}

export function DatePicker({
  value,
  onChange,
  ...options
}: PickerProps<BusinessDate>): ReactElement {
  return (
    <PickerGrid
      {...options}
      selection={value === null ? null : { from: value, to: value }}
      onDayPress={onChange}
    />
  );
}

/** The first press selects one day, the second extends it to a range, and the third starts again. */
export function DateRangePicker({
  value,
  onChange,
  ...options
}: PickerProps<DateRange>): ReactElement {
  const [firstDate, setFirstDate] = useState<BusinessDate | null>(null);

  function selectDate(date: BusinessDate): void {
    // The owner may have replaced `value` since the first press, such as with a preset.
    if (firstDate !== value?.from || firstDate !== value.to) {
      setFirstDate(date);
      onChange({ from: date, to: date });
      return;
    }
    setFirstDate(null);
    onChange(
      date < firstDate
        ? { from: date, to: firstDate }
        : { from: firstDate, to: date },
    );
  }

  return <PickerGrid {...options} selection={value} onDayPress={selectDate} />;
}

function clampDate(
  date: BusinessDate,
  { minDate = date, maxDate = date }: PickerOptions,
): BusinessDate {
  if (date < minDate) {
    return minDate;
  }
  return date > maxDate ? maxDate : date;
}

function PickerGrid({
  selection,
  onDayPress,
  minDate,
  maxDate,
  getDayAppearance,
}: PickerGridProps): ReactElement {
  const today = useToday();
  const [month, setMonth] = useState(
    getMonth(clampDate(selection?.from ?? today, { minDate, maxDate })),
  );

  function getPickerAppearance(date: BusinessDate): DayAppearance {
    const appearance = getDayAppearance?.(date);
    if (clampDate(date, { minDate, maxDate }) !== date) {
      return { isDisabled: true, caption: appearance && '' };
    }
    if (!selection || date < selection.from || date > selection.to) {
      return appearance ?? {};
    }
    return {
      ...appearance,
      tone: 'brand',
      isSelected: date === selection.from || date === selection.to,
    };
  }

  return (
    <MonthGrid
      month={month}
      onMonthChange={setMonth}
      minMonth={minDate && getMonth(minDate)}
      maxMonth={maxDate && getMonth(maxDate)}
      getDayAppearance={getPickerAppearance}
      onDayPress={onDayPress}
    />
  );
}
