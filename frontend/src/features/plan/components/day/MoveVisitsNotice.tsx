import type { ReactElement } from 'react';

import { ATTENDANCE_APPEARANCE } from '../../../../components/attendanceAppearance';
import { Notice } from '../../../../components/Notice';
import { listPlannedVisits, type Plan } from '../../../../domain/visits/plan';
import { planText } from '../../../../locales/plan';
import type { BusinessDate } from '../../../../utils/dates';
import { getDayOffStatus } from '../../../../utils/workingDays';
import type { OpenSheet } from '../../lib/planSheet';

interface MoveVisitsNoticeProps {
  plan: Plan;
  date: BusinessDate;
  onOpenSheet: OpenSheet;
}

/** Offers to move the visits that are still planned on a past day or a day off. */
export function MoveVisitsNotice({
  plan,
  date,
  onOpenSheet,
}: MoveVisitsNoticeProps): ReactElement | null {
  const visits = listPlannedVisits(plan, [date]);
  const dayOffStatus = getDayOffStatus(date, plan.calendar);
  if (visits.length === 0 || (date >= plan.today && !dayOffStatus)) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      message={
        dayOffStatus
          ? planText.day.dayOffConflict(
              ATTENDANCE_APPEARANCE[dayOffStatus].label,
              visits.length,
            )
          : planText.day.missed(visits.length)
      }
      action={{
        label: planText.day.move,
        onPress: () => onOpenSheet({ type: 'moveRemaining', visits }),
      }}
    />
  );
}
