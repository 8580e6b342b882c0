import { useState, type ReactElement } from 'react';

import { ATTENDANCE_APPEARANCE } from '../../../components/attendanceAppearance';
import { DateRangePicker } from '../../../components/DatePicker';
import type { DateRange } from '../../../utils/dates';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/Sheet';
import { getLastPlannableDate } from '../../../domain/attendance/attendanceRules';
import type { Plan } from '../../../domain/visits/plan';
import { PlanFormButtons } from '../../../domain/visits/PlanFormButtons';
import { useDayAppearance } from '../../../domain/visits/useDayAppearance';
import { usePlanForm } from '../../../domain/visits/usePlanForm';
import { calendarText } from '../../../locales/calendar';
import { commonText } from '../../../locales/common';
import {
  createPeriod,
  createPeriodWrite,
  formatPeriod,
  getFirstPlannableDate,
  PLANNABLE_STATUSES,
  type DayOffPeriod,
} from '../lib/dayOffPeriods';
import { PeriodNotice } from './PeriodNotice';

const text = calendarText.form;

const STATUS_OPTIONS = PLANNABLE_STATUSES.map((value) => ({
  value,
  label: ATTENDANCE_APPEARANCE[value].label,
}));

interface DayOffFormProps {
  plan: Plan;
  /** Without it the form adds a period. */
  editedPeriod?: DayOffPeriod;
  onSaved: (period: DayOffPeriod) => void;
  onClose: () => void;
}

export function DayOffSheet(props: DayOffFormProps): ReactElement {
  return (
    <Sheet
      isOpen
      onClose={props.onClose}
      title={props.editedPeriod ? text.changeTitle : calendarText.planDayOff}
    >
      <DayOffForm {...props} />
    </Sheet>
  );
}

function DayOffForm({
  plan: currentPlan,
  editedPeriod,
  onSaved,
  onClose,
}: DayOffFormProps): ReactElement {
  const { plan, isSaving, submitWrite } = usePlanForm(
    'attendance',
    currentPlan,
  );
  const getDayAppearance = useDayAppearance(plan);
  const [status, setStatus] = useState(editedPeriod?.status ?? 'leave');
  const [range, setRange] = useState(() => toRange(editedPeriod));

  const period = range
    ? createPeriod(plan, status, range, editedPeriod)
    : { status, dates: [] };

  async function savePeriod(): Promise<void> {
    await submitWrite(
      createPeriodWrite(period, new Date(), editedPeriod),
      text.saved(formatPeriod(period)),
      () => onSaved(period),
    );
  }

  return (
    <>
      <SegmentedControl
        label={text.type}
        options={STATUS_OPTIONS}
        value={status}
        onChange={setStatus}
      />
      <DateRangePicker
        value={range}
        onChange={setRange}
        minDate={getFirstPlannableDate(plan)}
        maxDate={getLastPlannableDate(plan.today)}
        getDayAppearance={getDayAppearance}
      />
      <PeriodNotice plan={plan} period={period} hasSelection={range !== null} />
      <PlanFormButtons
        label={commonText.save}
        isDisabled={period.dates.length === 0}
        isLoading={isSaving}
        onPress={savePeriod}
        onCancel={onClose}
      />
    </>
  );
}

function toRange(period: DayOffPeriod | undefined): DateRange | null {
  const from = period?.dates.at(0);
  const to = period?.dates.at(-1);
  return from && to ? { from, to } : null;
}
