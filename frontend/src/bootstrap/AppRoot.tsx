import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import type { Adapters } from '../device/adapters';
import { AppProviders } from './AppProviders';

const routeContext = require.context('../../app');

export function AppRoot({ adapters }: { adapters: Adapters }): ReactElement {
  return (
    <AppProviders adapters={adapters}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
