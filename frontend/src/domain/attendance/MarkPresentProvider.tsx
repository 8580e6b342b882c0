import {
  type PropsWithChildren,
  type ReactElement,
  useRef,
  useState,
} from 'react';
import { AppState } from 'react-native';

import type { LocationFix } from '../../device/location';
import type { AttendanceFields } from '../../services/sync/recordTypes';
import { useLocationTracker } from '../location/useLocationTracker';
import { selectRecord } from '../records/recordSelectors';
import { useRecordActions } from '../records/useRecordActions';
import { useAppStore } from '../useAppStore';
import { createPresentRecord } from './attendanceRules';
import { MarkPresentContext, type MarkPresentPhase } from './useMarkPresent';

/** Shares one Mark present operation between screens, so that it continues when the user navigates. */
export function MarkPresentProvider({
  children,
}: PropsWithChildren): ReactElement {
  const store = useAppStore();
  const locationTracker = useLocationTracker();
  const { saveRecord } = useRecordActions();
  const [phase, setPhase] = useState<MarkPresentPhase>('idle');
  // Repeated taps can arrive before the render that disables the button.
  const isInProgressRef = useRef(false);
  const resolveFixRef = useRef<(fix: LocationFix | null) => void>(null);

  function waitForFix(): Promise<LocationFix | null> {
    setPhase('locating');
    // In the background the timeout is paused and the app can be killed, so the wait ends there.
    // Android's permission prompt also reports "background", but before `isLocating` is set.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background' && locationTracker.getState().isLocating) {
        skipLocation();
      }
    });
    return new Promise<LocationFix | null>((resolve) => {
      resolveFixRef.current = resolve;
      void locationTracker.captureFix({ shouldAsk: true }).then(resolve);
    }).finally(() => subscription.remove());
  }

  function skipLocation(): void {
    resolveFixRef.current?.(null);
  }

  async function savePresentRecord(
    markedAt: Date,
  ): Promise<AttendanceFields | null> {
    const fix = locationTracker.getRecentFix() ?? (await waitForFix());
    const record = createPresentRecord(markedAt, fix);
    // Check after the wait: a record from another phone may have been downloaded meanwhile.
    if (selectRecord(store.getState(), 'attendance', record.date)) {
      return null;
    }
    setPhase('saving');
    await saveRecord('attendance', record);
    return record;
  }

  async function markPresent(): Promise<AttendanceFields | null> {
    if (isInProgressRef.current) {
      return null;
    }
    isInProgressRef.current = true;
    try {
      return await savePresentRecord(new Date());
    } finally {
      isInProgressRef.current = false;
      setPhase('idle');
    }
  }

  return (
    <MarkPresentContext value={{ phase, markPresent, skipLocation }}>
      {children}
    </MarkPresentContext>
  );
}
