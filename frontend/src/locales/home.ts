import { formatCount } from './common';
import { formatVisitCount } from './visits';

export const homeText = {
  unsynced: (count: number) => `Unsynced: ${count}`,
  visits: {
    unknown: 'Today’s visits',
    none: 'No visits planned',
    planned: (count: number) => `${formatVisitCount(count)} planned`,
    progress: (doneCount: number, totalCount: number) =>
      `${doneCount} of ${formatVisitCount(totalCount)} done`,
    progressLabel: 'Visits done today',
    next: (name: string) => `Next: ${name}`,
    stopNumber: (slot: number) => `Stop ${slot}`,
    navigateTo: (name: string) => `Navigate to ${name}`,
    planToday: 'Plan today’s visits',
    openReport: 'Review and share your day',
  },
  tiles: {
    behindPace: (count: number) => `${count} behind pace`,
    onPace: 'All on pace',
    noTargets: 'None this month',
    visitsLeft: (count: number) => `${formatVisitCount(count)} left`,
    visitsFinished: 'Finished for today',
    nothingPlanned: 'Plan your day',
    nearestRoute: (distance: string) => `Nearest ${distance}`,
    routeCount: (count: number) => formatCount(count, 'route', 'routes'),
    insightsToday: (count: number) =>
      count === 0 ? 'None today' : `${count} today`,
    activeSalesmen: (activeCount: number, totalCount: number) =>
      `${activeCount} of ${totalCount} active`,
    noSalesmen: 'Your territory',
    overLimit: (count: number) => `${count} over limit`,
    withinLimit: 'None over limit',
    storesFailed: (count: number) => `${count} failed`,
    storesPending: (count: number) => `${count} pending`,
    storesRejected: (count: number) => `${count} rejected`,
    noOpenStores: 'Pin a new shop',
    nextDayOff: (status: string, date: string) => `${status} on ${date}`,
    noDayOff: 'Plan your leave',
    overview: 'Target, coverage and attendance in your region',
  },
} as const;
