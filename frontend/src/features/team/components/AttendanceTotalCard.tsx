import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { SplitRow } from '../../../components/SplitRow';
import { teamText } from '../../../locales/team';
import { formatPercent } from '../../../utils/percent';
import type { AttendanceTotal } from '../lib/attendanceGrid';
import { AttendanceLegend } from './AttendanceLegend';

export function AttendanceTotalCard({
  total,
}: {
  total: AttendanceTotal;
}): ReactElement {
  return (
    <Card testID="attendance-total">
      <SplitRow>
        <AppText variant="display">{formatPercent(total.percent)}</AppText>
        <AppText variant="caption" color="secondary">
          {teamText.attendance.ratio(
            total.presentDayCount,
            total.workingDayCount,
          )}
        </AppText>
      </SplitRow>
      <ProgressBar
        label={teamText.attendance.progressLabel}
        percent={total.percent}
        tone="info"
      />
      <AttendanceLegend />
    </Card>
  );
}
