import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { AdapterContext, type Adapters } from '../device/adapters';
import { TodayProvider } from '../domain/clock/TodayProvider';
import { LocationTracker } from '../domain/location/LocationTracker';
import { LocationTrackerContext } from '../domain/location/useLocationTracker';
import { DataProvider } from './DataProvider';

export function AppProviders({
  adapters,
  children,
}: PropsWithChildren<{ adapters: Adapters }>): ReactElement {
  const [locationTracker] = useState(
    () => new LocationTracker(adapters.location),
  );

  return (
    <AdapterContext value={adapters}>
      <TodayProvider>
        <LocationTrackerContext value={locationTracker}>
          <DataProvider>{children}</DataProvider>
        </LocationTrackerContext>
      </TodayProvider>
    </AdapterContext>
  );
}
