import { formatCount } from './common';

export const navigationText = {
  greeting: (name: string) => `Hi, ${name}`,
  menu: 'Menu',
  openMenu: 'Open menu',
  closeMenu: 'Close menu',
  role: { supervisor: 'Supervisor', manager: 'Manager' },
  screens: {
    home: 'Home',
    attendance: 'Attendance',
    plan: 'Journey Plan',
    targets: 'Targets',
    routes: 'Routes',
    insights: 'Insights',
    dashboards: 'Dashboards',
    credit: 'Credit',
    addStore: 'Add Store',
    calendar: 'Calendar',
    overview: 'Control Overview',
    stores: 'My stores',
    dailyReport: 'Daily report',
    unsynced: 'Unsynced records',
    teamFeed: 'Team Feed',
    teamAttendance: 'Team attendance',
    settings: 'Settings',
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message: 'You will need a connection to sign in again.',
    unsyncedMessage: (count: number) =>
      `${formatCount(count, 'record has', 'records have')} not been uploaded yet. Unsynced records stay on this phone and upload when you sign in again.`,
  },
  wrongClock: {
    title: (duration: string, isAhead: boolean) =>
      `This phone’s clock is ${duration} ${isAhead ? 'ahead' : 'behind'}`,
    message:
      'Turn on automatic date and time in the phone’s settings, so that times are right.',
  },
} as const;
