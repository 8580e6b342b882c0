import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type Control } from 'react-hook-form';

import type { VisitParty } from '../../../domain/visits/createPlannedVisit';
import {
  appendOmissionCount,
  describeRefusal,
} from '../../../domain/visits/describeChange';
import {
  getRemainingCapacity,
  listStops,
  type Plan,
} from '../../../domain/visits/plan';
import type { Omission } from '../../../domain/visits/PlanEditor';
import { usePlanForm } from '../../../domain/visits/usePlanForm';
import { planText } from '../../../locales/plan';
import { visitText } from '../../../locales/visits';
import { MAX_VISITS_PER_DAY } from '../../../services/api/inputLimits';
import type { VisitFields } from '../../../services/sync/recordTypes';
import type { BusinessDate } from '../../../utils/dates';
import { describeAddition, formatSeriesPreview } from '../lib/describeVisit';
import { listSeriesDates } from '../lib/recurrence';
import { addVisits, editVisit, isEmptyChange } from '../lib/visitChanges';
import { visitFormSchema, type VisitFormValues } from '../lib/visitForms';

export interface VisitFormOptions {
  plan: Plan;
  initialDate: BusinessDate;
  initialParty: VisitParty | null;
  /** Without it the form adds a visit. */
  editedVisit?: VisitFields;
  onSaved: (date: BusinessDate) => void;
}

interface VisitForm {
  control: Control<VisitFormValues>;
  /** The position that the visit will have, and the stop before it. */
  position: {
    slot: number;
    maxSlot: number;
    previousStop: VisitFields | undefined;
  };
  canChangeRecurrence: boolean;
  /** Why nothing can be saved on the chosen date. */
  refusal: string | undefined;
  seriesPreview: string | undefined;
  omissions: Omission[];
  isSaving: boolean;
  submitForm: () => Promise<void>;
}

export function useVisitForm({
  plan: currentPlan,
  initialDate,
  initialParty,
  editedVisit,
  onSaved,
}: VisitFormOptions): VisitForm {
  const { plan, isSaving, submitWrite } = usePlanForm('visit', currentPlan);
  const { control, handleSubmit } = useForm<VisitFormValues>({
    resolver: zodResolver(visitFormSchema),
    defaultValues: {
      party: initialParty,
      date: initialDate,
      slot: null,
      recurrence: editedVisit?.recurrence ?? 'none',
      scope: 'single',
    },
  });
  const [party, date, slot, recurrence, scope] = useWatch({
    control,
    name: ['party', 'date', 'slot', 'recurrence', 'scope'],
  });

  const schedule = { date, slot, recurrence };
  const change =
    party &&
    (editedVisit
      ? editVisit(plan, editedVisit, { ...schedule, party, scope })
      : addVisits(plan, { ...schedule, parties: [party] }));
  const refusal = findRefusal();

  function findRefusal(): string | undefined {
    if (change) {
      return isEmptyChange(change) ? describeRefusal(change) : undefined;
    }
    const isFull =
      recurrence === 'none' && getRemainingCapacity(plan, date) === 0;
    return isFull ? visitText.refusal.dayFull : undefined;
  }

  function listPreviewDates(): BusinessDate[] {
    if (!change) {
      return listSeriesDates(date, recurrence, plan.today);
    }
    const addedDates = change.addedVisits.map((visit) => visit.date);
    return editedVisit && addedDates.length > 0
      ? [date, ...addedDates]
      : addedDates;
  }

  async function saveChange(): Promise<void> {
    if (!change || refusal) {
      return;
    }
    const message = editedVisit
      ? appendOmissionCount(planText.form.saved, change)
      : describeAddition(change);
    // A new series can omit `date` itself.
    const firstDate = editedVisit
      ? date
      : (change.addedVisits[0]?.date ?? date);
    await submitWrite(change.write, message, () => onSaved(firstDate));
  }

  const stops = listStops(plan, date);
  const otherStops = stops.filter((stop) => stop.id !== editedVisit?.id);
  const maxSlot = Math.min(otherStops.length + 1, MAX_VISITS_PER_DAY);
  const currentIndex = stops.findIndex((stop) => stop.id === editedVisit?.id);
  const resolvedSlot = Math.min(
    slot ?? (currentIndex === -1 ? maxSlot : currentIndex + 1),
    maxSlot,
  );

  return {
    control,
    position: {
      slot: resolvedSlot,
      maxSlot,
      previousStop: otherStops[resolvedSlot - 2],
    },
    canChangeRecurrence: !editedVisit?.seriesId || scope === 'following',
    refusal,
    seriesPreview:
      recurrence === 'none'
        ? undefined
        : formatSeriesPreview(listPreviewDates()),
    omissions: change && !refusal ? change.omissions : [],
    isSaving,
    submitForm: handleSubmit(saveChange),
  };
}
