import type { ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { useIsOnline } from '../../../domain/connectivity/useConnectivity';
import { unsyncedText } from '../../../locales/unsynced';
import type { UnsyncedEntry } from '../../../services/sync/recordEntry';

const text = unsyncedText.summary;

/** Says why the records are still on the phone. */
export function QueueSummary({
  entries,
}: {
  entries: readonly UnsyncedEntry[];
}): ReactElement {
  const isOnline = useIsOnline();
  const failedCount = entries.filter(
    ({ change }) => change.syncState === 'failed',
  ).length;

  if (failedCount > 0) {
    return (
      <Notice
        tone="warning"
        title={text.failedTitle(failedCount)}
        message={text.failedMessage}
      />
    );
  }
  if (!isOnline) {
    return (
      <Notice
        icon="cloud-offline-outline"
        title={text.offlineTitle(entries.length)}
        message={text.offlineMessage}
      />
    );
  }
  if (entries.some(({ change }) => change.attemptCount > 0)) {
    return (
      <Notice
        icon="time-outline"
        title={text.delayedTitle(entries.length)}
        message={text.delayedMessage}
      />
    );
  }
  return (
    <Notice
      icon="cloud-upload-outline"
      title={text.sendingTitle(entries.length)}
      message={text.sendingMessage}
    />
  );
}
