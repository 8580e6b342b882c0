import { formatCount } from './common';

export const targetText = {
  typeLabel: 'Distributor type',
  totalTitle: { DD: 'All distributors (DD)', SD: 'All sub-distributors (SD)' },
  monthTitle: (monthName: string) => `${monthName} target`,
  target: 'Target',
  achieved: 'Achieved',
  gap: 'Gap',
  progressLabel: 'Share of the target achieved',
  ofTarget: (target: string) => `of ${target}`,
  achievedOfTarget: (achieved: string, target: string) =>
    `${achieved} of ${target}`,
  salesAsOf: (time: string) => `Sales as of ${time}`,
  noSalesFigures: 'No sales figures yet',
  salesDelayed: (date: string) =>
    `No sales have come in since ${date}. Check with your back office.`,
  salesMissing:
    'No sales have come in this month. Check with your back office.',
  pace: {
    status: {
      reached: 'Target reached',
      ahead: 'Ahead of pace',
      onPace: 'On pace',
      behind: 'Behind pace',
    },
    aheadOf: (percent: number) => `Ahead of expected ${percent}%`,
    behind: (percent: number) => `Behind expected ${percent}%`,
    need: (amount: string) => `Need ${amount} a day`,
  },
  empty: {
    title: (monthName: string) => `No targets for ${monthName}`,
    typeTitle: (type: string, monthName: string) =>
      `No ${type} targets for ${monthName}`,
    message: 'They appear here as soon as the back office sets them.',
    showType: (type: string) => `Show ${type} targets`,
    showThisMonth: 'Show this month',
  },
  distributor: {
    title: 'Distributor',
    gapTitle: (monthName: string) => `Gap to ${monthName} target`,
    salesTitle: (monthName: string) => `${monthName} sales`,
    noTarget: 'No target set',
    sold: (achieved: string, target: string) => `Sold ${achieved} of ${target}`,
    targetReached: (target: string) => `Target of ${target} reached`,
    sellingPerDay: 'Selling a day',
    neededPerDay: 'Needed a day',
    headingFor: 'Heading for',
    projection: (amount: string) => `At this rate the month ends at ${amount}.`,
    projectionPending: 'The forecast starts on the fifth working day.',
    daysLeft: (dayCount: number) =>
      `${formatCount(dayCount, 'working day', 'working days')} left`,
    categories: 'By brand category',
    categoryValues: (
      category: string,
      achieved: string,
      target: string,
      percent: string,
    ) => `${category}: ${achieved} of ${target}, ${percent}`,
    categoryWithoutTarget: (category: string, achieved: string) =>
      `${category}: ${achieved}, no target`,
    missingMessage: 'This distributor has no target with you for this month.',
    showAll: 'Show all targets',
  },
  blockers: {
    title: 'What is in the way',
    overLimit: (amount: string) => `${amount} over credit limit`,
    openOrders: (orderCount: number, amount: string) =>
      `${formatCount(orderCount, 'open order', 'open orders')} worth ${amount}`,
    collectPayment: 'Collect a payment before the next order',
    notBilled: (retailerCount: number) =>
      `${formatCount(retailerCount, 'retailer', 'retailers')} not billed`,
    classA: (retailerCount: number) =>
      `${formatCount(retailerCount, 'is', 'are')} class A · plan visits`,
    planVisits: 'No order this month · plan visits',
    inactive: (salesmanCount: number) =>
      `${formatCount(salesmanCount, 'salesman', 'salesmen')} inactive`,
    lastActive: (date: string) => `last active ${date}`,
    neverActive: 'no activity yet',
    noneTitle: 'Nothing in the way',
    noneMessage: 'No credit, billing or salesman problem found',
  },
} as const;
