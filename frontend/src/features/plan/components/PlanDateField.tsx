import type { ComponentProps, ReactElement } from 'react';

import { DateField } from '../../../components/DateField';
import { getMaxVisitDate, type Plan } from '../../../domain/visits/plan';
import { useDayAppearance } from '../../../domain/visits/useDayAppearance';
import { visitText } from '../../../locales/visits';
import { joinCaption } from '../../../utils/text';
import { getDayOffStatus } from '../../../utils/workingDays';

interface PlanDateFieldProps extends ComponentProps<typeof DateField> {
  plan: Plan;
}

/** A DateField for new visits. Its grid shows each day's visit count, and its hint names a day off. */
export function PlanDateField({
  plan,
  hint,
  ...fieldProps
}: PlanDateFieldProps): ReactElement {
  const getDayAppearance = useDayAppearance(plan);
  const dayOffStatus = getDayOffStatus(fieldProps.value, plan.calendar);
  return (
    <DateField
      {...fieldProps}
      minDate={plan.today}
      maxDate={getMaxVisitDate(plan)}
      getDayAppearance={getDayAppearance}
      hint={
        dayOffStatus ? joinCaption(visitText.refusal[dayOffStatus], hint) : hint
      }
    />
  );
}
