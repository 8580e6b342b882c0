import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToday } from '../domain/clock/useToday';
import { commonText } from '../locales/common';
import { datePickerText } from '../locales/datePicker';
import { spacing } from '../theme/metrics';
import { formatDate } from '../utils/dateFormat';
import {
  addMonthsToMonth,
  getMonth,
  getWeekdayIndex,
  listMonthDates,
  listWeekDates,
  type BusinessDate,
  type Month,
} from '../utils/dates';
import { AppText } from './AppText';
import { MonthGridCell, type DayAppearance } from './MonthGridCell';
import { PeriodHeader } from './PeriodHeader';

const MONDAY_INDEX = 1;

interface MonthGridProps {
  month: Month;
  onMonthChange: (month: Month) => void;
  onDayPress: (date: BusinessDate) => void;
  getDayAppearance: (date: BusinessDate) => DayAppearance;
  minMonth?: Month;
  maxMonth?: Month;
}

export function MonthGrid({
  month,
  onMonthChange,
  onDayPress,
  getDayAppearance,
  minMonth,
  maxMonth,
}: MonthGridProps): ReactElement {
  const today = useToday();

  return (
    <View>
      <View style={styles.header}>
        <PeriodHeader
          title={formatDate(month, 'longMonthYear')}
          previous={{
            label: commonText.input.previousMonth,
            isDisabled: minMonth !== undefined && month <= minMonth,
            onPress: () => onMonthChange(addMonthsToMonth(month, -1)),
          }}
          next={{
            label: commonText.input.nextMonth,
            isDisabled: maxMonth !== undefined && month >= maxMonth,
            onPress: () => onMonthChange(addMonthsToMonth(month, 1)),
          }}
        />
      </View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {datePickerText.weekdayInitials.map((initial, index) => (
          <AppText
            key={index}
            variant="smallStrong"
            color="secondary"
            align="center"
            style={styles.column}
          >
            {initial}
          </AppText>
        ))}
      </View>
      {listWeeks(month).map((week) => (
        <View key={week[0]} style={styles.row}>
          {week.map((date) => (
            <View key={date} style={styles.column}>
              {getMonth(date) === month && (
                <MonthGridCell
                  date={date}
                  isToday={date === today}
                  onPress={onDayPress}
                  {...getDayAppearance(date)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

/** The first and last week include dates of the adjacent months. */
function listWeeks(month: Month): BusinessDate[][] {
  return listMonthDates(month)
    .filter(
      (date, index) => index === 0 || getWeekdayIndex(date) === MONDAY_INDEX,
    )
    .map(listWeekDates);
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xxs },
  row: { flexDirection: 'row' },
  weekdays: { paddingTop: 10, paddingBottom: spacing.xxs },
  column: { flex: 1 },
});
