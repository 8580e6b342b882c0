import type { ReactElement } from 'react';

import { ATTENDANCE_APPEARANCE } from '../../../components/attendanceAppearance';
import { Notice } from '../../../components/Notice';
import { listPlannedVisits, type Plan } from '../../../domain/visits/plan';
import { calendarText } from '../../../locales/calendar';
import { joinCaption } from '../../../utils/text';
import { formatPeriod, type DayOffPeriod } from '../lib/dayOffPeriods';

const text = calendarText.form;

interface PeriodNoticeProps {
  plan: Plan;
  period: DayOffPeriod;
  hasSelection: boolean;
}

/** Always two lines, so that the sheet does not move between the two taps that select a range. */
export function PeriodNotice({
  plan,
  period,
  hasSelection,
}: PeriodNoticeProps): ReactElement {
  if (period.dates.length === 0) {
    return (
      <Notice
        tone={hasSelection ? 'danger' : 'neutral'}
        title={text.noDays}
        message={hasSelection ? text.allWeekOff : text.hint}
      />
    );
  }
  const visitCount = listPlannedVisits(plan, period.dates).length;
  return (
    <Notice
      tone={visitCount > 0 ? 'warning' : 'info'}
      icon={ATTENDANCE_APPEARANCE[period.status].icon}
      title={joinCaption(
        formatPeriod(period),
        text.dayCount(period.dates.length),
      )}
      message={
        visitCount > 0
          ? text.plannedVisits(visitCount)
          : calendarText.upcoming.noVisits
      }
    />
  );
}
