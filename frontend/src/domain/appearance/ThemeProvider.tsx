import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
} from 'react';
import { useColorScheme } from 'react-native';

import {
  readPreference,
  writePreference,
} from '../../services/storage/preferences';
import { darkTheme, lightTheme } from '../../theme/themes';
import { ThemeContext } from '../../theme/useTheme';
import {
  THEME_PREFERENCES,
  type ThemePreference,
  ThemePreferenceContext,
} from './useThemePreference';

async function readThemePreference(): Promise<ThemePreference> {
  // An unreadable preference must not keep the splash screen visible.
  const storedValue = await readPreference('theme').catch(() => null);
  return (
    THEME_PREFERENCES.find((preference) => preference === storedValue) ??
    'system'
  );
}

/** Renders nothing until the stored preference is read, so that the wrong theme never flashes. */
export function ThemeProvider({
  children,
}: PropsWithChildren): ReactElement | null {
  const systemScheme = useColorScheme();
  const [preference, setPreference] = useState<ThemePreference | null>(null);

  useEffect(() => {
    void readThemePreference().then(setPreference);
  }, []);

  function savePreference(newPreference: ThemePreference): Promise<void> {
    setPreference(newPreference);
    return writePreference('theme', newPreference);
  }

  if (preference === null) {
    return null;
  }
  const scheme = preference === 'system' ? systemScheme : preference;
  return (
    <ThemePreferenceContext value={{ preference, savePreference }}>
      <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>
        {children}
      </ThemeContext>
    </ThemePreferenceContext>
  );
}
