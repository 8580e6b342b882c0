import type { ReactElement } from 'react';

import { Notice } from '../../../components/Notice';
import type { Plan } from '../../../domain/visits/plan';
import { PlanMonthCard } from '../../../domain/visits/PlanMonthCard';
import { planText } from '../../../locales/plan';
import { formatDate } from '../../../utils/dateFormat';
import {
  getFirstDateOfMonth,
  getMonth,
  listMonthDates,
  type Month,
} from '../../../utils/dates';
import { showPlanView } from '../lib/planNavigation';
import type { OpenSheet } from '../lib/planSheet';
import { listEndingSeries } from '../lib/series';
import { PeriodSummary } from './PeriodSummary';

interface MonthViewProps {
  plan: Plan;
  month: Month;
  onOpenSheet: OpenSheet;
}

export function MonthView({
  plan,
  month,
  onOpenSheet,
}: MonthViewProps): ReactElement {
  const endingSeries = listEndingSeries(plan);

  function showMonth(newMonth: Month): void {
    showPlanView(
      'month',
      newMonth === getMonth(plan.today)
        ? plan.today
        : getFirstDateOfMonth(newMonth),
    );
  }

  return (
    <>
      <PlanMonthCard
        plan={plan}
        month={month}
        onMonthChange={showMonth}
        onDayPress={(date) => showPlanView('day', date)}
      />
      {endingSeries.length > 0 && (
        <Notice
          icon="repeat-outline"
          message={planText.series.ending(
            endingSeries.length,
            formatDate(plan.today, 'longMonth'),
          )}
          action={{
            label: planText.series.extendAction,
            onPress: () =>
              onOpenSheet({ type: 'extendSeries', visits: endingSeries }),
          }}
        />
      )}
      <PeriodSummary plan={plan} dates={listMonthDates(month)} />
    </>
  );
}
