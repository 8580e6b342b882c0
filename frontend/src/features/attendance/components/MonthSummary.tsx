import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FigureRow } from '../../../components/FigureRow';
import { IconBadge } from '../../../components/IconBadge';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SCREEN_LINKS } from '../../../components/screenLinks';
import { SectionLabel } from '../../../components/SectionLabel';
import { ATTENDANCE_STATUSES } from '../../../domain/attendance/attendanceRules';
import { useWorkCalendar } from '../../../domain/attendance/useAttendance';
import { attendanceText } from '../../../locales/attendance';
import { MAX_LEAVE_DAYS_AHEAD } from '../../../services/api/inputLimits';
import { spacing } from '../../../theme/metrics';
import { formatDate } from '../../../utils/dateFormat';
import {
  type BusinessDate,
  getFirstDateOfMonth,
  getMonth,
  listDates,
} from '../../../utils/dates';
import { getDayStatus } from '../../../utils/workingDays';

export function MonthSummary({ today }: { today: BusinessDate }): ReactElement {
  const calendar = useWorkCalendar();
  const dayStatuses = listDates(
    getFirstDateOfMonth(getMonth(today)),
    today,
  ).map((date) => getDayStatus(date, calendar));
  const figures = ATTENDANCE_STATUSES.map((status) => ({
    label: attendanceText.status[status],
    value: String(
      dayStatuses.filter((dayStatus) => dayStatus === status).length,
    ),
  }));

  return (
    <>
      <SectionLabel
        label={attendanceText.monthSoFar(formatDate(today, 'longMonth'))}
      />
      <RowGroup>
        <View style={styles.figures}>
          <FigureRow size="large" figures={figures} />
        </View>
        <ListRow
          leading={<IconBadge icon={SCREEN_LINKS.calendar.icon} />}
          title={attendanceText.planAhead}
          subtitle={attendanceText.planAheadHint(MAX_LEAVE_DAYS_AHEAD)}
          onPress={() => router.navigate(SCREEN_LINKS.calendar.href)}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  figures: { padding: spacing.lg },
});
