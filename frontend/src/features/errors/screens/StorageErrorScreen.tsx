import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { useSessionActions } from '../../../domain/session/useSessionActions';
import { errorScreenText } from '../../../locales/errorScreens';
import { ErrorPage } from '../components/ErrorPage';

export function StorageErrorScreen(): ReactElement {
  const { restoreSession, openSignIn } = useSessionActions();
  return (
    <ErrorPage
      icon="phone-portrait-outline"
      text={errorScreenText.storage}
      onAction={restoreSession}
      secondaryButton={
        <Button
          variant="text"
          label={errorScreenText.storage.signIn}
          onPress={openSignIn}
        />
      }
    />
  );
}
