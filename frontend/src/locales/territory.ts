import { formatCount } from './common';

export const territoryText = {
  stockist: 'Stockist',
  retailerCount: (count: number) => formatCount(count, 'retailer', 'retailers'),
  retailerClass: (retailerClass: string) => `Class ${retailerClass}`,
  billedOn: (date: string) => `billed ${date}`,
  notBilled: 'not billed',
  noOrders: 'no orders yet',
  visitedThisMonth: 'Visited this month',
  notVisitedThisMonth: 'Not visited this month',
  planVisit: 'Plan visit',
  noAddress: 'No address saved',
  onRoute: (name: string) => `Route: ${name}`,
  contact: (role: string) => `Contact: ${role}`,
  nearestFirst: 'nearest first',
  byName: 'by name',
  straightLine: 'Straight-line distances',
  locating: 'Finding your location…',
  noFix: 'No location',
  locationReason:
    'With your location, the nearest shops come first and each shows its distance.',
  empty: {
    routes: {
      title: 'No routes yet',
      message: 'Routes appear here once your back office assigns them to you.',
    },
    retailers: {
      title: 'No retailers yet',
      message:
        'Retailers appear here once your back office assigns you a route.',
    },
    stockists: {
      title: 'No stockists yet',
      message:
        'Stockists appear here once your back office assigns them to you.',
    },
    salesmen: {
      title: 'No salesmen yet',
      message:
        'Salesmen appear here once your back office adds them to your distributors.',
    },
  },
  searchParties: 'Search by name, area or code',
  searchRoutes: 'Search routes',
  picker: {
    retailerTitle: 'Choose a retailer',
    routeTitle: 'Choose a route',
    partyType: 'Show',
    retailers: 'Retailers',
    stockists: 'Stockists',
  },
} as const;
