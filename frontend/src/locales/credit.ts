export const creditText = {
  searchPlaceholder: 'Distributor, code or order number',
  available: 'Available credit',
  limit: 'Credit limit',
  outstanding: 'Outstanding',
  overLimit: 'Over limit',
  usageLabel: 'Share of the credit limit used',
  noFigures: 'The back office has not loaded credit figures yet.',
  asOf: (time: string) => `as of ${time}`,
  overLimitCount: (overLimitCount: number, totalCount: number) =>
    overLimitCount === 0
      ? 'None over limit'
      : `${overLimitCount} of ${totalCount} over limit`,
  openOrders: 'Open orders',
  noOpenOrders: 'No open orders',
  allOpenOrders: (orderCount: number) => `All ${orderCount} open orders`,
  orderTotal: (amount: string) => `Worth ${amount}`,
  orderStatus: {
    open: 'Open',
    dispatched: 'Dispatched',
    delivered: 'Delivered',
    cancelled: 'Cancelled',
  },
  showAll: 'Show all distributors',
  emptyTitle: 'No distributors yet',
  emptyMessage:
    'Their credit and orders appear here once the back office assigns them to you.',
} as const;
