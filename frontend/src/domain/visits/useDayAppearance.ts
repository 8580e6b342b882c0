import { ATTENDANCE_APPEARANCE } from '../../components/attendanceAppearance';
import type { DayAppearance } from '../../components/MonthGridCell';
import { formatVisitCount, visitText } from '../../locales/visits';
import { useTheme } from '../../theme/useTheme';
import type { BusinessDate } from '../../utils/dates';
import { joinCaption } from '../../utils/text';
import { getDayStatus } from '../../utils/workingDays';
import { listStops, type Plan } from './plan';

export const VISIT_LOAD_LEVELS = [
  { minCount: 1, maxCount: 10, color: 'visitLoadLow' },
  { minCount: 11, maxCount: 20, color: 'visitLoadMedium' },
  { minCount: 21, maxCount: 30, color: 'visitLoadHigh' },
] as const;

/** A day is coloured by its attendance status, or without one by its number of visits. */
export function useDayAppearance(
  plan: Plan,
): (date: BusinessDate) => DayAppearance {
  const { colors } = useTheme();

  return (date) => {
    const status = getDayStatus(date, plan.calendar);
    const attendance = status ? ATTENDANCE_APPEARANCE[status] : undefined;
    const visitCount = listStops(plan, date).length;
    const load = VISIT_LOAD_LEVELS.findLast(
      (level) => visitCount >= level.minCount,
    );
    const isDayOff = status !== null && status !== 'present';
    const appearance = {
      tone: attendance?.tone,
      description: joinCaption(
        attendance?.label,
        load && formatVisitCount(visitCount),
      ),
    };

    if (!load) {
      return {
        ...appearance,
        caption: isDayOff ? visitText.dayOffCaption[status] : '',
      };
    }
    return {
      ...appearance,
      backgroundColor: colors[load.color],
      caption: String(visitCount),
      captionIcon: isDayOff ? attendance?.icon : 'footsteps',
    };
  };
}
