import { formatCount } from './common';

export function formatVisitCount(count: number): string {
  return formatCount(count, 'visit', 'visits');
}

export const visitText = {
  status: {
    planned: 'Planned',
    done: 'Done',
    skipped: 'Skipped',
    rescheduled: 'Rescheduled',
    missed: 'Missed',
  },
  atStore: 'at the store',
  awayFromStore: (distance: string) => `${distance} from the store`,
  dayOffCaption: { leave: 'Leave', holiday: 'Hol', weekoff: 'Off' },
  loadLegend: 'Visits',
  refusal: {
    pastDay: 'Choose today or a later day',
    dayFull: 'This day already has 30 visits',
    alreadyPlanned: 'This store is already on the plan for that day',
    leave: 'You are on leave that day',
    holiday: 'That day is a holiday',
    weekoff: 'That day is a week-off',
  },
  omission: {
    title: (count: number) => `${formatVisitCount(count)} left out`,
    line: (subject: string, reason: string) => `${subject}: ${reason}`,
    more: (count: number) =>
      `and ${formatCount(count, 'more day', 'more days')}`,
    suffix: (count: number) => `${count} left out`,
    reason: {
      pastDay: (date: string) => `${date} has passed`,
      dayFull: (date: string) => `${date} is full`,
      alreadyPlanned: (date: string) => `already planned on ${date}`,
      leave: (date: string) => `you are on leave on ${date}`,
      holiday: (date: string) => `${date} is a holiday`,
      weekoff: (date: string) => `${date} is a week-off`,
    },
  },
  overflow: {
    label: 'Continue on the next working day',
    hint: 'If you tick more than this day can hold',
    description: (count: number) =>
      `${formatCount(count, 'visit does', 'visits do')} not fit on this day`,
  },
  move: {
    submit: (date: string) => `Move to ${date}`,
    saved: (count: number, dates: string) =>
      `${formatVisitCount(count)} moved to ${dates}`,
  },
} as const;
