import { formatCount } from './common';

export const calendarText = {
  title: 'Calendar',
  currentMonth: 'Go to this month',
  planDayOff: 'Plan leave or week-off',
  legendItem: (count: number, status: string) => `${count} ${status}`,
  weekOffLegend: 'Off',
  upcoming: {
    title: 'Coming up',
    emptyTitle: 'No days off planned',
    emptyMessage: (dayCount: number) =>
      `You can plan leave or a week-off up to ${dayCount} days ahead.`,
    period: (status: string, dates: string) => `${status} on ${dates}`,
    noVisits: 'No visits planned',
    visitsToMove: (count: number) =>
      `${formatCount(count, 'planned visit needs', 'planned visits need')} a new day`,
  },
  actions: {
    moveVisits: 'Move planned visits',
    change: 'Change',
    remove: 'Remove',
    removed: (period: string) => `${period} removed`,
  },
  form: {
    changeTitle: 'Change days off',
    noDays: 'Choose the days',
    hint: 'Tap one day, or the first and the last',
    type: 'Type',
    allWeekOff: 'These days are already week-offs',
    dayCount: (count: number) => formatCount(count, 'day', 'days'),
    plannedVisits: (count: number) =>
      `Next, move ${formatCount(count, 'planned visit', 'planned visits')}`,
    saved: (period: string) => `${period} saved`,
  },
} as const;
