import type { ReactElement } from 'react';

import { commonText } from '../locales/common';
import { EmptyState } from './EmptyState';
import type { PressHandler } from './Touchable';

interface ErrorStateProps {
  message: string;
  onRetry: PressHandler;
  isCompact?: boolean;
}

export function ErrorState({
  message,
  onRetry,
  isCompact,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={commonText.read.errorTitle}
      message={message}
      action={{
        label: commonText.tryAgain,
        icon: 'refresh-outline',
        onPress: onRetry,
      }}
      isCompact={isCompact}
    />
  );
}
