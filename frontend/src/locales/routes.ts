import { NO_BREAK_SPACE } from '../utils/text';
import { formatCount } from './common';

export const routeText = {
  listTitle: 'Routes',
  routeTitle: 'Route',
  routeCount: (count: number) => formatCount(count, 'route', 'routes'),
  visitedCount: (count: number) => `${count}${NO_BREAK_SPACE}visited`,
  visitedThisMonthCount: (count: number) => `${count} visited this month`,
  nearest: 'Nearest',
  selected: 'Selected',
  choosePinTitle: 'Tap a pin to navigate',
  choosePinMessage: 'Green means visited this month',
  planVisits: 'Plan visits on this route',
  emptyTitle: 'No retailers on this route',
  emptyMessage:
    'Add a store you find here, or ask your back office to load the route.',
  addStore: 'Add store',
  notFoundTitle: 'Route not found',
  notFoundMessage: 'It may have been assigned to someone else.',
  showRoutes: 'Show my routes',
} as const;
