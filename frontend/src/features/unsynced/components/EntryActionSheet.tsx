import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActionSheet, type SheetAction } from '../../../components/ActionSheet';
import { commonText } from '../../../locales/common';
import { unsyncedText } from '../../../locales/unsynced';
import type { UnsyncedEntry } from '../../../services/sync/recordEntry';
import type { EntryAction } from '../hooks/useUnsyncedRecords';
import { describeEntry, isDiscardable } from '../lib/describeEntry';

interface EntryActionSheetProps {
  entry: UnsyncedEntry;
  onRetry: EntryAction;
  onDiscard: EntryAction;
  onClose: () => void;
}

export function EntryActionSheet({
  entry,
  onRetry,
  onDiscard,
  onClose,
}: EntryActionSheetProps): ReactElement {
  const { title, summary, editLink } = describeEntry(entry);
  const actions: SheetAction[] = [
    {
      label: commonText.retry,
      icon: 'refresh-outline',
      onPress: () => onRetry(entry),
    },
  ];
  if (editLink) {
    actions.push({
      label: editLink.label,
      icon: 'create-outline',
      onPress: () => router.navigate(editLink.href),
    });
  }
  if (isDiscardable(entry)) {
    actions.push({
      label: unsyncedText.discard,
      icon: 'trash-outline',
      tone: 'danger',
      onPress: () => onDiscard(entry),
    });
  }
  return (
    <ActionSheet
      isOpen
      onClose={onClose}
      title={summary}
      subtitle={title}
      actions={actions}
    />
  );
}
