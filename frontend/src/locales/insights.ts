export const insightText = {
  types: {
    feedback: 'Feedback',
    competitor: 'Competitor activity',
    stock: 'Stock status',
    other: 'Other',
  },
  shortTypes: {
    feedback: 'Feedback',
    competitor: 'Competitor',
    stock: 'Stock',
    other: 'Other',
  },
  stockLevels: { out: 'Out', low: 'Low', ok: 'OK' },
  stockReports: { out: 'Out of stock', low: 'Low stock', ok: 'Stock OK' },
  newInsight: 'New insight',
  list: {
    title: 'Insights',
    filter: 'Filter by type',
    allTypes: 'All',
    emptyTitle: 'No insights yet',
    emptyMessage:
      'Note feedback, competitor moves and stock as you see them. Your manager gets them once you have signal.',
    noMatchesMessage: 'You have no recent insights of this type.',
  },
  form: {
    newTitle: 'New Insight',
    editTitle: 'Edit Insight',
    type: 'Type',
    stockLevel: 'Stock level',
    stockLevelMissing: 'Choose a stock level',
    retailer: 'Retailer (optional)',
    retailerPlaceholder: 'Choose a retailer',
    text: 'What did you see?',
    textPlaceholders: {
      feedback: 'What did the retailer or shoppers say?',
      competitor: 'Which brand, and what offer or display?',
      stock: 'Which products, and how many are left?',
      other: 'Anything your manager should know',
    },
    textTooShort: (minLength: number) =>
      `Write at least ${minLength} characters`,
    textTooLong: (maxLength: number) =>
      `Keep it to ${maxLength} characters or fewer`,
    save: 'Save insight',
    saved: 'Insight saved',
  },
  location: {
    attached: (accuracyMeters: number | null) =>
      accuracyMeters === null
        ? 'Location attached'
        : `Location attached, accurate to ${Math.round(accuracyMeters)} m`,
    searching: 'Finding your location. You can save without it.',
    missing: 'No location attached',
    reason:
      'It shows your manager where you saw this. You can save without it.',
  },
  detail: {
    title: 'Insight',
    retailer: 'Retailer',
    unknownRetailer: 'Retailer not on your routes',
    pendingMessage:
      'Saved on this phone. It is sent as soon as you have signal.',
    syncedMessage:
      'Your manager has this insight, so it can no longer be changed.',
    deleted: 'Insight deleted',
    notFoundTitle: 'Insight not found',
    notFoundMessage: 'It was deleted, or it is no longer kept on this phone.',
    showAll: 'Show my insights',
  },
} as const;
