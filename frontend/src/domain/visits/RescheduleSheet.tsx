import { useState, type ReactElement } from 'react';

import { DatePicker } from '../../components/DatePicker';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { formatVisitCount, visitText } from '../../locales/visits';
import type { VisitFields } from '../../services/sync/recordTypes';
import {
  addDaysToDate,
  toTimestamp,
  type BusinessDate,
} from '../../utils/dates';
import { joinCaption } from '../../utils/text';
import { findFirstFieldDay, getDayOffStatus } from '../../utils/workingDays';
import {
  appendOmissionCount,
  describeRefusal,
  formatAddedDates,
  formatDateSpan,
} from './describeChange';
import { OmissionNotice } from './OmissionNotice';
import { OverflowOption } from './OverflowOption';
import { getMaxVisitDate, type Plan } from './plan';
import type { PlanChange } from './PlanEditor';
import { PlanFormButtons } from './PlanFormButtons';
import { rescheduleVisits } from './rescheduleVisits';
import { useDayAppearance } from './useDayAppearance';
import { usePlanForm } from './usePlanForm';

interface RescheduleFormProps {
  plan: Plan;
  /** Planned visits, in date and stop order. */
  visits: readonly VisitFields[];
  onClose: () => void;
}

interface RescheduleSheetProps extends RescheduleFormProps {
  title: string;
}

export function RescheduleSheet({
  title,
  ...formProps
}: RescheduleSheetProps): ReactElement {
  const { visits } = formProps;
  const subtitle = joinCaption(
    visits.length === 1
      ? visits[0]?.partyName
      : formatVisitCount(visits.length),
    formatDateSpan(visits.map((visit) => visit.date)),
  );
  return (
    <Sheet isOpen onClose={formProps.onClose} title={title} subtitle={subtitle}>
      <RescheduleForm {...formProps} />
    </Sheet>
  );
}

function RescheduleForm({
  plan: currentPlan,
  visits,
  onClose,
}: RescheduleFormProps): ReactElement {
  const { plan, isSaving, submitWrite } = usePlanForm('visit', currentPlan);
  const getDayAppearance = useDayAppearance(plan);
  const isBulk = visits.length > 1;
  const [date, setDate] = useState(() => getDefaultDate(plan, visits));
  const [shouldOverflow, setShouldOverflow] = useState(isBulk);

  function buildChange(options = { shouldOverflow }): PlanChange {
    return rescheduleVisits(plan, {
      ...options,
      visits,
      date,
      statusChangedAt: toTimestamp(new Date()),
    });
  }

  async function saveChange(): Promise<void> {
    const change = buildChange();
    const message = visitText.move.saved(
      change.addedVisits.length,
      formatAddedDates(change),
    );
    await submitWrite(
      change.write,
      appendOmissionCount(message, change),
      onClose,
    );
  }

  const preview = buildChange();
  const newDates = preview.addedVisits.map((visit) => visit.date);
  const excessCount = buildChange({ shouldOverflow: false }).omissions.filter(
    ({ reason }) => reason === 'dayFull',
  ).length;
  const refusal = isBulk ? undefined : describeRefusal(preview);
  const dayOffStatus = getDayOffStatus(date, plan.calendar);

  return (
    <>
      <DatePicker
        value={date}
        onChange={setDate}
        minDate={plan.today}
        maxDate={getMaxVisitDate(plan)}
        getDayAppearance={getDayAppearance}
      />
      {refusal && <Notice tone="danger" message={refusal} />}
      {dayOffStatus && !refusal && (
        <Notice tone="warning" message={visitText.refusal[dayOffStatus]} />
      )}
      {isBulk && (
        <>
          {excessCount > 0 && (
            <OverflowOption
              excessCount={excessCount}
              isChecked={shouldOverflow}
              onChange={setShouldOverflow}
            />
          )}
          <OmissionNotice omissions={preview.omissions} />
        </>
      )}
      <PlanFormButtons
        label={visitText.move.submit(
          formatDateSpan(newDates.length > 0 ? newDates : [date], 'dayMonth'),
        )}
        isDisabled={newDates.length === 0}
        isLoading={isSaving}
        onPress={saveChange}
        onCancel={onClose}
      />
    </>
  );
}

/** The first day in the field after the last of `visits`, and not before today. */
function getDefaultDate(
  { today, calendar }: Plan,
  visits: readonly VisitFields[],
): BusinessDate {
  const nextDate = addDaysToDate(visits.at(-1)?.date ?? today, 1);
  return findFirstFieldDay(nextDate > today ? nextDate : today, calendar);
}
