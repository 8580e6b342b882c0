import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { teamText } from '../../../locales/team';
import { useTheme } from '../../../theme/useTheme';
import { GRID_APPEARANCE, type GridStatus } from '../lib/attendanceGrid';

/** The symbol does not scale with the text size: the cell's width is fixed by the grid. */
export function AttendanceCell({
  status,
}: {
  status: GridStatus | null;
}): ReactElement {
  const { colors, tones } = useTheme();
  if (status === null) {
    return <View style={[styles.cell, { borderColor: colors.border }]} />;
  }
  const { tone } = GRID_APPEARANCE[status];
  const { tint, fill } = tones[tone];
  return (
    <View
      style={[
        styles.cell,
        {
          backgroundColor: tint,
          borderColor: status === 'notMarked' ? fill : tint,
        },
      ]}
    >
      <AppText variant="smallStrong" color={tone} allowFontScaling={false}>
        {teamText.attendance.symbols[status]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 6,
  },
});
