import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ATTENDANCE_APPEARANCE } from '../../../../components/attendanceAppearance';
import { EmptyState } from '../../../../components/EmptyState';
import type { Plan } from '../../../../domain/visits/plan';
import { planText } from '../../../../locales/plan';
import { formatDate } from '../../../../utils/dateFormat';
import type { BusinessDate } from '../../../../utils/dates';
import { getDayOffStatus } from '../../../../utils/workingDays';

const text = planText.day;

export function EmptyDay({
  plan,
  date,
}: {
  plan: Plan;
  date: BusinessDate;
}): ReactElement {
  const dateLabel = formatDate(date, 'weekdayDayMonth');
  const dayOffStatus = getDayOffStatus(date, plan.calendar);

  if (date < plan.today) {
    return (
      <EmptyState
        icon="footsteps-outline"
        title={text.emptyTitle}
        message={text.emptyPastMessage(dateLabel)}
      />
    );
  }
  if (dayOffStatus) {
    const { icon, tone, label } = ATTENDANCE_APPEARANCE[dayOffStatus];
    return (
      <EmptyState
        icon={icon}
        tone={tone}
        title={label}
        message={text.emptyDayOffMessage(dateLabel)}
      />
    );
  }
  return (
    <EmptyState
      icon="footsteps-outline"
      title={text.emptyTitle}
      message={text.emptyMessage(dateLabel)}
      action={{
        label: planText.addMany.title,
        icon: 'checkbox-outline',
        onPress: () =>
          router.navigate({ pathname: '/plan/add-many', params: { date } }),
      }}
    />
  );
}
