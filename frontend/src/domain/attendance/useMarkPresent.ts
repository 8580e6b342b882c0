import { createContext } from 'react';

import type { AttendanceFields } from '../../services/sync/recordTypes';
import { useRequiredContext } from '../../utils/useRequiredContext';

interface MarkPresentState {
  /** `locating` lasts until a fix arrives, the request times out or `skipLocation` is called. */
  phase: MarkPresentPhase;
  /** Resolves to null when a mark is in progress or today has a record. Rejects when the storage write fails. */
  markPresent: () => Promise<AttendanceFields | null>;
  skipLocation: () => void;
}

export type MarkPresentPhase = 'idle' | 'locating' | 'saving';

export const MarkPresentContext = createContext<MarkPresentState | null>(null);

export function useMarkPresent(): MarkPresentState {
  return useRequiredContext(MarkPresentContext, 'MarkPresentContext');
}
