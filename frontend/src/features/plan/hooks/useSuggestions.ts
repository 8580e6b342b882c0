import { useMemo, useState } from 'react';

import { selectRecords } from '../../../domain/records/recordSelectors';
import { useAppStore } from '../../../domain/useAppStore';
import type { Plan } from '../../../domain/visits/plan';
import { usePlanForm } from '../../../domain/visits/usePlanForm';
import type { RetailerDto } from '../../../services/api/generatedApi';
import type { BusinessDate } from '../../../utils/dates';
import { describeAddition } from '../lib/describeVisit';
import { returnToPlan } from '../lib/planNavigation';
import { acceptSuggestions } from '../lib/suggest/acceptSuggestions';
import {
  getDefaultSettings,
  listPeriodDates,
  type SuggestionSettings,
} from '../lib/suggest/settings';
import { isOpenDate, type SuggestedDay } from '../lib/suggest/suggestVisits';
import { useKeySet } from './useKeySet';
import { usePlanParams } from './usePlanParams';
import { useSuggestedDays } from './useSuggestedDays';

interface Suggestions {
  plan: Plan;
  settings: SuggestionSettings;
  updateSettings: (changes: Partial<SuggestionSettings>) => void;
  hasOpenDates: boolean;
  /** Null while drafting. */
  days: SuggestedDay[] | null;
  progressPercent: number;
  /** The stops that the user unchecked, by `getStopKey`. */
  excludedKeys: ReadonlySet<string>;
  toggleStop: (stopKey: string) => void;
  acceptedDays: SuggestedDay[];
  isSaving: boolean;
  saveVisits: () => Promise<void>;
}

export function getStopKey(date: BusinessDate, retailerId: string): string {
  return `${date}/${retailerId}`;
}

export function useSuggestions(
  currentPlan: Plan,
  retailers: readonly RetailerDto[],
): Suggestions {
  const { view, date } = usePlanParams();
  const { plan, isSaving, submitWrite } = usePlanForm('visit', currentPlan);
  const store = useAppStore();
  // Read once: every sync attempt replaces the records, which would restart the draft under review.
  const [initialRecords] = useState(() => ({
    plan,
    stockReports: selectRecords(store.getState(), 'insight'),
  }));
  const [settings, setSettings] = useState(() =>
    getDefaultSettings(plan, view, date),
  );
  const { keys: excludedKeys, toggleKey: toggleStop } = useKeySet();

  const request = useMemo(
    () => ({
      ...initialRecords,
      retailers,
      dates: listPeriodDates(settings),
      visitsPerDay: settings.visitsPerDay,
    }),
    [initialRecords, retailers, settings],
  );
  const { days, progressPercent } = useSuggestedDays(request);
  const acceptedDays = (days ?? [])
    .map((day) => ({
      ...day,
      stops: day.stops.filter(
        (stop) => !excludedKeys.has(getStopKey(day.date, stop.id)),
      ),
    }))
    .filter((day) => day.stops.length > 0);

  async function saveVisits(): Promise<void> {
    const change = acceptSuggestions(plan, acceptedDays);
    await submitWrite(change.write, describeAddition(change), () =>
      returnToPlan(settings.period, settings.startDate),
    );
  }

  return {
    plan,
    settings,
    updateSettings: (changes) => setSettings({ ...settings, ...changes }),
    hasOpenDates: request.dates.some((periodDate) =>
      isOpenDate(plan, periodDate, settings.visitsPerDay),
    ),
    days,
    progressPercent,
    excludedKeys,
    toggleStop,
    acceptedDays,
    isSaving,
    saveVisits,
  };
}
