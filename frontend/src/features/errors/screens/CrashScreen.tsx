import { reloadAppAsync } from 'expo';
import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { useAdapters } from '../../../device/adapters';
import { errorScreenText } from '../../../locales/errorScreens';
import { ErrorPage } from '../components/ErrorPage';

export function CrashScreen({
  error,
}: Pick<ErrorBoundaryProps, 'error'>): ReactElement {
  const { crashReporter } = useAdapters();

  useEffect(() => {
    crashReporter.reportError(error);
  }, [crashReporter, error]);

  return (
    <ErrorPage
      icon="construct-outline"
      text={errorScreenText.crash}
      onAction={reloadAppAsync}
    />
  );
}
