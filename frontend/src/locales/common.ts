export function formatCount(
  count: number,
  singular: string,
  plural: string,
): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export const commonText = {
  appName: 'Beatbook',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  dismiss: 'Dismiss',
  done: 'Done',
  edit: 'Edit',
  navigate: 'Navigate',
  retry: 'Retry',
  save: 'Save',
  refresh: 'Refresh',
  tryAgain: 'Try again',
  undo: 'Undo',
  loading: 'Loading',
  search: {
    open: 'Search',
    close: 'Close search',
    clear: 'Clear search',
    noMatchesTitle: 'No matches',
    noMatchesMessage: 'Check the spelling, or try fewer words or filters.',
    showAll: 'Show all',
  },
  input: {
    showPassword: 'Show password',
    hidePassword: 'Hide password',
    clear: (label: string) => `Clear ${label}`,
    decrease: (label: string) => `Decrease ${label}`,
    increase: (label: string) => `Increase ${label}`,
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
  },
  read: {
    errorTitle: 'Could not load this',
    lastUpdated: (time: string) => `Last updated ${time}`,
    offline: 'Offline',
    refreshFailed: 'Could not refresh',
    staleSince: (cause: string, time: string) =>
      `${cause} · last updated ${time}`,
  },
  syncState: { pending: 'Pending', synced: 'Synced', failed: 'Failed' },
  location: {
    permissionTitle: 'Location is not allowed',
    servicesOffTitle: 'Location is switched off',
    allow: 'Allow location',
    openSettings: 'Open Settings',
  },
  amountUnit: {
    lakh: 'L',
    crore: 'Cr',
    thousand: 'K',
    million: 'M',
    billion: 'B',
  },
} as const;
