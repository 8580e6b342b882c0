import { navigationText } from '../locales/navigation';
import type { IconName } from './Icon';

export interface ScreenLink {
  href: string;
  title: string;
  icon: IconName;
}

const titles = navigationText.screens;

export const SCREEN_LINKS = {
  attendance: {
    href: '/attendance',
    title: titles.attendance,
    icon: 'finger-print-outline',
  },
  plan: { href: '/plan', title: titles.plan, icon: 'footsteps-outline' },
  targets: {
    href: '/targets',
    title: titles.targets,
    icon: 'stats-chart-outline',
  },
  routes: { href: '/routes', title: titles.routes, icon: 'map-outline' },
  insights: { href: '/insights', title: titles.insights, icon: 'bulb-outline' },
  dashboards: {
    href: '/dashboards',
    title: titles.dashboards,
    icon: 'grid-outline',
  },
  credit: { href: '/credit', title: titles.credit, icon: 'wallet-outline' },
  addStore: {
    href: '/stores/new',
    title: titles.addStore,
    icon: 'storefront-outline',
  },
  calendar: {
    href: '/calendar',
    title: titles.calendar,
    icon: 'calendar-outline',
  },
  overview: {
    href: '/overview',
    title: titles.overview,
    icon: 'speedometer-outline',
  },
  stores: { href: '/stores', title: titles.stores, icon: 'storefront-outline' },
  dailyReport: {
    href: '/daily-report',
    title: titles.dailyReport,
    icon: 'document-text-outline',
  },
  unsynced: {
    href: '/unsynced',
    title: titles.unsynced,
    icon: 'cloud-upload-outline',
  },
  teamFeed: {
    href: '/team-feed',
    title: titles.teamFeed,
    icon: 'newspaper-outline',
  },
  teamAttendance: {
    href: '/team/attendance',
    title: titles.teamAttendance,
    icon: 'calendar-outline',
  },
  settings: {
    href: '/settings',
    title: titles.settings,
    icon: 'settings-outline',
  },
} satisfies Record<string, ScreenLink>;
