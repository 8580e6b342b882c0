import { createContext } from 'react';

import { useRequiredContext } from '../../utils/useRequiredContext';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export type ThemePreference = (typeof THEME_PREFERENCES)[number];

interface ThemePreferenceState {
  preference: ThemePreference;
  /** Applies `preference` at once. Rejects when it cannot be stored. */
  savePreference: (preference: ThemePreference) => Promise<void>;
}

export const ThemePreferenceContext =
  createContext<ThemePreferenceState | null>(null);

export function useThemePreference(): ThemePreferenceState {
  return useRequiredContext(ThemePreferenceContext, 'ThemePreferenceContext');
}
