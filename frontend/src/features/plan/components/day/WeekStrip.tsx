import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Touchable } from '../../../../components/Touchable';
import { formatDate } from '../../../../utils/dateFormat';
import {
  addDaysToDate,
  listWeekDates,
  type BusinessDate,
} from '../../../../utils/dates';
import { showPlanView } from '../../lib/planNavigation';
import { DateBadge } from '../DateBadge';

const SWIPE_DISTANCE = 30;

/** The days of the week of `date`. A horizontal swipe opens the adjacent week. */
export function WeekStrip({ date }: { date: BusinessDate }): ReactElement {
  const swipeGesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
        .runOnJS(true)
        .onEnd(({ translationX }, isCompleted) => {
          if (isCompleted) {
            showPlanView('day', addDaysToDate(date, translationX < 0 ? 7 : -7));
          }
        }),
    [date],
  );

  return (
    <GestureDetector gesture={swipeGesture}>
      <View role="tablist" collapsable={false} style={styles.strip}>
        {listWeekDates(date).map((weekDate) => (
          <Touchable
            key={weekDate}
            role="tab"
            aria-label={formatDate(weekDate, 'weekdayDayLongMonth')}
            aria-selected={weekDate === date}
            onPress={() => showPlanView('day', weekDate)}
          >
            <DateBadge date={weekDate} isSelected={weekDate === date} />
          </Touchable>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', justifyContent: 'space-between' },
});
