import type { ReactElement } from 'react';

import { commonText } from '../locales/common';
import { Pill } from './Pill';

const APPEARANCES = {
  pending: { tone: 'warning', icon: 'cloud-upload-outline' },
  synced: { tone: 'success', icon: 'cloud-done-outline' },
  failed: { tone: 'danger', icon: 'alert-circle' },
} as const;

interface SyncStatePillProps {
  syncState: keyof typeof APPEARANCES;
  isSyncedVisible?: boolean;
}

export function SyncStatePill({
  syncState,
  isSyncedVisible = false,
}: SyncStatePillProps): ReactElement | null {
  if (syncState === 'synced' && !isSyncedVisible) {
    return null;
  }
  return (
    <Pill label={commonText.syncState[syncState]} {...APPEARANCES[syncState]} />
  );
}
