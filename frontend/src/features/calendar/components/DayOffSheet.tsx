import { useState, type ReactElement } from 'react';

import { ATTENDANCE_APPEARANCE } from '../../../components/attendanceAppearance';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import {
  DateRangePicker,
  type DateRange,
} from '../../../components/DatePicker';
import { Notice } from '../../../components/Notice';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/Sheet';
import { getLastPlannableDate } from '../../../domain/attendance/attendanceRules';
import { listPlannedVisits, type Plan } from '../../../domain/visits/plan';
import { useDayAppearance } from '../../../domain/visits/useDayAppearance';
import { usePlanForm } from '../../../domain/visits/usePlanForm';
import { calendarText } from '../../../locales/calendar';
import { commonText } from '../../../locales/common';
import { joinCaption } from '../../../utils/text';
import {
  createPeriod,
  createPeriodWrite,
  formatPeriod,
  getFirstPlannableDate,
  PLANNABLE_STATUSES,
  type DayOffPeriod,
} from '../lib/dayOffPeriods';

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
      subtitle={text.hint}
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
  const dayCount = period.dates.length;
  const visitCount = listPlannedVisits(plan, period.dates).length;
  const summary = joinCaption(formatPeriod(period), text.dayCount(dayCount));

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
      {range && dayCount === 0 && (
        <Notice tone="danger" message={text.allWeekOff} />
      )}
      {dayCount > 0 && visitCount === 0 && (
        <Notice icon={ATTENDANCE_APPEARANCE[status].icon} message={summary} />
      )}
      {visitCount > 0 && (
        <Notice
          tone="warning"
          title={summary}
          message={text.plannedVisits(visitCount)}
        />
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          label={commonText.cancel}
          onPress={onClose}
        />
        <Button
          label={commonText.save}
          isDisabled={dayCount === 0}
          isLoading={isSaving}
          onPress={savePeriod}
        />
      </ButtonRow>
    </>
  );
}

function toRange(period: DayOffPeriod | undefined): DateRange | null {
  const from = period?.dates.at(0);
  const to = period?.dates.at(-1);
  return from && to ? { from, to } : null;
}
