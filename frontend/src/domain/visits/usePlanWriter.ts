import { useCallback } from 'react';

import { useToast } from '../../components/ToastProvider';
import { useSaveAction } from '../../components/useSaveAction';
import type { RecordWrite } from '../../services/sync/recordTypes';
import { useRecordActions } from '../records/useRecordActions';

export type PlanRecordType = 'visit' | 'attendance';

type SaveWithUndo<Type extends PlanRecordType> = (
  write: RecordWrite<Type>,
  message: string,
  onSaved?: () => void,
) => Promise<void>;

/** Returns a function that stores a write, then shows `message` with Undo. It reports a failure itself and never rejects. */
export function usePlanWriter<Type extends PlanRecordType>(
  recordType: Type,
): SaveWithUndo<Type> {
  const { writeRecords } = useRecordActions();
  const runSave = useSaveAction();
  const showToast = useToast();

  return useCallback(
    (write, message, onSaved) =>
      runSave(async () => {
        const inverseWrite = await writeRecords(recordType, write);
        showToast({
          message,
          onUndo: () => runSave(() => writeRecords(recordType, inverseWrite)),
        });
        onSaved?.();
      }),
    [recordType, runSave, showToast, writeRecords],
  );
}
