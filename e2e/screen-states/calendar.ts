import { addDaysToDate, getToday } from '../../frontend/src/utils/dates';
import { getSheet, signInAndOpen, pickDate } from '../support/plan';
import { createReadStates } from '../support/readStates';
import type { ScreenState } from '../support/screenStates';

export const screenStates: ScreenState[] = [
  {
    name: 'calendar-month',
    isPrimary: true,
    open: ({ app }) => signInAndOpen(app, '/calendar'),
  },
  ...createReadStates({
    name: 'calendar',
    role: 'supervisor',
    url: '/calendar',
    apiPath: '/attendance',
    empty: { body: [], title: 'No days off planned' },
  }),
  {
    name: 'calendar-previous-month',
    async open({ app }) {
      await signInAndOpen(app, '/calendar');
      await app.getButton('Previous month').click();
    },
  },
  {
    name: 'calendar-plan-leave',
    isPrimary: true,
    async open({ app }) {
      await signInAndOpen(app, '/calendar');
      await app.getButton('Plan leave or week-off').click();
      const sheet = getSheet(app, 'Plan leave or week-off');
      await pickDate(sheet, addDaysToDate(getToday(), 4));
      await pickDate(sheet, addDaysToDate(getToday(), 7));
    },
  },
  {
    name: 'calendar-period-actions',
    async open({ app }) {
      await signInAndOpen(app, '/calendar');
      await app.getButton(/^Leave on/).click();
    },
  },
];
