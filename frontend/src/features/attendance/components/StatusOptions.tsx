import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ATTENDANCE_APPEARANCE } from '../../../components/attendanceAppearance';
import { Icon } from '../../../components/Icon';
import { IconBadge } from '../../../components/IconBadge';
import { Touchable } from '../../../components/Touchable';
import { ATTENDANCE_STATUSES } from '../../../domain/attendance/attendanceRules';
import { attendanceText } from '../../../locales/attendance';
import { createUseStyles } from '../../../theme/createUseStyles';
import { radius, spacing } from '../../../theme/metrics';
import type { DayStatus } from '../../../utils/workingDays';

interface StatusOptionsProps {
  value: DayStatus;
  onChange: (status: DayStatus) => void;
}

export function StatusOptions({
  value,
  onChange,
}: StatusOptionsProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={attendanceText.chooseStatus}
      style={styles.grid}
    >
      {ATTENDANCE_STATUSES.map((status) => {
        const { label, icon, tone } = ATTENDANCE_APPEARANCE[status];
        const isSelected = status === value;
        return (
          <Touchable
            key={status}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(status)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <IconBadge icon={icon} tone={tone} size="tile" />
            <AppText variant="label" style={styles.label}>
              {label}
            </AppText>
            <View style={styles.radio}>
              <Icon
                name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                size={16}
                color={isSelected ? 'brand' : 'secondary'}
              />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    flexBasis: '45%',
    flexGrow: 1,
    minHeight: 64,
    padding: 10,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.tile,
    backgroundColor: colors.surface,
  },
  selected: { padding: 9, borderWidth: 2, borderColor: colors.brandText },
  label: { flex: 1, marginLeft: spacing.sm },
  // In the corner, so that the label keeps its width at large text sizes.
  radio: { position: 'absolute', top: spacing.xs, right: 6 },
}));
