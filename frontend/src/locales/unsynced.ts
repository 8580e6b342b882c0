import { formatCount } from './common';

function formatRecordCount(count: number): string {
  return formatCount(count, 'record', 'records');
}

export const unsyncedText = {
  retryAll: 'Retry all',
  discard: 'Discard',
  openPlan: 'Open in Journey Plan',
  openCalendar: 'Open in Calendar',
  retryOffline: 'Will be sent as soon as you have signal',
  emptyTitle: 'Everything is synced',
  emptyMessage:
    'What you save without signal waits here until it has been sent.',
  summary: {
    failedTitle: (count: number) =>
      `${formatRecordCount(count)} could not be sent`,
    failedMessage: 'Nothing is lost. Tap a record to fix it.',
    offlineTitle: (count: number) =>
      `${formatRecordCount(count)} waiting for signal`,
    offlineMessage:
      'Saved on this phone, and sent automatically once you are online.',
    sendingTitle: (count: number) => `Sending ${formatRecordCount(count)}`,
    sendingMessage: 'Saved on this phone. You can keep working.',
    delayedTitle: (count: number) =>
      `${formatRecordCount(count)} waiting for the server`,
    delayedMessage: 'Saved on this phone. Beatbook will try again shortly.',
  },
  record: {
    attendance: 'Attendance',
    attendanceRemoved: (status: string) => `${status} removed`,
    visit: {
      planned: 'Visit planned',
      done: 'Visit done',
      skipped: 'Visit skipped',
      rescheduled: 'Visit rescheduled',
    },
    visitReordered: (slot: number) => `Moved to stop ${slot}`,
    visitDeleted: 'Visit deleted',
    insightDeleted: 'Insight deleted',
    storeAdded: 'New store',
    storeEdited: 'Store edited',
    storeDeleted: 'Store deleted',
  },
  discardNew: {
    title: 'Discard this record?',
    message:
      'It has not been sent, and will be removed from this phone for good.',
  },
  discardChange: {
    title: 'Discard this change?',
    message: 'The record goes back to how it was when it last synced.',
  },
} as const;
