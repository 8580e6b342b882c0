import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { teamText } from '../../../locales/team';
import { useTheme } from '../../../theme/useTheme';
import { GRID_APPEARANCE, type GridStatus } from '../lib/attendanceGrid';

interface AttendanceCellProps {
  /** Omitted in the legend. */
  dayNumber?: number;
  status: GridStatus | null;
}

/** A present day is its number on a fill and a blank day its number alone; exceptions stand out as symbols. */
export function AttendanceCell({
  dayNumber,
  status,
}: AttendanceCellProps): ReactElement {
  const { tones } = useTheme();
  if (status === null) {
    return (
      <View style={styles.cell}>
        <AppText variant="small" color="secondary">
          {dayNumber}
        </AppText>
      </View>
    );
  }
  const { tone } = GRID_APPEARANCE[status];
  const { tint, fill } = tones[tone];
  return (
    <View
      style={[
        styles.cell,
        status === 'notMarked' && styles.outlined,
        { backgroundColor: tint, borderColor: fill },
      ]}
    >
      <AppText variant="smallStrong" color={tone}>
        {status === 'present' && dayNumber !== undefined
          ? dayNumber
          : teamText.attendance.symbols[status]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    minWidth: 22,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
  },
  outlined: { borderWidth: 1 },
});
