import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/ChipGroup';
import { DateRangePicker } from '../../../components/DatePicker';
import { Sheet } from '../../../components/Sheet';
import { getLastPlannableDate } from '../../../domain/attendance/attendanceRules';
import { useToday } from '../../../domain/clock/useToday';
import { teamText } from '../../../locales/team';
import { addDaysToDate, type DateRange } from '../../../utils/dates';
import {
  DATE_RANGE_PRESETS,
  formatDateFilter,
  type DateFilter,
} from '../lib/dateFilter';

/** Keeps every selectable range within the two years that the server accepts. */
const MAX_DAYS_BACK = 365;

const text = teamText.feed;
const PRESET_OPTIONS = DATE_RANGE_PRESETS.map((preset) => ({
  value: preset,
  label: formatDateFilter(preset),
}));

interface DateFilterFormProps {
  value: DateFilter;
  onChange: (filter: DateFilter) => void;
}

export function DateFilterSheet({
  onClose,
  ...formProps
}: DateFilterFormProps & { onClose: () => void }): ReactElement {
  return (
    <Sheet
      isOpen
      title={text.dateFilter}
      subtitle={text.dateFilterHint}
      onClose={onClose}
    >
      <DateFilterForm {...formProps} />
    </Sheet>
  );
}

function DateFilterForm({
  value,
  onChange,
}: DateFilterFormProps): ReactElement {
  const today = useToday();
  const isPreset = typeof value === 'string';
  const [range, setRange] = useState<DateRange | null>(isPreset ? null : value);

  return (
    <>
      <ChipGroup
        label={text.dateFilter}
        options={PRESET_OPTIONS}
        value={isPreset && !range ? value : null}
        onChange={onChange}
      />
      <DateRangePicker
        value={range}
        onChange={setRange}
        minDate={addDaysToDate(today, -MAX_DAYS_BACK)}
        maxDate={getLastPlannableDate(today)}
      />
      <Button
        label={
          range ? text.applyDates(formatDateFilter(range)) : text.chooseDates
        }
        isDisabled={!range}
        onPress={() => range && onChange(range)}
      />
    </>
  );
}
