export const pagingText = {
  loadOlder: 'Show older',
  offline: 'Older entries load when you are online.',
  loadFailed: 'Could not load older entries.',
} as const;
