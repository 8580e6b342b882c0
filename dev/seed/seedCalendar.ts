import { DateTime } from 'luxon';

export const HISTORY_DAY_COUNT = 62;

/** Today's seeded events end at 11:20. */
const LAST_EVENT_MINUTE = 11 * 60 + 20;

/** Dates and times in the company's zone. An offset of 0 is today or this month. */
export interface SeedCalendar {
  dayOfMonth: number;
  getDate: (dayOffset: number) => string;
  getMonth: (monthOffset: number) => string;
  /** The day offset of the month's last day, or 0 for this month. */
  getLastDayOffset: (monthOffset: number) => number;
  /** Never in the future: before 11:20, today's times are scaled into the hours that have passed. */
  getTime: (dayOffset: number, minuteOfDay: number) => string;
  isOffDay: (dayOffset: number) => boolean;
  /** Day offsets from `from` to `to`, without the weekly off days. */
  listWorkingDays: (from: number, to: number) => number[];
}

export function createSeedCalendar(
  instant: Date,
  timeZone: string,
  weeklyOffDay: string,
): SeedCalendar {
  const now = DateTime.fromJSDate(instant, { zone: timeZone }).setLocale('en');
  const today = now.startOf('day');
  const timeScale = Math.min(
    1,
    (now.hour * 60 + now.minute) / LAST_EVENT_MINUTE,
  );
  const isOffDay = (days: number): boolean =>
    today.plus({ days }).toFormat('cccc').toLowerCase() === weeklyOffDay;

  return {
    dayOfMonth: today.day,
    getDate: (days) => today.plus({ days }).toFormat('yyyy-MM-dd'),
    getMonth: (months) => today.plus({ months }).toFormat('yyyy-MM'),
    getLastDayOffset: (months) => {
      const lastDay = today.plus({ months }).endOf('month').startOf('day');
      return Math.min(0, Math.round(lastDay.diff(today, 'days').days));
    },
    getTime: (days, minuteOfDay) =>
      today
        .plus({ days, minutes: minuteOfDay * (days === 0 ? timeScale : 1) })
        .toFormat("yyyy-MM-dd'T'HH:mm:ssZZ"),
    isOffDay,
    listWorkingDays: (from, to) =>
      Array.from({ length: to - from + 1 }, (_, index) => from + index).filter(
        (dayOffset) => !isOffDay(dayOffset),
      ),
  };
}
