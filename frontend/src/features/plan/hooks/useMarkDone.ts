import { useCallback, useRef } from 'react';

import { useToast } from '../../../components/ToastProvider';
import { useSaveAction } from '../../../components/useSaveAction';
import type { LocationFix } from '../../../device/location';
import { toFixFields } from '../../../domain/location/toFixFields';
import { useLocationTracker } from '../../../domain/location/useLocationTracker';
import { selectRecord } from '../../../domain/records/recordSelectors';
import { useRecordActions } from '../../../domain/records/useRecordActions';
import type { Party } from '../../../domain/territory/party';
import { useAppStore } from '../../../domain/useAppStore';
import { toVisitParty } from '../../../domain/visits/createPlannedVisit';
import { listStops, type Plan } from '../../../domain/visits/plan';
import { usePlanWriter } from '../../../domain/visits/usePlanWriter';
import { planText } from '../../../locales/plan';
import { visitText } from '../../../locales/visits';
import type {
  RecordWrite,
  VisitFields,
} from '../../../services/sync/recordTypes';
import { toTimestamp } from '../../../utils/dates';
import { hasCoordinates } from '../../../utils/geo';
import { playLightHaptic } from '../../../utils/haptics';
import { addUnplannedVisit } from '../lib/visitChanges';

interface DoneActions {
  markDone: (visit: VisitFields) => Promise<void>;
  /** Marks today's visit to `party` done, or records an unplanned one. */
  markVisitedNow: (plan: Plan, party: Party) => Promise<void>;
}

/** Saving never waits for a fix: a recent one is stored at once, and otherwise the next one is added later. */
export function useMarkDone(): DoneActions {
  const store = useAppStore();
  const tracker = useLocationTracker();
  const saveWithUndo = usePlanWriter('visit');
  const { writeRecords } = useRecordActions();
  const runSave = useSaveAction();
  const showToast = useToast();
  const savingVisitIdRef = useRef<string | null>(null);

  const attachFix = useCallback(
    async (visitId: string) => {
      const savedVisit = selectRecord(store.getState(), 'visit', visitId);
      if (savedVisit?.status !== 'done' || hasCoordinates(savedVisit)) {
        return;
      }
      const fix = await tracker.captureFix({ shouldAsk: true });
      // The user may have pressed Undo while the fix was pending.
      const currentVisit = selectRecord(store.getState(), 'visit', visitId);
      if (fix && currentVisit?.status === 'done') {
        await runSave(() =>
          writeRecords('visit', {
            update: [{ key: visitId, changes: toFixFields(fix) }],
          }),
        );
      }
    },
    [runSave, store, tracker, writeRecords],
  );

  const saveDoneVisit = useCallback(
    async (visit: VisitFields, write: RecordWrite<'visit'>) => {
      // A second write from a double tap would offer an Undo that restores `done`.
      if (savingVisitIdRef.current === visit.id) {
        return;
      }
      savingVisitIdRef.current = visit.id;
      playLightHaptic();
      await saveWithUndo(write, planText.actions.markedDone(visit.partyName));
      savingVisitIdRef.current = null;
      await attachFix(visit.id);
    },
    [attachFix, saveWithUndo],
  );

  const markDone = useCallback(
    (visit: VisitFields) =>
      saveDoneVisit(visit, {
        update: [
          { key: visit.id, changes: createDoneFields(tracker.getRecentFix()) },
        ],
      }),
    [saveDoneVisit, tracker],
  );

  async function markVisitedNow(plan: Plan, party: Party): Promise<void> {
    const existingVisit = listStops(plan, plan.today).find(
      (stop) => stop.partyId === party.id,
    );
    if (existingVisit?.status === 'done') {
      return showToast({
        message: planText.actions.alreadyDone(party.name),
        tone: 'info',
      });
    }
    if (existingVisit) {
      return markDone(existingVisit);
    }
    const {
      write,
      addedVisits: [addedVisit],
    } = addUnplannedVisit(
      plan,
      toVisitParty(party),
      createDoneFields(tracker.getRecentFix()),
    );
    return addedVisit
      ? saveDoneVisit(addedVisit, write)
      : showToast({ message: visitText.refusal.dayFull, tone: 'danger' });
  }

  return { markDone, markVisitedNow };
}

function createDoneFields(fix: LocationFix | null): Partial<VisitFields> {
  return {
    status: 'done',
    reason: null,
    statusChangedAt: toTimestamp(new Date()),
    ...toFixFields(fix),
  };
}
