import { useRef, useState } from 'react';

import type { RecordWrite } from '../../services/sync/recordTypes';
import type { Plan } from './plan';
import { usePlanWriter, type PlanRecordType } from './usePlanWriter';

interface PlanForm<Type extends PlanRecordType> {
  plan: Plan;
  isSaving: boolean;
  submitWrite: (
    write: RecordWrite<Type>,
    message: string,
    onSaved: () => void,
  ) => Promise<void>;
}

/**
 * For a form that previews a change and closes after saving it. From submission
 * on, `plan` stops following `currentPlan`: the closing form would otherwise
 * report conflicts with the records it has just saved.
 */
export function usePlanForm<Type extends PlanRecordType>(
  recordType: Type,
  currentPlan: Plan,
): PlanForm<Type> {
  const saveWithUndo = usePlanWriter(recordType);
  const [submittedPlan, setSubmittedPlan] = useState<Plan | null>(null);
  const isSubmittedRef = useRef(false);

  async function submitWrite(
    write: RecordWrite<Type>,
    message: string,
    onSaved: () => void,
  ): Promise<void> {
    // A double tap can arrive before the render that disables the button.
    if (isSubmittedRef.current) {
      return;
    }
    isSubmittedRef.current = true;
    let isSaved = false;
    setSubmittedPlan(currentPlan);
    await saveWithUndo(write, message, () => {
      isSaved = true;
      onSaved();
    });
    if (!isSaved) {
      isSubmittedRef.current = false;
      setSubmittedPlan(null);
    }
  }

  return {
    plan: submittedPlan ?? currentPlan,
    isSaving: submittedPlan !== null,
    submitWrite,
  };
}
