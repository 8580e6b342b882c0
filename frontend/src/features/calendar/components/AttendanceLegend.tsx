import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ATTENDANCE_APPEARANCE } from '../../../components/attendanceAppearance';
import { Pill } from '../../../components/Pill';
import { calendarText } from '../../../locales/calendar';
import { spacing } from '../../../theme/metrics';
import { listMonthDates, type Month } from '../../../utils/dates';
import { groupBy } from '../../../utils/groupBy';
import { getDayStatus, type WorkCalendar } from '../../../utils/workingDays';

const STATUSES = ['present', 'leave', 'holiday', 'weekoff'] as const;

interface AttendanceLegendProps {
  calendar: WorkCalendar;
  month: Month;
}

export function AttendanceLegend({
  calendar,
  month,
}: AttendanceLegendProps): ReactElement {
  const datesByStatus = groupBy(listMonthDates(month), (date) =>
    getDayStatus(date, calendar),
  );
  return (
    <View style={styles.legend}>
      {STATUSES.map((status) => {
        const { label, tone } = ATTENDANCE_APPEARANCE[status];
        const dayCount = datesByStatus.get(status)?.length ?? 0;
        return (
          <Pill
            key={status}
            tone={tone}
            label={calendarText.legendItem(
              dayCount,
              status === 'weekoff' ? calendarText.weekOffLegend : label,
            )}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
