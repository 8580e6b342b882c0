import { formatCount } from './common';
import { formatVisitCount } from './visits';

const formatDayCount = (count: number): string =>
  formatCount(count, 'day', 'days');

export const planText = {
  title: 'Journey Plan',
  views: { label: 'View', day: 'Day', week: 'Week', month: 'Month' },
  addVisit: 'Add visit',
  addVisits: (count: number) =>
    count === 0 ? 'Add visits' : `Add ${formatVisitCount(count)}`,
  addVisitsOnDays: (visitCount: number, dayCount: number) =>
    `Add ${formatVisitCount(visitCount)} on ${formatDayCount(dayCount)}`,
  added: (count: number, dates: string) =>
    `${formatVisitCount(count)} planned for ${dates}`,
  progress: (doneCount: number, totalCount: number) =>
    `${doneCount} of ${totalCount} done`,
  plannedCount: (count: number) => `${formatVisitCount(count)} planned`,
  menu: {
    open: 'More actions',
    visitedNow: 'Visited now',
    visitedNowHint: 'Record a visit that was not on the plan',
    visitedNowTitle: 'Who did you visit?',
    addManyHint: 'Tick many retailers at once',
    goToToday: 'Go to today',
  },
  day: {
    distanceLeft: (distance: string) => `${distance} left, straight line`,
    distanceTotal: (distance: string) => `${distance}, straight line`,
    pastHint: 'On a past day only the status can change',
    emptyTitle: 'No visits planned',
    emptyMessage: (date: string) =>
      `${date} is free. Add a visit, or let Beatbook suggest the stores that are due.`,
    emptyPastMessage: (date: string) => `Nothing was planned for ${date}.`,
    emptyDayOffMessage: (date: string) =>
      `You are off on ${date}, and no visits are planned.`,
    dayOffConflict: (status: string, count: number) =>
      `${status}: ${formatCount(count, 'visit needs', 'visits need')} a new day`,
    missed: (count: number) => `${formatVisitCount(count)} missed`,
    move: 'Move',
    locationReason:
      'With location, the nearest stop comes first and Done shows that you were at the store.',
    gestureHint: 'Swipe right for Done, left to reschedule or skip.',
    futureGestureHint: 'Drag to reorder. Swipe left to reschedule or skip.',
  },
  row: {
    next: 'Next',
    stop: (stopNumber: number) => `Stop ${stopNumber}`,
    unplanned: 'Unplanned',
    outOfStock: 'Out of stock',
    movedTo: (date: string) => `Moved to ${date}`,
    markDone: (name: string) => `Done: ${name}`,
  },
  actions: {
    markDone: 'Mark done',
    skip: 'Skip',
    reschedule: 'Reschedule',
    reopen: { done: 'Mark as not done', skipped: 'Put back on the plan' },
    openRetailer: 'Open retailer',
    openDate: (date: string) => `Open ${date}`,
    markedDone: (name: string) => `${name} done`,
    alreadyDone: (name: string) => `${name} is already done today`,
    reopened: (name: string) => `${name} is back on the plan`,
    deleted: (count: number) => `${formatVisitCount(count)} deleted`,
    reordered: (name: string, stopNumber: number) =>
      `${name} is now stop ${stopNumber}`,
  },
  nearestOrder: {
    button: 'Use nearest order',
    applied: (before: string, after: string) =>
      `Route is now ${after}, was ${before}.`,
    unchanged: 'Already in nearest order.',
    noCoordinates: 'These stores have no saved location to order them by.',
    noFix: 'No location, so your first stop stays first.',
  },
  skip: {
    title: 'Skip this visit?',
    presetsLabel: 'Common reasons',
    presets: ['Shop closed', 'Owner away', 'No time'],
    reason: 'Reason',
    placeholder: 'Why are you skipping it?',
    tooShort: (minLength: number) =>
      `Enter a reason of at least ${minLength} characters`,
    tooLong: (maxLength: number) =>
      `Keep the reason to ${maxLength} characters`,
    submit: 'Skip visit',
    saved: (name: string) => `${name} skipped`,
  },
  reschedule: {
    title: 'Reschedule visit',
    remainingTitle: 'Move remaining visits',
  },
  form: {
    editTitle: 'Edit visit',
    party: 'Retailer or stockist',
    partyPlaceholder: 'Choose who to visit',
    partyPickerTitle: 'Who will you visit?',
    partyRequired: 'Choose a retailer or a stockist',
    date: 'Date',
    slot: 'Stop number',
    firstSlot: 'First stop of the day',
    afterStop: (name: string) => `After ${name}`,
    submit: 'Save visit',
    saved: 'Changes saved',
  },
  series: {
    label: 'Repeat',
    recurrence: { none: 'Once', weekly: 'Weekly', monthly: 'Monthly' },
    preview: (count: number, dates: string) =>
      `${formatVisitCount(count)}: ${dates}`,
    scopeLabel: 'Apply to',
    scope: { single: 'This visit', following: 'This and following' },
    deleteTitle: 'Delete repeating visit',
    extend: 'Keep repeating',
    until: (date: string) => `Extend these visits until ${date}`,
    ending: (count: number, month: string) =>
      `${formatCount(count, 'repeating visit ends', 'repeating visits end')} in ${month}`,
    extendAction: 'Extend',
    lastDate: (date: string) => `last on ${date}`,
  },
  week: {
    previous: 'Previous week',
    next: 'Next week',
    noVisits: 'No visits',
    missed: (count: number) => `${count} missed`,
  },
  summary: {
    coverage: 'Retailers on the plan',
    ratio: (count: number, totalCount: number) => `${count} of ${totalCount}`,
  },
  addMany: {
    title: 'Add from a route',
    route: 'Route',
    routePlaceholder: 'Choose a route',
    noRouteTitle: 'Start with a route',
    noRouteMessage: 'Choose a route, then tick the retailers to visit.',
    emptyTitle: 'No retailers on this route',
    emptyMessage: 'Choose another route to plan visits.',
    capacity: (count: number) =>
      count === 0
        ? 'This day is full'
        : `Room for ${formatCount(count, 'more visit', 'more visits')} on this day`,
    selectedCount: (count: number, totalCount: number) =>
      `${count} of ${totalCount} ticked`,
    selectAll: 'Tick all',
    clearAll: 'Clear all',
    alreadyPlanned: 'Already on this day',
    lastVisit: (date: string) => `visited ${date}`,
  },
  suggest: {
    title: 'Suggest visits',
    periodLabel: 'Period',
    startDate: 'Starting',
    visitsPerDay: 'Visits a day',
    drafting: 'Finding the stores that are due',
    summary: (visitCount: number, dayCount: number) =>
      `${formatVisitCount(visitCount)} on ${formatDayCount(dayCount)}`,
    hint: 'Untick any you do not want. Nothing is saved yet.',
    existingCount: (count: number) => `${count} already planned`,
    noDaysTitle: 'No free days',
    noDaysMessage: (visitsPerDay: number) =>
      `Every day in this period is a day off or already has ${formatVisitCount(visitsPerDay)}. Choose a longer period or more visits a day.`,
    noneDueTitle: 'No stores are due',
    noneDueMessage:
      'The retailers nearby were visited recently or are already planned. Try a later date.',
    reason: {
      neverVisited: 'Never visited',
      overdue: (dayCount: number) => `${formatDayCount(dayCount)} overdue`,
      due: 'Due that day',
      dueIn: (dayCount: number) => `Due ${formatDayCount(dayCount)} later`,
      notBilled: 'No order this month',
    },
  },
  map: {
    title: 'Day map',
    open: 'Show on the map',
    openToday: 'Show today on the map',
    stopCount: (count: number) => formatCount(count, 'stop', 'stops'),
    notOnMap: 'Not on the map',
    emptyMessage: 'Add visits to this day to see them here.',
    backToPlan: 'Back to the plan',
    locationReason:
      'With location, the map shows where you are among your stops.',
  },
} as const;
