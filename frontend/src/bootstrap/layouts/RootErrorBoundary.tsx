import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { ThemeProvider } from '../../domain/appearance/ThemeProvider';
import { CrashScreen } from '../../features/errors/screens/CrashScreen';
import { SystemBars } from './SystemBars';

/** Replaces RootLayout, including its providers, when rendering throws. */
export function RootErrorBoundary({ error }: ErrorBoundaryProps): ReactElement {
  return (
    <ThemeProvider>
      <SystemBars />
      <CrashScreen error={error} />
    </ThemeProvider>
  );
}
