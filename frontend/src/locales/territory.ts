import { formatCount } from './common';

export const territoryText = {
  stockist: 'Stockist',
  retailerCount: (count: number) => formatCount(count, 'retailer', 'retailers'),
  retailerClass: (retailerClass: string) => `Class ${retailerClass}`,
  billedOn: (date: string) => `billed ${date}`,
  notBilled: 'not billed',
  noOrders: 'no orders yet',
  visitedThisMonth: 'visited this month',
  notVisitedThisMonth: 'not visited this month',
  planVisit: 'Plan visit',
  nearestFirst: 'nearest first',
  byName: 'by name',
  straightLine: 'Distances are in a straight line',
  refresh: 'Refresh',
  noRetailersTitle: 'No retailers yet',
  noRetailersMessage:
    'Retailers appear here once your back office assigns you a route.',
  noStockistsTitle: 'No stockists yet',
  noStockistsMessage:
    'Stockists appear here once your back office assigns them to you.',
  noRoutesTitle: 'No routes yet',
  noRoutesMessage:
    'Routes appear here once your back office assigns them to you.',
  searchParties: 'Search by name, area or code',
  searchRoutes: 'Search routes',
  picker: {
    retailerTitle: 'Choose a retailer',
    partyTitle: 'Who will you visit?',
    routeTitle: 'Choose a route',
    partyType: 'Show',
    retailers: 'Retailers',
    stockists: 'Stockists',
  },
} as const;
