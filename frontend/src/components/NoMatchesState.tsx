import type { ReactElement } from 'react';

import { commonText } from '../locales/common';
import { EmptyState } from './EmptyState';

/** Compact, so that it stays visible above the keyboard. */
export function NoMatchesState({
  message = commonText.search.noMatchesMessage,
  onClear,
}: {
  message?: string;
  onClear?: () => void;
}): ReactElement {
  return (
    <EmptyState
      isCompact
      icon="search-outline"
      title={commonText.search.noMatchesTitle}
      message={message}
      action={onClear && { label: commonText.search.showAll, onPress: onClear }}
    />
  );
}
