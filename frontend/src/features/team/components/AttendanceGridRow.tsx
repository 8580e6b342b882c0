import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRowContent } from '../../../components/ListRow';
import { useListRowStyles } from '../../../components/ListRow.styles';
import { Touchable } from '../../../components/Touchable';
import { useToday } from '../../../domain/clock/useToday';
import { useCompany } from '../../../domain/session/useSession';
import { teamText } from '../../../locales/team';
import type { TeamAttendanceDto } from '../../../services/api/generatedApi';
import { spacing } from '../../../theme/metrics';
import { listMonthDates, type Month } from '../../../utils/dates';
import { calculatePercent, formatPercent } from '../../../utils/percent';
import {
  GRID_APPEARANCE,
  GRID_STATUSES,
  listGridDays,
  type GridDay,
} from '../lib/attendanceGrid';
import { AttendanceCell } from './AttendanceCell';

/** A month fits three lines, so the grid needs no sideways scrolling. */
const COLUMN_COUNT = 11;

interface AttendanceGridRowProps {
  member: TeamAttendanceDto;
  month: Month;
  onPress: (userId: string) => void;
}

export const AttendanceGridRow = memo(function AttendanceGridRow({
  member,
  month,
  onPress,
}: AttendanceGridRowProps): ReactElement {
  const rowStyles = useListRowStyles();
  const today = useToday();
  const { weeklyOffDay } = useCompany();
  const days = listGridDays(member, listMonthDates(month), {
    today,
    weeklyOffDay,
  });
  const ratio = teamText.attendance.ratio(
    member.presentDayCount,
    member.workingDayCount,
  );
  const percent = formatPercent(
    calculatePercent(member.presentDayCount, member.workingDayCount),
  );

  return (
    <Touchable
      testID="attendance-row"
      aria-label={[
        member.name,
        ratio,
        percent,
        ...describeDayCounts(days),
      ].join(', ')}
      onPress={() => onPress(member.id)}
      pressedStyle={rowStyles.pressed}
    >
      <View style={rowStyles.row}>
        <ListRowContent
          title={member.name}
          subtitle={ratio}
          value={percent}
          hasChevron
        />
      </View>
      <View aria-hidden style={styles.days}>
        {days.map(({ date, status }, index) => (
          <View key={date} style={styles.day}>
            <AttendanceCell dayNumber={index + 1} status={status} />
          </View>
        ))}
      </View>
    </Touchable>
  );
});

function describeDayCounts(days: readonly GridDay[]): string[] {
  return GRID_STATUSES.flatMap((status) => {
    const dayCount = days.filter((day) => day.status === status).length;
    return dayCount === 0
      ? []
      : teamText.attendance.dayCount(dayCount, GRID_APPEARANCE[status].label);
  });
}

const styles = StyleSheet.create({
  days: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.xxs,
    marginTop: -spacing.xs,
    paddingHorizontal: 15,
    paddingBottom: spacing.lg,
  },
  // Slightly under an equal share, so that rounding never wraps the last column.
  day: { width: `${99.9 / COLUMN_COUNT}%`, paddingHorizontal: 1 },
});
