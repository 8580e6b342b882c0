import type { ReactElement } from 'react';

import { useSessionActions } from '../../../domain/session/useSessionActions';
import { errorScreenText } from '../../../locales/errorScreens';
import { ErrorPage } from '../components/ErrorPage';

export function StorageErrorScreen(): ReactElement {
  const { restoreSession } = useSessionActions();
  return (
    <ErrorPage
      icon="phone-portrait-outline"
      text={errorScreenText.storage}
      onAction={restoreSession}
    />
  );
}
