import type { ReactElement } from 'react';

import { commonText } from '../locales/common';
import { Notice } from './Notice';
import type { PressHandler } from './Touchable';

interface SyncFailureNoticeProps {
  reason: string;
  onRetry: PressHandler;
}

export function SyncFailureNotice({
  reason,
  onRetry,
}: SyncFailureNoticeProps): ReactElement {
  return (
    <Notice
      tone="danger"
      message={reason}
      action={{ label: commonText.retry, onPress: onRetry }}
    />
  );
}
