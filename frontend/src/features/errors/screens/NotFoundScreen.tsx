import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { errorScreenText } from '../../../locales/errorScreens';
import { ErrorPage } from '../components/ErrorPage';

export function NotFoundScreen(): ReactElement {
  return (
    <ErrorPage
      icon="trail-sign-outline"
      text={errorScreenText.notFound}
      onAction={() => router.dismissTo('/')}
    />
  );
}
