import type { ReactElement } from 'react';

import { AppText } from '../../../../components/AppText';
import { Button } from '../../../../components/Button';
import { SelectField } from '../../../../components/SelectField';
import { SplitRow } from '../../../../components/SplitRow';
import { OverflowOption } from '../../../../domain/visits/OverflowOption';
import { getRemainingCapacity } from '../../../../domain/visits/plan';
import { planText } from '../../../../locales/plan';
import type { AddManyForm } from '../../hooks/useAddMany';
import { formatSeriesPreview } from '../../lib/describeVisit';
import { PlanDateField } from '../PlanDateField';
import { RecurrenceField } from '../RecurrenceField';

const text = planText.addMany;

interface AddManyFieldsProps {
  form: AddManyForm;
  routeName: string;
  onRoutePress: () => void;
}

export function AddManyFields({
  form,
  routeName,
  onRoutePress,
}: AddManyFieldsProps): ReactElement {
  const {
    plan,
    schedule,
    updateSchedule,
    preview,
    selectedCount,
    availableCount,
  } = form;
  const remainingCapacity = getRemainingCapacity(plan, schedule.date);

  return (
    <>
      <SelectField
        label={text.route}
        icon="map-outline"
        value={routeName}
        placeholder={text.routePlaceholder}
        onPress={onRoutePress}
      />
      <PlanDateField
        plan={plan}
        label={planText.form.date}
        value={schedule.date}
        hint={text.capacity(remainingCapacity)}
        onChange={(date) => updateSchedule({ date })}
      />
      <RecurrenceField
        value={schedule.recurrence}
        onChange={(recurrence) => updateSchedule({ recurrence })}
        preview={
          schedule.recurrence === 'none'
            ? undefined
            : formatSeriesPreview(
                preview.addedVisits.map((visit) => visit.date),
              )
        }
      />
      {/* Shown before it is needed: appearing later would shift the rows that the user is selecting. */}
      {availableCount > remainingCapacity && (
        <OverflowOption
          excessCount={selectedCount - remainingCapacity}
          isChecked={schedule.shouldOverflow}
          onChange={(shouldOverflow) => updateSchedule({ shouldOverflow })}
        />
      )}
      {availableCount > 0 && (
        <SplitRow>
          <AppText variant="overline" color="secondary">
            {text.selectedCount(selectedCount, availableCount)}
          </AppText>
          <Button
            variant="text"
            size="compact"
            label={form.isAllSelected ? text.clearAll : text.selectAll}
            onPress={form.toggleAll}
          />
        </SplitRow>
      )}
    </>
  );
}
