import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { StepControl } from '../../../components/StepControl';
import { useToday } from '../../../domain/clock/useToday';
import { teamText } from '../../../locales/team';
import { spacing } from '../../../theme/metrics';
import { formatRelativeDate } from '../../../utils/dateFormat';
import { addDaysToDate, type BusinessDate } from '../../../utils/dates';

interface DayStepperProps {
  date: BusinessDate;
  onChange: (date: BusinessDate) => void;
  onCalendarPress: () => void;
}

export function DayStepper({
  date,
  onChange,
  onCalendarPress,
}: DayStepperProps): ReactElement {
  const today = useToday();
  const text = teamText.member;
  return (
    <View style={styles.row}>
      <View style={styles.stepper}>
        <StepControl
          valueLabel={formatRelativeDate(date, today, 'weekdayDayMonth')}
          previous={{
            icon: 'chevron-back-outline',
            label: text.previousDay,
            onPress: () => onChange(addDaysToDate(date, -1)),
          }}
          next={{
            icon: 'chevron-forward-outline',
            label: text.nextDay,
            onPress: () => onChange(addDaysToDate(date, 1)),
          }}
        />
      </View>
      <IconButton
        icon="calendar-outline"
        label={text.chooseDay}
        onPress={onCalendarPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  stepper: { flex: 1 },
});
