import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { toBusinessDate } from '../../utils/dates';
import { useForegroundEffect } from '../../utils/useForegroundEffect';
import { TodayContext } from './useToday';

export function TodayProvider({ children }: PropsWithChildren): ReactElement {
  const [checkedAt, setCheckedAt] = useState(() => new Date());

  // Android pauses timers in the background, so the midnight timer alone is insufficient.
  useForegroundEffect(() => setCheckedAt(new Date()));

  useEffect(() => {
    const delayMs = startOfTomorrow().getTime() - Date.now();
    const timer = setTimeout(() => setCheckedAt(new Date()), delayMs);
    return () => clearTimeout(timer);
  }, [checkedAt]);

  return (
    <TodayContext value={toBusinessDate(checkedAt)}>{children}</TodayContext>
  );
}
