import { createContext } from 'react';
import { useRequiredContext } from '../../utils/useRequiredContext';
import type { LocationTracker } from './LocationTracker';

export const LocationTrackerContext = createContext<LocationTracker | null>(
  null,
);

/** For event handlers: the caller does not render again when the fix changes. */
export function useLocationTracker(): LocationTracker {
  return useRequiredContext(LocationTrackerContext, 'LocationTrackerContext');
}
