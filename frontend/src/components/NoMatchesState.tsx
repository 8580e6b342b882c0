import type { ReactElement } from 'react';

import { commonText } from '../locales/common';
import { EmptyState } from './EmptyState';

/** Compact, so that it stays visible above the keyboard. */
export function NoMatchesState({
  onClear,
}: {
  onClear?: () => void;
}): ReactElement {
  return (
    <EmptyState
      isCompact
      icon="search-outline"
      title={commonText.search.noMatchesTitle}
      message={commonText.search.noMatchesMessage}
      action={onClear && { label: commonText.search.showAll, onPress: onClear }}
    />
  );
}
