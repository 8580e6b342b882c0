import { createContext } from 'react';
import type { BusinessDate } from '../../utils/dates';
import { useRequiredContext } from '../../utils/useRequiredContext';

export const TodayContext = createContext<BusinessDate | null>(null);

/** The phone's local date; updates at midnight and on return to the foreground. */
export function useToday(): BusinessDate {
  return useRequiredContext(TodayContext, 'TodayContext');
}
